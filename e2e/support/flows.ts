import type { Page } from '@playwright/test';
import type { RunningServer } from './server';
import { press } from './test';

/** From the Sign-in screen, as a person does it. */
export async function signInOnScreen(page: Page, server: RunningServer, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await press(page, 'Sign in');
  await page.getByLabel('Code', { exact: true }).fill(await server.signInCode(email));
  await press(page, 'Sign in');
}

export async function setUpCompanyOnScreen(page: Page, name: string, type = 'Wholesaler') {
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Type', { exact: true }).selectOption({ label: type });
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('dialog').locator('input').fill('Spain');
  await page.getByRole('dialog').getByText('Spain', { exact: true }).click();
  await press(page, 'Create company');
}

export async function choose(page: Page, label: string, option: string) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('searchbox').fill(option);
  await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
}

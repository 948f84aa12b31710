import type { Page } from '@playwright/test';
import type { RunningServer } from './server';
import { field, press } from './test';

/** Types each value into the field with that label. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function chooseFile(page: Page, name: string, content: string | Buffer, button = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'text/csv';
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** From the Sign-in screen, as a person does it. */
export async function signInOnScreen(page: Page, server: RunningServer, email: string) {
  await field(page, 'E-mail').fill(email);
  await press(page, 'Sign in');
  await field(page, 'Code').fill(await server.signInCode(email));
  await press(page, 'Sign in');
}

export async function setUpCompanyOnScreen(page: Page, name: string, type = 'Wholesaler') {
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Type', { exact: true }).selectOption({ label: type });
  await choose(page, 'Country', 'Spain');
  await press(page, 'Create company');
}

export async function choose(page: Page, label: string, option: string) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('searchbox').fill(option);
  await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
}

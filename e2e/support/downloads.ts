import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses a button, and gives the file that the browser then saves. */
export async function downloadBy(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true }).last();
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Person } from './actors';
import { deviceOptions, type DeviceOptions } from './browser';
import { startServer, type RunningServer } from './server';

export { expect };

interface TestFixtures {
  /** A page in a context of its own: signed in for a person, signed out for a server. */
  open: (who: Person | RunningServer, path?: string, options?: DeviceOptions) => Promise<Page>;
  /** Any other console error fails the test. */
  allowConsoleErrors: (...patterns: RegExp[]) => void;
}

interface WorkerFixtures {
  server: RunningServer;
  demoServer: RunningServer;
}

// Chromium logs these by itself: a refusal that the screen explains, and a request made in airplane mode.
const BROWSER_NOTES = [/status of (409|422) /, /ERR_INTERNET_DISCONNECTED/];

const serving =
  (command: 'serve' | 'demo') =>
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async ({}, use: (server: RunningServer) => Promise<void>) => {
    const server = await startServer(command);
    await use(server);
    await server.close();
  };

export const test = base.extend<TestFixtures & { allowedErrors: RegExp[] }, WorkerFixtures>({
  server: [serving('serve'), { scope: 'worker' }],
  demoServer: [serving('demo'), { scope: 'worker' }],

  // eslint-disable-next-line no-empty-pattern
  allowedErrors: ({}, use) => use([...BROWSER_NOTES]),
  allowConsoleErrors: ({ allowedErrors }, use) => use((...patterns) => void allowedErrors.push(...patterns)),

  open: async ({ browser, allowedErrors, serviceWorkers }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (who, path, options) => {
      const { server, token, home } = 'server' in who ? who : { server: who, token: undefined, home: '/' };
      const context = await browser.newContext(deviceOptions(server.url, token, { serviceWorkers, ...options }));
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });
      const page = await context.newPage();
      await page.goto(path ?? home);
      return page;
    });

    const unexpected = errors.filter((error) => !allowedErrors.some((pattern) => pattern.test(error)));
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpected, 'unexpected console errors').toEqual([]);
  },
});

/** Screens under the current one stay in the page, hidden, so text is looked for among what shows. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();

export const openTab = (page: Page, name: string) =>
  page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();

/** Waits until the offline copies hold each of the texts. */
export const untilKept = (page: Page, ...texts: string[]) =>
  page.waitForFunction((wanted) => wanted.every((text) => JSON.stringify(localStorage).includes(text)), texts);

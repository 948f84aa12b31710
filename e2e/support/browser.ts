import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Language } from '@fruit/domain/languages';
import type { BrowserContextOptions } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };

const LOCALES = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES' };

/** CHROMIUM_PATH, or else the chromium on the PATH. Without either, Playwright looks for its own. */
export function chromiumPath(): string | undefined {
  const candidates = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export interface DeviceOptions extends BrowserContextOptions {
  language?: Language;
}

/** A phone that talks to the server at `url`, signed in if there is a token. */
export function deviceOptions(
  url: string,
  token?: string,
  { language = 'en', ...options }: DeviceOptions = {},
): BrowserContextOptions {
  const session = { name: 'session', value: JSON.stringify({ state: { token }, version: 0 }) };
  return {
    baseURL: url,
    viewport: PHONE,
    locale: LOCALES[language],
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: token ? [{ origin: url, localStorage: [session] }] : [] },
    ...options,
  };
}

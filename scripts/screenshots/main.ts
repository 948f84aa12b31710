import { join } from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { chromiumPath, deviceOptions, PHONE } from '../../e2e/support/browser';
import { startServer } from '../../e2e/support/server';
import { buildAll } from '../lib/build.mjs';
import { announce, main, root } from '../lib/run.mjs';
import { PICTURES, type Scene } from './scenes';

const SCALE = 1.5;
const QUALITY = 70;
/** Lets a list measure its rows, and a screen finish sliding in. */
const SETTLE_MS = 1000;

async function settle(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

async function shoot(browser: Browser, url: string, { as, path, dark, steps }: Scene): Promise<Buffer> {
  const page = await browser.newPage(
    deviceOptions(url, undefined, { deviceScaleFactor: SCALE, colorScheme: dark ? 'dark' : 'light' }),
  );
  // Signing in on the way gives the screen its Back arrow, as it has for a user.
  await page.goto(path);
  await page.getByRole('button', { name: `Try as a ${as}` }).click();
  await page.waitForURL(({ pathname }) => pathname === path.split('?')[0]);
  await settle(page);
  await steps?.(page);
  await page.mouse.move(0, 0);
  await settle(page);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

const STRIP_STYLE = `
  main { display: inline-flex; gap: 20px; padding: 20px; background: #e6f2f6; }
  figure { margin: 0; font: 600 20px sans-serif; color: #065d7a; text-align: center; }
  img { display: block; width: ${PHONE.width}px; margin-bottom: 12px; border-radius: 16px; outline: 1px solid #b5ccd4; }`;

await main(async () => {
  await buildAll();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const server = await startServer('demo');
  try {
    const strip = await browser.newPage({ viewport: { width: 1800, height: 1000 }, deviceScaleFactor: SCALE });
    for (const [name, scenes] of Object.entries(PICTURES)) {
      const figures = [];
      for (const scene of scenes) {
        const picture = (await shoot(browser, server.url, scene)).toString('base64');
        figures.push(`<figure><img src="data:image/png;base64,${picture}">${scene.caption}</figure>`);
      }
      await strip.setContent(`<style>${STRIP_STYLE}</style><main>${figures.join('')}</main>`);
      const file = `docs/pictures/${name}.webp`;
      await strip.locator('main').screenshot({ path: join(root, file), type: 'webp', quality: QUALITY });
      announce(`Wrote ${file}.`);
    }
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
});

import { BUDGET_KB, measureBundleSize } from '../bench/bundle-size';
import { newBuyer } from './support/actors';
import { expect, openTab, press, shown, test } from './support/test';

test('the JavaScript that loads until Market paints is within its budget', async () => {
  expect((await measureBundleSize()).untilMarketKb).toBeLessThan(BUDGET_KB);
});

test('a screen that was never opened still opens offline', async ({ server, open }) => {
  const page = await open(await newBuyer(server));
  await expect(shown(page, 'Link a supplier to see offers.')).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'More');
  await press(page, 'Settings');
  await expect(shown(page, 'Preferred price unit')).toBeVisible();
});

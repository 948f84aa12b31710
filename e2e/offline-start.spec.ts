import { linkedPair, placeOrder, publishOffer } from './support/actors';
import { expect, openTab, shown, test, visible } from './support/test';

test.use({ serviceWorkers: 'allow' });
// The last is Chromium's note that it could not look for a newer worker.
test.beforeEach(({ allowConsoleErrors }) => allowConsoleErrors(/ERR_CONNECTION/, /WebSocket/, /fetching the script/));

const LAST_UPDATED = /Last updated \d\d:\d\d/;

/** Waits until the app and these copies are on the device, then empties the HTTP cache, which a browser may do at will. */
async function keptOnDevice(page, copies) {
  await page.waitForFunction(
    (names) =>
      navigator.serviceWorker.controller &&
      names.every((name) => Object.keys(localStorage).some((key) => key.endsWith(`:${name}`))),
    copies,
  );
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('with no network at all, a new tab opens the market and the orders', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await placeOrder(buyer, await publishOffer(supplier));
  const first = await open(buyer);
  await openTab(first, 'Orders');
  await expect(visible(first, 'order-card')).toHaveCount(1);
  await keptOnDevice(first, ['market', 'catalog', 'orders']);
  await first.close();
  await server.stop();

  const page = await first.context().newPage();
  await page.goto('/');
  await expect(shown(page, LAST_UPDATED)).toBeVisible();
  await expect(page.getByTestId('offer-price')).toHaveText(['€1.20/kg']);
  await expect(page.getByRole('button', { name: /^Order from/ })).toBeDisabled();
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(Array(4).fill('loaded'));
  await page.goto('/buyer/orders');
  await expect(visible(page, 'order-card')).toHaveCount(1);

  await server.start();
  await expect(shown(page, LAST_UPDATED)).toHaveCount(0);
});

test('a start takes the server’s page when there is one, and the kept page when it is slow or down', async ({
  server,
  open,
}) => {
  const { supplier } = await linkedPair(server);
  const page = await open(supplier);
  await keptOnDevice(page, []);
  const answers = {
    upgraded: (route) => route.fulfill({ contentType: 'text/html', body: '<p>The next release</p>' }),
    down: (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
    silent: () => {},
  };
  let answer;
  await page.context().route('**/supplier/home', (route) => answer(route));

  for (answer of [answers.down, answers.silent]) {
    await page.goto('/supplier/home');
    await expect(page.getByRole('tab', { name: /My offers/ })).toBeVisible();
  }
  answer = answers.upgraded;
  await page.goto('/supplier/home');
  await expect(shown(page, 'The next release')).toBeVisible();
});

test('on a connection that never answers, the copy does not pass for live', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await publishOffer(supplier);
  const page = await open(buyer);
  await keptOnDevice(page, ['market', 'catalog']);
  await page.route('**/api/**', () => {});
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.clock.install();
  await page.reload();
  await expect(page.getByTestId('offer-price')).toBeVisible();
  // Stopped well short of any request's time-out.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 4000));
  await expect(shown(page, LAST_UPDATED)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Order from/ })).toBeDisabled();
});

test('signing out offline signs the other tabs out too', async ({ server, open }) => {
  const { buyer } = await linkedPair(server);
  const page = await open(buyer, '/settings');
  const other = await page.context().newPage();
  await other.goto('/buyer/market');
  await keptOnDevice(other, ['market']);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect(other).toHaveURL('/sign-in');
  await expect.poll(() => other.evaluate(() => JSON.stringify(localStorage))).not.toContain(buyer.token);
});

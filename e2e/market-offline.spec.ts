import { linkedPair, publishOffer } from './support/actors';
import { expect, shown, test } from './support/test';

test.beforeEach(({ allowConsoleErrors }) => allowConsoleErrors(/ERR_FAILED/, /WebSocket/));

/** Starts the app anew once its copies are written. Gives the function that brings the server back. */
async function restartWithoutServer(page) {
  await page.waitForFunction(() =>
    ['market', 'catalog'].every((name) => Object.keys(localStorage).some((key) => key.endsWith(`:${name}`))),
  );
  let isDown = true;
  await page.route('**/api/**', (route) => (isDown ? route.abort() : route.continue()));
  await page.routeWebSocket(/socket\.io/, (socket) => (isDown ? socket.close() : socket.connectToServer()));
  await page.reload();
  return () => (isDown = false);
}

function importOffers(supplier, product, count) {
  const rows = Array.from({ length: count }, (_, n) => `${product}-${n},${product},ES,10,80,${10 + n},50`);
  const form = new FormData();
  const header = 'SKU,Product,Origin,Net weight,Packages per pallet,Price,Stock';
  form.append('file', new Blob([[header, ...rows].join('\n')]), 'prices.csv');
  return supplier.post('/offer-imports', form);
}

test('a cold start without the server shows the last market', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await publishOffer(supplier);
  const page = await open(buyer);
  await restartWithoutServer(page);
  await expect(shown(page, /Last updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Compare Orange' })).toBeVisible();
  await expect(page.getByTestId('offer-price')).toHaveText(['€1.20/kg']);
  await expect(page.getByRole('button', { name: /^Order from/ })).toBeDisabled();
  await expect(shown(page, 'Partial copy')).toHaveCount(0);
});

test('a market too large for the device says that its copy is partial, until the server is back', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  await importOffers(supplier, 'Apple', 10_000);
  await importOffers(supplier, 'Pear', 500);
  const page = await open(buyer);
  const bringServerBack = await restartWithoutServer(page);
  await expect(shown(page, /Partial copy: the [\d,]+ cheapest of 10,500 offers/)).toBeVisible();
  await expect(page.getByTestId('stat-offers-value')).toHaveText('10,500');
  await expect(page.getByTestId('product-group').filter({ hasText: 'Pear' })).toContainText('500 offers');

  bringServerBack();
  await expect(shown(page, 'Partial copy')).toHaveCount(0, { timeout: 60_000 });
  await expect(page.getByTestId('product-group').filter({ hasText: 'Apple' })).toContainText('10,000 offers');
});

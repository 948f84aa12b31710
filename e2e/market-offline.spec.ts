import { inDays, linkedPair, moveOrder, placeOrder, publishOffer } from './support/actors';
import { cards, finish } from './support/order-screens';
import { expect, openTab, shown, test, untilKept } from './support/test';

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

test('a buyer who only ever opened Market finds its orders and supplier cards too', async ({ server, open }) => {
  const pair = await linkedPair(server);
  const { buyer, supplier } = pair;
  const offer = await publishOffer(supplier);
  await buyer.put(`/supplier-cards/${supplier.company.id}`, { contacts: [{ name: 'Ana Ruiz' }], strategy: {} });
  const first = await placeOrder(buyer, offer, { reference: 'PO-first' });
  const page = await open(buyer);
  await untilKept(page, 'PO-first', 'Ana Ruiz', ':partner-links');

  await finish(pair, first, { acceptedPackages: 19, note: 'One carton crushed' });
  await placeOrder(buyer, offer, { reference: 'PO-second' });
  await untilKept(page, 'One carton crushed', 'PO-second');

  await restartWithoutServer(page);
  await openTab(page, 'Suppliers');
  await expect(shown(page, 'Ana Ruiz')).toBeVisible();
  await openTab(page, 'Orders');
  await expect(cards(page)).toHaveText([/PO-second/]);
  await openTab(page, 'Finished');
  await expect(cards(page)).toHaveText([/PO-first/]);
});

test('finished orders stay on the device once read, and one that closes far down joins them', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const order = (reference, days = 5) =>
    placeOrder(buyer, offer, { packages: 1, reference, deliveryDate: inDays(days) });
  for (let n = 0; n < 40; n++) await moveOrder(buyer, await order(`PO-${n}.`), 'cancelled');
  const page = await open(buyer, '/buyer/orders?tab=finished');
  await untilKept(page, 'PO-0.');

  await page.goto('about:blank');
  await moveOrder(buyer, await order('PO-top'), 'cancelled');
  const earliest = await order('PO-bottom', 2);
  await page.goto('/buyer/more');
  await untilKept(page, 'PO-top', 'PO-bottom');
  await moveOrder(buyer, earliest, 'cancelled', { note: 'Ordered twice' });
  await untilKept(page, 'Ordered twice');

  await openTab(page, 'Market');
  await restartWithoutServer(page);
  await openTab(page, 'Orders');
  await openTab(page, 'Finished');
  for (const reference of ['PO-top', 'PO-0.', 'PO-bottom']) {
    await page.getByRole('searchbox').fill(reference);
    await expect(cards(page).filter({ hasText: reference })).toBeVisible();
  }
});

test('an order that closed since Finished was last looked at shows there offline', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  await finish({ buyer, supplier }, await placeOrder(buyer, offer));
  const second = await placeOrder(buyer, offer, { reference: 'PO-second' });
  const page = await open(buyer, '/buyer/orders?tab=finished');
  await expect(cards(page)).toHaveCount(1);
  await expect(page.getByTestId('order-totals')).toBeVisible();
  await openTab(page, 'Open');
  await expect(cards(page)).toHaveText([/PO-second/]);
  await finish({ buyer, supplier }, second, { note: 'All in order' });
  await untilKept(page, 'All in order');

  await page.context().setOffline(true);
  await openTab(page, 'Finished');
  await expect(cards(page)).toHaveCount(2);
  await expect(page.getByTestId('order-totals')).toHaveCount(0);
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

import type { Page } from '@playwright/test';
import {
  inDays,
  link,
  linkedPair,
  moveOrder,
  newBuyer,
  newColleague,
  newSupplier,
  placeOrder,
  publishOffer,
} from './support/actors';
import { expect, openTab, press, shown, test } from './support/test';

const cards = (page: Page) => page.getByTestId('order-card').filter({ visible: true });
const quantity = (page: Page) => page.getByLabel('Quantity', { exact: true });
const confirmButton = (page: Page) => page.getByRole('button', { name: 'Confirm order' });
const detail = (page: Page) => page.getByTestId('order-detail').filter({ visible: true });
const sheetOf = (offer) => `/orders/new?offerId=${offer.id}`;
const ordersOf = async (actor) => (await actor.get('/orders')).items;

async function finish({ buyer, supplier }, order, reception = {}) {
  await moveOrder(supplier, order, 'confirmed');
  await moveOrder(supplier, order, 'delivered');
  return moveOrder(buyer, order, 'finished', reception);
}

test('Acceptance check 4: Order limit', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, `/offers/${offer.id}`);
  const supplierPage = await open(supplier, '/supplier/orders');
  await expect(shown(supplierPage, 'No open orders.')).toBeVisible();
  await press(page, 'Order');

  await quantity(page).fill('60');
  await expect(shown(page, 'Only 50 packages are available.')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await quantity(page).fill('20');
  await expect(page.getByTestId('sheet-total')).toHaveText('€240.00');
  await confirmButton(page).click();
  await expect(detail(page).getByTestId('order-status')).toHaveText('Placed');
  await expect(cards(supplierPage)).toContainText(['20 packages · 200 kg']);
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'placed', packages: 20, total: 240 }]);

  await press(page, 'Back');
  await expect(page.getByTestId('offer-available')).toContainText('30 packages');
});

test('Acceptance check 5: Rejection', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const order = await placeOrder(buyer, offer);
  const orderPage = await open(buyer, `/orders/${order.id}`);
  const offerPage = await open(buyer, `/offers/${offer.id}`);
  await expect(offerPage.getByTestId('offer-available')).toContainText('30 packages');

  const supplierPage = await open(supplier, '/supplier/orders');
  await press(supplierPage, 'Reject');
  await supplierPage.getByLabel('Reason').fill('Frost last night');
  await press(supplierPage, 'Reject order');

  await expect(shown(supplierPage, 'No open orders.')).toBeVisible();
  await expect(orderPage.getByTestId('order-status')).toHaveText('Rejected');
  await expect(orderPage.getByTestId('order-timeline')).toContainText('Frost last night');
  await expect(offerPage.getByTestId('offer-available')).toContainText('50 packages');
});

test('Acceptance check 12: Finished orders', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server, { incoterm: 'DAP', place: 'Rungis' });
  const offer = await publishOffer(supplier, { qualityClass: 'I' });
  const order = await placeOrder(buyer, offer, { reference: 'PO-1042' });
  const page = await open(buyer, '/buyer/orders');
  await openTab(page, 'Finished');
  await expect(shown(page, 'No finished orders.')).toBeVisible();
  await openTab(page, 'Open');

  const supplierPage = await open(supplier, '/supplier/orders');
  await press(supplierPage, 'Confirm');
  await expect(page.getByTestId('order-status')).toHaveText('Confirmed');
  await press(supplierPage, 'Mark delivered');
  await press(supplierPage, 'Mark delivered');

  await expect(shown(page, 'Waiting for you')).toBeVisible();
  await press(page, 'Finish');
  await page.getByLabel('Packages accepted').fill('18');
  await press(page, 'Finish order');
  await expect(shown(page, 'Say why fewer packages were accepted.')).toBeVisible();
  await page.getByLabel('Reason for the shortfall').fill('Two cartons crushed');
  await press(page, 'Finish order');
  await expect(shown(page, 'No open orders.')).toBeVisible();
  await supplier.patch(`/offers/${offer.id}`, { variety: 'Salustiana', netWeightKg: 5, pricePerPackage: 9 });

  for (const side of [page, supplierPage]) {
    await openTab(side, 'Finished');
    await expect(side.getByTestId('order-totals')).toContainText(/€216.00.*180\skg · €1.20\/kg/);
    await cards(side).click();
    await expect(side.getByTestId('order-total')).toHaveText('€216.00');
    await expect(side.getByTestId('order-reception')).toContainText(/20 packages.*18 packages.*Two cartons crushed/);
    await expect(side.getByTestId('order-prices')).toContainText(/€1.20.*€12.00.*€1,200.00/);
    await expect(side.getByTestId('order-snapshot')).toContainText(
      /Orange.*Navelina.*Spain.*Caliber3ClassI.*Carton.*10\skg.*100/,
    );
    await expect(side.getByTestId('order-timeline')).toContainText(/Placed.*Confirmed.*Delivered.*Finished/);
    for (const text of [order.number, 'PO-1042', 'Rungis', 'Halles Martin', 'Frutas del Sur']) {
      await expect(detail(side)).toContainText(text);
    }
  }
});

test('a price that moves under the buyer is pointed out, and ordered only once they agree', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, sheetOf(offer));
  await quantity(page).fill('20');
  await expect(confirmButton(page)).toBeEnabled();

  await supplier.patch(`/offers/${offer.id}`, { pricePerPackage: 13 });
  await expect(page.getByTestId('offer-changed')).toContainText('It was €12.00/package and is now €13.00/package.');
  await expect(confirmButton(page)).toBeDisabled();
  await press(page, 'Continue at the new price');

  // This time the price moves while the order is on its way.
  await page.route(
    '**/api/orders',
    async (route) => {
      await supplier.patch(`/offers/${offer.id}`, { pricePerPackage: 14 });
      await route.continue();
    },
    { times: 1 },
  );
  await confirmButton(page).click();
  await expect(page.getByTestId('offer-changed')).toContainText('is now €14.00/package');
  await expect(page.getByTestId('sheet-total')).toHaveText('€280.00');
  expect(await ordersOf(buyer)).toEqual([]);

  await press(page, 'Continue at the new price');
  await confirmButton(page).click();
  await expect(page.getByTestId('order-total')).toHaveText('€280.00');
});

test('stock that goes to another buyer gives "Quantity no longer available." and keeps the form', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const rival = await newBuyer(server);
  await link(rival, supplier);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, sheetOf(offer));
  await quantity(page).fill('30');
  await page.getByLabel('Your reference').fill('PO-7');

  await page.route(
    '**/api/orders',
    async (route) => {
      await placeOrder(rival, offer, { packages: 30 });
      await route.continue();
    },
    { times: 1 },
  );
  await confirmButton(page).click();
  await expect(shown(page, 'Quantity no longer available.')).toBeVisible();
  await expect(page.getByTestId('sheet-stock')).toHaveText('20 packages available');

  await quantity(page).fill('20');
  await confirmButton(page).click();
  await expect(detail(page)).toContainText('PO-7');
});

test('a retry after a time-out makes one order, even when that order took the last packages', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, '/buyer/orders');
  await page.clock.install();
  await page.goto(sheetOf(offer));
  await quantity(page).fill('50');

  await page.route('**/api/orders', (route) => void route.fetch(), { times: 1 });
  await confirmButton(page).click();
  await expect(page.getByTestId('sheet-stock')).toHaveText('0 packages available');
  await page.clock.runFor(15_000);
  await expect(shown(page, 'The order may have gone through.')).toBeVisible();
  await expect(quantity(page)).not.toBeEditable();

  await confirmButton(page).click();
  await expect(detail(page).getByTestId('order-status')).toHaveText('Placed');
  expect(await ordersOf(buyer)).toHaveLength(1);
});

test('the sheet keeps to the supplier’s days and minimum, and turns pallets into packages', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server, {
    deliveryWeekdays: [2, 5],
    cutoffTime: '00:00',
    minimumPackages: 10,
  });
  const bananas = {
    product: 'Banana',
    netWeightKg: 18.14,
    packagesPerPallet: 54,
    pricePerPackage: 18.5,
    availablePackages: 500,
  };
  const page = await open(buyer, sheetOf(await publishOffer(supplier, bananas)));
  await expect(quantity(page)).toHaveValue('10');
  const days = page.getByTestId('delivery-days').getByRole('checkbox');
  await expect(days).toHaveText(Array(5).fill(/Tue|Fri/));
  await expect(days.first()).toBeChecked();

  await press(page, 'One less');
  await expect(shown(page, 'minimum is 10 packages')).toBeVisible();
  await openTab(page, 'Pallets');
  await quantity(page).fill('0,25');
  await expect(shown(page, 'That is 13.5 packages.')).toBeVisible();
  await quantity(page).fill('1');
  await expect(page.getByTestId('sheet-equivalent')).toHaveText('54 packages · 979.56 kg');
  await confirmButton(page).click();
  await expect(page.getByTestId('order-total')).toHaveText('€999.00');
});

test('a delivery on 12 January is on 12 January in Santiago too', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const year = new Date().getUTCFullYear() + 1;
  const page = await open(buyer, sheetOf(await publishOffer(supplier)), { timezoneId: 'America/Santiago' });
  await press(page, 'Later…');
  await page.getByLabel('Day of delivery').fill(`${year}-01-12`);
  await confirmButton(page).click();
  await expect(detail(page)).toContainText(`12 Jan ${year}`);
  expect(await ordersOf(buyer)).toMatchObject([{ deliveryDate: `${year}-01-12` }]);
  await page.goto('/buyer/orders');
  await expect(cards(page)).toContainText(['12 Jan']);
});

test('the history is searched, filtered and totalled', async ({ server, open }) => {
  const pair = await linkedPair(server);
  const { buyer, supplier } = pair;
  const importer = await newSupplier(server, { name: 'Tropical Muñoz' });
  await link(buyer, importer);
  const oranges = await publishOffer(supplier);
  const pineapples = await publishOffer(importer, { product: 'Pineapple', variety: 'MD2', pricePerPackage: 15 });
  const first = await finish(pair, await placeOrder(buyer, oranges));
  await finish({ buyer, supplier: importer }, await placeOrder(buyer, pineapples, { deliveryDate: inDays(40) }));
  await moveOrder(buyer, await placeOrder(buyer, oranges, { packages: 5 }), 'cancelled');

  const page = await open(buyer, '/buyer/orders?tab=finished');
  const totals = page.getByTestId('order-totals');
  await expect(cards(page)).toHaveCount(3);
  await expect(totals).toContainText(/2 finished orders€540.00400\skg · €1.35\/kg/);
  await expect(page.getByTestId('order-group')).toContainText(['€300.00', '€240.00']);

  await page.getByRole('searchbox').fill('PINA');
  await expect(cards(page)).toHaveText([/Tropical Muñoz/]);
  await expect(totals).toContainText('€300.00');
  await page.getByRole('searchbox').fill(first.number.replace('-', '').toLowerCase());
  await expect(cards(page)).toHaveText([new RegExp(first.number)]);
  await page.getByRole('searchbox').fill('Halles');
  await expect(shown(page, 'No order matches.')).toBeVisible();
  await press(page, 'Clear search and filters');

  await totals.click();
  await expect(page.getByTestId('order-chart').locator('svg')).toBeVisible();
  await page.getByTestId('top-partners').getByText('Frutas del Sur').click();
  await expect(cards(page)).toHaveCount(2);
  await press(page, 'Filters');
  await page.getByLabel('Status').selectOption({ label: 'Cancelled' });
  await expect(cards(page)).toHaveText([/Cancelled/]);
  await expect(totals).toBeHidden();
  await press(page, 'Clear');
  await page.getByLabel('Delivery from').fill(inDays(40));
  await expect(cards(page)).toHaveText([/Pineapple/]);

  await page.goto(`/buyer/orders?partnerId=${importer.company.id}`);
  await expect(cards(page)).toHaveText([/Pineapple/]);
  await press(page, 'Remove Tropical Muñoz');
  await expect(cards(page)).toHaveCount(3);
});

test('the history scrolls on past its first page, under the whole month’s subtotal', async ({ server, open }) => {
  const pair = await linkedPair(server);
  const offer = await publishOffer(pair.supplier, { availablePackages: 100 });
  for (let n = 0; n < 55; n++)
    await finish(pair, await placeOrder(pair.buyer, offer, { packages: 1, reference: `PO-${n}.` }));
  const page = await open(pair.buyer, '/buyer/orders?tab=finished');
  await expect(page.getByTestId('order-group')).toContainText('55 finished · €660.00');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, 'PO-0.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('ordering again shows today’s price against the last, or Compare once the offer is gone', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 404 .*\/api\/offers\//);
  const pair = await linkedPair(server);
  const offer = await publishOffer(pair.supplier);
  const order = await finish(pair, await placeOrder(pair.buyer, offer, { packages: 15 }));
  await pair.supplier.patch(`/offers/${offer.id}`, { pricePerPackage: 13.5 });

  const page = await open(pair.buyer, `/orders/${order.id}`);
  await press(page, 'Order again');
  await expect(shown(page, '€1.50/package dearer today (+12.5%)')).toBeVisible();
  await expect(quantity(page)).toHaveValue('15');
  await press(page, 'One more');
  await confirmButton(page).click();
  await expect(detail(page).getByTestId('order-total')).toHaveText('€216.00');

  await page.goto(sheetOf(offer));
  await expect(quantity(page)).toHaveValue('16');

  await pair.supplier.delete(`/offers/${offer.id}`);
  await page.goto(`/orders/${order.id}`);
  await press(page, 'Order again');
  await expect(page).toHaveURL(`/compare/${offer.productId}`);
});

test('a rejection can pause the offer, a buyer can cancel, and the other side’s members only read', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const [unwanted, refused] = [await placeOrder(buyer, offer), await placeOrder(buyer, offer)];

  const reader = await open(await newColleague(buyer, 'supplier'), `/orders/${unwanted.id}`);
  await expect(reader.getByTestId('order-status')).toHaveText('Placed');
  await expect(reader.getByRole('button', { name: 'Cancel order' })).toBeHidden();

  const page = await open(buyer, `/orders/${unwanted.id}`);
  await press(page, 'Cancel order');
  await press(page, 'Cancel order');
  await expect(reader.getByTestId('order-status')).toHaveText('Cancelled');

  const supplierPage = await open(supplier, `/orders/${refused.id}`);
  await press(supplierPage, 'Reject');
  await supplierPage.getByRole('switch', { name: 'Pause the offer too' }).click();
  await press(supplierPage, 'Reject order');
  await expect(supplierPage.getByTestId('order-status')).toHaveText('Rejected');
  expect(await supplier.get(`/offers/${offer.id}`)).toMatchObject({ status: 'paused', availablePackages: 50 });
});

test('the orders last loaded are read, searched and opened without the server', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/WebSocket/);
  const pair = await linkedPair(server);
  const oranges = await publishOffer(pair.supplier);
  await finish(pair, await placeOrder(pair.buyer, oranges, { reference: 'PO-1' }));
  await finish(
    pair,
    await placeOrder(pair.buyer, await publishOffer(pair.supplier, { product: 'Peach', variety: 'Paraguayo' })),
  );
  await moveOrder(pair.supplier, await placeOrder(pair.buyer, oranges), 'confirmed');

  const page = await open(pair.buyer, '/buyer/orders');
  await expect(cards(page)).toHaveCount(1);
  await openTab(page, 'Finished');
  await expect(cards(page)).toHaveCount(2);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Paraguayo'));

  // A phone has the app's code without a network, so here only the API is cut off, across a restart.
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(shown(page, /Last updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark delivered' })).toBeDisabled();
  await openTab(page, 'Finished');
  await page.getByRole('searchbox').fill('peche');
  await expect(cards(page)).toHaveText([/Paraguayo/]);
  await cards(page).click();
  await expect(page.getByTestId('order-snapshot')).toContainText('Paraguayo');
  await expect(page.getByRole('button', { name: 'Order again' })).toBeDisabled();
});

test('the sheet cannot be confirmed offline', async ({ server, open, allowConsoleErrors }) => {
  allowConsoleErrors(/WebSocket/);
  const { buyer, supplier } = await linkedPair(server);
  const page = await open(buyer, sheetOf(await publishOffer(supplier)));
  await expect(confirmButton(page)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(confirmButton(page)).toBeDisabled();
  await page.context().setOffline(false);
  await expect(confirmButton(page)).toBeEnabled();
});

test('a double tap confirms one order, not also the one that takes its place', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  await Promise.all([placeOrder(buyer, offer), placeOrder(buyer, offer)]);
  const page = await open(supplier, '/supplier/orders');
  await page.getByRole('button', { name: 'Confirm', exact: true }).first().dblclick({ delay: 100 });
  await expect(page.getByRole('button', { name: 'Mark delivered' })).toBeEnabled();
  expect((await ordersOf(buyer)).map(({ status }) => status).sort()).toEqual(['confirmed', 'placed']);
});

test('among more open orders than a phone loads, the oldest is still found', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier, { availablePackages: 600 });
  await placeOrder(buyer, offer, { packages: 1, deliveryDate: inDays(1), reference: 'Forgotten' });
  for (let batch = 0; batch < 20; batch++) {
    await Promise.all(Array.from({ length: 25 }, () => placeOrder(buyer, offer, { packages: 1 })));
  }
  const page = await open(buyer, '/buyer/orders');
  await expect(shown(page, 'Older open orders are not shown.')).toBeVisible();
  await page.getByRole('searchbox').fill('forgotten');
  await expect(cards(page)).toHaveText([/Forgotten/]);
});

import { link, linkedPair, newBuyer, newColleague, placeOrder, publishOffer } from './support/actors';
import { cards, confirmButton, detail, ordersOf, quantity, sheetOf } from './support/order-screens';
import { expect, openTab, press, shown, test } from './support/test';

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

test('a suggested quantity that comes late is not put before what the buyer types', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier, { availablePackages: 5000 });
  await placeOrder(buyer, offer, { packages: 20 });
  const page = await open(buyer, '/buyer/orders');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/api\/orders\?.*productId=/, (route) => answered.then(() => route.continue()));
  await page.goto(sheetOf(offer));
  await quantity(page).click();
  answer();
  await expect(page.getByRole('checkbox', { name: 'Today' })).toBeChecked();
  await page.keyboard.type('50');
  await expect(quantity(page)).toHaveValue('50');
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
  await press(page, 'Later…');
  const laterDay = page.getByLabel('Day of delivery');
  const [deliveryDate] = await laterDay.selectOption({ index: 40 });
  await expect(laterDay.getByRole('option').filter({ hasNotText: /Tue|Fri/ })).toHaveCount(0);

  await press(page, 'One less');
  await expect(shown(page, 'minimum is 10 packages')).toBeVisible();
  await openTab(page, 'Pallets');
  await quantity(page).fill('0,25');
  await expect(shown(page, 'That is 13.5 packages.')).toBeVisible();
  await quantity(page).fill('1');
  await expect(page.getByTestId('sheet-equivalent')).toHaveText('54 packages · 979.56 kg');
  await confirmButton(page).click();
  await expect(page.getByTestId('order-total')).toHaveText('€999.00');
  expect(await ordersOf(buyer)).toMatchObject([{ deliveryDate }]);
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

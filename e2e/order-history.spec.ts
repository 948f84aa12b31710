import { inDays, link, linkedPair, moveOrder, newSupplier, placeOrder, publishOffer } from './support/actors';
import { downloadBy } from './support/downloads';
import { cards, confirmButton, detail, finish, quantity, sheetOf } from './support/order-screens';
import { expect, openTab, press, shown, test, untilKept } from './support/test';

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
  await cards(page).click();
  await expect(detail(page)).toContainText('Nothing is due');
  await press(page, 'Back');
  await press(page, 'Clear');
  await page.getByLabel('Delivery from').fill(inDays(40));
  await expect(cards(page)).toHaveText([/Pineapple/]);

  await page.goto(`/buyer/orders?partnerId=${importer.company.id}`);
  await expect(cards(page)).toHaveText([/Pineapple/]);
  await press(page, 'Remove Tropical Muñoz');
  await expect(cards(page)).toHaveCount(3);
});

test('March’s avocado order is found by month and word, says what arrived, and leaves as a PDF', async ({
  server,
  open,
}) => {
  const pair = await linkedPair(server);
  const year = new Date().getUTCFullYear() + 1;
  const avocados = await publishOffer(pair.supplier, { product: 'Avocado', variety: 'Hass' });
  const deliver = async (offer, day, reception?) =>
    finish(pair, await placeOrder(pair.buyer, offer, { deliveryDate: `${year}-${day}` }), reception);
  const wanted = await deliver(avocados, '03-31', { acceptedPackages: 18, note: 'Two crushed' });
  await deliver(avocados, '04-01');
  await deliver(await publishOffer(pair.supplier), '03-01');

  for (const [person, side] of [
    [pair.buyer, 'buyer'],
    [pair.supplier, 'supplier'],
  ]) {
    const page = await open(person);
    await page.clock.setSystemTime(`${year}-06-15T12:00Z`);
    await page.goto(`/${side}/orders?tab=finished`);
    await shown(page, `March ${year}`).first().click();
    await expect(cards(page)).toHaveText([/Avocado/, /Orange/]);
    await page.getByRole('searchbox').fill('avoc');
    await expect(cards(page)).toHaveCount(1);
    await cards(page).click();
    await expect(page.getByTestId('order-reception')).toContainText(/20 packages.*18 packages.*Two crushed.*€216\.00/);
    expect((await downloadBy(page, 'Get this order as a PDF')).name).toBe(`Order ${wanted.number}.pdf`);
  }
});

test('the chosen month stays in view above the total that it narrows', async ({ server, open }) => {
  const pair = await linkedPair(server);
  const year = new Date().getUTCFullYear() + 1;
  const offer = await publishOffer(pair.supplier);
  for (const day of ['03-10', '04-10'])
    await finish(pair, await placeOrder(pair.buyer, offer, { deliveryDate: `${year}-${day}` }));
  const page = await open(pair.buyer);
  await page.clock.setSystemTime(`${year}-12-15T12:00Z`);
  await page.goto('/buyer/orders?tab=finished');
  const totals = page.getByTestId('order-totals');
  await shown(page, `March ${year}`).first().click();
  await totals.click();
  await page.getByTestId('top-products').getByText('Orange').click();
  await expect(totals).toContainText('€240.00');
  await expect(page.getByLabel(`March ${year}`)).toBeInViewport({ ratio: 1 });
  await press(page, `Remove March ${year}`);
  await expect(totals).toContainText('€480.00');
});

test('a renamed supplier’s earlier orders are found by its new name, on both tabs', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const [placed, cancelled] = [await placeOrder(buyer, offer), await placeOrder(buyer, offer)];
  await moveOrder(buyer, cancelled, 'cancelled');
  await supplier.patch(`/companies/${supplier.company.id}`, { name: 'Agrícola Levante' });
  const page = await open(buyer, '/buyer/orders');
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'No order matches.')).toBeVisible();
  await page.getByRole('searchbox').fill('agricola');
  await expect(shown(page, placed.number)).toBeVisible();
  await openTab(page, 'Finished');
  await expect(shown(page, cancelled.number)).toBeVisible();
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
  await untilKept(page, 'Paraguayo');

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

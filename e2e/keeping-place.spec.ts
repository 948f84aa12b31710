import { inDays, link, linkedPair, moveOrder, newSupplier, placeOrder, publishOffer } from './support/actors';
import { cards, detail } from './support/order-screens';
import { expect, openTab, press, shown, test, visible } from './support/test';

const FINISHED = '/buyer/orders?tab=finished';

/** Orders with the references "PO-0." and up. */
async function pairWithOrders(server, count, status?) {
  const pair = await linkedPair(server);
  const offer = await publishOffer(pair.supplier, { availablePackages: 500 });
  const order = async (reference, deliveryDate = inDays(3)) => {
    const placed = await placeOrder(pair.buyer, offer, { packages: 1, reference, deliveryDate });
    return status ? moveOrder(pair.buyer, placed, status) : placed;
  };
  for (let n = 0; n < count; n++) await order(`PO-${n}.`);
  return { ...pair, order };
}

const cardOf = (page, reference) => cards(page).filter({ hasText: reference });

async function scrollTo(page, target) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(target).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await target.hover();
  return target.boundingBox();
}

test('the history keeps its place, and loads nothing more, while an order covers it', async ({ server, open }) => {
  const { buyer } = await pairWithOrders(server, 70, 'cancelled');
  const page = await open(buyer, FINISHED);
  const laterPages = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request.url()));
  await expect(cardOf(page, 'PO-69.')).toBeVisible();
  const card = cardOf(page, 'PO-59.');
  const place = await scrollTo(page, card);

  await card.click();
  await expect(detail(page)).toContainText('PO-59.');
  await expect(cards(page)).toHaveCount(0);
  await press(page, 'Back');
  await expect.poll(() => card.boundingBox()).toEqual(place);

  await card.click();
  await expect(detail(page)).toBeVisible();
  await page.goBack();
  await expect(card).toBeVisible();
  await page.goForward();
  await expect(detail(page)).toContainText('PO-59.');
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(place);
  expect(await cards(page).count()).toBeLessThan(20);
  expect(laterPages).toEqual([]);
});

test('turning the phone keeps the reader near the same order', async ({ server, open }) => {
  const { buyer } = await pairWithOrders(server, 40, 'cancelled');
  const page = await open(buyer, FINISHED);
  await expect(cardOf(page, 'PO-39.')).toBeVisible();
  await scrollTo(page, cardOf(page, 'PO-15.'));
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await cards(page).first().boundingBox())?.width).toBeGreaterThan(380);
  await expect(cardOf(page, /PO-1[6-8]\./).first()).toBeVisible();
  await expect(cardOf(page, 'PO-39.')).toHaveCount(0);
});

test('the history scrolls on when its end is reached during a refetch', async ({ server, open }) => {
  const { buyer, order } = await pairWithOrders(server, 55, 'cancelled');
  const page = await open(buyer, FINISHED);
  await expect(cardOf(page, 'PO-54.')).toBeVisible();
  const refetchIsHeld = new Promise((held) =>
    page.route(/\/api\/orders\?.*tab=finished.*limit=50/, held, { times: 1 }),
  );
  await order('Latest');
  await refetchIsHeld;
  await scrollTo(page, cardOf(page, 'PO-0.'));
  await page.mouse.wheel(0, -20_000);
  await expect(cardOf(page, 'Latest')).toBeVisible();
});

test('an order that arrives above never gets the tap meant for another', async ({ server, open }) => {
  const { supplier, order } = await pairWithOrders(server, 12);
  const page = await open(supplier, '/supplier/home?list=orders');
  await expect(cards(page).first()).toBeVisible();

  const aimedAt = Date.now();
  const urgent = await order('Urgent', inDays(1));
  await expect(cardOf(page, 'Urgent')).toBeVisible();
  // However slowly the test runs, the tap comes straight after the move.
  await page.clock.setFixedTime(aimedAt);
  await cardOf(page, 'Urgent').getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('dialog')).toContainText(`Confirm order ${urgent.number}?`);
  expect((await supplier.get(`/orders/${urgent.id}`)).status).toBe('placed');
  await page.clock.setSystemTime(Date.now());
  await press(page, 'Confirm order');
  await expect(shown(page, `Order ${urgent.number} confirmed.`)).toBeVisible();

  const card = cardOf(page, 'PO-6.');
  const place = await scrollTo(page, card);
  await order('Urgent too', inDays(1));
  await expect(page.getByRole('tab', { name: /Incoming/ })).toContainText('13');
  await expect.poll(() => card.boundingBox()).toEqual(place);
});

async function marketScrolledToItsEnd(server, open) {
  const { buyer, supplier } = await linkedPair(server);
  await link(buyer, await newSupplier(server, { name: 'Vergers du Nord' }));
  const products = ['Apple', 'Banana', 'Carrot', 'Leek', 'Lemon', 'Lime', 'Orange', 'Peach', 'Pear', 'Plum', 'Tomato'];
  for (const product of products) await publishOffer(supplier, { product });
  const page = await open(buyer);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await scrollTo(page, page.getByRole('button', { name: 'Compare Tomato' }));
  return { page, supplier };
}

test('the search stays in reach far down Market, and its results start at their top', async ({ server, open }) => {
  const { page, supplier } = await marketScrolledToItsEnd(server, open);
  await expect(page.getByTestId('stat-offers')).not.toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport();
  await page.getByRole('searchbox').fill(supplier.company.name);
  await expect(page.getByTestId('stat-offers')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Compare Apple' })).toBeInViewport();
});

test('a partner’s offers open at their top, however far Market was scrolled', async ({ server, open }) => {
  const { page, supplier } = await marketScrolledToItsEnd(server, open);
  await openTab(page, 'Suppliers');
  await visible(page, 'company-card').filter({ hasText: supplier.company.name }).click();
  await page.getByRole('button', { name: /Live offers/ }).click();
  await expect(page.getByRole('button', { name: `Remove ${supplier.company.name}` })).toBeInViewport();
});

test('the keyboard does not reach a tab that is not shown', async ({ server, open }) => {
  const { supplier } = await pairWithOrders(server, 2);
  const page = await open(supplier, '/supplier/home?list=orders');
  await expect(cards(page)).toHaveCount(2);
  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: /Settings/ })).toBeVisible();
  const stops = [];
  for (let n = 0; n < 25; n++) {
    await page.keyboard.press('Tab');
    stops.push(await page.evaluate(() => document.activeElement.closest('[role=button]')?.textContent));
  }
  expect(stops).toContainEqual(expect.stringContaining('Settings'));
  expect(stops).not.toContain('Confirm');
});

test('choosing to keep editing after the browser’s Back restores the address', async ({ server, open }) => {
  const { supplier } = await pairWithOrders(server, 0);
  const page = await open(supplier);
  await press(page, 'Quick edit');
  const price = page.getByTestId('grid-row').getByRole('textbox').first();
  await price.fill('13');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL('/offers/quick-edit');
  await expect(price).toHaveValue('13');
  await page.goBack();
  await press(page, 'Discard');
  await expect(page.getByTestId('own-offer')).toBeVisible();
  await expect(page).toHaveURL('/supplier/home');
});

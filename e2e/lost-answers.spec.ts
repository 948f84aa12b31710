import { linkedPair, publishOffer } from './support/actors';
import { confirmButton, ordersOf, quantity, sheetOf } from './support/order-screens';
import { expect, field, press, shown, test } from './support/test';

/** The server gets the next request, and the app no answer until the function that this gives is called. */
async function withholdAnswer(page, address, method) {
  const held = [];
  await page.route(address, async (route) => {
    if (route.request().method() !== method || held.length > 0) return route.fallback();
    held.push(route.fetch().then((response) => () => route.fulfill({ response })));
  });
  return async () => (await held[0])();
}

test('an unanswered order keeps its own total, and the sheet asks before it is left', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, 'about:blank');
  await page.clock.install();
  await page.goto(`/offers/${offer.id}`);
  await press(page, 'Order');
  await expect(quantity(page)).not.toHaveValue('');
  const total = await page.getByTestId('sheet-total').textContent();

  await withholdAnswer(page, '**/api/orders', 'POST');
  await confirmButton(page).click();
  await expect.poll(() => ordersOf(buyer)).toHaveLength(1);
  await page.clock.runFor(15_000);
  await supplier.patch(`/offers/${offer.id}`, { pricePerPackage: 99 });
  // The offer's own screen, under the sheet, shows that the new price has arrived.
  await expect(page.getByText('€99.00').first()).toBeAttached();
  await expect(page.getByTestId('sheet-total')).toHaveText(total);

  await press(page, 'Back');
  await expect(shown(page, 'Look in Orders before you order again.')).toBeVisible();
  await press(page, 'Stay');
  await expect(confirmButton(page)).toBeEnabled();
});

test('an answer that comes after the sheet was left moves no other screen', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(buyer, `/offers/${offer.id}`);
  await press(page, 'Order');
  const answer = await withholdAnswer(page, '**/api/orders', 'POST');
  await confirmButton(page).click();
  await expect.poll(() => ordersOf(buyer)).toHaveLength(1);
  await press(page, 'Back');
  await press(page, 'Leave');
  await expect(page).not.toHaveURL(new RegExp(sheetOf(offer).split('?')[0]));

  await answer();
  await expect(shown(page, (await ordersOf(buyer))[0].number)).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/offers/${offer.id}$`));
});

test('a mistyped price whose answer was lost can be undone', async ({ server, open }) => {
  const { supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const storedPrice = async () => (await supplier.get(`/offers/${offer.id}`)).pricePerPackage;
  const page = await open(supplier, 'about:blank');
  await page.clock.install();
  await page.goto(`/offers/edit/${offer.id}`);

  await withholdAnswer(page, `**/api/offers/${offer.id}`, 'PATCH');
  await field(page, 'Price per package').fill('1.20');
  await press(page, 'Save');
  await expect.poll(storedPrice).toBe(1.2);
  await page.clock.runFor(15_000);
  await field(page, 'Price per package').fill('12');
  await press(page, 'Save');
  await expect(shown(page, 'Offer saved')).toBeVisible();
  expect(await storedPrice()).toBe(12);
});

import type { Page } from '@playwright/test';
import { linkedPair, newSupplier, placeOrder, publishOffer, type Actor } from './support/actors';
import { expect, openTab, press, shown, test } from './support/test';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const rows = (page: Page) => page.getByTestId('own-offer').filter({ visible: true });
const stored = (supplier: Actor, offer: { id: string }) => supplier.get(`/offers/${offer.id}`);

async function pick(page: Page, label: string, search: string, option: RegExp) {
  await press(page, label);
  await page.getByRole('dialog').getByRole('searchbox').fill(search);
  await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
}

test('an offer published through the form previews its prices and reaches an open market', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const market = await open(buyer);
  const page = await open(supplier);
  await press(page, 'Create an offer');
  await pick(page, 'Product', 'platano', /^Banana/);
  await pick(page, 'Origin', 'ecuador', /^Ecuador/);
  await field(page, 'Variety').fill('Cavendish');
  await field(page, 'Net weight').fill('2500');
  await field(page, 'Price per package').fill('18,50');
  await press(page, 'Publish');
  await expect(shown(page, 'Must be at most 2,000.')).toBeVisible();
  await expect(shown(page, 'This is required.')).toHaveCount(2);

  await field(page, 'Net weight').fill('18.14');
  await field(page, 'Packages per pallet').fill('54');
  await field(page, 'Available packages').fill('1080');
  await expect(page.getByTestId('price-per-kg')).toHaveText('€1.02');
  await expect(page.getByTestId('price-per-pallet')).toHaveText('€999.00');
  await press(page, 'Publish');
  await expect(rows(page)).toContainText([/Banana Cavendish.*€18\.50.*Live.*1,080 packages/]);
  await expect(market.getByTestId('offer-row')).toContainText('Cavendish');
});

test('a missing product is added after its near matches, and saved as a draft', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const page = await open(supplier);
  await press(page, 'Create an offer');
  await press(page, 'Product');
  await page.getByRole('searchbox').fill('Paltas');
  await press(page, 'Add a missing product');
  await expect(page.getByRole('button', { name: 'Avocado', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add product' })).toBeDisabled();
  await field(page, 'Product name').fill('Salak');
  await page.getByRole('dialog').getByLabel('Category').selectOption({ label: 'Tropical fruit' });
  await press(page, 'Add product');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Save as draft');
  await expect(rows(page)).toContainText([/Salak.*Draft/]);
});

test('stale form: a price edit does not put sold stock back', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, `/offers/edit/${offer.id}`);
  await expect(field(page, 'Available packages')).toHaveValue('50');
  // The form hears nothing of the order, as on a poor network.
  await page.route(`**/api/offers/${offer.id}`, (route) =>
    route.request().method() === 'GET' ? undefined : route.continue(),
  );
  await placeOrder(buyer, offer, { packages: 20 });
  await field(page, 'Price per package').fill('13');
  await expect(field(page, 'Available packages')).toHaveValue('50');
  const request = page.waitForRequest((sent) => sent.method() === 'PATCH' && sent.url().includes('/offers/'));
  await press(page, 'Save');
  expect((await request).postDataJSON()).toEqual({ pricePerPackage: 13 });
  await expect.poll(() => stored(supplier, offer)).toMatchObject({ pricePerPackage: 13, availablePackages: 30 });
});

test('the form follows the stock until it is typed over, and then asks before overwriting a sale', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, `/offers/edit/${offer.id}`);
  await expect(field(page, 'Available packages')).toHaveValue('50');
  await placeOrder(buyer, offer, { packages: 20 });
  await expect(field(page, 'Available packages')).toHaveValue('30');
  await field(page, 'Available packages').fill('80');
  await placeOrder(buyer, offer, { packages: 5 });
  await press(page, 'Save');
  await expect(shown(page, /The stock is now 25/)).toBeVisible();
  await expect(field(page, 'Available packages')).toHaveValue('80');
  await press(page, 'Save');
  await expect.poll(() => stored(supplier, offer)).toMatchObject({ availablePackages: 80 });
});

test('My offers searches, filters, follows orders, and duplicates and deletes', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const oranges = await publishOffer(supplier, { sku: 'OR-3' });
  await publishOffer(supplier, { product: 'Avocado', variety: 'Hass', status: 'paused' });
  const page = await open(supplier);
  await page.getByRole('searchbox').fill('palta');
  await expect(rows(page)).toContainText([/Avocado Hass.*Paused/]);
  await page.getByRole('searchbox').fill('');
  await page.getByRole('checkbox', { name: 'Live 1' }).click();
  await placeOrder(buyer, oranges, { packages: 20 });
  await expect(rows(page)).toHaveText([/Orange Navelina.*30 packages/]);
  await expect(page.getByRole('tab', { name: 'Incoming orders, 1' })).toBeVisible();

  await press(page, 'Actions for Orange Navelina');
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(field(page, 'SKU')).toHaveValue('');
  await field(page, 'Variety').fill('Salustiana');
  await field(page, 'Available packages').fill('10');
  await press(page, 'Publish');
  await expect(rows(page)).toHaveCount(2);

  await press(page, 'Actions for Orange Navelina');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Delete this offer?')).toBeVisible();
  await press(page, 'Delete');
  await expect(rows(page)).toHaveText([/Orange Salustiana.*€12\.00/]);
  await openTab(page, 'Incoming orders');
  await expect(page.getByTestId('order-card')).toContainText('Navelina');
});

test('an offer that expires while its form is open is saved, and said to have expired', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, `/offers/edit/${offer.id}`);
  await field(page, 'Price per package').fill('13');
  await supplier.patch(`/offers/${offer.id}`, { validUntil: new Date(Date.now() + 2000).toISOString() });
  await expect.poll(() => stored(supplier, offer)).toMatchObject({ expired: true });
  await press(page, 'Save');
  await expect(page.getByTestId('toast')).toContainText('the offer expired meanwhile');
  expect(await stored(supplier, offer)).toMatchObject({ pricePerPackage: 13, expired: true });
});

test('selected offers are renewed and paused together', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const validUntil = new Date(Date.now() + 2000).toISOString();
  await Promise.all(['Lane Late', 'Navelina'].map((variety) => publishOffer(supplier, { variety, validUntil })));
  await expect.poll(async () => (await supplier.get('/offers/mine')).items[0].expired).toBe(true);
  const page = await open(supplier);
  await expect(rows(page)).toHaveText([/Expired/, /Expired/]);
  await press(page, 'Select offers');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await press(page, 'Renew');
  await expect(rows(page)).toHaveText([/Live/, /Live/]);

  await press(page, 'Select offers');
  await page.getByRole('checkbox', { name: /Navelina/ }).click();
  await press(page, 'Pause');
  await expect(rows(page).filter({ hasText: 'Navelina' })).toContainText('Paused');
  await expect(rows(page).filter({ hasText: 'Lane Late' })).toContainText('Live');
});

test('quick edit takes a column of prices from the keyboard, far past the screen, in one save', async ({
  server,
  open,
}) => {
  const supplier = await newSupplier(server);
  const lots = Array.from({ length: 60 }, (_, index) => `Lot ${100 + index}`);
  for (const variety of lots) await publishOffer(supplier, { variety });
  const page = await open(supplier, '/offers/quick-edit');
  const saves: string[] = [];
  page.on(
    'request',
    (request) => request.method() === 'PATCH' && request.url().endsWith('/offers') && saves.push(request.url()),
  );

  await field(page, 'Price of Orange Lot 100 3').click();
  expect(await page.getByTestId('grid-row').count()).toBeLessThan(lots.length);
  for (const index of lots.keys()) {
    await page.keyboard.type(`13,${10 + index}`);
    for (const key of index % 2 === 0 ? ['Enter'] : ['Tab', 'Tab']) await page.keyboard.press(key);
  }
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await field(page, 'Price of Orange Lot 159 3').focus();
  for (let stops = 0; stops < 80; stops++) await page.keyboard.press('Shift+Tab');
  await expect(field(page, 'Price of Orange Lot 119 3')).toBeFocused();
  await press(page, 'Save 60 offers');
  await expect(shown(page, '60 offers saved')).toBeVisible();
  const { items } = await supplier.get('/offers/mine');
  expect(Object.fromEntries(items.map((offer) => [offer.variety, offer.pricePerPackage]))).toEqual(
    Object.fromEntries(lots.map((variety, index) => [variety, Number(`13.${10 + index}`)])),
  );
  expect(saves).toHaveLength(1);
});

test('quick edit shows each refusal beside its row and loses nothing typed', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 500/);
  const { buyer, supplier } = await linkedPair(server);
  const oranges = await publishOffer(supplier);
  const lemons = await publishOffer(supplier, { product: 'Lemon', variety: 'Verna' });
  const page = await open(supplier, '/offers/quick-edit');
  const row = (name: string) => page.getByTestId('grid-row').filter({ hasText: name, visible: true });
  await field(page, 'Price of Lemon Verna 3').fill('0');
  await field(page, 'Stock of Orange Navelina 3').fill('70');
  await press(page, 'Save 2 offers');
  await expect(row('Lemon')).toContainText('Must be greater than 0.');

  await field(page, 'Price of Lemon Verna 3').fill('12.5');
  await placeOrder(buyer, oranges, { packages: 20 });
  await press(page, 'Save 2 offers');
  await expect(row('Orange')).toContainText('The stock is now 30');
  expect(await stored(supplier, lemons)).toMatchObject({ pricePerPackage: 12 });

  await page.route('**/api/offers', (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }), {
    times: 1,
  });
  await press(page, 'Save 2 offers');
  await expect(shown(page, /went wrong on the server/)).toBeVisible();
  await press(page, 'Save 2 offers');
  await expect(shown(page, '2 offers saved')).toBeVisible();
  expect([await stored(supplier, lemons), await stored(supplier, oranges)]).toMatchObject([
    { pricePerPackage: 12.5 },
    { availablePackages: 70 },
  ]);
});

test('quick edit tells two lots of the same goods apart by their SKU', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  for (const sku of ['LOT-A', 'LOT-B']) await publishOffer(supplier, { sku });
  const page = await open(supplier, '/offers/quick-edit');
  await expect(page.getByTestId('grid-row')).toContainText(['LOT-A', 'LOT-B']);
});

test('quick edit asks before saving a slipped decimal mark', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, '/offers/quick-edit');
  await field(page, 'Price of Orange Navelina 3').fill('1.25');
  await press(page, 'Save 1 offer');
  await expect(shown(page, /Orange Navelina moves by 30% or more/)).toBeVisible();
  await press(page, 'Keep editing');
  await expect(field(page, 'Price of Orange Navelina 3')).toHaveValue('1.25');
  expect(await stored(supplier, offer)).toMatchObject({ pricePerPackage: 12 });
});

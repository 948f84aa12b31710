import { HOUR_MS, toTimestamp } from '@fruit/domain/dates';
import { inDays, link, linkedPair, newSupplier } from './support/actors';
import { choose, fill } from './support/flows';
import { expect, field, press, shown, test, visible } from './support/test';

const status = (page) => visible(page, 'tender-status');
const card = (page) => visible(page, 'tender-card');
const SOON_MS = 20_000;

const fillTender = (page, changes = {}) =>
  fill(page, {
    Caliber: '3',
    Packaging: 'Carton',
    Packages: '100',
    'Net weight': '10',
    'Target price per package': '9.87',
    'Delivery from': inDays(3),
    'Delivery until': inDays(5),
    'Deadline for bids': toTimestamp(Date.now() + HOUR_MS).slice(0, 16),
    ...changes,
  });

const launch = (buyer, supplier, msToDeadline) =>
  buyer.post('/tenders', {
    productId: 'orange',
    packages: 100,
    deliveryFrom: inDays(3),
    deliveryTo: inDays(5),
    deadline: toTimestamp(Date.now() + msToDeadline),
    invitedSupplierIds: [supplier.company.id],
  });

async function bid(page, price) {
  await field(page, 'Price per package').fill(price);
  await press(page, 'Submit bid');
}

test('Acceptance check 7: Tender, two suppliers bid, each sees only its own, and the award makes a linked order', async ({
  server,
  open,
}) => {
  const { buyer, supplier: first } = await linkedPair(server);
  const second = await newSupplier(server, { name: 'Agrumes du Cap' });
  await link(buyer, second);
  const buying = await open(buyer);
  await buying.getByTestId('stat-tenders-value').click();
  await press(buying, 'New tender');
  await choose(buying, 'Product', 'Orange');
  await fillTender(buying);
  await press(buying, 'Invite all');
  await press(buying, 'Launch tender');
  await expect(status(buying)).toHaveText('Open');

  const [dear, cheap] = [await open(first, '/tenders'), await open(second, '/tenders')];
  await card(dear).click();
  await bid(dear, '11.50');
  await card(cheap).click();
  await field(cheap, 'Note').fill('Class I, from Valencia');
  await bid(cheap, '10.75');
  await expect(buying.getByTestId('bid')).toContainText([
    /Agrumes du Cap.*€10\.75.*€1\.08/,
    /Frutas del Sur.*€11\.50.*€1\.15/,
  ]);
  for (const [page, own, secrets] of [
    [dear, '€11.50', /Agrumes du Cap|10\.75|9\.87/],
    [cheap, '€10.75', /Frutas del Sur|11\.50|9\.87/],
  ]) {
    await page.reload();
    await expect(page.getByTestId('bid')).toContainText(own);
    await expect(page.locator('body')).not.toContainText(secrets);
  }

  await buying.getByTestId('bid').first().getByRole('button', { name: 'Award' }).click();
  await press(buying, 'Award and order');
  for (const page of [buying, cheap]) await expect(status(page)).toHaveText('Awarded');
  await expect(status(dear)).toHaveText('Awarded to another');
  const { items } = await buyer.get('/orders');
  expect(items).toMatchObject([
    { source: 'tender', supplierCompanyId: second.company.id, pricePerPackage: 10.75, packages: 100 },
  ]);
  await press(buying, 'View order');
  await expect(buying).toHaveURL(`/orders/${items[0].id}`);

  await press(cheap, 'View order');
  for (const page of [buying, cheap]) {
    await expect(page.getByTestId('order-snapshot')).toContainText('Class I, from Valencia');
    await press(page, 'Open the tender');
    await expect(page).toHaveURL(`/tenders/${items[0].tenderId}`);
    await expect(status(page)).toHaveText('Awarded');
  }
  await buying.goto('/tenders');
  await expect(card(buying)).toContainText('Agrumes du Cap, at €10.75/package');
});

test('each bid shows the Incoterm and payment that its order would take', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server, {
    incoterm: 'EXW',
    place: 'Alzira',
    paymentDays: 30,
    minimumPackages: 500,
  });
  const { id } = await launch(buyer, supplier, HOUR_MS);
  await supplier.post(`/tenders/${id}/bids`, { pricePerPackage: 11, packages: 100 });
  const page = await open(buyer, `/tenders/${id}`);
  await expect(page.getByTestId('bid')).toContainText('EXW Alzira · Pay in 30 days');
  await expect(page.getByTestId('bid')).not.toContainText('500');
});

test('Acceptance check 8: Late bid, after the deadline a bid fails with "Tender closed."', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const page = await open(supplier);
  // A phone that missed the news still shows the form.
  await page.routeWebSocket(/socket\.io/, (phone) =>
    phone.connectToServer().onMessage((frame) => String(frame).includes('tender:updated') || phone.send(frame)),
  );
  await page.goto('/tenders');
  await expect(shown(page, 'No tender invitations.')).toBeVisible();
  const { id } = await launch(buyer, supplier, SOON_MS);
  await page.goto(`/tenders/${id}`);
  await field(page, 'Price per package').fill('11');
  await expect
    .poll(async () => (await buyer.get(`/tenders/${id}`)).status, { timeout: 2 * SOON_MS, intervals: [500] })
    .toBe('closed');

  const answer = page.waitForResponse(/\/bids$/);
  await press(page, 'Submit bid');
  expect((await answer).status()).toBe(409);
  await expect(status(page)).toHaveText('Closed');
  await expect(shown(page, 'Tender closed.')).toBeVisible();
  expect((await buyer.get(`/tenders/${id}`)).bids).toEqual([]);
});

test('at its deadline a tender closes on every screen that shows or counts it', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const [market, home] = [await open(buyer), await open(supplier, '/supplier/home?list=tenders')];
  const detail = await open(supplier, '/tenders');
  await expect(shown(detail, 'No tender invitations.')).toBeVisible();
  await launch(buyer, supplier, SOON_MS);
  await card(detail).click();
  await expect(field(detail, 'Price per package')).toBeVisible();
  await expect(market.getByTestId('stat-tenders-value')).toHaveText('1');
  await expect(home.getByRole('tab', { name: 'Tender invitations, 1' })).toBeVisible();

  for (const page of [detail, home]) await expect(status(page)).toHaveText('Closed', { timeout: 2 * SOON_MS });
  await expect(shown(detail, 'Tender closed.')).toBeVisible();
  await expect(market.getByTestId('stat-tenders-value')).toHaveText('0');
  await expect(home.getByRole('tab', { name: 'Tender invitations, 0' })).toBeVisible();
});

test('Supplier home counts invitations past one page of them', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await Promise.all(Array.from({ length: 101 }, () => launch(buyer, supplier, HOUR_MS)));
  await expect((await open(supplier)).getByRole('tab', { name: 'Tender invitations, 101' })).toBeVisible();
});

test('an award after the delivery window warns that the order is for today', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const { id } = await launch(buyer, supplier, HOUR_MS);
  await supplier.post(`/tenders/${id}/bids`, { pricePerPackage: 11, packages: 100 });
  const page = await open(buyer, `/tenders/${id}`);
  await press(page, 'Award');
  await expect(page.getByRole('dialog')).toContainText('Delivery: ');
  await page.clock.setSystemTime(`${inDays(6)}T12:00Z`);
  await page.reload();
  await press(page, 'Award');
  await expect(page.getByRole('dialog')).toContainText('The delivery window has passed');
});

test('a draft is checked, saved, edited, launched and cancelled', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const page = await open(buyer, '/tenders/new?productId=orange');
  await fillTender(page, { 'Delivery until': inDays(2), 'Deadline for bids': `${inDays(-1)}T10:00` });
  await press(page, 'Launch tender');
  for (const text of ['Must be in the future.', /window must end on or after/, 'Invite at least one supplier.'])
    await expect(shown(page, text)).toBeVisible();

  await fillTender(page, { 'Deadline for bids': `${inDays(6)}T10:00` });
  await expect(shown(page, 'The deadline must not be after the last day of delivery.')).toBeVisible();

  await fillTender(page);
  await press(page, 'Save as draft');
  await expect(status(page)).toHaveText('Draft');
  await press(page, 'Edit or launch');
  await expect(field(page, 'Target price per package')).toHaveValue('9.87');
  await field(page, 'Packages').fill('80');
  await page.getByRole('checkbox', { name: 'Frutas del Sur' }).click();
  await press(page, 'Launch tender');
  await expect(status(page)).toHaveText('Open');
  expect((await supplier.get('/tenders')).items).toMatchObject([{ packages: 80 }]);

  await press(page, 'Cancel tender');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel tender' }).click();
  await expect(status(page)).toHaveText('Cancelled');
});

test('a draft whose launch got no answer says that it was launched', async ({ server, open, allowConsoleErrors }) => {
  allowConsoleErrors(/ERR_FAILED/);
  const { buyer } = await linkedPair(server);
  const page = await open(buyer, '/tenders/new?productId=orange');
  await fillTender(page);
  await press(page, 'Save as draft');
  await press(page, 'Edit or launch');
  await page.getByRole('checkbox', { name: 'Frutas del Sur' }).click();
  await page.route('**/api/tenders/*', async (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Launch tender');
  await expect(shown(page, /^This tender has been launched/)).toBeVisible();
  await press(page, 'Open the tender');
  await expect(status(page)).toHaveText('Open');
});

test('a supplier changes its bid, but not beyond the tender nor offline, and loses sight of it with the link', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/WebSocket/, /status of 404/);
  const { buyer, supplier, link: partnership } = await linkedPair(server);
  const { id } = await launch(buyer, supplier, HOUR_MS);
  const page = await open(supplier, `/tenders/${id}`);
  await bid(page, '11');
  await press(page, 'Change bid');
  await field(page, 'Packages').fill('101');
  await bid(page, '10,5');
  await expect(shown(page, 'Must be at most 100.')).toBeVisible();
  await field(page, 'Packages').fill('60');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Submit bid' })).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, 'Submit bid');
  await expect(page.getByTestId('bid')).toContainText('€630.00');

  await buyer.patch(`/partner-links/${partnership.id}/status`, { status: 'ended' });
  await expect(shown(page, 'This was not found, or is no longer yours to see.')).toBeVisible();
});

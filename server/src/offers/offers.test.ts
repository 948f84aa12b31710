import { describe, expect, it } from 'vitest';
import { APPLES } from '../../test/traders';
import { useWorld } from '../../test/world';

const DAY = 86_400_000;
const world = useWorld();
const inDays = (days) => new Date(world.clock.now() + days * DAY).toISOString();

describe('publishing', () => {
  it('defaults to live, the company’s currency and seven days', async () => {
    const offer = await world.offer(await world.company({ currency: 'CHF' }));
    expect(offer).toMatchObject({ ...APPLES, status: 'live', currency: 'CHF', certificateIds: [] });
    expect(Date.parse(offer.validUntil) - Date.parse(offer.updatedAt)).toBe(7 * DAY);
  });

  it.each([
    ['netWeightKg', 0, 'Must be greater than 0.'],
    ['netWeightKg', 2000.001, 'Must be at most 2000.'],
    ['packagesPerPallet', 0, 'Must be at least 1.'],
    ['packagesPerPallet', 501, 'Must be at most 500.'],
    ['packagesPerPallet', 1.5, 'Enter a whole number.'],
    ['pricePerPackage', 0, 'Must be greater than 0.'],
    ['pricePerPackage', 1.005, 'Use at most 2 decimals.'],
    ['pricePerPackage', undefined, 'This is required.'],
    ['availablePackages', -1, 'Must be at least 0.'],
    ['productId', 'nothing', 'Choose a product from the catalogue.'],
    ['certificateIds', ['nothing'], 'One of these certificates no longer exists.'],
    ['validUntil', '2020-01-01T00:00:00Z', 'Must be in the future.'],
    ['variety', 'a\u0000b', 'Remove the characters that cannot be displayed.'],
  ])('refuses %s = %j beside that field, and saves nothing', async (field, value, message) => {
    const supplier = await world.company();
    const { status, body } = await supplier.post('/offers', { ...APPLES, [field]: value });
    expect([status, body.fields]).toEqual([422, { [field]: message }]);
    expect(await supplier.all('/offers/mine')).toEqual([]);
  });

  it('keeps an incomplete offer as a draft that no buyer sees, until it is completed', async () => {
    const { buyer, supplier } = await world.pair();
    const { id } = await supplier.ok.post('/offers', { productId: 'apple', status: 'draft' });
    expect((await buyer.get(`/offers/${id}`)).status).toBe(404);
    const refused = await supplier.patch(`/offers/${id}`, { status: 'live', origin: 'FR' });
    expect(Object.keys(refused.body.fields)).toEqual(['netWeightKg', 'packagesPerPallet', 'pricePerPackage']);
    await supplier.ok.patch(`/offers/${id}`, { ...APPLES, status: 'live' });
    expect(await buyer.all('/offers')).toMatchObject([{ id }]);
  });

  it('makes one offer of a repeated key, and refuses that key for another body', async () => {
    const supplier = await world.company();
    const send = (body) => supplier.post('/offers', body, { 'idempotency-key': 'k' });
    const [first, second] = await Promise.all([send(APPLES), send(APPLES)]);
    expect(second.body.id).toBe(first.body.id);
    expect((await send({ ...APPLES, pricePerPackage: 13 })).status).toBe(422);
    expect(await supplier.all('/offers/mine')).toHaveLength(1);
  });

  it('keeps SKUs unique whatever their case, until the offer is deleted', async () => {
    const supplier = await world.company();
    const { id } = await world.offer(supplier, { sku: 'AP-1' });
    expect((await supplier.post('/offers', { ...APPLES, sku: 'ap-1' })).body.fields).toHaveProperty('sku');
    await supplier.ok.delete(`/offers/${id}`);
    expect((await supplier.post('/offers', { ...APPLES, sku: 'ap-1' })).status).toBe(201);
  });
});

describe('automatic statuses', () => {
  it('sells out at zero and is live again with stock, unless paused by hand', async () => {
    const { buyer, supplier } = await world.pair();
    const offer = await world.offer(supplier);
    const edit = async (changes) => (await supplier.ok.patch(`/offers/${offer.id}`, changes)).status;
    await world.order(buyer, offer, { packages: 50 });
    expect((await buyer.ok.get(`/offers/${offer.id}`)).status).toBe('soldOut');
    expect(await buyer.all('/offers')).toEqual([]);
    expect(await edit({ availablePackages: 5 })).toBe('live');
    expect(await edit({ status: 'paused' })).toBe('paused');
    expect(await edit({ availablePackages: 9, renew: true })).toBe('paused');
  });

  it('pauses at validUntil for reads and orders, tells open markets, and revives on renewal', async () => {
    const { buyer, supplier } = await world.pair();
    const offer = await world.offer(supplier, { validUntil: inDays(1) });
    const socket = await buyer.connect();
    world.clock.advance(DAY);
    expect(await buyer.all('/offers')).toEqual([]);
    expect(
      (await buyer.post('/orders', { offerId: offer.id, packages: 1, deliveryDate: world.dateIn(1) })).status,
    ).toBe(409);
    await world.runJobs();
    await expect
      .poll(() => socket.received('offer:updated').at(-1)?.offers)
      .toEqual([{ id: offer.id, version: expect.any(Number), status: 'paused' }]);
    expect(await supplier.ok.patch(`/offers/${offer.id}`, { availablePackages: 70 })).toMatchObject({
      status: 'paused',
      expired: true,
    });
    expect(await supplier.ok.patch(`/offers/${offer.id}`, { renew: true })).toMatchObject({
      status: 'live',
      expired: false,
    });
  });
});

describe('editing', () => {
  it('puts no sold stock back when a stale form changes only the price', async () => {
    const { buyer, supplier } = await world.pair();
    const offer = await world.offer(supplier);
    await world.order(buyer, offer, { packages: 20 });
    const edited = await supplier.ok.patch(`/offers/${offer.id}`, { pricePerPackage: 14 });
    expect(edited).toMatchObject({ availablePackages: 30, pricePerPackage: 14, previousPricePerPackage: 12 });
    const stale = await supplier.patch(`/offers/${offer.id}`, { availablePackages: 60, expectedAvailablePackages: 50 });
    expect([stale.status, stale.body.code, stale.body.params]).toEqual([409, 'stock_changed', { available: 30 }]);
  });

  it('saves a batch whole or not at all, naming the row at fault', async () => {
    const supplier = await world.company();
    const [a, b] = [await world.offer(supplier), await world.offer(supplier)];
    const save = (second) =>
      supplier.patch('/offers', {
        changes: [
          { id: a.id, pricePerPackage: 9 },
          { id: b.id, ...second },
        ],
      });
    const prices = async () => (await supplier.all('/offers/mine')).map((offer) => offer.pricePerPackage);
    expect((await save({ pricePerPackage: null })).body.fields).toEqual({
      'changes.1.pricePerPackage': 'This is required.',
    });
    expect(await prices()).toEqual([12, 12]);
    await save({ pricePerPackage: 8 });
    expect(await prices()).toEqual([9, 8]);
  });

  it('is for the offer’s own company only', async () => {
    const { buyer, supplier } = await world.pair();
    const { id } = await world.offer(supplier);
    expect((await buyer.patch(`/offers/${id}`, { pricePerPackage: 1 })).status).toBe(404);
    expect((await buyer.delete(`/offers/${id}`)).status).toBe(404);
    expect(await (await buyer.connect()).emitWithAck('offer:updated', { offerId: id })).toMatchObject({
      ok: false,
      code: 'not_found',
    });
  });
});

it('starts a new price history when an offer becomes another product', async () => {
  const { buyer, supplier } = await world.pair();
  const { id } = await world.offer(supplier, { pricePerPackage: 12 });
  await supplier.ok.patch(`/offers/${id}`, { pricePerPackage: 13 });
  await supplier.ok.patch(`/offers/${id}`, { productId: 'avocado' });
  const { items } = await buyer.ok.get(`/offers/${id}/price-history`);
  expect(items.map((point) => point.pricePerPackage)).toEqual([13]);
});

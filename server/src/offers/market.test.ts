import { describe, expect, it, vi } from 'vitest';
import { useWorld } from '../../test/world';
import * as broadcastQueries from './broadcast.queries';

const world = useWorld();
const changesOn = (socket) => socket.received('offer:updated').flatMap(({ offers }) => offers);
const idsOf = (offers) => offers.map(({ id }) => id);

describe('the market', () => {
  it('is empty, with figures of zero, for a new company', async () => {
    const buyer = await world.company();
    expect(await buyer.ok.get('/offers?productId=&origin=&supplierId=')).toEqual({ items: [], nextCursor: null });
    expect(await buyer.ok.get('/market/stats')).toEqual({
      liveOffers: 0,
      suppliersToday: 0,
      topProduct: null,
      openTenders: 0,
    });
  });

  it('pages and filters across suppliers, skipping and repeating nothing', async () => {
    const { buyer, supplier } = await world.pair();
    const second = await world.company();
    await world.link(buyer, second);
    const offers = [];
    for (const each of [supplier, second, supplier, second, supplier]) offers.push(await world.offer(each));
    const tomato = await world.offer(second, { productId: 'tomato', origin: 'MA' });
    const { category } = (await buyer.ok.get('/products', { q: 'tomato' })).items[0];

    expect(idsOf(await buyer.all('/offers', { limit: 2 })).sort()).toEqual(idsOf([...offers, tomato]));
    expect(await buyer.all('/offers', { supplierId: supplier.companyId, limit: 2 })).toHaveLength(3);
    expect(idsOf(await buyer.all('/offers', { origin: 'ma' }))).toEqual([tomato.id]);
    expect(idsOf(await buyer.all('/offers', { category }))).toEqual([tomato.id]);
    expect((await buyer.get('/offers', { cursor: 'forged' })).status).toBe(422);
  });

  it('pages by supplier and id, however the offers were edited since', async () => {
    const { buyer, supplier } = await world.pair();
    const second = await world.company();
    await world.link(buyer, second);
    const offers = [];
    for (let count = 0; count < 24; count++) offers.push(await world.offer(count % 2 ? supplier : second));
    for (const { id, supplierCompanyId } of offers.slice(4, 16).toReversed()) {
      const owner = supplierCompanyId === supplier.companyId ? supplier : second;
      await owner.ok.patch(`/offers/${id}`, { sku: `Z-${id.slice(-8)}` });
    }
    const keysOf = (list) => list.map(({ supplierCompanyId, id }) => `${supplierCompanyId} ${id}`);

    for (const limit of [1, 5, 12, 100]) {
      expect(keysOf(await buyer.all('/offers', { limit }))).toEqual(keysOf(offers).sort());
      expect(await buyer.all('/offers', { limit, supplierId: second.companyId }).then(keysOf)).toEqual(
        keysOf(offers).filter((key) => key.startsWith(second.companyId)),
      );
    }
  });

  it('gives names in any script as they were written, in every kind of list', async () => {
    const [name, variety] = ['Sady "Łódź" \\ é', 'Reinette 🍎 "d’été" \\n'];
    const [buyer, supplier] = await Promise.all([world.company(), world.company({ name })]);
    await world.link(buyer, supplier);
    const { id } = await world.offer(supplier, { variety });
    const { terms, supplierTimeZone, ...offer } = await buyer.ok.get(`/offers/${id}`);

    expect(offer).toMatchObject({ supplierName: name, variety, previousPricePerPackage: null, incoterm: null });
    for (const query of [{}, { productId: 'apple' }, { origin: 'FR' }])
      expect(await buyer.all('/offers', query)).toEqual([offer]);
  });

  it('orders one product by unrounded price per kg, other currencies last', async () => {
    const { buyer, supplier } = await world.pair();
    const pounds = await world.offer(supplier, { pricePerPackage: 1, currency: 'GBP' });
    const dear = await world.offer(supplier, { pricePerPackage: 12 });
    const hairAbove = await world.offer(supplier, { pricePerPackage: 10.52 });
    const cheapest = await world.offer(supplier, { pricePerPackage: 21, netWeightKg: 20 });
    await world.offer(supplier, { productId: 'lemon', pricePerPackage: 2 });

    expect(idsOf(await buyer.all('/offers', { productId: 'apple', limit: 1 }))).toEqual(
      idsOf([cheapest, hairAbove, dear, pounds]),
    );
    expect(await buyer.ok.get('/market/stats')).toMatchObject({
      liveOffers: 5,
      suppliersToday: 1,
      topProduct: { productId: 'apple', lowestPricePerKg: 1.05 },
    });
  });
});

describe('prices per buyer', () => {
  it('gives each buyer its own price by every path, and a stranger nothing', async () => {
    const { buyer: favoured, supplier } = await world.pair({ priceAdjustmentPercent: -5 });
    const [plain, stranger] = await Promise.all([world.company(), world.company()]);
    await world.link(plain, supplier);
    const [favouredSocket, plainSocket, strangerSocket] = await Promise.all(
      [favoured, plain, stranger].map((each) => each.connect()),
    );
    const offer = await world.offer(supplier, { pricePerPackage: 17.77 });
    await supplier.ok.patch(`/offers/${offer.id}`, { pricePerPackage: 12.34 });

    for (const [buyer, socket, price, earlier, perKg, total] of [
      [favoured, favouredSocket, 11.72, 16.88, 1.17, 234.4],
      [plain, plainSocket, 12.34, 17.77, 1.23, 246.8],
    ]) {
      const seen = { pricePerPackage: price, previousPricePerPackage: earlier };
      await expect.poll(() => changesOn(socket).at(-1)).toMatchObject(seen);
      const answers = {
        list: await buyer.all('/offers'),
        compare: await buyer.all('/offers', { productId: 'apple' }),
        detail: await buyer.ok.get(`/offers/${offer.id}`),
        history: (await buyer.ok.get(`/offers/${offer.id}/price-history`)).items,
        stats: await buyer.ok.get('/market/stats'),
        order: await world.order(buyer, offer),
      };
      expect(answers).toMatchObject({
        list: [seen],
        compare: [seen],
        detail: seen,
        history: [{ pricePerPackage: earlier }, { pricePerPackage: price }],
        stats: { topProduct: { lowestPricePerKg: perKg } },
        order: { pricePerPackage: price, total, offerSnapshot: { pricePerPackage: price } },
      });
    }
    const allThatTheFavouredGot = [
      favouredSocket.events,
      ...(await Promise.all(['/offers', '/orders', '/partner-links'].map((path) => favoured.all(path)))),
    ];
    expect(JSON.stringify(allThatTheFavouredGot)).not.toMatch(/[:.](12\.34|17\.77)[,.}]|:-5[,}]/);

    expect(await stranger.all('/offers')).toEqual([]);
    expect(await stranger.all('/offers', { productId: 'apple', supplierId: supplier.companyId })).toEqual([]);
    expect((await stranger.ok.get('/market/stats')).liveOffers).toBe(0);
    expect((await stranger.get(`/offers/${offer.id}`)).status).toBe(404);
    expect((await stranger.get(`/offers/${offer.id}/price-history`)).status).toBe(404);
    expect(
      (await stranger.post('/orders', { offerId: offer.id, packages: 1, deliveryDate: world.dateIn(1) })).status,
    ).toBe(404);
    expect(strangerSocket.events).toEqual([]);
  });
});

describe('events', () => {
  it('follow stock, terms and the end of the link with rising versions, and carry what REST gives', async () => {
    const { buyer, supplier, link } = await world.pair();
    const socket = await buyer.connect();
    const last = () => changesOn(socket).at(-1);
    const versions = [];
    const expectEvent = async (fields) => {
      await expect.poll(last).toMatchObject(fields);
      versions.push(last().version);
    };

    await supplier.ok.post('/offers', { productId: 'lemon', status: 'draft' });
    const offer = await world.offer(supplier);
    await expectEvent({ availablePackages: 50 });
    await world.order(buyer, offer);
    await expectEvent({ availablePackages: 30 });
    await supplier.ok.put(`/partner-links/${link.id}/terms`, { priceAdjustmentPercent: 10, incoterm: 'DAP' });
    await expectEvent({ pricePerPackage: 13.2, incoterm: 'DAP' });
    expect([last()]).toEqual(await buyer.all('/offers'));
    await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
    await expectEvent({ status: 'deleted' });

    expect(Object.keys(last())).toEqual(['id', 'version', 'status']);
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
    expect(new Set(idsOf(changesOn(socket)))).toEqual(new Set([offer.id]));
  });

  it.each([
    ['ended', (supplier, path) => supplier.ok.patch(`${path}/status`, { status: 'ended' }), { status: 'deleted' }],
    [
      'got a percentage',
      (supplier, path) => supplier.ok.put(`${path}/terms`, { priceAdjustmentPercent: 10 }),
      { pricePerPackage: 22 },
    ],
  ])('that are under way never show a list price set after the link %s', async (_, changeLink, lastChange) => {
    const { buyer, supplier, link } = await world.pair();
    const socket = await buyer.connect();
    const { id } = await world.offer(supplier);
    await expect.poll(() => changesOn(socket).at(-1)).toMatchObject({ id });

    const slowRead = vi.spyOn(broadcastQueries, 'selectOffers').mockImplementation(async (...query) => {
      slowRead.mockRestore();
      await changeLink(supplier, `/partner-links/${link.id}`);
      await supplier.ok.patch(`/offers/${id}`, { pricePerPackage: 20 });
      return broadcastQueries.selectOffers(...query);
    });
    await supplier.ok.patch(`/offers/${id}`, { pricePerPackage: 13 });

    await expect.poll(() => changesOn(socket).at(-1)).toMatchObject(lastChange);
    expect(changesOn(socket).map((change) => change.pricePerPackage)).not.toContain(20);
  });

  it('never relay what a client sent', async () => {
    const { buyer, supplier } = await world.pair();
    const offer = await world.offer(supplier);
    const [listener, sender] = await Promise.all([buyer.connect(), supplier.connect()]);
    expect(await sender.emitWithAck('offer:updated', { offerId: offer.id, pricePerPackage: 1 })).toEqual({
      ok: true,
      data: null,
    });
    await expect.poll(() => changesOn(listener).at(-1)).toMatchObject({ id: offer.id, pricePerPackage: 12 });
  });
});

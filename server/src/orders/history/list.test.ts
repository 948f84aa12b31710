import { beforeAll, describe, expect, it } from 'vitest';
import { useWorld } from '../../../test/world';

const world = useWorld();
const idsOf = (orders) => orders.map(({ id }) => id);

describe('finding orders', () => {
  let trader, grower, shop, orders;
  const namesFound = async (query, who = trader) =>
    (await who.all('/orders', query)).map(({ id }) => Object.keys(orders).find((name) => orders[name].id === id));

  beforeAll(async () => {
    trader = await world.company({ name: 'Halles Martin' });
    grower = await world.company({ name: 'Frutas Muñoz' });
    shop = await world.company({ name: 'Épicerie Łódź' });
    await world.link(trader, grower);
    await world.link(shop, trader);
    const peaches = await world.offer(grower, { productId: 'peach', variety: 'Paraguayo', availablePackages: 500 });
    const pineapples = await world.offer(grower, { productId: 'pineapple', variety: 'MD2' });
    const apples = await world.offer(trader);
    const on = (days, fields = {}) => ({ deliveryDate: world.dateIn(days), ...fields });
    orders = {
      finished: await world.order(trader, peaches, on(1, { reference: 'PO_77 100%' })),
      sold: await world.order(shop, apples, on(2)),
      cancelled: await world.order(trader, peaches, on(3, { reference: 'POx77 1000' })),
      placed: await world.order(trader, pineapples, on(4)),
    };
    await world.finish({ buyer: trader, supplier: grower }, orders.finished);
    await trader.ok.patch(`/orders/${orders.cancelled.id}/status`, { status: 'cancelled' });
  });

  it('lists both sides together, latest delivery first, each order in full', async () => {
    expect(await namesFound({})).toEqual(['placed', 'cancelled', 'sold', 'finished']);
    expect(await namesFound({ limit: 1 })).toEqual(['placed', 'cancelled', 'sold', 'finished']);
    expect((await trader.all('/orders')).at(-1)).toEqual(await trader.ok.get(`/orders/${orders.finished.id}`));
  });

  it('filters by tab, side, status, partner, product and inclusive dates', async () => {
    expect(await namesFound({ tab: 'open' })).toEqual(['placed', 'sold']);
    expect(await namesFound({ tab: 'finished' })).toEqual(['cancelled', 'finished']);
    expect(await namesFound({ side: 'supplier' })).toEqual(['sold']);
    expect(await namesFound({ status: 'cancelled' })).toEqual(['cancelled']);
    expect(await namesFound({ tab: 'open', status: 'finished' })).toEqual([]);
    expect(await namesFound({ partnerId: shop.companyId })).toEqual(['sold']);
    expect(await namesFound({ partnerId: trader.companyId })).toEqual([]);
    expect(await namesFound({ productId: 'peach' })).toEqual(['cancelled', 'finished']);
    expect(await namesFound({ from: world.dateIn(2), to: world.dateIn(3), limit: 1 })).toEqual(['cancelled', 'sold']);
  });

  it.each([
    ['pina', ['placed']],
    ['ANANAS', ['placed']],
    ['peche', ['cancelled', 'finished']],
    ['paraguayo MUNOZ', ['cancelled', 'finished']],
    ['lodz', ['sold']],
    ['po_77', ['finished']],
    ['100%', ['finished']],
    ['peche lodz', []],
    ['halles martin', []],
  ])('searches for %s', async (q, expected) => {
    expect(await namesFound({ q })).toEqual(expected);
  });

  it('finds by a name only on the other side of the order', async () => {
    expect(await namesFound({ q: 'martin' }, grower)).toEqual(['placed', 'cancelled', 'finished']);
    expect(await namesFound({ q: 'martin' }, shop)).toEqual(['sold']);
    expect(await namesFound({ q: 'munoz' }, grower)).toEqual([]);
  });

  it('finds a number however it was taken down', async () => {
    const { number } = orders.sold;
    for (const q of [number, number.toLowerCase(), number.replace('-', ''), number.replace('-', ' ')]) {
      expect(await namesFound({ q })).toEqual(['sold']);
    }
  });

  it('shows a stranger nothing', async () => {
    const stranger = await world.company();
    const query = { partnerId: grower.companyId };
    expect(await stranger.all('/orders', query)).toEqual([]);
    expect((await stranger.ok.get('/orders/summary', query)).totals).toEqual([]);
    expect(await stranger.ok.get('/orders/choices')).toEqual({ partners: [], productIds: [] });
  });

  it('offers the partners and products of one side as filters', async () => {
    expect(await trader.ok.get('/orders/choices', { side: 'buyer' })).toEqual({
      partners: [{ id: grower.companyId, name: 'Frutas Muñoz' }],
      productIds: ['peach', 'pineapple'],
    });
  });

  it.each([{ cursor: 'nonsense' }, { from: '2027-02-30' }, { tab: 'all' }, { limit: '1001' }])(
    'refuses %o',
    async (query) => {
      const { status, body } = await trader.get('/orders', query);
      expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(query)]);
    },
  );
});

it('finds and totals a renamed partner’s orders by the name of their day and by today’s, after the link has ended', async () => {
  const buyer = await world.company({ name: 'Halles Martin' });
  const supplier = await world.company({ name: 'Frutas Muñoz' });
  const rival = await world.company({ name: 'Zumos del Sur' });
  const [link] = await Promise.all([world.link(buyer, supplier), world.link(buyer, rival)]);
  await world.order(buyer, await world.offer(rival));
  const order = await world.finish({ buyer, supplier }, await world.order(buyer, await world.offer(supplier)));
  await supplier.ok.patch(`/companies/${supplier.companyId}`, { name: 'Agrícola Levante' });
  await buyer.ok.patch(`/companies/${buyer.companyId}`, { name: 'Primeurs Réunis' });
  await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });

  const found = async (who, q) => idsOf(await who.all('/orders', { q }));
  for (const q of ['munoz', 'AGRICOLA', 'levante apple']) expect(await found(buyer, q), q).toEqual([order.id]);
  for (const q of ['levante peach', 'reunis']) expect(await found(buyer, q), q).toEqual([]);
  expect(await found(supplier, 'reunis')).toEqual([order.id]);
  expect((await buyer.ok.get('/orders/summary', { q: 'agricola' })).totals).toMatchObject([
    { amount: order.finalTotal },
  ]);
});

it('indexes an order whose texts are as long as they may be and grow when folded', async () => {
  const korean = (length, seed) =>
    Array.from({ length }, (_, n) => String.fromCharCode(0xac01 + ((n * 397 + seed) % 11_000))).join('');
  const buyer = await world.company({ name: korean(120, 1) });
  const supplier = await world.company({ name: korean(120, 2) });
  await world.link(buyer, supplier);
  const offer = await world.offer(supplier, { variety: korean(80, 3) });
  const { id, number } = await world.order(buyer, offer, { reference: korean(80, 4) });
  expect(idsOf(await buyer.all('/orders', { q: number }))).toEqual([id]);
});

it('skips and repeats nothing while orders arrive and move on between pages', async () => {
  const { buyer, supplier } = await world.pair();
  const offer = await world.offer(supplier, { availablePackages: 1000 });
  const place = (n) => world.order(buyer, offer, { packages: 1, deliveryDate: world.dateIn(1 + (n % 4)) });
  const before = idsOf(await Promise.all(Array.from({ length: 30 }, (_, n) => place(n))));

  const seen = [];
  let cursor;
  let turn = 0;
  do {
    const page = await buyer.ok.get('/orders', { limit: 4, ...(cursor && { cursor }) });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await place(turn);
    await world.finish({ buyer, supplier }, { id: before[turn++] });
  } while (cursor);

  expect(new Set(idsOf(seen)).size).toBe(seen.length);
  expect(idsOf(seen)).toEqual(expect.arrayContaining(before));
  const dates = seen.map(({ deliveryDate }) => deliveryDate);
  expect(dates).toEqual(dates.toSorted().reverse());
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
const statusesOf = (answers) => answers.map(({ status }) => status).sort();

async function trade({ terms, offer: fields } = {}) {
  const pair = await world.pair(terms);
  const offer = await world.offer(pair.supplier, fields);
  return {
    ...pair,
    offer,
    place: (body, headers) =>
      pair.buyer.post('/orders', { offerId: offer.id, packages: 20, deliveryDate: world.dateIn(1), ...body }, headers),
    move: (side, order, status, more) => pair[side].patch(`/orders/${order.id}/status`, { status, ...more }),
    seen: () => pair.buyer.ok.get(`/offers/${offer.id}`),
    stock: async () => (await pair.supplier.ok.get(`/offers/${offer.id}`)).availablePackages,
  };
}

describe('placing an order', () => {
  it('reserves the packages, and refuses more than there are', async () => {
    const { place, stock } = await trade();
    expect(await place({ packages: 60 })).toMatchObject({
      status: 409,
      body: { message: 'Quantity no longer available.' },
    });
    const { status, body } = await place();
    expect([status, body]).toMatchObject([
      201,
      { status: 'placed', source: 'direct', total: 240, history: [{ status: 'placed' }] },
    ]);
    expect(body.number).toMatch(/^\w{4}-\w{4}$/);
    expect(await stock()).toBe(30);
  });

  it('never oversells', async () => {
    const { place, stock } = await trade();
    expect(statusesOf(await Promise.all([place({ packages: 30 }), place({ packages: 30 })]))).toEqual([201, 409]);
    expect(await stock()).toBe(20);
  });

  it('makes one order of a double submit', async () => {
    const { place, stock } = await trade();
    const answers = await Promise.all([1, 2, 3].map(() => place({}, { 'idempotency-key': 'tap' })));
    expect(statusesOf(answers)).toEqual([201, 201, 201]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await stock()).toBe(30);
  });

  it.each([
    ['price', ({ supplier, offer }) => supplier.ok.patch(`/offers/${offer.id}`, { pricePerPackage: 14 })],
    ['weight', ({ supplier, offer }) => supplier.ok.patch(`/offers/${offer.id}`, { netWeightKg: 5 })],
    [
      'percentage',
      ({ supplier, link }) => supplier.ok.put(`/partner-links/${link.id}/terms`, { priceAdjustmentPercent: 3 }),
    ],
    ['days to pay', ({ supplier, link }) => supplier.ok.put(`/partner-links/${link.id}/terms`, { paymentDays: 7 })],
    [
      'supplier’s identity',
      ({ supplier }) => supplier.ok.patch(`/companies/${supplier.companyId}`, { vatNumber: 'FR1' }),
    ],
  ])('orders nothing if the %s changed since the sheet was shown', async (_, change) => {
    const deal = await trade();
    const { termsTag } = await deal.seen();
    await change(deal);
    expect(await deal.place({ termsTag })).toMatchObject({ status: 409, body: { code: 'offer_changed' } });
    expect(await deal.stock()).toBe(50);
    expect((await deal.place({ termsTag: (await deal.seen()).termsTag })).status).toBe(201);
  });

  it('is not disturbed by a change of stock or validity', async () => {
    const { supplier, offer, place, seen } = await trade();
    const { termsTag } = await seen();
    await supplier.ok.patch(`/offers/${offer.id}`, { availablePackages: 80, renew: true });
    expect((await place({ termsTag })).status).toBe(201);
  });

  it('totals packages times the package price, never a rounded price per kg', async () => {
    const { place } = await trade({ offer: { netWeightKg: 18.14, pricePerPackage: 18.5, availablePackages: 54 } });
    expect((await place({ packages: 54 })).body.total).toBe(999);
  });

  it('enforces the supplier’s days, cut-off and minimum', async () => {
    world.clock.set('2031-03-03T17:00:00Z');
    const { place } = await trade({ terms: { deliveryWeekdays: [2, 4], cutoffTime: '16:00', minimumPackages: 10 } });
    const issuesOf = async (body) => Object.values((await place(body)).body.fieldIssues ?? {}).map(({ code }) => code);
    expect(await issuesOf({ deliveryDate: '2031-03-04', packages: 9 })).toEqual([
      'below_minimum_order',
      'delivery_before_cutoff',
    ]);
    expect(await issuesOf({ deliveryDate: '2031-03-05' })).toEqual(['not_a_delivery_day']);
    expect((await place({ deliveryDate: '2031-03-06' })).status).toBe(201);
  });

  it('takes today from the buyer’s time zone, and keeps the date as given', async () => {
    world.clock.set('2031-01-13T01:00:00Z');
    const { buyer, place } = await trade();
    expect((await place({ deliveryDate: '2031-01-12' })).body.fields).toEqual({
      deliveryDate: 'The delivery date must be today or later.',
    });
    await buyer.ok.patch(`/companies/${buyer.companyId}`, { timeZone: 'America/Santiago' });
    expect((await place({ deliveryDate: '2031-01-12' })).body.deliveryDate).toBe('2031-01-12');
  });
});

describe('an order’s status', () => {
  it('moves only forward, and only by the side whose turn it is', async () => {
    const { place, move } = await trade();
    const { body: order } = await place();
    const steps = [
      ['buyer', 'confirmed', 403],
      ['supplier', 'cancelled', 403],
      ['buyer', 'finished', 409],
      ['supplier', 'confirmed', 200],
      ['buyer', 'cancelled', 409],
      ['supplier', 'rejected', 409],
      ['buyer', 'delivered', 200],
      ['supplier', 'finished', 403],
      ['buyer', 'finished', 200],
      ['buyer', 'finished', 409],
    ];
    for (const [side, status, expected] of steps)
      expect([side, status, (await move(side, order, status)).status]).toEqual([side, status, expected]);
  });

  it('releases the packages once when cancelled and rejected at the same moment', async () => {
    const { place, move, stock } = await trade();
    const { body: order } = await place();
    expect(
      statusesOf(await Promise.all([move('buyer', order, 'cancelled'), move('supplier', order, 'rejected')])),
    ).toEqual([200, 409]);
    expect(await stock()).toBe(50);
  });

  it.each([{ productId: 'pear' }, { netWeightKg: 400 }])(
    'releases nothing onto an offer changed to %o',
    async (goods) => {
      const { supplier, offer, place, move, stock } = await trade();
      const { body: order } = await place();
      await supplier.ok.patch(`/offers/${offer.id}`, { ...goods, availablePackages: 100 });
      expect((await move('buyer', order, 'cancelled')).status).toBe(200);
      expect(await stock()).toBe(100);
    },
  );

  it('can pause the offer with the rejection', async () => {
    const { place, move, seen } = await trade();
    const { body } = await move('supplier', (await place()).body, 'rejected', { note: 'Frost', pauseOffer: true });
    expect(body.history.at(-1)).toMatchObject({ status: 'rejected', side: 'supplier', note: 'Frost' });
    expect(await seen()).toMatchObject({ status: 'paused', availablePackages: 50 });
  });

  it('runs to its end after the link has ended, and records a shortfall with its reason', async () => {
    const { buyer, link, place, move } = await trade();
    const { body: order } = await place();
    await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
    await move('supplier', order, 'confirmed');
    await move('supplier', order, 'delivered');
    expect((await move('buyer', order, 'finished', { acceptedPackages: 21 })).body.fields).toHaveProperty(
      'acceptedPackages',
    );
    expect((await move('buyer', order, 'finished', { acceptedPackages: 17 })).body.fields).toHaveProperty('note');
    const { body } = await move('buyer', order, 'finished', { acceptedPackages: 17, note: 'Bruised' });
    expect(body).toMatchObject({ total: 240, acceptedPackages: 17, finalTotal: 204 });
  });
});

it('keeps stock and orders in step through any mix of simultaneous orders and status changes', async () => {
  const wish = fc.record({
    packages: fc.integer({ min: 1, max: 30 }),
    steps: fc.subarray([
      ['buyer', 'cancelled'],
      ['supplier', 'rejected'],
      ['supplier', 'confirmed'],
    ]),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(wish, { minLength: 2, maxLength: 10 }), async (wishes) => {
      const { buyer, place, move, stock } = await trade();
      await Promise.all(
        wishes.map(async ({ packages, steps }) => {
          const { status, body } = await place({ packages });
          if (status === 201) await Promise.all(steps.map(([side, step]) => move(side, body, step)));
        }),
      );
      const reserved = (await buyer.all('/orders', { tab: 'open' })).reduce((sum, order) => sum + order.packages, 0);
      expect(reserved).toBeLessThanOrEqual(50);
      expect(await stock()).toBe(50 - reserved);
    }),
    { numRuns: 12 },
  );
});

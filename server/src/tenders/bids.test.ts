import { DAY_MS, HOUR_MS } from '@fruit/domain/dates';
import { describe, expect, it } from 'vitest';
import { readPdf } from '../../test/documents';
import { tendering } from '../../test/tendering';
import { useWorld } from '../../test/world';

const world = useWorld();

describe('a bid', () => {
  it('reaches the buyer, cheapest first, for at most the tender’s packages', async () => {
    const { buyer, first, second, path, bid } = await tendering(world);
    expect(await bid(first, 11, { packages: 101 })).toMatchObject({
      status: 422,
      body: { fields: { packages: 'Must be at most 100.' } },
    });
    const [dear, cheap] = [await bid(first, 11, { note: 'Picked Monday' }), await bid(second, 10.5)];
    expect(dear.status).toBe(201);
    expect((await buyer.ok.get(path)).bids).toEqual([cheap.body, dear.body]);
    expect((await buyer.all('/activity')).filter(({ kind }) => kind === 'bidReceived')).toHaveLength(2);
    expect(await first.all('/tenders', { only: 'awaiting' })).toEqual([]);
  });

  it('replaces the supplier’s first, which can no longer be awarded', async () => {
    const { buyer, first, path, bid, award } = await tendering(world);
    const [earlier, later] = [await bid(first, 10), await bid(first, 14)];
    expect((await buyer.ok.get(path)).bids).toEqual([later.body]);
    expect(await award(earlier)).toMatchObject({ status: 409, body: { code: 'bid_gone' } });
    expect(await buyer.all('/orders')).toEqual([]);
  });

  it('is refused from the deadline on, though nothing has read the tender since', async () => {
    const { first, bid } = await tendering(world);
    world.clock.advance(HOUR_MS);
    expect(await bid(first, 11)).toMatchObject({
      status: 409,
      body: { code: 'tender_closed', message: 'Tender closed.' },
    });
  });
});

describe('an award', () => {
  it('makes an order from the tender and the bid, and mails the winner', async () => {
    const { buyer, first, second, tender, path, bid, award, endFirstLink } = await tendering(world);
    const winning = await bid(first, 10.75, { packages: 60, note: 'Class I, from Girona' });
    const { status, body } = await award(winning);
    expect([status, body.status, body.awardedBidId]).toEqual([200, 'awarded', winning.body.id]);
    expect(await buyer.ok.get(path)).toEqual(body);
    expect((await first.ok.get(path)).orderId).toBe(body.orderId);
    const order = await first.ok.get(`/orders/${body.orderId}`);
    expect(order).toMatchObject({
      source: 'tender',
      tenderId: tender.id,
      offerId: null,
      packages: 60,
      total: 645,
      deliveryDate: tender.deliveryFrom,
    });
    expect(order.offerSnapshot).toMatchObject({
      productId: 'apple',
      caliber: '70/75',
      packaging: 'Carton',
      netWeightKg: 10,
      currency: 'EUR',
      pricePerPackage: 10.75,
    });
    expect((await bid(second, 9)).body.message).toBe('Tender closed.');
    expect((await buyer.patch(path, { status: 'cancelled' })).status).toBe(409);
    await world.runJobs();
    await expect.poll(async () => JSON.stringify(await world.mailsTo(first.email))).toContain(path);

    await endFirstLink();
    expect(await buyer.ok.get(path)).toMatchObject({ bids: [winning.body], orderId: body.orderId });
    expect((await first.ok.get(`/orders/${order.id}`)).offerSnapshot.bidNote).toBe('Class I, from Girona');
    const { text } = await readPdf(await first.ok.get(`/orders/${order.id}/pdf`));
    expect(text).toContain('Note on the bid Class I, from Girona');
  });

  it('may follow the deadline, and then delivers today if the window has begun', async () => {
    const { buyer, first, bid, award } = await tendering(world, { netWeightKg: undefined });
    const winning = await bid(first, 11);
    world.clock.advance(3 * DAY_MS);
    const order = await buyer.ok.get(`/orders/${(await award(winning)).body.orderId}`);
    expect(order).toMatchObject({ deliveryDate: world.dateIn(0), offerSnapshot: { netWeightKg: null } });
  });

  it('sent again with its key gives the same order', async () => {
    const { buyer, first, bid, award } = await tendering(world);
    const winning = await bid(first, 11);
    const [one, two] = await Promise.all([1, 2].map(() => award(winning, { 'idempotency-key': 'k' })));
    expect([one.status, two.status]).toEqual([200, 200]);
    expect(await buyer.all('/orders')).toMatchObject([{ id: two.body.orderId }]);
  });
});

describe('at the same moment', () => {
  it('several awards make one order', async () => {
    const { buyer, first, second, bid, award } = await tendering(world);
    const bids = [await bid(first, 11), await bid(second, 10)];
    const answers = await Promise.all([...bids, ...bids].map((each) => award(each)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await buyer.all('/orders')).toHaveLength(1);
  });

  it.each([1, 2, 3, 4, 5])('of an award and the winner’s dearer bid, one succeeds (round %i)', async () => {
    const { buyer, first, path, bid, award } = await tendering(world);
    const earlier = await bid(first, 10);
    const [awarded, raised] = await Promise.all([award(earlier), bid(first, 14)]);
    const { status, bids } = await buyer.ok.get(path);
    const prices = [bids, await buyer.all('/orders')].map((list) => list.map(({ pricePerPackage }) => pricePerPackage));
    expect([awarded.status, raised.status, status, ...prices]).toBeOneOf([
      [200, 409, 'awarded', [10], [10]],
      [409, 201, 'open', [14], []],
    ]);
  });

  it('of an award and a cancellation, one succeeds', async () => {
    const { buyer, first, path, bid, award } = await tendering(world);
    const winning = await bid(first, 10);
    const [awarded, cancelled] = await Promise.all([award(winning), buyer.patch(path, { status: 'cancelled' })]);
    expect([awarded.status, cancelled.status, (await buyer.all('/orders')).length]).toBeOneOf([
      [200, 409, 1],
      [409, 200, 0],
    ]);
  });
});

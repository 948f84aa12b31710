import { HOUR_MS } from '@fruit/domain/dates';
import { describe, expect, it, onTestFinished } from 'vitest';
import { tenderFields, tendering } from '../../test/tendering';
import { useWorld } from '../../test/world';

const world = useWorld();

const tenderActivity = async (member) =>
  (await member.all('/activity')).map(({ kind }) => kind).filter((kind) => /^(tender|bid)/.test(kind));

describe('launching a tender', () => {
  it('invites its suppliers, and counts on the market until the deadline', async () => {
    const { buyer, first, tender, path } = await tendering(world);
    expect(tender).toMatchObject({
      status: 'open',
      currency: 'EUR',
      targetPrice: 98765.43,
      bids: [],
      awardedBidId: null,
    });
    expect(await first.all('/tenders', { only: 'awaiting' })).toMatchObject([{ id: tender.id }]);
    expect(await tenderActivity(first)).toEqual(['tenderInvitation']);
    expect((await buyer.ok.get('/market/stats')).openTenders).toBe(1);

    world.clock.advance(HOUR_MS);
    expect((await buyer.ok.get(path)).status).toBe('closed');
    expect(await first.all('/tenders')).toMatchObject([{ status: 'closed' }]);
    expect(await first.all('/tenders', { only: 'awaiting' })).toEqual([]);
    expect((await buyer.ok.get('/market/stats')).openTenders).toBe(0);
  });

  it('tells a supplier the deadline, by mail in its own time zone', async () => {
    const [buyer, supplier] = [await world.company(), await world.company({ timeZone: 'America/Lima' })];
    await world.link(buyer, supplier);
    const deadline = `${world.dateIn(2)}T14:30:00.000Z`;
    await buyer.ok.post('/tenders', tenderFields(world, [supplier], { deadline }));
    await world.runJobs();
    expect((await supplier.all('/activity'))[0].details).toMatchObject({ deadline });
    await expect
      .poll(async () => (await world.mailsTo(supplier.email)).map(({ text }) => text).join())
      .toMatch(/Deadline for bids: .* 9:30\sAM GMT-5/);
  });

  it('refuses each broken rule beside its field', async () => {
    const { buyer, supplier } = await world.pair();
    const stranger = await world.company();
    for (const [fields, name, code] of [
      [{ deadline: new Date(Date.now() - 1000).toISOString() }, 'deadline', 'not_in_future'],
      [{ deadline: `${world.dateIn(5)}T00:00:00Z` }, 'deadline', 'deadline_after_window'],
      [{ deliveryTo: world.dateIn(1) }, 'deliveryTo', 'window_ends_before_start'],
      [{ deliveryFrom: world.dateIn(-3), deliveryTo: world.dateIn(-2) }, 'deliveryTo', 'delivery_in_past'],
      [{ invitedSupplierIds: [] }, 'invitedSupplierIds', 'invitee_required'],
      [{ invitedSupplierIds: [supplier.companyId, stranger.companyId] }, 'invitedSupplierIds', 'invitee_not_linked'],
      [{ productId: 'nothing' }, 'productId', 'unknown_product'],
    ]) {
      const { status, body } = await buyer.post('/tenders', tenderFields(world, [supplier], fields));
      expect([status, body.fieldIssues]).toEqual([422, { [name]: { code } }]);
    }
    expect(await buyer.all('/tenders')).toEqual([]);
  });

  it('takes a deadline until the end of the last delivery day, where the buyer is', async () => {
    const [buyer, supplier] = [await world.company({ timeZone: 'America/Lima' }), await world.company()];
    await world.link(buyer, supplier);
    const statusAt = async (time) =>
      (await buyer.post('/tenders', tenderFields(world, [supplier], { deadline: `${world.dateIn(5)}T${time}:00Z` })))
        .status;
    expect([await statusAt('04:59'), await statusAt('05:00')]).toEqual([201, 422]);
  });

  it('tells the buyer and the invitees once that the deadline has come, and can still be awarded', async () => {
    const { buyer, first, second, tender, bid, award } = await tendering(world);
    const winning = await bid(first, 11);
    const sockets = await Promise.all([buyer, first, second].map((member) => member.connect()));
    onTestFinished(() => sockets.forEach((socket) => socket.close()));
    const heard = () => sockets.map((socket) => socket.received('tender:updated'));
    world.clock.advance(HOUR_MS);
    await world.runJobs();
    await world.runJobs();
    await expect.poll(heard).toEqual(Array(3).fill([{ id: tender.id }]));
    expect((await bid(second, 10)).body.message).toBe('Tender closed.');
    expect((await award(winning)).body.status).toBe('awarded');
  });

  it('happens once for one key, and lists newest first', async () => {
    const { buyer, first, tender } = await tendering(world);
    const body = tenderFields(world, [first, first], { deliveryTo: world.dateIn(2) });
    const [one, two] = await Promise.all([1, 2].map(() => buyer.ok.post('/tenders', body, { 'idempotency-key': 'k' })));
    expect(two).toEqual(one);
    expect(await buyer.all('/tenders', { limit: 1, side: 'buyer' })).toEqual([one, tender]);
    expect(await buyer.all('/tenders', { side: 'supplier' })).toEqual([]);
  });

  it('is for the buying side, and bidding for the selling side', async () => {
    const { buyer, first, path, bid } = await tendering(world);
    const [seller, purchaser] = [await world.colleague(buyer, 'supplier'), await world.colleague(first, 'buyer')];
    expect((await seller.post('/tenders', tenderFields(world, [first]))).status).toBe(403);
    expect((await seller.get(path)).status).toBe(200);
    expect((await bid(purchaser, 11)).status).toBe(403);
    expect((await bid(buyer, 11)).status).toBe(403);
    const { body } = await bid(first, 11);
    expect((await first.post(`${path}/award`, { bidId: body.id })).status).toBe(403);
    expect((await first.patch(path, { status: 'cancelled' })).status).toBe(403);
  });
});

describe('a draft', () => {
  it('is hidden from its invitees and editable until it is launched', async () => {
    const { buyer, first, second, path, bid } = await tendering(world, { status: 'draft' });
    expect((await first.get(path)).status).toBe(404);
    expect((await bid(first, 11)).status).toBe(404);
    const edited = await buyer.ok.patch(path, {
      packages: 80,
      targetPrice: null,
      invitedSupplierIds: [first.companyId],
    });
    expect(edited).toMatchObject({
      status: 'draft',
      packages: 80,
      targetPrice: null,
      caliber: '70/75',
      netWeightKg: 10,
    });
    expect(await tenderActivity(first)).toEqual([]);

    await buyer.ok.patch(path, { status: 'open' });
    expect((await first.ok.get(path)).packages).toBe(80);
    expect((await second.get(path)).status).toBe(404);
    expect(await buyer.patch(path, { packages: 5 })).toMatchObject({ status: 409, body: { code: 'tender_not_draft' } });
  });

  it('cannot be launched past its deadline, and stays hidden when cancelled', async () => {
    const { buyer, first, path } = await tendering(world, { status: 'draft' });
    world.clock.advance(2 * HOUR_MS);
    expect((await buyer.patch(path, { status: 'open' })).body.fields).toHaveProperty('deadline');
    expect((await buyer.ok.patch(path, { status: 'cancelled' })).status).toBe('cancelled');
    expect(await first.all('/tenders')).toEqual([]);
    expect(await tenderActivity(first)).toEqual([]);
  });
});

describe('what a supplier sees', () => {
  it('is never another’s bid, the target price or the other invitees, by any route, event or mail', async () => {
    const { buyer, first, second, path, bid, award } = await tendering(world, { status: 'draft' });
    const socket = await first.connect();
    onTestFinished(() => void socket.close());
    await buyer.ok.patch(path, { status: 'open' });
    const rivalBid = await bid(second, 54321.98, { note: 'Rival note' });
    const ownBid = await bid(first, 60000);
    const seen = [ownBid.body, await first.ok.get(path), await first.all('/tenders')];
    const { orderId } = (await award(rivalBid)).body;
    await world.runJobs();

    const view = await first.ok.get(path);
    expect(view).toMatchObject({
      status: 'awarded',
      bids: [ownBid.body],
      invitedSupplierIds: [first.companyId],
      awardedBidId: null,
      orderId: null,
    });
    expect((await first.get(`/orders/${orderId}`)).status).toBe(404);
    expect(await tenderActivity(first)).toEqual(['tenderNotAwarded', 'tenderInvitation']);
    // The launch, its own bid and the award: the rival's bid made no event.
    await expect.poll(() => socket.received('tender:updated')).toHaveLength(3);
    seen.push(
      view,
      await first.all('/tenders'),
      await first.all('/orders'),
      await first.all('/activity'),
      socket.events,
      await world.mailsTo(first.email),
    );
    for (const secret of [
      second.companyId,
      second.company.name,
      rivalBid.body.id,
      orderId,
      'Rival note',
      '321.98',
      '765.43',
    ]) {
      expect(JSON.stringify(seen)).not.toContain(secret);
    }
    expect(
      JSON.stringify([await second.ok.get(path), await second.all('/orders'), await second.all('/activity')]),
    ).not.toContain('765.43');
  });

  it('is nothing without an invitation, or once the link has ended', async () => {
    const { buyer, first, second, path, bid, award, endFirstLink } = await tendering(world);
    const uninvited = await world.company();
    await world.link(buyer, uninvited);
    const earlier = await bid(first, 11);
    await endFirstLink();
    for (const outsider of [uninvited, first]) {
      expect((await outsider.get(path)).status).toBe(404);
      expect((await bid(outsider, 10)).status).toBe(404);
      expect(await outsider.all('/tenders')).toEqual([]);
    }
    expect(await buyer.ok.get(path)).toMatchObject({ bids: [], invitedSupplierIds: [second.companyId] });
    expect(await award(earlier)).toMatchObject({ status: 409, body: { code: 'bid_gone' } });
  });
});

describe('cancelling', () => {
  it('tells the invitees, and ends bids and awards', async () => {
    const { buyer, first, second, path, bid, award } = await tendering(world);
    const earlier = await bid(first, 11);
    await buyer.ok.patch(path, { status: 'cancelled' });
    expect(await tenderActivity(second)).toEqual(['tenderCancelled', 'tenderInvitation']);
    expect((await bid(second, 10)).body.message).toBe('Tender closed.');
    expect((await award(earlier)).status).toBe(409);
    expect((await buyer.patch(path, { status: 'open' })).status).toBe(409);
  });

  it('follows when the buyer’s company closes', async () => {
    const { buyer, first, tender } = await tendering(world);
    await buyer.ok.delete(`/companies/${buyer.companyId}`);
    expect(await first.all('/tenders')).toEqual([]);
    const stored = await world.services.db.selectFrom('tenders').select('status').where('id', '=', tender.id).execute();
    expect(stored).toEqual([{ status: 'cancelled' }]);
  });
});

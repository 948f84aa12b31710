import { describe, expect, it } from 'vitest';
import { negotiation, seatAt } from '../../test/negotiating';
import { useWorld } from '../../test/world';

const world = useWorld();

describe('opening a thread', () => {
  it('makes one per offer and buyer, also when asked twice at once', async () => {
    const { buyer, supplier } = await world.pair();
    const { id: offerId } = await world.offer(supplier);
    const answers = await Promise.all([buyer.post('/threads', { offerId }), buyer.post('/threads', { offerId })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(answers[0].body.id).toBe(answers[1].body.id);
    expect(await supplier.all('/threads')).toMatchObject([
      { offerId, buyerCompanyId: buyer.companyId, lastMessageAt: null },
    ]);
    expect(await supplier.all('/threads', { only: 'started' })).toEqual([]);
  });

  it('needs an offer that the buyer may see', async () => {
    const { buyer, supplier } = await world.pair();
    const [live, draft] = [await world.offer(supplier), await world.offer(supplier, { status: 'draft' })];
    const stranger = await world.company();
    expect((await stranger.post('/threads', { offerId: live.id })).status).toBe(404);
    expect((await supplier.post('/threads', { offerId: live.id })).status).toBe(404);
    expect((await buyer.post('/threads', { offerId: draft.id })).status).toBe(404);
  });

  it('shows both sides the price of this buyer, never the list price', async () => {
    const { supplier, thread } = await negotiation(world, { priceAdjustmentPercent: -10 });
    expect(thread.offer).toEqual({ pricePerPackage: 10.8, availablePackages: 50, status: 'live' });
    expect((await supplier.ok.get(`/threads/${thread.id}`)).offer).toEqual(thread.offer);
  });

  it('lets either side start from an order, even once the offer is deleted', async () => {
    const { buyer, supplier } = await world.pair();
    const [offer, other] = [await world.offer(supplier), await world.offer(supplier)];
    const order = await world.order(buyer, offer);
    await supplier.ok.delete(`/offers/${offer.id}`);
    const input = { offerId: offer.id, orderId: order.id };
    const thread = await supplier.ok.post('/threads', input);
    expect(thread).toMatchObject({
      buyerCompanyId: buyer.companyId,
      offer: null,
      readOnly: false,
      goods: { variety: 'Gala' },
    });
    expect((await buyer.ok.post('/threads', input)).id).toBe(thread.id);
    expect((await buyer.post('/threads', { ...input, offerId: other.id })).status).toBe(404);
    expect((await (await world.company()).post('/threads', input)).status).toBe(404);

    const selling = await seatAt(thread, supplier);
    expect((await selling.say('The lorry leaves at five.')).ok).toBe(true);
    expect(await selling.propose(11, 5)).toMatchObject({ ok: false, code: 'offer_unavailable' });
  });
});

describe('messages', () => {
  it('are stored, reach both companies and no other, and appear in the other side’s activity', async () => {
    const { buyer, supplier, thread, buying, selling, messages } = await negotiation(world);
    const rival = await world.company();
    await world.link(rival, supplier);
    const outside = await seatAt(thread, rival);
    expect(await buying.socket.emitWithAck('join', `thread:${thread.id}`)).toMatchObject({ ok: true });
    expect(await outside.socket.emitWithAck('join', `thread:${thread.id}`)).toMatchObject({
      ok: false,
      code: 'not_found',
    });

    const { data } = await buying.say('  Can you do better? ');
    expect(data).toMatchObject({ kind: 'text', text: 'Can you do better?', senderUid: buyer.uid });
    expect(await messages()).toEqual([data]);
    for (const seat of [buying, selling]) await expect.poll(() => seat.socket.received('message:new')).toEqual([data]);
    expect(await supplier.all('/activity')).toContainEqual(
      expect.objectContaining({ kind: 'messageReceived', subjectId: thread.id }),
    );

    expect(await outside.say('Me too')).toMatchObject({ ok: false, code: 'not_found' });
    expect(outside.socket.received('message:new')).toEqual([]);
    expect((await rival.get(`/threads/${thread.id}`)).status).toBe(404);
    expect((await rival.get(`/threads/${thread.id}/messages`)).status).toBe(404);
    expect(await rival.all('/threads')).toEqual([]);
  });

  it('are sent once for one clientId, from two connections at once too', async () => {
    const { buyer, thread, buying, statuses } = await negotiation(world);
    const again = await seatAt(thread, buyer);
    const [first, second] = await Promise.all([buying, again].map((seat) => seat.propose(11, 40, { clientId: 'a' })));
    expect(second.data).toEqual(first.data);
    expect(await statuses()).toEqual(['open']);
  });

  it('refuse bad input by field', async () => {
    const { buying, messages } = await negotiation(world);
    expect((await buying.say('   ')).fields).toHaveProperty('text');
    expect((await buying.say('x'.repeat(2001))).fields).toHaveProperty('text');
    expect(Object.keys((await buying.propose(1.005, 0)).fields)).toEqual(['proposalPrice', 'proposalPackages']);
    expect(await buying.propose(11, 1, { deliveryDate: world.dateIn(-1) })).toMatchObject({ code: 'delivery_in_past' });
    expect(await messages()).toEqual([]);
  });

  it('are written only by members of that side, and read by all', async () => {
    const { buyer, thread, selling } = await negotiation(world);
    const { data: proposal } = await selling.propose(11, 40);
    const seller = await world.colleague(buyer, 'supplier');
    const seat = await seatAt(thread, seller);
    expect(await seat.say('Hello')).toMatchObject({ ok: false, code: 'forbidden' });
    expect(await seat.respond(proposal, 'accept')).toMatchObject({ ok: false, code: 'forbidden' });
    expect(await seller.all(`/threads/${thread.id}/messages`)).toEqual([proposal]);
  });

  it('page in either direction, and put their thread first in the list', async () => {
    const { buyer, supplier, thread, buying } = await negotiation(world);
    const later = await buyer.ok.post('/threads', { offerId: (await world.offer(supplier)).id });
    world.clock.advance(1000);
    for (const text of ['a', 'b', 'c']) await buying.say(text);
    const texts = async (query) =>
      (await buyer.all(`/threads/${thread.id}/messages`, { limit: 2, ...query })).map(({ text }) => text);
    expect(await texts({})).toEqual(['a', 'b', 'c']);
    expect(await texts({ first: 'newest' })).toEqual(['c', 'b', 'a']);
    expect(await buyer.all('/threads', { limit: 1, side: 'buyer' })).toMatchObject([
      { id: thread.id, lastMessage: { text: 'c' } },
      { id: later.id },
    ]);
    expect(await buyer.all('/threads', { side: 'supplier' })).toEqual([]);
  });
});

describe('when the link ends', () => {
  it('the proposal expires, and the thread is read-only and shows nothing new of the offer', async () => {
    const { buyer, supplier, offer, thread, buying, selling, statuses, endLink } = await negotiation(world);
    const order = await world.order(buyer, offer);
    const { data: proposal } = await selling.propose(11, 10);
    await endLink();
    await supplier.ok.patch(`/offers/${offer.id}`, { variety: 'Fuji' });

    expect(await statuses()).toEqual(['expired']);
    await expect
      .poll(() => selling.socket.received('proposal:changed'))
      .toMatchObject([{ id: proposal.id, proposalStatus: 'expired' }]);
    expect(await buying.say('Hello?')).toMatchObject({ ok: false, code: 'thread_read_only' });
    expect(await buying.respond(proposal, 'accept')).toMatchObject({ ok: false, code: 'thread_read_only' });
    const reopened = await buyer.ok.post('/threads', { offerId: offer.id, orderId: order.id });
    expect(reopened).toMatchObject({ id: thread.id, readOnly: true, offer: null, goods: { variety: 'Gala' } });
  });

  it('no new thread starts from a past order', async () => {
    const { buyer, supplier, endLink } = await negotiation(world);
    const order = await world.order(buyer, await world.offer(supplier));
    await endLink();
    const answer = await supplier.post('/threads', { offerId: order.offerId, orderId: order.id });
    expect(answer).toMatchObject({ status: 409, body: { code: 'thread_read_only' } });
  });

  it('because a company closes, the proposal expires too', async () => {
    const { buyer, supplier, buying, statuses } = await negotiation(world);
    await buying.propose(11, 10);
    await supplier.ok.delete(`/companies/${supplier.companyId}`);
    expect(await statuses()).toEqual(['expired']);
    expect(await buyer.all('/threads')).toMatchObject([{ readOnly: true, awaiting: null }]);
  });
});

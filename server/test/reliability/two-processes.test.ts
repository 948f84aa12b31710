import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { lockRow } from '../../src/platform/database/locks';
import { newEmail } from '../traders';
import { inParallel } from './ledger';
import { hasPostgres, useProcesses, via } from './processes';
import { tenderFor } from './scene';
import { withDatabase } from './stored-rows';

const { serve, newStorage } = useProcesses();
const REPEATS = 10;
const statusesOf = (responses) => responses.map(({ status }) => status).sort();
const WAITING_FOR_A_LOCK = sql`select 1 from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

function countPricedAt(socket, price) {
  const offers = socket.received('offer:updated').flatMap((event) => event.offers);
  return new Set(offers.filter((each) => each.pricePerPackage === price).map(({ id }) => id)).size;
}

describe.runIf(hasPostgres)('two processes started at once on one empty PostgreSQL', () => {
  let settings, one, other, buyer, supplier;
  const onBoth = (person, call) => Promise.all([one, other].map((server) => call(via(server, person))));
  const stockOf = async ({ id }) => (await supplier.ok.get(`/offers/${id}`)).availablePackages;
  const orderOf = ({ id }, packages) => ({ offerId: id, packages, deliveryDate: one.dateIn(1) });

  beforeAll(async () => {
    settings = await newStorage();
    [one, other] = await inParallel(2, () => serve(settings));
    ({ buyer, supplier } = await one.pair());
  });

  describe('races', { repeats: REPEATS - 1 }, () => {
    test('two orders of 30 on a stock of 50 leave one order and 20', async () => {
      const offer = await one.offer(supplier);
      expect(statusesOf(await onBoth(buyer, (each) => each.post('/orders', orderOf(offer, 30))))).toEqual([201, 409]);
      expect(await stockOf(offer)).toBe(20);
    });

    test('one key sent to both makes one order', async () => {
      const offer = await one.offer(supplier);
      const key = { 'idempotency-key': offer.id };
      const [first, second] = await onBoth(buyer, (each) => each.ok.post('/orders', orderOf(offer, 30), key));
      expect(second.id).toBe(first.id);
      expect(await stockOf(offer)).toBe(20);
    });

    test('a cancellation against a rejection releases the packages once', async () => {
      const offer = await one.offer(supplier);
      const path = `/orders/${(await one.order(buyer, offer)).id}/status`;
      const responses = await Promise.all([
        buyer.patch(path, { status: 'cancelled' }),
        via(other, supplier).patch(path, { status: 'rejected', note: 'Sold elsewhere' }),
      ]);
      expect(statusesOf(responses)).toEqual([200, 409]);
      expect(await stockOf(offer)).toBe(50);
    });

    test('two admins demoting each other leave one admin', async () => {
      const founder = await one.company();
      const partner = await other.colleague(founder, 'admin');
      await Promise.all([
        founder.patch(`/members/${partner.uid}`, { role: 'buyer' }),
        partner.patch(`/members/${founder.uid}`, { role: 'buyer' }),
      ]);
      expect((await founder.all('/members')).map(({ role }) => role).sort()).toEqual(['admin', 'buyer']);
    });

    test('link requests that cross become one active link', async () => {
      const [asker, answerer] = await Promise.all([one.company(), other.company()]);
      const body = { buyerCompanyId: asker.companyId, supplierCompanyId: answerer.companyId };
      await Promise.all([asker, answerer].map((each) => each.ok.post('/partner-links', body)));
      expect(await asker.all('/partner-links')).toMatchObject([{ status: 'active' }]);
    });

    test('a proposal accepted on both makes one order', async () => {
      const offer = await one.offer(supplier);
      const { id: threadId } = await buyer.ok.post('/threads', { offerId: offer.id });
      const [proposer, sockets] = await Promise.all([supplier.connect(), onBoth(buyer, (each) => each.connect())]);
      const proposal = { threadId, kind: 'proposal', proposalPrice: 11, proposalPackages: 20 };
      const { data } = await proposer.emitWithAck('message:send', proposal);
      const acceptance = { messageId: data.id, response: 'accept' };
      await Promise.all(sockets.map((socket) => socket.emitWithAck('proposal:respond', acceptance)));
      expect(await stockOf(offer)).toBe(30);
    });

    test('two bids awarded at once make one order', async () => {
      const [tenderer, ...bidders] = await inParallel(3, () => one.company());
      for (const bidder of bidders) await one.link(tenderer, bidder);
      const { id } = await tenderer.ok.post('/tenders', tenderFor(one, bidders));
      const bid = { pricePerPackage: 11, packages: 40 };
      const bids = await Promise.all(bidders.map((bidder) => bidder.ok.post(`/tenders/${id}/bids`, bid)));
      const award = (server, index) => via(server, tenderer).post(`/tenders/${id}/award`, { bidId: bids[index].id });
      expect(statusesOf(await Promise.all([one, other].map(award)))).toEqual([200, 409]);
      expect(await tenderer.all('/orders')).toHaveLength(1);
    });

    test('a sign-in code is good for one use', async () => {
      const email = newEmail();
      await one.anonymous.ok.post('/auth/signin', { email });
      const code = await one.lastCode(email);
      expect(statusesOf(await onBoth({}, (each) => each.post('/auth/signin', { email, code })))).toEqual([200, 422]);
    });
  });

  test('a change of 300 prices on one process reaches a buyer on the other', async () => {
    const pair = await one.pair();
    const offers = await inParallel(300, () => one.offer(pair.supplier));
    const socket = await via(other, pair.buyer).connect();
    await pair.supplier.ok.patch('/offers', { changes: offers.map(({ id }) => ({ id, pricePerPackage: 13 })) });
    await expect.poll(() => countPricedAt(socket, 13)).toBe(300);
  });

  test.each([1, 300])('what a process saves as it stops reaches a buyer on another (prices: %i)', async (count) => {
    const [pair, stopping] = await Promise.all([one.pair(), serve(settings)]);
    const offers = await inParallel(count, () => one.offer(pair.supplier));
    const [socket, cutSocket] = await Promise.all([other, stopping].map((each) => via(each, pair.buyer).connect()));
    const changes = offers.map(({ id }) => ({ id, pricePerPackage: 13 }));

    let answer;
    await withDatabase(settings, (db) =>
      db.transaction().execute(async (holder) => {
        await lockRow(holder, 'offers', offers[0].id);
        // A proxy keeps no connection open, so the process can end straight after its answer.
        answer = via(stopping, pair.supplier).send('PATCH', '/offers', { changes }, { connection: 'close' });
        await expect.poll(async () => (await WAITING_FOR_A_LOCK.execute(db)).rows).toHaveLength(1);
        stopping.child.kill();
        await expect.poll(() => cutSocket.connected).toBe(false);
      }),
    );
    expect((await answer).status).toBe(200);
    expect(await stopping.ended).toMatchObject({ code: 0, stderr: '' });
    await expect.poll(() => countPricedAt(socket, 13)).toBe(count);
  });

  test('an order and a message on one process reach the supplier on the other', async () => {
    const offer = await one.offer(supplier);
    const { id: threadId } = await buyer.ok.post('/threads', { offerId: offer.id });
    const [sender, listener] = await Promise.all([buyer.connect(), via(other, supplier).connect()]);
    await listener.emitWithAck('join', `thread:${threadId}`);
    const { id } = await one.order(buyer, offer);
    await sender.emitWithAck('message:send', { threadId, kind: 'text', text: 'Good morning' });
    await expect.poll(() => listener.received('order:updated')).toContainEqual(expect.objectContaining({ id }));
    await expect
      .poll(() => listener.received('message:new'))
      .toContainEqual(expect.objectContaining({ text: 'Good morning' }));
  });

  test.each([
    ['signing out', (member) => member.ok.post('/auth/signout')],
    ['being removed', (member) => buyer.ok.delete(`/members/${member.uid}`)],
  ])('%s on one process ends the session and socket on the other', async (_, end) => {
    const member = await one.colleague(buyer, 'buyer');
    const socket = await via(other, member).connect();
    await end(member);
    expect((await via(other, member).get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

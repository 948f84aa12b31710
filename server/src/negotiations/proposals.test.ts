import { DAY_MS } from '@fruit/domain/dates';
import { describe, expect, it } from 'vitest';
import { negotiation, seatAt } from '../../test/negotiating';
import { useWorld } from '../../test/world';

const world = useWorld();

describe('a proposal', () => {
  it('accepted by the buyer becomes an order at its price, and takes the stock', async () => {
    const { buyer, supplier, offer, buying, selling, messages, stock } = await negotiation(world);
    const { data: proposal } = await selling.propose(11, 40);
    expect(await buyer.all('/threads', { only: 'awaiting' })).toMatchObject([{ awaiting: 'buyer' }]);
    expect(await supplier.all('/threads', { only: 'awaiting' })).toEqual([]);

    const { message, order } = (await buying.respond(proposal, 'accept')).data;
    expect(order).toMatchObject({
      source: 'negotiation',
      status: 'placed',
      offerId: offer.id,
      packages: 40,
      pricePerPackage: 11,
      total: 440,
    });
    expect(order).toMatchObject({ deliveryDate: world.dateIn(1), offerSnapshot: { pricePerPackage: 12 } });
    expect(message).toMatchObject({ proposalStatus: 'accepted', orderId: order.id });
    expect(await messages()).toEqual([message]);
    expect(await stock()).toBe(10);
    await expect.poll(() => selling.socket.received('proposal:changed')).toEqual([message]);
    expect(await buyer.all('/threads', { only: 'awaiting' })).toEqual([]);
  });

  it('accepted by the supplier keeps its date and price, whatever the link’s terms', async () => {
    const { buyer, buying, selling } = await negotiation(world, { priceAdjustmentPercent: 20, minimumPackages: 30 });
    const { data: proposal } = await buying.propose(10.5, 5, { deliveryDate: world.dateIn(9) });
    const { order } = (await selling.respond(proposal, 'accept')).data;
    expect(order).toMatchObject({
      buyerCompanyId: buyer.companyId,
      pricePerPackage: 10.5,
      packages: 5,
      deliveryDate: world.dateIn(9),
    });
  });

  it('is mailed to the other side', async () => {
    const { supplier, buying } = await negotiation(world);
    await buying.propose(10.55, 5);
    await world.runJobs();
    await expect.poll(async () => JSON.stringify(await world.mailsTo(supplier.email))).toContain('10.55');
  });

  it('is answered once, by the other side only', async () => {
    const { buyer, buying, selling, stock } = await negotiation(world);
    const { data: proposal } = await selling.propose(11, 40);
    expect(await selling.respond(proposal, 'accept')).toMatchObject({ ok: false, code: 'own_proposal' });
    expect((await buying.respond(proposal, 'decline')).data).toMatchObject({
      message: { proposalStatus: 'declined' },
      order: null,
    });
    expect(await buying.respond(proposal, 'accept')).toMatchObject({ ok: false, code: 'proposal_closed' });
    expect(await buying.respond((await selling.say('Pity')).data, 'accept')).toMatchObject({
      ok: false,
      code: 'not_found',
    });
    expect(await buyer.all('/orders')).toEqual([]);
    expect(await stock()).toBe(50);
  });

  it('expires the one before it', async () => {
    const { buying, selling, statuses } = await negotiation(world);
    const { data: first } = await selling.propose(11.5, 40);
    await buying.propose(10, 40);
    expect(await statuses()).toEqual(['expired', 'open']);
    expect(await buying.respond(first, 'accept')).toMatchObject({ ok: false, code: 'proposal_closed' });
  });

  it('stays open when it cannot be ordered', async () => {
    const { buyer, supplier, offer, buying, selling, statuses, stock } = await negotiation(world);
    const { data: proposal } = await selling.propose(11, 40, { deliveryDate: world.dateIn(1) });
    await world.order(buyer, offer, { packages: 20 });
    expect(await buying.respond(proposal, 'accept')).toMatchObject({
      ok: false,
      message: 'Quantity no longer available.',
    });
    await supplier.ok.patch(`/offers/${offer.id}`, { availablePackages: 60 });
    world.clock.advance(2 * DAY_MS);
    expect(await buying.respond(proposal, 'accept')).toMatchObject({ ok: false, code: 'proposal_date_passed' });
    expect(await statuses()).toEqual(['open']);
    expect(await stock()).toBe(60);
  });

  it('outlasts a change of price or stock, but not of the goods, nor a deletion', async () => {
    const { supplier, offer, buying, statuses, messages } = await negotiation(world);
    await buying.propose(11, 40);
    await supplier.ok.patch(`/offers/${offer.id}`, { pricePerPackage: 13, availablePackages: 80 });
    expect(await statuses()).toEqual(['open']);
    await supplier.ok.patch(`/offers/${offer.id}`, { netWeightKg: 5 });
    await buying.propose(6, 40);
    expect(await messages()).toMatchObject([
      { proposalStatus: 'expired', netWeightKg: 10 },
      { proposalStatus: 'open', netWeightKg: 5 },
    ]);
    await supplier.ok.delete(`/offers/${offer.id}`);
    expect(await statuses()).toEqual(['expired', 'expired']);
  });
});

describe('at the same moment', () => {
  it('several acceptances make one order', async () => {
    const { buyer, thread, selling, stock } = await negotiation(world);
    const seats = await Promise.all([1, 2, 3, 4].map(() => seatAt(thread, buyer)));
    const { data: proposal } = await selling.propose(11, 10);
    const answers = await Promise.all(seats.map((seat) => seat.respond(proposal, 'accept')));
    expect(answers.map(({ code }) => code).sort()).toEqual([
      'proposal_closed',
      'proposal_closed',
      'proposal_closed',
      undefined,
    ]);
    expect(await buyer.all('/orders')).toHaveLength(1);
    expect(await stock()).toBe(40);
  });

  it('crossing proposals leave one open', async () => {
    const { buying, selling, statuses } = await negotiation(world);
    const answers = await Promise.all([buying.propose(10, 40), selling.propose(11, 40)]);
    expect(answers.map(({ ok }) => ok)).toEqual([true, true]);
    expect(await statuses()).toEqual(['expired', 'open']);
  });

  it('an acceptance and a change of the goods never order the new goods', async () => {
    const { buyer, supplier, offer, buying, selling, statuses } = await negotiation(world);
    for (let weight = 10; weight < 18; weight++) {
      const { data: proposal } = await selling.propose(11, 1);
      const change = supplier.ok.patch(`/offers/${offer.id}`, { netWeightKg: weight + 1 });
      const [answer] = await Promise.all([buying.respond(proposal, 'accept'), change]);
      expect(answer.ok ? answer.data.order.offerSnapshot.netWeightKg : answer.code).toBeOneOf([
        weight,
        'proposal_closed',
      ]);
    }
    expect(await buyer.all('/orders')).toHaveLength(
      (await statuses()).filter((status) => status === 'accepted').length,
    );
  });
});

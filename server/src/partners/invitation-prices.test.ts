import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';

const world = useWorld();
const invite = async (inviter, invitee, as, priceAdjustmentPercent?) =>
  (await inviter.ok.post('/partner-invitations', { emails: [invitee.email], as, priceAdjustmentPercent })).items[0];
const accept = (invitee, { id }, body?) => invitee.post(`/partner-invitations/${id}/accept`, body);
const pricesSeenBy = async (buyer) => (await buyer.all('/offers')).map((offer) => offer.pricePerPackage);

/** Two companies with no link, and an offer at 12.00. */
async function strangers() {
  const [buyer, supplier] = await Promise.all([world.company(), world.company()]);
  await world.offer(supplier);
  return { buyer, supplier };
}

it('applies the percentage that a supplier accepts with', async () => {
  const { buyer, supplier } = await strangers();
  const invitation = await invite(buyer, supplier, 'supplier');
  expect((await accept(supplier, invitation, { priceAdjustmentPercent: 101 })).status).toBe(422);
  const { body: link } = await accept(supplier, invitation, { priceAdjustmentPercent: 10 });
  expect(link).toMatchObject({ status: 'active', priceAdjustmentPercent: 10 });
  expect(await pricesSeenBy(buyer)).toEqual([13.2]);
});

it('applies the latest percentage of a supplier’s invitation, also after a resend, and never shows it', async () => {
  const { buyer, supplier } = await strangers();
  await invite(supplier, buyer, 'buyer', 3);
  await invite(supplier, buyer, 'buyer', 12.75);
  const invitation = await invite(supplier, buyer, 'buyer');
  expect(await supplier.ok.post(`/partner-invitations/${invitation.id}/resend`)).toMatchObject({
    priceAdjustmentPercent: 12.75,
  });

  await world.runJobs();
  const seen = [
    await buyer.ok.get('/me'),
    await buyer.all('/partner-invitations/received'),
    await buyer.all('/activity'),
    (await world.mailsTo(buyer.email)).map(({ text }) => text),
    (await accept(buyer, invitation)).body,
  ];
  expect(JSON.stringify(seen)).not.toMatch(/[^:]12\.75|":12\.75|":1275|basis/i);
  expect(await pricesSeenBy(buyer)).toEqual([13.53]);
});

it('lets no buyer give a percentage', async () => {
  const { buyer, supplier } = await strangers();
  const discount = { priceAdjustmentPercent: -50 };
  const inviting = await buyer.post('/partner-invitations', { emails: [supplier.email], as: 'supplier', ...discount });
  const accepting = await accept(buyer, await invite(supplier, buyer, 'buyer'), discount);
  expect([inviting.status, accepting.status]).toEqual([403, 403]);
  expect(await pricesSeenBy(buyer)).toEqual([]);
});

it('leaves a linked customer’s percentage, and a former one’s unless another is given', async () => {
  const { buyer, supplier } = await strangers();
  const link = await world.link(buyer, supplier, { priceAdjustmentPercent: -5 });
  for (const [percent, endsFirst, price] of [
    [20, false, 11.4],
    [undefined, true, 11.4],
    [0, true, 12],
  ]) {
    if (endsFirst) await buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
    expect((await accept(buyer, await invite(supplier, buyer, 'buyer', percent))).status).toBe(200);
    expect(await pricesSeenBy(buyer)).toEqual([price]);
  }
});

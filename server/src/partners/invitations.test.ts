import { DAY_MS } from '@fruit/domain/dates';
import { describe, expect, it } from 'vitest';
import { newEmail } from '../../test/traders';
import { useWorld } from '../../test/world';

const world = useWorld();
const invite = async (inviter, emails, as = 'supplier') =>
  (await inviter.ok.post('/partner-invitations', { emails, as })).items;
const accept = (invitee, { id }) => invitee.post(`/partner-invitations/${id}/accept`);
const addresses = (count) => Array.from({ length: count }, newEmail);

async function invitationMails(email) {
  await world.runJobs();
  return (await world.mailsTo(email)).filter(({ text }) => text.includes('invitation='));
}

async function invited(as?) {
  const [inviter, invitee] = await Promise.all([world.company(), world.company()]);
  const [invitation] = await invite(inviter, [invitee.email], as);
  return { inviter, invitee, invitation };
}

it('takes a newcomer from a mail in the inviter’s language to an active link', async () => {
  const inviter = await world.company({ name: 'Primeurs Réunis' });
  await inviter.ok.patch('/me', { language: 'fr' });
  const [invitation] = await invite(inviter, 'Ana Ruiz <Ana@Example.com>; ana@example.com');
  const mails = await invitationMails('ana@example.com');
  expect(mails).toMatchObject([{ subject: 'Primeurs Réunis vous invite à devenir son fournisseur' }]);
  expect(mails[0].text).toContain(`${world.url}/partners?invitation=${invitation.id}`);

  const ana = await world.company({ email: 'ana@example.com' });
  expect((await ana.ok.get('/me')).partnerInvitations).toMatchObject([{ id: invitation.id, as: 'supplier' }]);
  expect((await accept(ana, invitation)).body).toMatchObject({
    status: 'active',
    buyerCompanyId: inviter.companyId,
    supplierCompanyId: ana.companyId,
    requestedBy: inviter.uid,
  });
  expect([await inviter.all('/partner-invitations'), await ana.all('/partner-invitations/received')]).toEqual([[], []]);
});

it('answers alike for a registered address and an unknown one', async () => {
  const [inviter, registered] = await Promise.all([world.company(), world.company()]);
  const emails = [registered.email, newEmail()];
  const [known, unknown] = (await invite(inviter, emails)).map(({ id, email, ...rest }) => rest);
  expect(known).toEqual(unknown);
  expect((await inviter.all('/partner-invitations')).map(({ id, email, ...rest }) => rest)).toEqual([known, unknown]);
  expect(await inviter.all('/partner-links')).toEqual([]);
});

it('can be answered only by the company of the invited address', async () => {
  const { inviter, invitee, invitation } = await invited('buyer');
  expect((await accept(await world.company(), invitation)).status).toBe(404);
  expect((await accept(inviter, invitation)).status).toBe(404);
  expect((await invitee.delete(`/partner-invitations/${invitation.id}`)).status).toBe(404);
  expect((await accept(invitee, invitation)).body).toMatchObject({ side: 'buyer', status: 'active' });
  const [own] = await invite(inviter, [inviter.email]);
  expect((await accept(inviter, own)).body.code).toBe('own_company');
});

it('lets an admin accept for a colleague who may not', async () => {
  const [inviter, admin] = await Promise.all([world.company(), world.company()]);
  const seller = await world.colleague(admin, 'supplier');
  const [invitation] = await invite(inviter, [seller.email]);
  expect((await accept(seller, invitation)).status).toBe(403);
  expect((await seller.post('/partner-invitations', { emails: [newEmail()], as: 'buyer' })).status).toBe(403);
  expect(await admin.all('/partner-invitations/received')).toMatchObject([{ id: invitation.id, email: seller.email }]);
  expect((await accept(admin, invitation)).status).toBe(200);
});

it('expires, and opens again when it is resent', async () => {
  const { inviter, invitee, invitation } = await invited();
  for (const days of [20, 11]) {
    world.clock.advance(days * DAY_MS);
    await Promise.all([inviter.ok.get('/me'), invitee.ok.get('/me')]);
  }
  expect(await inviter.all('/partner-invitations')).toMatchObject([{ status: 'expired' }]);
  expect((await accept(invitee, invitation)).body.code).toBe('invitation_expired');
  expect((await inviter.ok.post(`/partner-invitations/${invitation.id}/resend`)).status).toBe('pending');
  expect((await accept(invitee, invitation)).status).toBe(200);
});

it.each([
  ['revoked', ({ inviter, invitation }) => inviter.ok.delete(`/partner-invitations/${invitation.id}`)],
  ['declined', ({ invitee, invitation }) => invitee.ok.post(`/partner-invitations/${invitation.id}/decline`)],
  ['left by a closed company', ({ inviter }) => inviter.ok.delete(`/companies/${inviter.companyId}`)],
  [
    'older than the end of the link',
    async ({ inviter, invitee }) =>
      inviter.ok.patch(`/partner-links/${(await world.link(inviter, invitee)).id}/status`, { status: 'ended' }),
  ],
])('cannot be accepted once %s', async (_, close) => {
  const scene = await invited();
  await close(scene);
  expect(await scene.invitee.all('/partner-invitations/received')).toEqual([]);
  expect((await accept(scene.invitee, scene.invitation)).body.code).toBe('invitation_closed');
});

it('refuses a list with a bad address, or too many, and invites nobody', async () => {
  const inviter = await world.company();
  const problem = async (emails) =>
    (await inviter.post('/partner-invitations', { emails, as: 'buyer' })).body.fieldIssues.emails;
  expect(await problem([newEmail(), 'ana@huerta'])).toEqual({
    code: 'unreadable_address',
    params: { text: 'ana@huerta' },
  });
  expect(await problem([newEmail(), 'Ana'])).toMatchObject({ code: 'unreadable_address' });
  expect(await problem([])).toMatchObject({ code: 'no_addresses' });
  expect(await problem(addresses(2000))).toEqual({ code: 'too_many_addresses', params: { found: 2000, max: 200 } });
  expect(await inviter.all('/partner-invitations')).toEqual([]);
});

describe('at the same moment', { repeats: 3 }, () => {
  it('a list sent twice mails each address once', async () => {
    const [inviter, email] = [await world.company(), newEmail()];
    const [first, second] = await Promise.all([invite(inviter, [email]), invite(inviter, [email])]);
    expect(second).toEqual(first);
    expect(await invitationMails(email)).toHaveLength(1);
  });

  it('of accepting and revoking, one wins', async () => {
    const { inviter, invitee, invitation } = await invited();
    const [accepted, revoked] = await Promise.all([
      accept(invitee, invitation),
      inviter.delete(`/partner-invitations/${invitation.id}`),
    ]);
    expect([
      [200, 409],
      [409, 204],
    ]).toContainEqual([accepted.status, revoked.status]);
    expect(await inviter.all('/partner-links')).toHaveLength(accepted.status === 200 ? 1 : 0);
  });

  it('accepting twice makes one link', async () => {
    const { inviter, invitee, invitation } = await invited();
    const answers = await Promise.all([accept(invitee, invitation), accept(invitee, invitation)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await inviter.all('/partner-links')).toMatchObject([{ status: 'active' }]);
  });
});

describe('limits', () => {
  it('mails one address three times a day at most, whatever the way', async () => {
    const { inviter, invitee, invitation } = await invited();
    await inviter.ok.post(`/partner-invitations/${invitation.id}/resend`);
    await inviter.ok.delete(`/partner-invitations/${invitation.id}`);
    await invite(inviter, [invitee.email]);
    expect(await inviter.post(`/partner-invitations/${invitation.id}/resend`)).toMatchObject({
      status: 429,
      body: { code: 'invited_too_often' },
    });
    expect(await invitationMails(invitee.email)).toHaveLength(3);
  });

  it('sends 1,000 a day at most, also when lists arrive together', async () => {
    const inviter = await world.company();
    const send = () => inviter.post('/partner-invitations', { emails: addresses(200), as: 'supplier' });
    const answers = await Promise.all(Array.from({ length: 6 }, send));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 429]);
    world.clock.advance(DAY_MS);
    expect((await send()).status).toBe(201);
  });
});

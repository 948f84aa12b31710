import { DAY_MS } from '@fruit/domain/dates';
import { describe, expect, it } from 'vitest';
import { newEmail } from '../../../test/traders';
import { useWorld } from '../../../test/world';

const world = useWorld();
const refusalOf = ({ status, body }) => [status, body.code];

describe('invitations', () => {
  it('reach one member whatever the letter case, with a mail in the inviter’s language', async () => {
    const admin = await world.company({ name: 'Halles Réunies' });
    await admin.ok.patch('/me', { language: 'fr' });
    const { status, body: invite } = await admin.post('/invites', { email: ' Ana@Example.com', role: 'supplier' });
    expect([status, invite]).toMatchObject([201, { email: 'ana@example.com', status: 'pending' }]);
    await world.runJobs();
    expect(await world.mailsTo('ana@example.com')).toMatchObject([
      { subject: 'Rejoignez Halles Réunies sur Fruit Wholesale', text: expect.stringContaining(`${world.url}/join`) },
    ]);

    const ana = await world.signIn('ana@example.com');
    expect((await ana.ok.get('/me')).invites).toEqual([invite]);
    const twice = await Promise.all([1, 2].map(() => ana.ok.post(`/invites/${invite.id}/accept`)));
    expect(twice[0]).toEqual(twice[1]);
    expect(await ana.all('/members', { limit: 1 })).toMatchObject([
      { role: 'admin' },
      { email: 'ana@example.com', role: 'supplier' },
    ]);
    expect(await admin.all('/invites')).toEqual([]);
    expect((await admin.post('/invites', { email: 'ANA@example.com', role: 'buyer' })).body.fields).toEqual({
      email: 'This person is already in your team.',
    });
  });

  it('can be used only by their address, and not once replaced or revoked', async () => {
    const [admin, invitee, stranger] = await Promise.all([world.company(), world.signIn(), world.signIn()]);
    const first = await admin.ok.post('/invites', { email: invitee.email, role: 'admin' });
    const second = await admin.ok.post('/invites', { email: invitee.email, role: 'buyer' });
    expect(await admin.all('/invites')).toEqual([second]);
    expect((await stranger.post(`/invites/${second.id}/accept`)).status).toBe(404);
    expect((await admin.delete(`/invites/${second.id}`)).status).toBe(204);
    for (const { id } of [first, second])
      expect(refusalOf(await invitee.post(`/invites/${id}/accept`))).toEqual([409, 'invite_closed']);
  });

  it('can be declined, twice over, but not once accepted', async () => {
    const [admin, invitee] = await Promise.all([world.company(), world.signIn()]);
    const invite = () => admin.ok.post('/invites', { email: invitee.email, role: 'buyer' });
    const declined = await invite();
    await Promise.all([1, 2].map(() => invitee.ok.post(`/invites/${declined.id}/decline`)));
    expect([await admin.all('/invites'), (await invitee.ok.get('/me')).invites]).toEqual([[], []]);
    expect(refusalOf(await invitee.post(`/invites/${declined.id}/accept`))).toEqual([409, 'invite_closed']);

    const { id } = await invite();
    await invitee.ok.post(`/invites/${id}/accept`);
    expect(refusalOf(await invitee.post(`/invites/${id}/decline`))).toEqual([409, 'invite_closed']);
  });

  it('wait for someone who belongs elsewhere until they have closed their company', async () => {
    const [admin, other] = await Promise.all([world.company(), world.company()]);
    const { id } = await admin.ok.post('/invites', { email: other.email, role: 'buyer' });
    expect(refusalOf(await other.post(`/invites/${id}/accept`))).toEqual([409, 'already_in_company']);
    await other.ok.delete(`/companies/${other.companyId}`);
    expect(await other.ok.post(`/invites/${id}/accept`)).toMatchObject({ companyId: admin.companyId });
  });

  it('are either accepted or revoked when both happen at once', async () => {
    const [admin, invitee] = await Promise.all([world.company(), world.signIn()]);
    const { id } = await admin.ok.post('/invites', { email: invitee.email, role: 'buyer' });
    const [accepted, revoked] = await Promise.all([
      invitee.post(`/invites/${id}/accept`),
      admin.delete(`/invites/${id}`),
    ]);
    expect([
      [200, 409],
      [409, 204],
    ]).toContainEqual([accepted.status, revoked.status]);
  });

  it('stop at 200 a day', async () => {
    const admin = await world.company();
    const invite = () => admin.post('/invites', { email: newEmail(), role: 'buyer' });
    for (let sent = 0; sent < 200; sent++) expect((await invite()).status).toBe(201);
    expect(refusalOf(await invite())).toEqual([429, 'too_many_invites']);
    world.clock.advance(DAY_MS);
    expect((await invite()).status).toBe(201);
  });
});

describe('members', () => {
  it('are managed only by an admin of their own company', async () => {
    const [admin, outsider] = await Promise.all([world.company(), world.company()]);
    const buyer = await world.colleague(admin, 'buyer');
    const invite = await admin.ok.post('/invites', { email: newEmail(), role: 'buyer' });
    const attempts = (caller) => [
      caller.patch(`/members/${buyer.uid}`, { role: 'admin' }),
      caller.delete(`/members/${admin.uid}`),
      caller.delete(`/invites/${invite.id}`),
    ];
    const statuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status);
    expect(await statuses([...attempts(buyer), buyer.post('/invites', { email: newEmail(), role: 'admin' })])).toEqual([
      403, 403, 403, 403,
    ]);
    expect(await statuses(attempts(outsider))).toEqual([404, 404, 404]);
    expect(await outsider.all('/members')).toHaveLength(1);
    expect(await outsider.all('/invites')).toEqual([]);
  });

  it('get a new role at once, and are told', async () => {
    const admin = await world.company();
    const colleague = await world.colleague(admin, 'buyer');
    const socket = await colleague.connect();
    await admin.ok.patch(`/members/${colleague.uid}`, { role: 'admin' });
    expect((await colleague.post('/invites', { email: newEmail(), role: 'buyer' })).status).toBe(201);
    await expect.poll(() => socket.received('company:updated').length).toBeGreaterThan(0);
  });

  it.each(['removed', 'leaving'])(
    'lose their token and socket when %s, and cannot return by the old invitation',
    async (how) => {
      const [admin, person] = await Promise.all([world.company(), world.signIn()]);
      const invite = await admin.ok.post('/invites', { email: person.email, role: 'buyer' });
      const { uid } = await person.ok.post(`/invites/${invite.id}/accept`);
      const socket = await person.connect();
      expect((await (how === 'removed' ? admin : person).delete(`/members/${uid}`)).status).toBe(204);
      expect((await person.get('/me')).status).toBe(401);
      await expect.poll(() => socket.connected).toBe(false);
      const again = await world.signIn(person.email);
      expect((await again.post(`/invites/${invite.id}/accept`)).status).toBe(409);
    },
  );
});

describe('the last admin', () => {
  const demote = (caller, { uid }) => caller.patch(`/members/${uid}`, { role: 'buyer' });
  const remove = (caller, { uid }) => caller.delete(`/members/${uid}`);

  it('can neither leave nor be demoted', async () => {
    const admin = await world.company();
    await world.colleague(admin, 'buyer');
    expect(refusalOf(await demote(admin, admin))).toEqual([409, 'last_admin']);
    expect(refusalOf(await remove(admin, admin))).toEqual([409, 'last_admin']);
  });

  it.each([
    ['step down', (a, b) => [demote(a, a), demote(b, b)]],
    ['leave', (a, b) => [remove(a, a), remove(b, b)]],
    ['demote each other', (a, b) => [demote(a, b), demote(b, a)]],
    ['remove each other', (a, b) => [remove(a, b), remove(b, a)]],
  ])('remains when two admins %s at once', async (_race, race) => {
    for (let round = 0; round < 5; round++) {
      const first = await world.company();
      const [second, witness] = await Promise.all([world.colleague(first, 'admin'), world.colleague(first, 'buyer')]);
      const answers = await Promise.all(race(first, second));
      expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
      expect((await witness.all('/members')).filter(({ role }) => role === 'admin')).toHaveLength(1);
    }
  });
});

it('revokes an invitation with no recorded sender when an admin is removed', async () => {
  const founder = await world.company();
  const [admin, buyer] = [await world.colleague(founder, 'admin'), await world.colleague(founder, 'buyer')];
  const invite = await admin.ok.post('/invites', { email: newEmail(), role: 'admin' });
  await world.services.db.updateTable('invites').set({ invited_by: null }).where('id', '=', invite.id).execute();

  await founder.ok.delete(`/members/${buyer.uid}`);
  expect(await founder.all('/invites')).toEqual([invite]);
  await founder.ok.delete(`/members/${admin.uid}`);
  expect(await founder.all('/invites')).toEqual([]);
});

it('revokes the invitations of a removed admin, and those for admins of a demoted one', async () => {
  const founder = await world.company();
  const [removed, demoted] = [await world.colleague(founder, 'admin'), await world.colleague(founder, 'admin')];
  const invite = (by, role) => by.ok.post('/invites', { email: newEmail(), role });
  const kept = [await invite(founder, 'admin'), await invite(demoted, 'buyer')];
  const revoked = [await invite(removed, 'admin'), await invite(removed, 'buyer'), await invite(demoted, 'admin')];
  await founder.ok.delete(`/members/${removed.uid}`);
  await founder.ok.patch(`/members/${demoted.uid}`, { role: 'buyer' });

  expect(await founder.all('/invites')).toEqual(kept);
  for (const { id, email } of revoked) {
    expect(refusalOf(await (await world.signIn(email)).post(`/invites/${id}/accept`))).toEqual([409, 'invite_closed']);
  }
});

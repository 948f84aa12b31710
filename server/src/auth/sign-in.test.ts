import { describe, expect, it } from 'vitest';
import { newEmail } from '../../test/traders';
import { useWorld } from '../../test/world';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const world = useWorld();
const signIn = (body) => world.anonymous.post('/auth/signin', body);

async function askForCode(email) {
  expect((await signIn({ email })).status).toBe(202);
  return world.lastCode(email);
}

describe('sign-in by mailed code', () => {
  it('gives no token without the code, and answers alike for known and unknown addresses', async () => {
    const known = await signIn({ email: (await world.company()).email });
    const unknown = await signIn({ email: newEmail() });
    expect([known.status, known.body]).toEqual([202, { mailIsSent: false }]);
    expect([unknown.status, unknown.body]).toEqual([202, { mailIsSent: false }]);
  });

  it('takes a code once, for its own address only, even after another was asked for', async () => {
    const email = newEmail();
    const code = await askForCode(email);
    await askForCode(email);
    expect(code).toMatch(/^\d{6}$/);
    expect((await signIn({ email: newEmail(), code })).status).toBe(422);
    const answers = await Promise.all([signIn({ email, code }), signIn({ email, code })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(answers.find(({ status }) => status === 200).body).toMatchObject({ member: null, invites: [] });
  });

  it('refuses a code after ten minutes', async () => {
    const email = newEmail();
    const code = await askForCode(email);
    world.clock.advance(10 * MINUTE);
    expect((await signIn({ email, code })).body.fields).toEqual({ code: 'This code is wrong or has expired.' });
  });

  it('ignores the case of the address and spaces in the code', async () => {
    const { email, uid } = await world.company();
    const code = await askForCode(email);
    const { body } = await signIn({ email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(body.member.uid).toBe(uid);
  });

  it('stops short codes after ten wrong tries made at once, and lets the owner in with a long one', async () => {
    const email = newEmail();
    const shortCode = await askForCode(email);
    const tries = await Promise.all(Array.from({ length: 14 }, () => signIn({ email, code: 'wrong' })));
    expect(tries.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(10);
    expect((await signIn({ email, code: shortCode })).body.code).toBe('short_codes_stopped');

    const longCode = await askForCode(email);
    expect(longCode).toHaveLength(20);
    expect((await signIn({ email, code: longCode })).status).toBe(200);
    world.clock.advance(DAY);
    expect(await askForCode(email)).toHaveLength(6);
  });

  it('mails at most five live codes, all of which work', async () => {
    const email = newEmail();
    const first = await askForCode(email);
    for (let more = 0; more < 4; more++) await askForCode(email);
    expect((await signIn({ email })).status).toBe(429);
    expect((await signIn({ email, code: first })).status).toBe(200);
  });

  it('stores neither codes nor tokens', async () => {
    const { email, token } = await world.signIn();
    const code = await askForCode(email);
    const { db } = world.services;
    const rows = await Promise.all(
      ['sessions', 'sign_in_codes', 'queued_mail'].map((table) => db.selectFrom(table).selectAll().execute()),
    );
    const texts = rows
      .flat()
      .flatMap(Object.values)
      .filter((value) => typeof value === 'string');
    expect(texts.filter((text) => text.includes(token) || text.includes(code))).toEqual([]);
  });
});

describe('sessions', () => {
  it('end on sign-out, which closes only that session’s socket', async () => {
    const phone = await world.company();
    const desk = await world.signIn(phone.email);
    const [phoneSocket, deskSocket] = await Promise.all([phone.connect(), desk.connect()]);
    expect((await phone.post('/auth/signout')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    await expect.poll(() => phoneSocket.connected).toBe(false);
    await expect(phone.connect()).rejects.toMatchObject({ data: { status: 401 } });
    expect(deskSocket.connected).toBe(true);
  });

  it('end after 30 idle days, and last while they are used', async () => {
    const [idle, busy] = await Promise.all([world.signIn(), world.signIn()]);
    const socket = await idle.connect();
    world.clock.advance(20 * DAY);
    await busy.ok.get('/me');
    world.clock.advance(11 * DAY);
    expect((await idle.get('/me')).status).toBe(401);
    expect((await busy.get('/me')).status).toBe(200);
    await world.runJobs();
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('survive a restart', async () => {
    const admin = await world.company({ name: 'Halles Nord' });
    await world.restart();
    expect((await admin.ok.get('/me')).company.name).toBe('Halles Nord');
  });
});

import { newAddress, newBuyer, signInMember } from './support/actors';
import { setUpCompanyOnScreen, signInOnScreen } from './support/flows';
import { expect, field, openTab, press, shown, test } from './support/test';

const emailField = (page) => field(page, 'E-mail');
const codeField = (page) => field(page, 'Code');

test('a newcomer signs in with the mailed code, sets up a company, and stays signed in', async ({ server, open }) => {
  const email = newAddress();
  const page = await open(server);
  await emailField(page).fill('not an address');
  await press(page, 'Sign in');
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();

  await emailField(page).fill(` ${email.toUpperCase()} `);
  await press(page, 'Sign in');
  await expect(shown(page, 'This server sends no mail')).toBeVisible();
  const code = await server.signInCode(email);
  await codeField(page).fill(code === '000000' ? '111111' : '000000');
  await press(page, 'Sign in');
  await expect(shown(page, 'This code is wrong or has expired.')).toBeVisible();
  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await press(page, 'Sign in');

  await press(page, 'Create company');
  await expect(shown(page, 'This is required.')).toHaveCount(4);
  await setUpCompanyOnScreen(page, 'Primeurs Réunis');
  await expect(page).toHaveURL('/buyer/market');
  await page.reload();
  await openTab(page, 'More');
  await expect(shown(page, 'Primeurs Réunis')).toBeVisible();
});

test('sign-in explains a 409, a 500, a time-out after 15 s and no network, and keeps the address', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 500/);
  const page = await open(server);
  await emailField(page).fill('ana@example.com');
  async function tryWith(answer) {
    await page.route('**/auth/signin', answer, { times: 1 });
    await Promise.all([page.waitForRequest('**/auth/signin'), press(page, 'Sign in')]);
  }
  async function expectKept(message) {
    await expect(shown(page, message)).toBeVisible();
    await expect(emailField(page)).toHaveValue('ana@example.com');
  }

  await tryWith((route) => route.fulfill({ status: 409, json: { code: 'conflict' } }));
  await expectKept('This has changed meanwhile.');
  await tryWith((route) => route.fulfill({ status: 500, json: { code: 'server_error' } }));
  await expectKept('Something went wrong on the server.');

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await tryWith(() => undefined);
  await page.clock.runFor(14_900);
  await expect(page.getByRole('button', { name: 'Sign in' }).getByRole('progressbar')).toBeVisible();
  await page.clock.runFor(100);
  await expectKept('The server took too long to answer. Try again.');
  await page.clock.resume();

  await page.context().setOffline(true);
  await press(page, 'Sign in');
  await expectKept("Can't sign in offline");
  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await expect(codeField(page)).toBeVisible();
});

test.describe('an ended session', () => {
  test.beforeEach(({ allowConsoleErrors }) => allowConsoleErrors(/status of 401/));

  test('returns to Sign-in and leaves nothing of the member on the device', async ({ server, open }) => {
    const buyer = await newBuyer(server);
    const page = await open(buyer);
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain('copy:');
    await openTab(page, 'More');
    await press(page, 'Team');
    await buyer.post('/auth/signout');
    await expect(page).toHaveURL('/sign-in');
    await expect.poll(stored).not.toMatch(new RegExp(`copy:|${buyer.email}|${buyer.company.id}`));
    await signInOnScreen(page, server, (await newBuyer(server)).email);
    await expect(page).toHaveURL('/buyer/market');
  });

  test('still follows, after signing in again, a link that was opened on it', async ({ server, open }) => {
    const buyer = await newBuyer(server);
    const page = await open(buyer, '/buyer/more');
    await expect(shown(page, 'Halles Martin')).toBeVisible();
    await page.goto('about:blank');
    await buyer.post('/auth/signout');
    await page.goto('/team');
    await signInOnScreen(page, server, buyer.email);
    await expect(page).toHaveURL('/team');
  });
});

test('a link survives sign-in, a reload and company setup, which takes the device’s time zone', async ({
  server,
  open,
}) => {
  const email = newAddress();
  const page = await open(server, '/team?from=mail', { timezoneId: 'America/Santiago' });
  await signInOnScreen(page, server, email);
  await expect(page).toHaveURL('/setup');
  await page.reload();
  await setUpCompanyOnScreen(page, 'Frutas Ñuble');
  await expect(page).toHaveURL('/team?from=mail');
  await press(page, 'Back');
  await expect(page).toHaveURL('/buyer/market');
  expect((await signInMember(server, email)).company).toMatchObject({
    name: 'Frutas Ñuble',
    country: 'ES',
    currency: 'EUR',
    timeZone: 'America/Santiago',
  });
});

test('the demo signs in with one tap, and Settings has its switches', async ({ demoServer, open }) => {
  const page = await open(demoServer);
  await press(page, 'Try as a supplier');
  await expect(page).toHaveURL('/supplier/home');
  await openTab(page, 'More');
  await press(page, 'Settings');
  await openTab(page, '409');
  await expect(page.getByRole('tab', { name: '409', selected: true })).toBeVisible();
  await field(page, 'Your name').fill('Inés');
  await press(page, 'Save');
  await expect(shown(page, 'This has changed meanwhile.')).toBeVisible();
});

import { newAddress, newBuyer, signIn } from './support/actors';
import { setUpCompanyOnScreen, signInOnScreen } from './support/flows';
import { expect, openTab, press, shown, test } from './support/test';

const emailField = (page) => page.getByLabel('E-mail', { exact: true });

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
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await press(page, 'Sign in');
  await expect(shown(page, 'This code is wrong or has expired.')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await press(page, 'Sign in');

  await press(page, 'Create company');
  await expect(shown(page, 'This is required.')).toHaveCount(4);
  await setUpCompanyOnScreen(page, 'Primeurs Réunis');
  await expect(page).toHaveURL('/buyer/market');
  await page.reload();
  await openTab(page, 'More');
  await expect(shown(page, 'Primeurs Réunis')).toBeVisible();
});

test('a slow server shows a spinner, then a retry message after 15 s', async ({ server, open }) => {
  const page = await open(server);
  await emailField(page).fill(newAddress());
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.route('**/auth/signin', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/auth/signin'), press(page, 'Sign in')]);
  const spinner = page.getByRole('button', { name: 'Sign in' }).getByRole('progressbar');
  await page.clock.runFor(14_900);
  await expect(spinner).toBeVisible();
  await page.clock.runFor(100);
  await expect(shown(page, 'The server took too long to answer. Try again.')).toBeVisible();
  await page.clock.resume();
  await press(page, 'Sign in');
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
});

test('offline, sign-in says so and keeps the address', async ({ server, open }) => {
  const page = await open(server);
  await emailField(page).fill('ana@example.com');
  await page.context().setOffline(true);
  await press(page, 'Sign in');
  await expect(shown(page, "Can't sign in offline")).toBeVisible();
  await expect(emailField(page)).toHaveValue('ana@example.com');
});

test('a 401 returns to Sign-in and leaves nothing of the member on the device', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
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

test('a link survives sign-in, a reload and company setup', async ({ server, open }) => {
  const page = await open(server, '/team?from=mail');
  await signInOnScreen(page, server, newAddress());
  await expect(page).toHaveURL('/setup');
  await page.reload();
  await setUpCompanyOnScreen(page, 'Primeurs Réunis');
  await expect(page).toHaveURL('/team?from=mail');
  await press(page, 'Back');
  await expect(page).toHaveURL('/buyer/market');
});

test('a link opened on an expired session is followed after signing in again', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
  const buyer = await newBuyer(server);
  const page = await open(buyer, '/buyer/more');
  await expect(shown(page, 'Halles Martin')).toBeVisible();
  await page.goto('about:blank');
  await buyer.post('/auth/signout');
  await page.goto('/team');
  await signInOnScreen(page, server, buyer.email);
  await expect(page).toHaveURL('/team');
});

test('company setup keeps what was typed through a server error', async ({ server, open, allowConsoleErrors }) => {
  allowConsoleErrors(/status of 500/);
  const newcomer = await signIn(server);
  const page = await open(newcomer, '/', { timezoneId: 'America/Santiago' });
  await page.route('**/api/companies', (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }), {
    times: 1,
  });
  await setUpCompanyOnScreen(page, 'Frutas Ñuble');
  await expect(shown(page, 'Something went wrong on the server.')).toBeVisible();
  await press(page, 'Create company');
  await expect(page).toHaveURL('/buyer/market');
  expect((await newcomer.get('/me')).company).toMatchObject({
    name: 'Frutas Ñuble',
    country: 'ES',
    currency: 'EUR',
    timeZone: 'America/Santiago',
  });
});

test('the demo signs in with one tap, and its switches make a save fail', async ({
  demoServer,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 500/);
  const page = await open(demoServer);
  await press(page, 'Try as a supplier');
  await expect(page).toHaveURL('/supplier/home');
  await openTab(page, 'More');
  await press(page, 'Settings');
  await page.getByLabel('Your name').fill('Inés');
  for (const [fault, outcome] of [
    ['500', 'Something went wrong on the server.'],
    ['409', 'This has changed meanwhile.'],
    ['None', 'Name saved.'],
  ]) {
    await openTab(page, fault);
    await expect(page.getByRole('tab', { name: fault, selected: true })).toBeVisible();
    await press(page, 'Save');
    await expect(shown(page, outcome)).toBeVisible();
  }
});

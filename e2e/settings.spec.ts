import { newBuyer, newColleague } from './support/actors';
import { expect, openTab, press, shown, test } from './support/test';

test('unit, language and mail are kept, and signing out ends the session', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
  const buyer = await newBuyer(server);
  const page = await open(buyer, '/settings');
  await openTab(page, 'Per pallet');
  await page.getByRole('switch', { name: 'Notify me by e-mail' }).click();
  await openTab(page, 'Français');
  await expect.poll(() => buyer.get('/me')).toMatchObject({ language: 'fr', mailNotifications: false });

  await page.reload();
  await expect(page.getByRole('tab', { name: 'À la palette', selected: true })).toBeVisible();
  await page.getByRole('button', { name: /^Se déconnecter/ }).click();
  await expect(page.getByRole('button', { name: 'Se connecter' })).toBeVisible();
  await expect.poll(() => buyer.get('/me').catch(String)).toContain('401');
});

test('an admin switches side and finds it again; a buyer has one side only', async ({ server, open }) => {
  const admin = await newBuyer(server);
  const page = await open(admin, '/buyer/more');
  await openTab(page, 'Selling');
  await expect(page.getByRole('tab', { name: 'Customers' })).toBeVisible();
  await page.goto('/');
  await expect(page).toHaveURL('/supplier/home');

  const colleague = await open(await newColleague(admin, 'buyer'), '/supplier/home');
  await expect(colleague).toHaveURL('/buyer/market');
  await openTab(colleague, 'More');
  await expect(shown(colleague, 'Negotiations')).toBeVisible();
  await expect(colleague.getByRole('tab', { name: 'Selling' })).toHaveCount(0);
});

test('a wrong address offers the way back', async ({ server, open }) => {
  const page = await open(await newBuyer(server), '/no/such/page');
  await press(page, 'Go to the start');
  await expect(page).toHaveURL('/buyer/market');
});

import { newAddress, newBuyer, newColleague, signIn } from './support/actors';
import { signInOnScreen } from './support/flows';
import { expect, press, shown, test } from './support/test';

const cardOf = (page, email) => page.getByTestId('member').filter({ hasText: email });

test('an invited colleague joins, gets another role at once, and is signed out when removed', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
  const email = newAddress();
  const admin = await open(await newBuyer(server), '/team');
  await press(admin, 'Invite a colleague');
  await admin.getByLabel('E-mail').fill(email);
  await admin.getByLabel('Role', { exact: true }).selectOption({ label: 'Supplier' });
  await press(admin, 'Close');
  await press(admin, 'Keep editing');
  await press(admin, 'Send invitation');
  await expect(admin.getByTestId('invite')).toContainText(email);

  const [link] = (await server.nextMail(email, /Join Halles Martin/)).match(/http\S+/)!;
  const colleague = await open(server, link);
  await signInOnScreen(colleague, server, email);
  await press(colleague, 'Join');
  await expect(colleague).toHaveURL('/supplier/home');

  await cardOf(admin, email).getByRole('button', { name: 'Change role' }).click();
  await admin.getByLabel('Role', { exact: true }).selectOption({ label: 'Buyer' });
  await press(admin, 'Save');
  await expect(colleague).toHaveURL('/buyer/market');

  await cardOf(admin, email).getByRole('button', { name: 'Remove' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(cardOf(admin, email)).toHaveCount(0);
  await expect(colleague).toHaveURL('/sign-in');
});

test('a team invitation can be declined, by a newcomer and by a member of another company', async ({
  server,
  open,
}) => {
  const admin = await newBuyer(server, { name: 'Primeurs Réunis' });
  for (const [invitee, path] of [
    [await signIn(server), '/'],
    [await newBuyer(server), '/team'],
  ]) {
    await admin.post('/invites', { email: invitee.email, role: 'buyer' });
    const page = await open(invitee, path);
    await press(page, 'Decline');
    await expect(shown(page, 'Primeurs Réunis')).toHaveCount(0);
    expect((await admin.get('/invites')).items).toEqual([]);
  }
});

test('the last admin is told why they cannot leave or step down, and a colleague can leave', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
  const admin = await newBuyer(server);
  const colleague = await open(await newColleague(admin, 'buyer'), '/team');
  await expect(colleague.getByTestId('member')).toHaveCount(2);
  await expect(colleague.getByRole('button', { name: /Invite|Change role|Remove/ })).toHaveCount(0);
  await press(colleague, 'Leave');
  await colleague.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(colleague).toHaveURL('/sign-in');

  const page = await open(admin, '/team');
  await press(page, 'Change role');
  await page.getByLabel('Role', { exact: true }).selectOption({ label: 'Buyer' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('The last admin cannot leave or be demoted.');
  await press(page, 'Cancel');
  await press(page, 'Leave');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(shown(page, 'The last admin cannot leave or be demoted.')).toBeVisible();
});

test('an admin edits the profile, is asked before losing an edit, and can close the company', async ({
  server,
  open,
}) => {
  const admin = await newBuyer(server);
  const page = await open(admin, '/buyer/more');
  await press(page, 'Company profile');
  await page.getByLabel('Company name').fill('Halles Martin et Fils');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await admin.patch(`/companies/${admin.company.id}`, { city: 'Lyon' });
  await press(page, 'Save');
  await expect(page).toHaveURL('/buyer/more');
  await expect(shown(page, 'Halles Martin et Fils')).toBeVisible();

  await press(page, 'Company profile');
  await expect(page.getByLabel('City')).toHaveValue('Lyon');
  await page.getByLabel('City').fill('Nice');
  await press(page, 'Cancel');
  await press(page, 'Discard');
  await press(page, 'Company profile');
  await page.getByRole('button', { name: /^Close the company/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close the company' }).click();
  await expect(page).toHaveURL('/setup');
});

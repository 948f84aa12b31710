import { linkedPair, newColleague } from './support/actors';
import { expect, field, press, shown, test } from './support/test';

const card = (page) => page.getByTestId('supplier-card');

async function twoColleagues(server, open) {
  const { buyer, supplier } = await linkedPair(server);
  const colleague = await newColleague(buyer, 'buyer');
  await buyer.patch('/me', { displayName: 'Claire' });
  const pages = await Promise.all(
    [buyer, colleague].map((member) => open(member, `/partners/${supplier.company.id}?side=buyer`)),
  );
  for (const page of pages) await expect(card(page)).toContainText('No contacts or strategy yet.');
  return pages;
}

test('Acceptance check 10: Shared card, a colleague sees an edited strategy note after refreshing', async ({
  server,
  open,
}) => {
  const [a, b] = await twoColleagues(server, open);
  await press(a, 'Edit card');
  await field(a, 'Notes').fill('Push for 1.10 before Easter.');
  await press(a, 'Add a contact');
  await press(a, 'Save');
  await expect(card(a)).toContainText('Push for 1.10 before Easter.');
  await press(b, 'Refresh');
  await expect(card(b)).toContainText(/Push for 1\.10 before Easter\..*Last edited by Claire/);
});

test('two colleagues who edit different things at once both keep them', async ({ server, open }) => {
  const [a, b] = await twoColleagues(server, open);
  for (const page of [a, b]) await press(page, 'Edit card');
  await press(a, 'Add a contact');
  await field(a, 'Name').fill('Ana Ruiz');
  await field(a, 'Phone').fill('+34 600 00 00 00');
  await field(b, 'Target price (EUR per kg)').fill('1,15');
  await press(a, 'Save');
  await expect(card(a)).toContainText('Ana Ruiz');
  await press(b, 'Save');
  await expect(shown(b, 'Saved, together with what Claire changed meanwhile.')).toBeVisible();
  await expect(card(b)).toContainText(/Ana Ruiz.*€1\.15\/kg/);
});

test('when both change the same thing, the later one sees the colleague’s change and keeps what was typed', async ({
  server,
  open,
}) => {
  const [a, b] = await twoColleagues(server, open);
  for (const page of [a, b]) await press(page, 'Edit card');
  for (const [page, price, note] of [
    [a, '1.10', 'Good limes.'],
    [b, '1.25', 'Closed in August.'],
  ]) {
    await field(page, 'Target price (EUR per kg)').fill(price);
    await field(page, 'Notes').fill(note);
  }
  await press(a, 'Save');
  await expect(card(a)).toContainText('Good limes.');
  await press(b, 'Save');
  await expect(shown(b, 'Target price: they saved €1.10/kg.')).toBeVisible();
  await expect(field(b, 'Target price (EUR per kg)')).toHaveValue('1.25');
  await expect(field(b, 'Notes')).toHaveValue('Closed in August.\nGood limes.');
  await press(b, 'Save');
  await expect(card(b)).toContainText(/€1\.25\/kg.*Closed in August\.\sGood limes\./);
});

test('a card that was never opened can be read and called from offline, but not edited', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const contacts = [{ name: 'Ana Ruiz', phone: '+34 600 00 00 00' }];
  await buyer.put(`/supplier-cards/${supplier.company.id}`, { contacts, strategy: { notes: 'Loads on Fridays.' } });
  const page = await open(buyer, '/buyer/suppliers');
  await expect(shown(page, 'Ana Ruiz')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => /:(supplier-cards|partner-links)$/.test(key))),
    )
    .toHaveLength(2);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await shown(page, 'Frutas del Sur').click();
  await expect(shown(page, /Last updated \d\d:\d\d/)).toBeVisible();
  await expect(card(page)).toContainText('Loads on Fridays.');
  await expect(page.getByRole('button', { name: 'Edit card' })).toBeDisabled();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled = new Promise((resolve) => browser.once('Page.frameRequestedNavigation', ({ url }) => resolve(url)));
  await press(page, 'Call Ana Ruiz');
  expect(await dialled).toBe('tel:+34600000000');
});

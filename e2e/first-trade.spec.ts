import { newAddress } from './support/actors';
import { choose, fill, setUpCompanyOnScreen, signInOnScreen } from './support/flows';
import { expect, openTab, press, test, visible } from './support/test';

test('a first trade, on screen from sign-in to Finished, outlasts a restart', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  async function newCompany(name, type) {
    const page = await open(server);
    await signInOnScreen(page, server, newAddress('trader'));
    await setUpCompanyOnScreen(page, name, type);
    await expect(page).toHaveURL(/\/buyer\/market$/);
    return page;
  }
  const buyer = await newCompany('Marché Premier', 'Retailer');

  async function supplierWithOffer(name, price) {
    const page = await newCompany(name, 'Producer');
    await buyer.goto('/partners');
    await press(buyer, 'Search');
    await buyer.getByRole('searchbox').fill(name);
    await visible(buyer, 'company-card').filter({ hasText: name }).click();
    await press(buyer, 'Send request');
    await page.goto('/partners?tab=incoming');
    await press(page, 'Accept');
    await buyer.goto('/buyer/market');

    await page.goto('/supplier/home');
    await press(page, 'Create an offer');
    await choose(page, 'Product', 'Orange');
    await choose(page, 'Origin', 'Spain');
    await fill(page, {
      'Net weight': '15',
      'Packages per pallet': '80',
      'Price per package': price,
      'Available packages': '960',
    });
    await press(page, 'Publish');
    await expect(visible(buyer, 'offer-row').filter({ hasText: name })).toBeVisible();
    return page;
  }
  await supplierWithOffer('Naranjas Caras', '15');
  const cheaper = await supplierWithOffer('Naranjas Baratas', '13,50');

  await press(buyer, 'Compare Orange');
  await expect(buyer).toHaveURL(/\/compare\/orange/);
  await expect(visible(buyer, 'offer-row')).toContainText([/Naranjas Baratas.*0\.90/, /Naranjas Caras.*1\.00/]);
  await press(buyer, 'Order from Naranjas Baratas');
  await buyer.getByRole('textbox', { name: 'Quantity' }).fill('80');
  await press(buyer, 'Confirm order');

  await cheaper.goto('/supplier/orders');
  await press(cheaper, 'Confirm');
  await press(cheaper, 'Mark delivered');
  await press(cheaper, 'Mark delivered');
  await expect(visible(cheaper, 'order-status')).toHaveText('Delivered');
  await buyer.goto('/buyer/orders');
  await press(buyer, 'Finish');
  await press(buyer, 'Finish order');
  await expect(visible(buyer, 'order-card')).toHaveCount(0);

  // A server that is stopping answers 503 to what is still on its way.
  allowConsoleErrors(/WebSocket|ERR_CONNECTION|status of 503/);
  await server.stop();
  await server.start();
  await buyer.goto('/buyer/orders');
  await openTab(buyer, 'Finished');
  await expect(visible(buyer, 'order-card')).toContainText([/Naranjas Baratas.*€1,080\.00/]);
  await buyer.goto('/buyer/market');
  await expect(visible(buyer, 'offer-row')).toContainText([/Naranjas Baratas.*880 left/, /Naranjas Caras.*960 left/]);
});

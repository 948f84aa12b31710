import { randomBytes } from 'node:crypto';
import { readCsvRows, readPdf } from '../server/test/documents';
import { linkedPair, placeOrder, publishOffer } from './support/actors';
import { downloadBy } from './support/downloads';
import { expect, press, test } from './support/test';

test('an order downloads as a PDF, and the list as CSV and XLSX', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const order = await placeOrder(buyer, await publishOffer(supplier));
  const page = await open(buyer, `/orders/${order.id}`);
  const pdf = await downloadBy(page, 'Get this order as a PDF');
  expect(pdf.name).toBe(`Order ${order.number}.pdf`);
  expect((await readPdf(pdf.bytes)).text).toContain('240.00 EUR');

  await page.goto('/buyer/orders');
  await press(page, 'Export');
  const csv = await downloadBy(page, /CSV/);
  expect(readCsvRows(csv.bytes)).toMatchObject([{ 'Order number': order.number, 'Total ordered': '240.00' }]);
  await press(page, 'Export');
  expect((await downloadBy(page, /XLSX/)).name).toBe('Orders.xlsx');
});

test('a slow export says how far along it is, and can be stopped', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier, { availablePackages: 1000 });
  for (let count = 0; count < 300; count++)
    await placeOrder(buyer, offer, { packages: 1, note: randomBytes(150).toString('hex') });
  const page = await open(buyer, '/buyer/orders');
  await press(page, 'Export');
  await expect(page.getByRole('dialog')).toContainText('Export 300 orders');
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: 8000,
    uploadThroughput: -1,
  });
  await page.getByRole('button', { name: /^CSV/ }).click();
  await expect(page.getByRole('dialog')).toContainText(/[1-9]\d% downloaded/);
  await press(page, 'Stop');
  await expect(page.getByRole('button', { name: /^CSV/ })).toBeVisible();
});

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

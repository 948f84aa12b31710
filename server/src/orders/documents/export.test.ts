import { MAX_XLSX_ORDERS } from '@fruit/domain/orders/documents';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, it, vi } from 'vitest';
import { readCsvRows } from '../../../test/documents';
import { useWorld } from '../../../test/world';
import { newId } from '../../platform/ids';
import { newOrderNumber } from '../create';

// Still more than one page of the export.
vi.mock('@fruit/domain/orders/documents', async (original) => ({ ...(await original()), MAX_XLSX_ORDERS: 1000 }));

const world = useWorld();

const csvOf = async (reader, query = {}, delimiter?) =>
  readCsvRows(await reader.ok.get('/orders/export', query), delimiter);

async function sheetOf(reader, query = {}) {
  const [titles, ...rows] = await readSheet(await reader.ok.get('/orders/export', { ...query, format: 'xlsx' }));
  return rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
}

async function oneFinishedOrder() {
  world.clock.set('2031-01-10T23:30:00Z');
  const buyer = await world.company({ name: 'Łódź; "Hurt", Sp.', timeZone: 'America/Santiago' });
  const supplier = await world.company({ name: '@Şahin' });
  await world.link(buyer, supplier);
  const offer = await world.offer(supplier, {
    variety: '=1+1',
    caliber: '10-12',
    netWeightKg: 18.14,
    pricePerPackage: 18.5,
    availablePackages: 60,
  });
  const placed = await world.order(buyer, offer, {
    packages: 60,
    deliveryDate: '2031-01-12',
    reference: '007',
    note: 'Dock 4\n<b>&',
  });
  await world.finish({ buyer, supplier }, placed, { acceptedPackages: 54, note: '-6 crushed' });
  return buyer;
}

it('writes CSV that Excel opens in each language, with users’ text as text', async () => {
  const buyer = await oneFinishedOrder();
  const { body, headers } = await buyer.get('/orders/export', { format: 'csv' });
  expect(body.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(headers.get('content-disposition')).toContain('filename="Orders.csv"');
  expect(readCsvRows(body)).toMatchObject([
    {
      'Delivery date': '2031-01-12',
      'Placed on': '2031-01-10 20:30',
      'Purchase or sale': 'Purchase',
      Buyer: 'Łódź; "Hurt", Sp.',
      Supplier: "'@Şahin",
      Variety: "'=1+1",
      'Packages ordered': '60',
      'Packages accepted': '54',
      'Kg accepted': '979.56',
      'Price per kg': '1.02',
      'Total ordered': '1110.00',
      'Final total': '999.00',
      'Buyer’s note': 'Dock 4\n<b>&',
      'Reason on closing': "'-6 crushed",
    },
  ]);
  expect(await csvOf(buyer, { language: 'fr' }, ';')).toMatchObject([
    { Produit: 'Pomme', Statut: 'Terminée', 'Total final': '999,00' },
  ]);
  await buyer.ok.patch('/me', { language: 'es' });
  expect(await csvOf(buyer, {}, ';')).toMatchObject([{ Producto: 'Manzana', 'Kg aceptados': '979,56' }]);
});

it('writes XLSX with real numbers and dates, and no formula', async () => {
  const buyer = await oneFinishedOrder();
  expect(await sheetOf(buyer)).toMatchObject([
    {
      'Delivery date': new Date('2031-01-12'),
      Supplier: '@Şahin',
      Variety: '=1+1',
      Caliber: '10-12',
      'Buyer’s reference': '007',
      'Buyer’s note': 'Dock 4\n<b>&',
      'Packages accepted': 54,
      'Kg accepted': 979.56,
      'Final total': 999,
    },
  ]);
  const [{ 'Placed on': placedOn }] = await sheetOf(buyer);
  expect(Math.abs(placedOn - Date.parse('2031-01-10T20:30Z'))).toBeLessThan(1000);
  const parts = unzipSync(await buyer.ok.get('/orders/export', { format: 'xlsx' }));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

it('holds the list’s rows for any filter, and adds up to the summary', async () => {
  world.clock.set('2031-01-20T12:00:00Z');
  const [trader, grower, shop] = await Promise.all([
    world.company(),
    world.company({ currency: 'USD' }),
    world.company(),
  ]);
  await Promise.all([world.link(trader, grower), world.link(shop, trader)]);
  const days = ['2031-01-30', '2031-01-31', '2031-02-01', '2031-02-28', '2031-03-01'];
  const deal = fc.record({
    parties: fc.constantFrom({ buyer: trader, supplier: grower }, { buyer: shop, supplier: trader }),
    currency: fc.constantFrom('EUR', 'USD'),
    hundredths: fc.integer({ min: 1, max: 99_999 }),
    grams: fc.integer({ min: 100, max: 30_000 }),
    deliveryDate: fc.constantFrom(...days),
    outcome: fc.oneof(fc.constantFrom('open', 'cancelled'), fc.integer({ min: 0, max: 20 }), fc.constant(20)),
  });
  for (const { parties, currency, hundredths, grams, deliveryDate, outcome } of fc.sample(deal, 30)) {
    const offer = await world.offer(parties.supplier, {
      currency,
      pricePerPackage: hundredths / 100,
      netWeightKg: grams / 1000,
    });
    const order = await world.order(parties.buyer, offer, { deliveryDate });
    if (outcome === 'cancelled') await parties.buyer.ok.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
    else if (outcome !== 'open') await world.finish(parties, order, { acceptedPackages: outcome, note: 'Counted' });
  }

  const day = fc.constantFrom(...days);
  const filters = fc.record(
    { side: fc.constantFrom('buyer', 'supplier'), tab: fc.constantFrom('open', 'finished'), from: day, to: day },
    { requiredKeys: [] },
  );
  const sum = (rows, title, scale) =>
    rows.reduce((total, row) => total + Math.round(Number(row[title]) * scale), 0) / scale;
  await fc.assert(
    fc.asyncProperty(filters, fc.constantFrom(csvOf, sheetOf), async (filter, exported) => {
      const rows = await exported(trader, filter);
      expect(rows.map((row) => row['Order number'])).toEqual(
        (await trader.all('/orders', filter)).map(({ number }) => number),
      );
      const { totals } = await trader.ok.get('/orders/summary', filter);
      for (const side of ['buyer', 'supplier']) {
        for (const currency of ['EUR', 'USD']) {
          const group = rows.filter(
            (row) => row.Currency === currency && row['Purchase or sale'] === (side === 'buyer' ? 'Purchase' : 'Sale'),
          );
          const { amount = 0, netWeightKg = 0 } =
            totals.find((total) => total.side === side && total.currency === currency) ?? {};
          expect([sum(group, 'Final total', 100), sum(group, 'Kg accepted', 1000)]).toEqual([amount, netWeightKg]);
        }
      }
    }),
    {
      numRuns: 25,
      examples: [
        [{}, csvOf],
        [{}, sheetOf],
      ],
    },
  );
});

it('gives a stranger the titles alone, and names a wrong format', async () => {
  const buyer = await oneFinishedOrder();
  const stranger = await world.company();
  expect(await csvOf(stranger, { partnerId: buyer.companyId })).toEqual([]);
  expect(await sheetOf(stranger)).toEqual([]);
  expect(Object.keys((await stranger.get('/orders/export', { format: 'ods' })).body.fields)).toEqual(['format']);
});

/** One cancelled order, and as many open ones as an XLSX holds. */
async function oneOrderTooMany() {
  const { buyer, supplier } = await world.pair();
  const { id } = await world.order(buyer, await world.offer(supplier));
  const { db } = world.services;
  const row = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const copies = Array.from({ length: MAX_XLSX_ORDERS }, () => ({
    ...row,
    id: newId(),
    number: newOrderNumber(),
  }));
  await db.insertInto('orders').values(copies).execute();
  await db.updateTable('orders').set({ status: 'cancelled' }).where('id', '=', id).execute();
  return buyer;
}

it('refuses XLSX past its limit, where CSV goes on', async () => {
  const buyer = await oneOrderTooMany();
  expect(await sheetOf(buyer, { tab: 'open' })).toHaveLength(MAX_XLSX_ORDERS);
  const { status, body } = await buyer.get('/orders/export', { format: 'xlsx' });
  expect([status, body.code]).toEqual([422, 'too_many_rows_for_xlsx']);
  const numbers = (await buyer.ok.get('/orders/export'))
    .toString()
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(',', 1)[0]);
  expect([numbers.length, new Set(numbers).size]).toEqual([MAX_XLSX_ORDERS + 1, MAX_XLSX_ORDERS + 1]);
});

it('tells beforehand how many orders an export holds, and about how long each file is', async () => {
  const buyer = await oneOrderTooMany();
  const { orders, bytes } = await buyer.ok.get('/orders/export/size', { tab: 'open' });
  expect(orders).toBe(MAX_XLSX_ORDERS);
  for (const format of ['csv', 'xlsx']) {
    const { length } = await buyer.ok.get('/orders/export', { tab: 'open', format });
    expect(Math.abs(bytes[format] / length - 1), format).toBeLessThan(0.15);
  }
});

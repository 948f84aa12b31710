import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useWorld } from '../../../test/world';

const world = useWorld();

const DAYS = ['2027-11-30', '2027-12-01', '2027-12-31', '2028-01-01', '2028-01-31', '2028-02-29', '2028-03-01'];

/** `[name, amount, kilos]` rows become the count, hundredths and grams of each name. */
function tally(rows) {
  const sums = {};
  for (const [name, amount, kilos, count = 1] of rows) {
    const [orders, hundredths, grams] = sums[name] ?? [0, 0, 0];
    sums[name] = [orders + count, hundredths + Math.round(amount * 100), grams + Math.round(kilos * 1000)];
  }
  return sums;
}

it('equals the listed rows and the export, over month ends, sides and currencies', async () => {
  world.clock.set('2027-11-29T12:00:00Z');
  const [trader, ...partners] = await Promise.all([world.company(), world.company(), world.company()]);
  for (const partner of partners) await Promise.all([world.link(trader, partner), world.link(partner, trader)]);
  const deal = fc.record({
    partner: fc.constantFrom(0, 1),
    isSale: fc.boolean(),
    deliveryDate: fc.constantFrom(...DAYS),
    accepted: fc.integer({ min: 0, max: 20 }),
    end: fc.constantFrom('finished', 'finished', 'finished', 'cancelled', 'placed'),
    goods: fc.record({
      productId: fc.constantFrom('apple', 'peach'),
      currency: fc.constantFrom('EUR', 'GBP'),
      netWeightKg: fc.constantFrom(0.125, 4, 18.14),
      pricePerPackage: fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100),
    }),
  });
  for (const { partner, isSale, deliveryDate, accepted, end, goods } of fc.sample(deal, 60)) {
    const [buyer, supplier] = isSale ? [partners[partner], trader] : [trader, partners[partner]];
    const order = await world.order(buyer, await world.offer(supplier, goods), { deliveryDate });
    if (end === 'cancelled') await buyer.ok.patch(`/orders/${order.id}/status`, { status: end });
    if (end === 'finished')
      await world.finish({ buyer, supplier }, order, { acceptedPackages: accepted, note: 'Counted' });
  }
  expect((await trader.ok.get('/orders/summary')).totals).toHaveLength(4);

  const filters = fc.record(
    {
      side: fc.constantFrom('buyer', 'supplier'),
      tab: fc.constantFrom('finished', 'finished', 'open'),
      from: fc.constantFrom(...DAYS.slice(0, 4)),
      to: fc.constantFrom(...DAYS.slice(2)),
      partnerId: fc.constantFrom(...partners.map(({ companyId }) => companyId)),
      q: fc.constantFrom('pomme', 'gala'),
    },
    { requiredKeys: [] },
  );
  const agree = async (query) => {
    const summary = await trader.ok.get('/orders/summary', query);
    const finished = (await trader.all('/orders', { ...query, limit: 7 })).filter(
      ({ status }) => status === 'finished',
    );
    const listed = (keyOf) =>
      tally(
        finished.map((order) => {
          const isSale = order.supplierCompanyId === trader.companyId;
          const name = [isSale ? 'supplier' : 'buyer', order.currency, keyOf(order, isSale)].join();
          return [name, order.finalTotal, order.acceptedPackages * order.offerSnapshot.netWeightKg];
        }),
      );
    const summed = (rows, key = '') =>
      tally(rows.map((row) => [[row.side, row.currency, row[key]].join(), row.amount, row.netWeightKg, row.orders]));
    const exported = parse(await trader.ok.get('/orders/export', { ...query, language: 'en' }), {
      bom: true,
      columns: true,
    })
      .filter((row) => row['Final total'] !== '')
      .map((row) => [
        `${row['Purchase or sale'] === 'Sale' ? 'supplier' : 'buyer'},${row.Currency},`,
        row['Final total'],
        row['Kg accepted'],
      ]);

    expect(summed(summary.totals)).toEqual(listed(() => ''));
    expect(summed(summary.totals)).toEqual(tally(exported));
    expect(summed(summary.months, 'month')).toEqual(listed(({ deliveryDate }) => deliveryDate.slice(0, 7)));
    expect(summed(summary.topProducts, 'productId')).toEqual(listed(({ offerSnapshot }) => offerSnapshot.productId));
    expect(summed(summary.topPartners, 'partnerId')).toEqual(
      listed((order, isSale) => (isSale ? order.buyerCompanyId : order.supplierCompanyId)),
    );
  };
  await fc.assert(fc.asyncProperty(filters, agree), { numRuns: 40, examples: [[{}]] });
}, 60_000);

it('counts an order of unknown weight in the amount, but not in the kilos or the average', async () => {
  const pair = await world.pair();
  const { buyer, supplier } = pair;
  await world.finish(pair, await world.order(buyer, await world.offer(supplier)), {
    acceptedPackages: 18,
    note: 'Two crushed',
  });
  const tender = await buyer.ok.post('/tenders', {
    productId: 'peach',
    caliber: 'A',
    packaging: 'Tray',
    packages: 100,
    deliveryFrom: world.dateIn(1),
    deliveryTo: world.dateIn(2),
    deadline: new Date(world.clock.now() + 3_600_000).toISOString(),
    invitedSupplierIds: [supplier.companyId],
  });
  const bid = await supplier.ok.post(`/tenders/${tender.id}/bids`, { pricePerPackage: 5, packages: 100 });
  const { orderId } = await buyer.ok.post(`/tenders/${tender.id}/award`, { bidId: bid.id });
  await world.finish(pair, { id: orderId });

  const { totals, topProducts, topPartners } = await buyer.ok.get('/orders/summary');
  expect(totals).toEqual([
    { side: 'buyer', currency: 'EUR', orders: 2, netWeightKg: 180, amount: 716, averagePricePerKg: 1.2 },
  ]);
  expect(topProducts).toMatchObject([{ productId: 'peach', averagePricePerKg: null }, { productId: 'apple' }]);
  expect(topPartners).toMatchObject([{ name: supplier.company.name, amount: 716 }]);
});

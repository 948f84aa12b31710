import { DAY_MS } from '@fruit/domain/dates';
import { describe, expect, it } from 'vitest';
import { csv, faultsOf, HEADER, importList, MUSHROOMS, offersBySku, PEARS, sendList } from '../../../test/price-lists';
import { useWorld } from '../../../test/world';

const world = useWorld();
const LIST = csv(HEADER, PEARS, MUSHROOMS);

async function stocked() {
  const { buyer, supplier } = await world.pair();
  await importList(supplier, LIST);
  const pears = async () => (await offersBySku(supplier))['PE-1'];
  return { buyer, supplier, pears };
}

it('creates live offers, which reach an open market in one event', async () => {
  const { buyer, supplier } = await world.pair();
  const socket = await buyer.connect();
  expect(await importList(supplier, LIST)).toMatchObject({
    created: 2,
    updated: 0,
    unchanged: 0,
    errors: [],
    written: true,
  });
  expect((await offersBySku(supplier))['CH-2']).toMatchObject({
    productId: 'button-mushroom',
    variety: 'Cœur d’été',
    netWeightKg: 2.5,
    pricePerPackage: 6.25,
    availablePackages: 1200,
    currency: 'EUR',
    status: 'live',
  });
  await expect.poll(() => socket.received('offer:updated').map(({ offers }) => offers.length)).toEqual([2]);
});

it('previews old and new values, flags a jump, and writes nothing', async () => {
  const { supplier, pears } = await stocked();
  const before = await pears();
  const preview = await importList(supplier, csv('SKU;Prix', 'pe-1;144', 'CH-2;6,30'), { dryRun: true });
  expect(preview).toMatchObject({ updated: 2, written: false });
  expect(preview.changes).toMatchObject([
    { row: 2, sku: 'PE-1', priceJump: true, fields: [{ column: 'pricePerPackage', from: 14.4, to: 144 }] },
    { row: 3, priceJump: false },
  ]);
  expect(await pears()).toEqual(before);
});

it('changes nothing for a blank cell or an absent row', async () => {
  const { supplier } = await stocked();
  const before = await offersBySku(supplier);
  await importList(supplier, csv(HEADER, 'PE-1,,,,,,,,15,'));
  const after = await offersBySku(supplier);
  expect(after['PE-1']).toMatchObject({
    pricePerPackage: 15,
    previousPricePerPackage: 14.4,
    variety: 'Conference',
    availablePackages: 50,
  });
  expect(after['CH-2']).toEqual(before['CH-2']);
});

it('duplicates nothing when one file is sent twice at once', async () => {
  const supplier = await world.company();
  const results = await Promise.all([importList(supplier, LIST), importList(supplier, LIST)]);
  expect(results.map(({ created, unchanged }) => [created, unchanged]).sort()).toEqual([
    [0, 2],
    [2, 0],
  ]);
  expect(await supplier.all('/offers/mine')).toHaveLength(2);
});

it('never matches another company’s SKU or offer id', async () => {
  const { pears } = await stocked();
  const result = await importList(await world.company(), csv('sku,price', 'PE-1,1', `${(await pears()).id},1`));
  expect(faultsOf(result)).toEqual([
    [2, 'sku', 'import_unknown_sku'],
    [3, 'sku', 'import_unknown_sku'],
  ]);
  expect((await pears()).pricePerPackage).toBe(14.4);
});

it('is refused to a member who only buys', async () => {
  expect((await sendList(await world.colleague(await world.company(), 'buyer'), LIST)).status).toBe(403);
});

describe('a list sent twice', () => {
  it('puts no sold stock back, however often, until the supplier says so', async () => {
    const { buyer, supplier, pears } = await stocked();
    await world.order(buyer, await pears(), { packages: 20 });
    for (let time = 0; time < 2; time++) {
      const result = await importList(supplier, LIST);
      expect(result).toMatchObject({
        unchanged: 2,
        changes: [{ sku: 'PE-1', soldSince: { ordered: 20, available: 30, listed: 50 } }],
      });
      expect((await pears()).availablePackages).toBe(30);
    }
    expect(await importList(supplier, LIST, { restock: true })).toMatchObject({ updated: 1 });
    expect((await pears()).availablePackages).toBe(50);
  });

  it('leaves a sold-out offer sold out, and may always lower a stock', async () => {
    const { buyer, supplier, pears } = await stocked();
    await world.order(buyer, await pears(), { packages: 50 });
    await world.order(buyer, (await offersBySku(supplier))['CH-2'], { packages: 100 });
    await importList(supplier, csv('sku,stock', 'PE-1,50', 'CH-2,700'));
    expect(await offersBySku(supplier)).toMatchObject({
      'PE-1': { status: 'soldOut' },
      'CH-2': { availablePackages: 700 },
    });
  });

  it('loses no order that arrives during the import', async () => {
    const { buyer, supplier, pears } = await stocked();
    const offer = await pears();
    await Promise.all(
      [1, 2, 3, 4].flatMap(() => [world.order(buyer, offer, { packages: 5 }), importList(supplier, LIST)]),
    );
    expect((await pears()).availablePackages).toBe(30);
  });
});

describe('validity', () => {
  it('revives an expired offer, but not one paused by hand', async () => {
    const { supplier, pears } = await stocked();
    await supplier.ok.patch(`/offers/${(await pears()).id}`, { status: 'paused' });
    world.clock.advance(8 * DAY_MS);
    const { changes } = await importList(supplier, LIST);
    expect(changes.map(({ statusNote }) => statusNote)).toEqual(['staysPaused', 'revived']);
    expect(await offersBySku(supplier)).toMatchObject({ 'PE-1': { status: 'paused' }, 'CH-2': { status: 'live' } });
  });

  it('renews a row that changes nothing', async () => {
    const { supplier, pears } = await stocked();
    world.clock.advance(5 * DAY_MS);
    await importList(supplier, LIST);
    world.clock.advance(5 * DAY_MS);
    expect((await pears()).status).toBe('live');
  });

  it('ends a dated row with that day on the supplier’s clock, and refuses a past day', async () => {
    const supplier = await world.company({ timeZone: 'America/Lima' });
    const result = await importList(
      supplier,
      csv(`${HEADER},Valid until`, `${PEARS},2099-01-12`, `${MUSHROOMS},2020-01-12`),
      { skipInvalid: true },
    );
    expect(faultsOf(result)).toEqual([[3, 'validUntil', 'not_in_future']]);
    expect((await offersBySku(supplier))['PE-1'].validUntil).toBe('2099-01-13T04:59:00.000Z');
  });
});

describe('bad rows', () => {
  const MIXED = csv('Monday’s list', '', HEADER, PEARS, '', 'X-1,Avocadoo,,Atlantis,,,0,501,abc,2.5');

  it('are numbered as a spreadsheet shows them, with every cause, and stop the import', async () => {
    const supplier = await world.company();
    const result = await importList(supplier, MIXED);
    expect(faultsOf(result)).toEqual([
      [6, 'product', 'import_similar_product'],
      [6, 'origin', 'import_unknown_origin'],
      [6, 'pricePerPackage', 'not_a_number'],
      [6, 'netWeightKg', 'not_above'],
      [6, 'packagesPerPallet', 'above_maximum'],
      [6, 'availablePackages', 'not_whole_number'],
    ]);
    expect(result.errors[0]).toMatchObject({ value: 'Avocadoo', message: expect.stringContaining('“Avocado”') });
    expect([result.written, await supplier.all('/offers/mine')]).toEqual([false, []]);
  });

  it('are left out on request', async () => {
    const supplier = await world.company();
    expect(await importList(supplier, MIXED, { skipInvalid: true })).toMatchObject({ created: 1, written: true });
    expect(Object.keys(await offersBySku(supplier))).toEqual(['PE-1']);
  });

  it('include both rows of a SKU that is listed with two prices', async () => {
    const { supplier } = await stocked();
    const result = await importList(supplier, csv('sku,price', 'PE-1,15', 'CH-2,7', 'pe-1,16', 'CH-2,7'));
    expect(faultsOf(result)).toEqual([
      [2, 'sku', 'import_repeated_sku'],
      [4, 'sku', 'import_repeated_sku'],
    ]);
    expect([result.updated, result.ignored.rows]).toEqual([1, [5]]);
  });
});

describe.each([
  ['csv', 'en'],
  ['csv', 'fr'],
  ['xlsx', 'es'],
])('an export as %s in %s', (format, language) => {
  it('imports back unchanged', async () => {
    const { supplier } = await stocked();
    const { id: productId } = await supplier.ok.post('/products', {
      name: `Salak ${format} ${language}`,
      category: 'tropical',
    });
    await world.offer(supplier, {
      variety: '=1+1',
      caliber: '-57',
      packaging: 'Tray; "open", 2 layers',
      netWeightKg: 1.125,
      organic: true,
      qualityClass: 'II',
    });
    await world.offer(supplier, { sku: '007', productId, origin: 'NA', currency: 'USD', availablePackages: 0 });
    await world.offer(supplier, { sku: '7', status: 'paused', caliber: '7/8', variety: "'t Zand" });
    await supplier.ok.post('/offers', { productId: 'lime', status: 'draft' });
    const file = await supplier.ok.get('/offer-imports/export', { format, language });
    expect(await importList(supplier, file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 6,
      errors: [],
      ignored: { columns: [], rows: [] },
    });
  });
});

it('exports a formula as text', async () => {
  const supplier = await world.company();
  await world.offer(supplier, { variety: '=1+1' });
  expect(String(await supplier.ok.get('/offer-imports/export'))).toContain(",'=1+1,");
});

it('gives a template that imports once it is filled in', async () => {
  const supplier = await world.company();
  const template = await supplier.ok.get('/offer-imports/template', { language: 'fr' });
  await importList(supplier, `${template}PO-1;Pommes;Gala;France;70/75;Plateau;13;72;15,60;432;I;oui;`);
  expect((await offersBySku(supplier))['PO-1']).toMatchObject({
    productId: 'apple',
    origin: 'FR',
    pricePerPackage: 15.6,
    qualityClass: 'I',
    organic: true,
  });
});

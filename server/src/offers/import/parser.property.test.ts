import { COLUMN_LABELS } from '@fruit/domain/imports/columns';
import { LANGUAGES } from '@fruit/domain/languages';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { workbook } from '../../../test/price-lists';
import { STARTER_PRODUCTS } from '../../catalog/starter';
import { Refusal } from '../../platform/refusals';
import { listRows } from './listed-rows';
import { readPriceTable } from './read-file';

const context = { products: STARTER_PRODUCTS, language: 'en', timeZone: 'UTC' };
const read = async (bytes) => listRows(await readPriceTable(Buffer.from(bytes)), context);

const COLUMNS = ['sku', 'product', 'variety', 'netWeightKg', 'pricePerPackage', 'availablePackages'];

const anOffer = fc.record({
  product: fc.constantFrom(...STARTER_PRODUCTS),
  variety: fc.stringMatching(/^[A-Za-zÉñ][a-zé0-9,;"'|/.]{0,12}$/),
  grams: fc.integer({ min: 1, max: 2_000_000 }),
  cents: fc.integer({ min: 1, max: 999_999 }),
  packages: fc.integer({ min: 0, max: 1_000_000 }),
});

const aStyle = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  locale: fc.constantFrom('en-US', 'fr-FR', 'de-DE', 'de-CH'),
  useGrouping: fc.boolean(),
  delimiter: fc.constantFrom(',', ';', '\t'),
  record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
  quoted: fc.boolean(),
  encoding: fc.constantFrom('utf8', 'utf16le'),
  titles: fc.nat(3),
  columns: fc.shuffledSubarray(COLUMNS, { minLength: COLUMNS.length }),
});

const fieldsOf = ({ product, variety, grams, cents, packages }, index) => ({
  sku: `S-${index}`,
  productId: product.id,
  variety,
  netWeightKg: grams / 1000,
  pricePerPackage: cents / 100,
  availablePackages: packages,
});

function gridOf(offers, { columns, language, titles }, spell = (value) => value) {
  const cellsOf = (offer, index) => ({ ...fieldsOf(offer, index), product: offer.product.names[language] });
  return [
    ...Array.from({ length: titles }, () => ['Week 2']),
    columns.map((column) => COLUMN_LABELS[column][language]),
    ...offers.map(cellsOf).map((cells) => columns.map((column) => spell(cells[column], column))),
  ];
}

const expectedRows = (offers, { titles }) =>
  offers.map((offer, index) => ({ row: titles + 2 + index, fields: fieldsOf(offer, index), errors: [] }));
const someOffers = fc.array(anOffer, { minLength: 1, maxLength: 6 });

it('reads back any list, however a CSV file spells it', () =>
  fc.assert(
    fc.asyncProperty(someOffers, aStyle, async (offers, style) => {
      const { locale, useGrouping, delimiter, record_delimiter, quoted, encoding } = style;
      const spell = (value, column) =>
        value.toLocaleString(locale, { useGrouping, minimumFractionDigits: column === 'pricePerPackage' ? 2 : 0 });
      const text = stringify(gridOf(offers, style, spell), { delimiter, record_delimiter, quoted });
      expect(await read(Buffer.from(`\ufeff${text}`, encoding))).toMatchObject(expectedRows(offers, style));
    }),
  ));

it('reads back any list from a workbook', () =>
  fc.assert(
    fc.asyncProperty(someOffers, aStyle, async (offers, style) => {
      expect(await read(await workbook({ List: gridOf(offers, style) }))).toMatchObject(expectedRows(offers, style));
    }),
    { numRuns: 25 },
  ));

const readsOrRefuses = (bytes) => read(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));

it('reads or refuses any text under a header', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(fc.string({ unit: 'binary', maxLength: 5 }), fc.constantFrom(',', '"', '\n', '1.5', '€', '3/4/27')),
      ),
      async (pieces) => {
        await readsOrRefuses(`${Object.keys(COLUMN_LABELS).join()}\n${pieces.join('')}`);
      },
    ),
  ));

it('reads or refuses a workbook that is cut short or has a wrong byte', async () => {
  const whole = await workbook({
    List: [
      ['sku', 'price'],
      ['A', 12],
    ],
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(255), async (position, byte) => {
      await readsOrRefuses(whole.subarray(0, position));
      await readsOrRefuses(Uint8Array.from(whole).with(position, byte));
    }),
  );
});

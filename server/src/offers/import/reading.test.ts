import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { csv, faultsOf, HEADER, importList, MUSHROOMS, PEARS, sendList, workbook } from '../../../test/price-lists';
import { useWorld } from '../../../test/world';

const world = useWorld();
const CLEAN = csv(HEADER, PEARS, MUSHROOMS);
const SEMICOLONS = CLEAN.replaceAll(',', ';').replaceAll('.', ',');
const CELLS = [HEADER, PEARS, MUSHROOMS].map((line) =>
  line.split(',').map((cell) => (/^[\d.]+$/.test(cell) ? Number(cell) : cell)),
);

let supplier;
beforeAll(async () => {
  supplier = await world.company();
  await world.offer(supplier, { sku: 'A' });
  await world.offer(supplier, { sku: '00123' });
});

const preview = async (content) => importList(supplier, await content, { dryRun: true });
const valuesOf = ({ changes }) =>
  changes.map(({ sku, fields }) => ({ sku, ...Object.fromEntries(fields.map(({ column, to }) => [column, to])) }));

async function withSheetEdited(rows, edit) {
  const parts = unzipSync(await workbook({ List: rows }));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(edit(strFromU8(parts[name]))) });
}

describe('a file as people save it reads like the clean one', () => {
  it.each([
    ['semicolons and decimal commas', () => SEMICOLONS],
    ['a byte-order mark and CRLF', () => `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['Windows-1252', () => Buffer.from(SEMICOLONS.replace('œ', '\x9c').replace('’', '\x92'), 'latin1')],
    ['UTF-16 with tabs', () => Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['a row of totals', () => `${CLEAN}Total,,,,,,14.5,180,20.65,1250`],
    ['a row of units', () => csv(HEADER, ',,,,,,kg,-,€,-', PEARS, MUSHROOMS)],
    ['scientific notation', () => CLEAN.replace('1200', '1.20E+03')],
    ['a sep= line', () => `sep=;\n${SEMICOLONS}`],
    ['decomposed accents', () => CLEAN.normalize('NFD')],
    ['padded cells', () => SEMICOLONS.replaceAll(';', '  ; ')],
    [
      'titles, sections and a footnote',
      () => csv('Tarif, semaine 2', '', HEADER, 'FRUIT', PEARS, ',,,,,,,,,', HEADER, MUSHROOMS, 'Prices exclude VAT'),
    ],
    [
      'units and thousands',
      () => SEMICOLONS.replace('14,40', '14,40 €').replace('2,5', '2,5 kg').replace('1200', '1.200'),
    ],
    [
      'French headings',
      () =>
        CLEAN.replace(
          HEADER,
          'Réf.,Produit,VARIÉTÉ,Pays d’origine,Calibre,Conditionnement,Poids net (kg),Colis / palette,Prix HT (€),Qté',
        ).replace(',BE,', ',Belgique,'),
    ],
    [
      'Spanish headings',
      () =>
        CLEAN.replace(
          HEADER,
          'Código,Producto,Variedad,Origen,Calibre,Envase,Peso neto,Cajas por palet,Precio,Existencias',
        )
          .replace('Pear', 'peras')
          .replace(',ES,', ',ESPAÑA,'),
    ],
    ['a workbook', () => workbook({ List: CELLS })],
    [
      'a workbook with a cover sheet and a margin',
      () => workbook({ Cover: [['Frutas del Sur']], List: [['Week 2'], [], ...CELLS.map((row) => [null, ...row])] }),
    ],
    [
      'a workbook with binary noise',
      () => withSheetEdited(CELLS, (xml) => xml.replace('>14.4<', '>14.399999999999999<')),
    ],
  ])('%s', async (_, make) => {
    const result = await preview(make());
    expect(result).toMatchObject({ created: 2, errors: [] });
    expect(valuesOf(result)).toEqual(valuesOf(await preview(CLEAN)));
  });
});

describe('what could be misread', () => {
  it.each([
    ['sku;price;weight\nA;2,4;1,234', { pricePerPackage: 2.4, netWeightKg: 1.234 }],
    ['sku;price;weight\nA;2.4;1,234', { pricePerPackage: 2.4, netWeightKg: 1234 }],
    ['sku,price\n123,9', { sku: '00123', pricePerPackage: 9 }],
    ['sku,validUntil\nA,04/03/2099\n00123,25/03/2099', { validUntil: '2099-03-04T23:59:00.000Z' }],
    ['sku,validUntil\nA,4 de marzo de 2099', { validUntil: '2099-03-04T23:59:00.000Z' }],
    ['sku,origin,class,organic\nA,Holland,Cat. 2,Sí', { origin: 'NL', qualityClass: 'II', organic: true }],
  ])('is settled by the rest of %j', async (file, values) => {
    expect(valuesOf(await preview(file))[0]).toMatchObject(values);
  });

  it.each([
    ['sku;price\nA;1,234', 'pricePerPackage', 'ambiguous_number'],
    ['sku,price\nA,2,4', null, 'import_extra_cells'],
    ['sku,price\nA,12.345\n00123,1.5', 'pricePerPackage', 'too_many_decimals'],
    ['sku,price\nA,$12', 'pricePerPackage', 'import_other_currency'],
    ['sku,Price (USD)\nA,12', 'pricePerPackage', 'import_other_currency'],
    ['sku,price\nA,1.20 €/kg', 'pricePerPackage', 'not_a_number'],
    ['sku,price\n8.41235E+12,12', 'sku', 'import_rounded_sku'],
    ['sku,price\n,12', 'sku', 'required'],
    ['sku,validUntil\nA,04/03/2099', 'validUntil', 'import_ambiguous_date'],
    ['sku,origin\nA,Spain/Morocco', 'origin', 'import_unknown_origin'],
    ['sku,variety\nA,Ga\u0007la', 'variety', 'invalid_characters'],
  ])('gets a message in %j', async (file, column, code) => {
    expect(faultsOf(await preview(file))).toEqual([[2, column, code]]);
  });

  it('does not take a price per kg for the price per package', async () => {
    const result = await preview('sku,Price per kg,Price (€/kg)\nA,1.20,1.20');
    expect([faultsOf(result), result.ignored.columns]).toEqual([
      [[1, 'pricePerPackage', 'import_missing_column']],
      ['Price per kg', 'Price (€/kg)'],
    ]);
  });

  it('does not choose between two price columns', async () => {
    expect(faultsOf(await preview('sku,Price,Prix\nA,1,2'))).toEqual([
      [1, 'pricePerPackage', 'import_repeated_column'],
    ]);
  });

  it('names a caliber that became a date, and a failed formula', async () => {
    const rows = [
      ['sku', 'caliber', 'price'],
      ['A', new Date('2027-08-07'), 987],
    ];
    const file = withSheetEdited(rows, (xml) => xml.replace(/<c r="C2"[^>]*><v>987/, '<c r="C2" t="e"><v>#N/A'));
    expect(faultsOf(await preview(file))).toEqual([
      [2, 'caliber', 'import_date_cell'],
      [2, 'pricePerPackage', 'import_formula_error'],
    ]);
  });

  it('says which columns a market report lacks, with its headings intact', async () => {
    const result = await preview(Buffer.from('Descripción; Origen; Precio Máximo\nPIÑA; 012; 4,75\n', 'latin1'));
    expect(result.errors.map(({ column }) => column)).toEqual([
      'sku',
      'product',
      'netWeightKg',
      'packagesPerPallet',
      'pricePerPackage',
      'availablePackages',
    ]);
    expect(result.ignored.columns).toEqual(['Descripción', 'Precio Máximo']);
  });
});

describe('a file that cannot be read', () => {
  const rowsOf = (count) => csv('sku,price', ...Array.from({ length: count }, (_, index) => `S${index},1`));

  it.each([
    ['an empty file', () => '', 422, 'import_no_rows'],
    ['a header alone', () => HEADER, 422, 'import_no_rows'],
    ['an open quote', () => 'sku,price\nA,"12\n', 422, 'import_unclosed_quote'],
    ['a PDF', () => '%PDF-1.7\n', 415, 'import_wrong_file_type'],
    ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 415, 'import_wrong_file_type'],
    ['another archive', () => zipSync({ 'content.xml': strToU8('<a/>') }), 415, 'import_wrong_file_type'],
    [
      'a workbook with a broken sheet',
      () => withSheetEdited(CELLS, (xml) => xml.replace('r="B2"', 'r="A1"')),
      422,
      'import_damaged_file',
    ],
    ['over 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 413, 'file_too_large'],
    ['10,001 rows', () => rowsOf(10_001), 413, 'import_too_many_rows'],
    ['100,000 rows', () => rowsOf(100_000), 413, 'import_too_many_rows'],
    [
      'a workbook that unpacks to 30 MB',
      () => withSheetEdited(CELLS, (xml) => xml + ' '.repeat(30_000_000)),
      413,
      'import_file_too_large',
    ],
    [
      'a workbook with a cell in its last corner',
      () =>
        withSheetEdited(CELLS, (xml) =>
          xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
        ),
      413,
      'import_file_too_large',
    ],
  ])('%s', async (_, make, status, code) => {
    expect(await sendList(supplier, await make())).toMatchObject({ status, body: { code } });
  });
});

it('names the row of an unclosed quote', async () => {
  expect((await sendList(supplier, 'sku,price\n\nA,1\n\nB,"2\nC,3\n')).body.params).toEqual({ row: 5 });
});

it('imports 10,000 rows, and takes their export back', { timeout: 120_000 }, async () => {
  const large = await world.company();
  const rows = Array.from({ length: 10_000 }, (_, index) => PEARS.replace('PE-1', `PE-${index}`));
  expect(await importList(large, csv(HEADER, ...rows))).toMatchObject({ created: 10_000, written: true });
  const file = await large.ok.get('/offer-imports/export', { format: 'xlsx' });
  expect(await importList(large, file, { dryRun: true })).toMatchObject({ unchanged: 10_000, errors: [] });
});

it('reads a date that has lost its format, and a word that ends in a full stop', async () => {
  expect(valuesOf(await preview(csv('SKU,Valid until,Organic', 'A,58000,Yes.')))).toEqual([
    { sku: 'A', organic: true, validUntil: '2058-10-17T23:59:00.000Z' },
  ]);
});

it('blames the SKU of a row that names no product and matches no offer', async () => {
  const { errors } = await preview(csv(HEADER, 'AA,,,,,,,,12.5,'));
  expect(errors).toMatchObject([{ column: 'sku', code: 'import_unknown_sku', value: 'AA' }]);
});

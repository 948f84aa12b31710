import { nameWords, productFinder } from '@fruit/domain/catalog/names';
import type { Product } from '@fruit/domain/catalog/schema';
import { similarProducts } from '@fruit/domain/catalog/search';
import { parseDecimal, type DecimalMark } from '@fruit/domain/decimal';
import type { Issue } from '@fruit/domain/errors/codes';
import * as field from '@fruit/domain/fields';
import type { ImportColumn } from '@fruit/domain/imports/columns';
import type { Language } from '@fruit/domain/languages';
import { MAX_LABEL_LENGTH } from '@fruit/domain/limits';
import type { QualityClass } from '@fruit/domain/offers/status';
import { fold } from '@fruit/domain/text';
import { splitCurrency } from './currency-marks';
import { endOfDay, readDay, type DateOrder } from './date-cells';
import { countryCodeOf } from './origins';
import { cellText, type Cell } from './table';

/** What the supplier and the catalogue bring to the reading of a file. */
export interface ReadingContext {
  products: Product[];
  language: Language;
  timeZone: string;
}

/** What the file's unambiguous cells say about the others. */
export interface FileHabits {
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
}

export type CellValue = string | number | boolean;
type CellReader = (cell: Cell) => CellValue | Issue;

const YES = [
  'yes',
  'y',
  'true',
  '1',
  'x',
  'oui',
  'o',
  'vrai',
  'si',
  's',
  'verdadero',
  'organic',
  'bio',
  'eco',
  'ecologico',
  'organico',
];
const NO = ['no', 'n', 'false', '0', 'non', 'faux', 'falso', 'conventional', 'conventionnel', 'convencional'];
const CLASSES = new Map<string, QualityClass>([
  ['extra', 'Extra'],
  ['i', 'I'],
  ['1', 'I'],
  ['1a', 'I'],
  ['primera', 'I'],
  ['ii', 'II'],
  ['2', 'II'],
  ['2a', 'II'],
  ['segunda', 'II'],
]);
const CURRENCY_SIGNS = new Map([
  ['€', 'EUR'],
  ['euro', 'EUR'],
  ['euros', 'EUR'],
  ['£', 'GBP'],
]);
const SCIENTIFIC = /^\d([.,]\d+)?E[+-]\d\d$/i;
const FORMULA_ERROR = /^#(N\/A|N\/D|[¡¿]?[A-Z/0]{3,7}[!?]|#+)$/;
/** Looking for a near match costs a pass over the catalogue, which a file full of nonsense does not deserve. */
const MAX_SUGGESTIONS = 100;
export const MAX_CELL_LENGTH = 4 * MAX_LABEL_LENGTH;

/** A number's text without the unit that its column implies. */
export function bareNumber(column: ImportColumn, text: string): string {
  if (column === 'pricePerPackage') return splitCurrency(text).rest;
  return column === 'netWeightKg' ? text.replace(/(kgs?|kilos?)\.?$/i, '') : text;
}

function remembering<Answer>(find: (text: string) => Answer): (cell: Cell) => Answer {
  const answers = new Map<string, Answer>();
  return (cell) => {
    const text = cellText(cell);
    const answer = answers.get(text) ?? find(text);
    answers.set(text, answer);
    return answer;
  };
}

function productReader({ products, language }: ReadingContext): CellReader {
  const find = productFinder(products);
  let suggestions = 0;
  return remembering((name): string | Issue => {
    const product = find(name);
    if (product) return product.id;
    const [similar] = suggestions++ < MAX_SUGGESTIONS ? similarProducts(products, name, language) : [];
    return similar
      ? { code: 'import_similar_product', params: { name: similar.names[language] } }
      : { code: 'import_unknown_product' };
  });
}

const readText: CellReader = (cell) => cellText(cell);

const readSku: CellReader = (cell) =>
  SCIENTIFIC.test(cellText(cell)) ? { code: 'import_rounded_sku' } : cellText(cell);

const readClass: CellReader = (cell) => {
  const words = nameWords(cellText(cell)).join('');
  return CLASSES.get(words.replace(/^(classe?|clase|categor(y|ie|ia)|cat)/, '')) ?? { code: 'import_unknown_class' };
};

const readYesOrNo: CellReader = (cell) => {
  const word = nameWords(cellText(cell)).join(' ');
  return YES.includes(word) || (NO.includes(word) ? false : { code: 'import_yes_or_no' });
};

/** Turns a filled cell into the value of its column's field. The limits are checked later, by the offer's schema. */
export function cellReader(context: ReadingContext, habits: FileHabits) {
  const numberIn =
    (column: ImportColumn): CellReader =>
    (cell) => {
      if (typeof cell === 'number') return cell;
      if (SCIENTIFIC.test(cellText(cell))) return Number(cellText(cell).replace(',', '.'));
      const reading = parseDecimal(bareNumber(column, cellText(cell)), habits.decimalMark);
      return 'value' in reading ? reading.value : { code: reading.problem };
    };

  const readers: Record<ImportColumn, CellReader> = {
    sku: readSku,
    product: productReader(context),
    variety: readText,
    origin: remembering((name) => countryCodeOf(name) ?? { code: 'import_unknown_origin' }),
    caliber: readText,
    packaging: readText,
    netWeightKg: numberIn('netWeightKg'),
    packagesPerPallet: numberIn('packagesPerPallet'),
    pricePerPackage: numberIn('pricePerPackage'),
    availablePackages: numberIn('availablePackages'),
    qualityClass: readClass,
    organic: readYesOrNo,
    currency: (cell) => CURRENCY_SIGNS.get(fold(cellText(cell))) ?? cellText(cell),
    validUntil: remembering((text) => {
      if (field.timestamp.safeParse(text).success) return new Date(text).toISOString();
      const day = readDay(text, habits.dateOrder);
      return typeof day === 'string' ? endOfDay(day, context.timeZone) : day;
    }),
  };

  return (column: ImportColumn, cell: Cell): CellValue | Issue => {
    if (typeof cell === 'string' && cell.length > MAX_CELL_LENGTH)
      return { code: 'text_too_long', params: { max: MAX_LABEL_LENGTH } };
    if (typeof cell === 'string' && FORMULA_ERROR.test(cell)) return { code: 'import_formula_error' };
    // Excel turns the caliber 7/8 into the 7th of August.
    if (cell instanceof Date && column !== 'validUntil') return { code: 'import_date_cell' };
    return readers[column](cell);
  };
}

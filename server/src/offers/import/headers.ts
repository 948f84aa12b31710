import { nameWords } from '@fruit/domain/catalog/names';
import { COLUMN_LABELS, IMPORT_COLUMNS, type ImportColumn } from '@fruit/domain/imports/columns';
import { splitCurrency } from './currency-marks';
import { cellText, isFilled, type Cell, type SheetRow } from './table';

/** Titles, addresses and notes may stand above the header. */
export const MAX_ROWS_ABOVE_HEADER = 50;

// Whole headings only: "Price per kg" and "Weight (lb)" must not pass for the price per package and the weight in kg.
const OTHER_HEADINGS: Record<ImportColumn, string> = {
  sku: 'ref, reference, code, item code, item no, item number, product code, article code, article number, code article, code produit, référence article, código, código artículo, código producto, cod',
  product: 'product name, commodity, commodity name, nom du produit, espèce, nombre del producto, especie',
  variety: 'cultivar',
  origin:
    "country, country of origin, origin country, pays, pays d'origine, provenance, país, país de origen, procedencia",
  caliber: 'size, item size, sizing, taille, tamaño',
  packaging: 'package, pack, packing, conditionnement, embalaje, empaque, formato',
  netWeightKg:
    'net weight, weight, weight kg, net kg, kg net, kg per package, kg per box, poids, poids net, poids kg, kg par colis, peso, peso neto, peso kg, kg neto, kg por caja, kilos por caja',
  packagesPerPallet:
    'boxes per pallet, cases per pallet, cartons per pallet, per pallet, palletization, palettisation, cajas por palet, cajas por pallet, cajas por tarima, bultos por palé, bultos por palet, paletización',
  pricePerPackage:
    'price, package price, price per box, price per case, box price, case price, prix, prix ht, prix ht par colis, prix par colis ht, prix au colis, tarif, precio, precio sin IVA, precio por bulto',
  availablePackages:
    'available, availability, stock, quantity, qty, available quantity, disponible, disponibles, disponibilité, dispo, quantité, qté, cantidad, existencias, disponibilidad, bultos disponibles',
  qualityClass: 'quality class, classe, clase, cat',
  organic: 'biologique, AB, eco, orgánico, ecológica',
  currency: 'monnaie, divisa',
  validUntil: 'valid to, validity, validité, fin de validité, válida hasta, validez',
};

const LINKING_WORDS = new Set(['per', 'par', 'por', 'of', 'de', 'du', 'del', 'd', 'in', 'en']);

const headingKey = (heading: string) =>
  nameWords(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .filter((word) => !LINKING_WORDS.has(word))
    .join('');

const COLUMN_BY_KEY = new Map(
  IMPORT_COLUMNS.flatMap((column) =>
    [column, column.toLowerCase(), ...Object.values(COLUMN_LABELS[column]), ...OTHER_HEADINGS[column].split(', ')].map(
      (heading) => [headingKey(heading), column] as const,
    ),
  ),
);

export interface Heading {
  index: number;
  text: string;
  column?: ImportColumn;
  /** From a heading such as "Price (€)". */
  currencyMark?: string;
}

export interface Header {
  row: number;
  /** The number of cells in the row, blank ones included. */
  width: number;
  headings: Heading[];
}

const MAX_HEADING_LENGTH = 80;

function readHeading(cell: Cell, index: number): Heading {
  const text = cellText(cell).slice(0, MAX_HEADING_LENGTH);
  const { rest, mark } = splitCurrency(text);
  if (mark && COLUMN_BY_KEY.get(headingKey(rest)) === 'pricePerPackage') {
    return { index, text, column: 'pricePerPackage', currencyMark: mark };
  }
  // "Price %" and "Stock €" are something else than the price and the stock.
  return { index, text, column: /[%€$£]/.test(text) ? undefined : COLUMN_BY_KEY.get(headingKey(text)) };
}

export const knownColumns = (header: Header): Set<ImportColumn> =>
  new Set(header.headings.flatMap(({ column }) => column ?? []));

/** Known headings count most; among rows with as many, the fullest is the header and the others are titles. */
export const headerScore = (header: Header | undefined): number =>
  header ? knownColumns(header).size * 1000 + Math.min(header.headings.length, 999) : 0;

export function findHeader(rows: SheetRow[]): Header | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map(({ number, cells }) => ({
      row: number,
      width: cells.length,
      headings: cells.flatMap((cell, index) => (isFilled(cell) ? readHeading(cell, index) : [])),
    }))
    .sort((a, b) => headerScore(b) - headerScore(a))[0];
}

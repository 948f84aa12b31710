import { COLUMN_LABELS, IMPORT_COLUMNS, type ImportColumn } from '@fruit/domain/imports/columns';
import type { Language, Translated } from '@fruit/domain/languages';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { compareKeys, fold } from '@fruit/domain/text';
import { allProducts } from '../../catalog/queries';
import { batchesOf, mapPaced } from '../../platform/batches';
import type { Services } from '../../platform/services';
import type { Column, Table } from '../../platform/spreadsheets/table';
import { readOwnOffers } from '../own.queries';
import { presentOwnOffer } from '../present';

type Line = OwnOffer & { product: string };

const WORDS: Translated<{ title: string; yes: string; no: string }> = {
  en: { title: 'Price list', yes: 'yes', no: 'no' },
  fr: { title: 'Tarif', yes: 'oui', no: 'non' },
  es: { title: 'Tarifa', yes: 'sí', no: 'no' },
};

const KINDS: Partial<Record<ImportColumn, Column<Line>['kind']>> = {
  netWeightKg: 'number',
  packagesPerPallet: 'number',
  pricePerPackage: 'money',
  availablePackages: 'number',
};

export function priceListTable(lines: Line[], language: Language): Table<Line> {
  const { title, yes, no } = WORDS[language];
  // A list is sent again day after day. With a date in it, it would stop renewing its offers.
  const columns = IMPORT_COLUMNS.filter((column) => column !== 'validUntil').map((column): Column<Line> => ({
    title: COLUMN_LABELS[column][language],
    kind: KINDS[column] ?? 'text',
    value: (line) => (column === 'organic' ? (line.organic ? yes : no) : line[column]),
  }));
  return { title, language, columns, pages: batchesOf(lines) };
}

/** An offer without a SKU is listed under its id, by which an import finds it too. */
export async function exportOffers(
  { db, clock }: Services,
  companyId: string,
  language: Language,
): Promise<Table<Line>> {
  const names = new Map((await allProducts(db)).map((product) => [product.id, product.names[language]]));
  const keyed = await mapPaced(await readOwnOffers(db, companyId), (row) => {
    const offer = presentOwnOffer(row, clock.now());
    const line = { product: names.get(offer.productId) ?? '', ...offer, sku: offer.sku ?? offer.id };
    return { line, order: fold(`${line.product}\0${line.variety}\0${line.sku}`) };
  });
  const lines = keyed.sort((a, b) => compareKeys(a.order, b.order)).map(({ line }) => line);
  return priceListTable(lines, language);
}

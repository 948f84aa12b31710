import { compareKeys } from '@fruit/domain/text';
import { batchesOf } from '../platform/batches';
import type { OfferPriceRow, OfferRow } from '../platform/database/tables/offers';
import type { Db } from '../platform/database/types';

const OFFERS_PER_READ = 1000;

export const selectOwnOffers = (db: Db, companyId: string) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('supplier_company_id', '=', companyId)
    .where('state', '!=', 'deleted')
    .orderBy('id');

/** All of a supplier's offers, without the listing: it is half of a row, and only buyers read it. */
export async function readOwnOffers(db: Db, companyId: string): Promise<OfferRow[]> {
  const rows: OfferRow[] = [];
  let page: OfferRow[];
  do {
    page = await selectOwnOffers(db, companyId)
      .where('id', '>', rows.at(-1)?.id ?? '')
      .limit(OFFERS_PER_READ)
      .execute();
    for (const row of page) row.listing = '';
    rows.push(...page);
  } while (page.length === OFFERS_PER_READ);
  return rows;
}

/** Locks in id order, so that two edits cannot wait for each other. */
export async function lockOwnOffers(db: Db, companyId: string, ids: string[]): Promise<Map<string, OfferRow>> {
  const rows = new Map<string, OfferRow>();
  for (const batch of batchesOf(ids.toSorted(compareKeys))) {
    for (const row of await selectOwnOffers(db, companyId).where('id', 'in', batch).forNoKeyUpdate().execute())
      rows.set(row.id, row);
  }
  return rows;
}

async function collect<Row>(
  values: string[],
  query: (batch: string[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const batch of batchesOf([...new Set(values)])) rows.push(...(await query(batch).execute()));
  return rows;
}

export const findProducts = (db: Db, ids: string[]) =>
  collect(ids, (batch) => db.selectFrom('products').select('id').where('id', 'in', batch));

export const findOwnCertificates = (db: Db, companyId: string, ids: string[]) =>
  collect(ids, (batch) =>
    db
      .selectFrom('certificates')
      .select('id')
      .where('id', 'in', batch)
      .where('supplier_company_id', '=', companyId)
      .where('removed_at', 'is', null)
      .forShare(),
  );

export const findSkuHolders = (db: Db, companyId: string, keys: string[]) =>
  collect(keys, (batch) =>
    db
      .selectFrom('offers')
      .select('sku_key')
      .where('supplier_company_id', '=', companyId)
      .where('sku_key', 'in', batch),
  );

// An offer has 27 columns, and a statement for 500 takes megabytes to build and to keep prepared.
const OFFERS_PER_STATEMENT = 100;

export async function storeOffers(db: Db, rows: OfferRow[], prices: OfferPriceRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((name) => name !== 'id') as (keyof OfferRow)[];
  for (const batch of batchesOf(rows, OFFERS_PER_STATEMENT)) {
    await db
      .insertInto('offers')
      .values(batch)
      .onConflict((existing) =>
        existing
          .column('id')
          .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)]))),
      )
      .execute();
  }
  for (const batch of batchesOf(prices)) await db.insertInto('offer_prices').values(batch).execute();
}

export async function forgetPrices(db: Db, offerIds: string[]): Promise<void> {
  for (const batch of batchesOf(offerIds)) await db.deleteFrom('offer_prices').where('offer_id', 'in', batch).execute();
}

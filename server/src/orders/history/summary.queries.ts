import type { Side } from '@fruit/domain/accounts/roles';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/types';
import { companyColumn, partnerColumn, runOf, wholeRunOf, type Scope } from './scope';

// Sorting 100,000 orders costs SQLite three times as much as adding them up, so each grouping follows an index.

/** Money in hundredths. `weighedAmount` is the part of `amount` whose weight is known. */
export interface Sums {
  orders: number;
  amount: number;
  weighedAmount: number;
  grams: number;
}

const SUMS = [
  sql<number>`count(*)`.as('orders'),
  sql<number>`sum(accepted_packages * price)`.as('amount'),
  sql<number>`sum(case when net_weight_grams is null then 0 else accepted_packages * price end)`.as('weighedAmount'),
  sql<number>`coalesce(sum(accepted_packages * net_weight_grams), 0)`.as('grams'),
] as const;

export function sumByProductAndPartner(db: Db, scope: Scope, side: Side) {
  const { from, to } = scope.values;
  // Only the index by date holds the search key. Without a search, the cast keeps SQLite from preferring it.
  const finished =
    scope.shape.words > 0
      ? wholeRunOf(db, scope, side, 'finished')
      : runOf(db, scope, side, 'finished').where(sql<SqlBool>`cast(delivery_date as text) between ${from} and ${to}`);
  return finished
    .select(['currency', 'product_id as productId', sql.ref<string>(partnerColumn(side)).as('partnerId'), ...SUMS])
    .groupBy(['currency', 'product_id', partnerColumn(side)])
    .execute();
}

export function sumByDay(db: Db, scope: Scope, side: Side, currency: string) {
  return wholeRunOf(db, scope, side, 'finished')
    .where('currency', '=', currency)
    .select(['delivery_date as date', ...SUMS])
    .groupBy('delivery_date')
    .execute();
}

export function productsAndPartnersOf(db: Db, companyId: string, side: Side) {
  return db
    .selectFrom('orders')
    .select(['product_id as productId', sql.ref<string>(partnerColumn(side)).as('partnerId')])
    .distinct()
    .where(companyColumn(side), '=', companyId)
    .execute();
}

export async function companyNames(db: Db, ids: string[]) {
  if (ids.length === 0) return [];
  return db.selectFrom('companies').select(['id', 'name']).where('id', 'in', ids).orderBy('name_key').execute();
}

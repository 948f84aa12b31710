import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Side } from '@fruit/domain/accounts/roles';
import { MAX_PAGE_SIZE } from '@fruit/domain/limits';
import type { OrderFilters } from '@fruit/domain/orders/history';
import { statusesIn } from '@fruit/domain/orders/history-rules';
import type { OrderStatus } from '@fruit/domain/orders/status';
import { remembering } from '@fruit/domain/remembering';
import { compareKeys } from '@fruit/domain/text';
import { sql, type SqlBool } from 'kysely';
import { prepare } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { fromJsonText, toJsonText, type JsonText } from '../../platform/json-text';
import { ORDER_COLUMNS, type PresentedOrderRow } from '../present';
import { runOf, scopeOf, sidesIn, wholeRunOf, type ScopeShape, type ScopeValues } from './scope';

export type OrderKey = readonly [deliveryDate: string, id: string];
export const keyOfOrder = (row: PresentedOrderRow): OrderKey => [row.delivery_date, row.id];

const AFTER_EVERY_ID = '~';
const ROWS_PER_STEP = 250;
const MAX_CACHED_QUERIES = 300;
// With a bound limit PostgreSQL plans each run anew on every call, so the limit is one of these few literals.
const RUN_LENGTHS = [11, 51, 101, 251];

interface PageShape extends ScopeShape {
  runs: (readonly [Side, OrderStatus])[];
  runLength: number;
}

type PageValues = ScopeValues & { beforeDate: string; beforeId: string; count: number };

const runsIn = (filters: OrderFilters) =>
  sidesIn(filters).flatMap((side) => statusesIn(filters).map((status) => [side, status] as const));

/** Merges the heads of the runs by their keys, and only then reads the rows that made the page. */
const preparePage = (shape: PageShape) =>
  prepare<PageValues, PresentedOrderRow>((db, values) => {
    const heads = shape.runs.map(([side, status]) => {
      const head = runOf(db, { shape, values }, side, status)
        .select(['delivery_date', 'id'])
        .where('delivery_date', '>=', values.from)
        .where(sql<SqlBool>`(delivery_date, id) < (${values.beforeDate}, ${values.beforeId})`)
        .orderBy('delivery_date', 'desc')
        .orderBy('id', 'desc')
        .limit(sql.lit(shape.runLength));
      return sql`select * from ${head} as head`;
    });
    const keys = sql<{ id: string }>`(${sql.join(heads, sql` union all `)}
      order by delivery_date desc, id desc limit ${values.count})`;
    return db
      .selectFrom(keys.as('page'))
      .innerJoin('orders', 'orders.id', 'page.id')
      .select(ORDER_COLUMNS.map((name) => `orders.${name}` as const));
  });

const pageQueryFor = remembering((shape: JsonText<PageShape>) => preparePage(fromJsonText(shape)), MAX_CACHED_QUERIES);

/** Up to `count` orders that come after `after`, latest delivery date first. */
export async function findOrders(
  db: Db,
  companyId: string,
  filters: OrderFilters,
  { after, count }: { after?: OrderKey; count: number },
): Promise<PresentedOrderRow[]> {
  const runs = runsIn(filters);
  if (runs.length === 0) return [];
  const { shape, values } = scopeOf(companyId, filters);
  const [beforeDate, beforeId] = after && after[0] <= values.to ? after : [values.to, AFTER_EVERY_ID];
  const runLength = RUN_LENGTHS.find((length) => length >= count) ?? MAX_PAGE_SIZE + 1;
  const selectPage = pageQueryFor(toJsonText({ ...shape, runs, runLength }));
  const rows = await selectPage(db, { ...values, beforeDate, beforeId, count });
  return rows.sort((a, b) => compareKeys(b.delivery_date, a.delivery_date) || compareKeys(b.id, a.id));
}

/** Every order of the filter in the list's order, a page at a time, with a turn for other requests between pages. */
export async function* orderPages(
  db: Db,
  companyId: string,
  filters: OrderFilters,
): AsyncGenerator<PresentedOrderRow[]> {
  let after: OrderKey | undefined;
  do {
    const rows = await findOrders(db, companyId, filters, { after, count: ROWS_PER_STEP });
    if (rows.length > 0) yield rows;
    const last = rows[ROWS_PER_STEP - 1];
    after = last && keyOfOrder(last);
    await letOthersRun();
  } while (after);
}

export async function countOrders(db: Db, companyId: string, filters: OrderFilters): Promise<number> {
  const scope = scopeOf(companyId, filters);
  let total = 0;
  for (const [side, status] of runsIn(filters)) {
    const { orders } = await wholeRunOf(db, scope, side, status)
      .select(sql<number>`count(*)`.as('orders'))
      .executeTakeFirstOrThrow();
    total += orders;
  }
  return total;
}

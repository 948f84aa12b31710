import { otherSide, SIDES, type Side } from '@fruit/domain/accounts/roles';
import type { OrderFilters } from '@fruit/domain/orders/history';
import type { OrderStatus } from '@fruit/domain/orders/status';
import { searchWords } from '@fruit/domain/text';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/types';
import { outsideOwnName } from './search-key';

const MAX_WORDS = 12;
const AFTER_EVERY_DATE = '9999';

export const companyColumn = (side: Side) => `${side}_company_id` as const;
export const partnerColumn = (side: Side) => companyColumn(otherSide(side));
export const sidesIn = ({ side }: Pick<OrderFilters, 'side'>): readonly Side[] => (side ? [side] : SIDES);

/** The values that a filter binds. Which of them are present decides the query's text; what they are does not. */
export interface ScopeValues {
  companyId: string;
  from: string;
  to: string;
  partnerId?: string;
  productId?: string;
  [pattern: `${Side | 'name'}Word${number}`]: string;
}

export interface ScopeShape {
  byPartner: boolean;
  byProduct: boolean;
  words: number;
}

export interface Scope {
  shape: ScopeShape;
  values: ScopeValues;
}

export function scopeOf(companyId: string, filters: OrderFilters): Scope {
  const { from = '', to = AFTER_EVERY_DATE, partnerId, productId, q = '' } = filters;
  const words = searchWords(q).slice(0, MAX_WORDS);
  const values: ScopeValues = { companyId, from, to, partnerId, productId };
  words.forEach((word, index) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    values[`nameWord${index}`] = pattern;
    for (const side of SIDES) values[`${side}Word${index}`] = outsideOwnName(side, pattern);
  });
  return { values, shape: { byPartner: !!partnerId, byProduct: !!productId, words: words.length } };
}

const isLike = (column: string, pattern: string | undefined) =>
  sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;

/** An order's search key keeps the names of its day, so a partner's name of today is looked up beside it. */
const partnersNamed = (db: Db, companyId: string, side: Side, pattern: string | undefined) =>
  db
    .selectFrom('partner_links')
    .innerJoin('companies', 'companies.id', `partner_links.${partnerColumn(side)}`)
    .select('companies.id')
    .where(`partner_links.${companyColumn(side)}`, '=', companyId)
    .where(isLike('companies.name_key', pattern));

/**
 * The orders of one side and status, whatever their date. They are one run of that side's index, which holds every
 * column that is filtered or added up, so no order's row is read to find it.
 */
export function runOf(db: Db, { shape, values }: Scope, side: Side, status: OrderStatus) {
  let query = db
    .selectFrom('orders')
    .where(companyColumn(side), '=', values.companyId)
    .where('status', '=', sql.lit(status));
  if (shape.byPartner) query = query.where(partnerColumn(side), '=', sql.val(values.partnerId as string));
  if (shape.byProduct) query = query.where('product_id', '=', sql.val(values.productId as string));
  for (let index = 0; index < shape.words; index++) {
    const partners = partnersNamed(db, values.companyId, side, values[`nameWord${index}`]);
    query = query.where((row) =>
      row.or([isLike('search_key', values[`${side}Word${index}`]), row(partnerColumn(side), 'in', partners)]),
    );
  }
  return query;
}

export const wholeRunOf = (db: Db, scope: Scope, side: Side, status: OrderStatus) =>
  runOf(db, scope, side, status)
    .where('delivery_date', '>=', scope.values.from)
    .where('delivery_date', '<=', scope.values.to);

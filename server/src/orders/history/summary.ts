import type { Side } from '@fruit/domain/accounts/roles';
import { divideHalfUp, fromGrams, fromHundredths } from '@fruit/domain/money';
import type { OrderChoices, OrderFigures, OrderFilters, OrderSummary } from '@fruit/domain/orders/history';
import { statusesIn } from '@fruit/domain/orders/history-rules';
import { compareKeys } from '@fruit/domain/text';
import { groupBy } from '../../platform/batches';
import type { Db } from '../../platform/database/types';
import { scopeOf, sidesIn } from './scope';
import { companyNames, productsAndPartnersOf, sumByDay, sumByProductAndPartner, type Sums } from './summary.queries';

const TOP_COUNT = 5;

function addUp(side: Side, currency: string, parts: readonly Sums[]): OrderFigures {
  const sum = (name: keyof Sums) => parts.reduce((total, part) => total + part[name], 0);
  const grams = sum('grams');
  return {
    side,
    currency,
    orders: sum('orders'),
    netWeightKg: fromGrams(grams),
    amount: fromHundredths(sum('amount')),
    averagePricePerKg: grams === 0 ? null : fromHundredths(divideHalfUp(sum('weighedAmount') * 1000, grams)),
  };
}

function addUpBy<Part extends Sums>(side: Side, currency: string, parts: Part[], keyOf: (part: Part) => string) {
  return [...groupBy(parts, keyOf)].map(([key, group]) => ({ key, figures: addUp(side, currency, group) }));
}

const largest = (groups: { key: string; figures: OrderFigures }[]) =>
  groups.sort((a, b) => b.figures.amount - a.figures.amount || compareKeys(a.key, b.key)).slice(0, TOP_COUNT);

/** Counts the finished orders among those that the same filters list. */
export async function summariseOrders(db: Db, companyId: string, filters: OrderFilters): Promise<OrderSummary> {
  const summary: OrderSummary = { totals: [], months: [], topProducts: [], topPartners: [] };
  if (!statusesIn(filters).includes('finished')) return summary;
  const scope = scopeOf(companyId, filters);

  for (const side of sidesIn(filters)) {
    const byCurrency = groupBy(await sumByProductAndPartner(db, scope, side), ({ currency }) => currency);
    for (const [currency, pairs] of [...byCurrency].sort(([a], [b]) => compareKeys(a, b))) {
      const days = (await sumByDay(db, scope, side, currency)).sort((a, b) => compareKeys(a.date, b.date));
      const months = addUpBy(side, currency, days, ({ date }) => date.slice(0, 7));
      const products = largest(addUpBy(side, currency, pairs, ({ productId }) => productId));
      const partners = largest(addUpBy(side, currency, pairs, ({ partnerId }) => partnerId));
      summary.totals.push(addUp(side, currency, days));
      summary.months.push(...months.map(({ key, figures }) => ({ ...figures, month: key })));
      summary.topProducts.push(...products.map(({ key, figures }) => ({ ...figures, productId: key })));
      summary.topPartners.push(...partners.map(({ key, figures }) => ({ ...figures, partnerId: key, name: '' })));
    }
  }

  const companies = await companyNames(
    db,
    summary.topPartners.map(({ partnerId }) => partnerId),
  );
  const names = new Map(companies.map(({ id, name }) => [id, name]));
  for (const partner of summary.topPartners) partner.name = names.get(partner.partnerId) ?? '';
  return summary;
}

export async function listOrderChoices(
  db: Db,
  companyId: string,
  filters: Pick<OrderFilters, 'side'>,
): Promise<OrderChoices> {
  const pairs = (await Promise.all(sidesIn(filters).map((side) => productsAndPartnersOf(db, companyId, side)))).flat();
  return {
    partners: await companyNames(db, [...new Set(pairs.map(({ partnerId }) => partnerId))]),
    productIds: [...new Set(pairs.map(({ productId }) => productId))].sort(),
  };
}

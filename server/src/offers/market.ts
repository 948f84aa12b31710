import { toTimestamp } from '@fruit/domain/dates';
import * as field from '@fruit/domain/fields';
import { fromGrams } from '@fruit/domain/money';
import { cheapestFirst, type ComparableOffer } from '@fruit/domain/offers/ordering';
import type { MarketQuery, MarketStats, Offer, PriceHistory } from '@fruit/domain/offers/schema';
import { summarizeMarket } from '@fruit/domain/offers/stats';
import type { Page } from '@fruit/domain/paging';
import { z } from 'zod';
import type { Actor } from '../platform/callers';
import { fromJsonText, type JsonText } from '../platform/json-text';
import { decodeCursor, toPage } from '../platform/paging';
import { notFound } from '../platform/refusals';
import type { Services } from '../platform/services';
import {
  countOpenTenders,
  selectCountedOffers,
  selectMarketPage,
  selectPriceHistory,
  selectProductOffers,
} from './market.queries';
import { buyerOfferText, buyerPrice } from './present';

const marketCursor = z.tuple([field.id, field.id]);
const compareCursor = z.tuple([field.id, z.string(), z.number(), z.number()]);

interface PricedRow {
  id: string;
  currency: string;
  price: number;
  net_weight_grams: number;
  adjustment_basis_points: number;
}

const comparableOf = (row: PricedRow): ComparableOffer => ({
  id: row.id,
  currency: row.currency,
  pricePerPackage: buyerPrice(row.price, row),
  netWeightKg: fromGrams(row.net_weight_grams),
});

async function wholeMarket({ db, clock }: Services, actor: Actor, query: MarketQuery): Promise<Page<JsonText<Offer>>> {
  const now = clock.now();
  const [afterSupplierId, afterId] = decodeCursor(query.cursor, marketCursor) ?? ['', ''];
  const page = { buyerCompanyId: actor.companyId, now, afterSupplierId, afterId, limit: query.limit + 1 };
  const texts = (await selectMarketPage(db, page, query)).map((row) => buyerOfferText(row, row, 'live'));
  const keyOf = (text: JsonText<Offer>) => {
    const { supplierCompanyId, id } = fromJsonText(text);
    return [supplierCompanyId, id];
  };
  return toPage(texts, query.limit, keyOf, (text) => text);
}

/** Sorted here, on the buyer's own prices: one product has hundreds of offers at most. */
async function oneProduct(
  { db, clock }: Services,
  actor: Actor,
  query: MarketQuery,
  productId: string,
): Promise<Page<JsonText<Offer>>> {
  const now = clock.now();
  const compare = cheapestFirst(actor.currency);
  const cursor = decodeCursor(query.cursor, compareCursor);
  const after = cursor && { id: cursor[0], currency: cursor[1], pricePerPackage: cursor[2], netWeightKg: cursor[3] };
  const rows = await selectProductOffers(db, { buyerCompanyId: actor.companyId, now, productId }, query);
  const sorted = rows
    .map((row) => ({ row, key: comparableOf(row) }))
    .filter(({ key }) => !after || compare(key, after) > 0)
    .sort((a, b) => compare(a.key, b.key));
  return toPage(
    sorted,
    query.limit,
    ({ key }) => [key.id, key.currency, key.pricePerPackage, key.netWeightKg],
    ({ row }) => buyerOfferText(row, row, 'live'),
  );
}

export const listMarket = (services: Services, actor: Actor, query: MarketQuery) =>
  query.productId ? oneProduct(services, actor, query, query.productId) : wholeMarket(services, actor, query);

export async function readMarketStats({ db, clock }: Services, actor: Actor): Promise<MarketStats> {
  const viewer = { buyerCompanyId: actor.companyId, now: clock.now() };
  const offers = (await selectCountedOffers(db, viewer)).map((row) =>
    Object.assign(comparableOf(row), { productId: row.product_id, supplierCompanyId: row.supplier_company_id }),
  );
  return { ...summarizeMarket(offers, actor.currency), openTenders: await countOpenTenders(db, viewer) };
}

/** At the link's present percentage: an older one would show the list price. */
export async function readPriceHistory({ db }: Services, actor: Actor, offerId: string): Promise<PriceHistory> {
  const points = await selectPriceHistory(db, { buyerCompanyId: actor.companyId, offerId });
  if (points.length === 0) throw notFound();
  return {
    items: points.toReversed().map((point) => ({
      at: toTimestamp(point.set_at),
      pricePerPackage: buyerPrice(point.price, point),
      netWeightKg: fromGrams(point.net_weight_grams),
    })),
  };
}

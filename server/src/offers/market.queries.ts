import type { MarketQuery, OfferDetail } from '@fruit/domain/offers/schema';
import { sql, type Compilable, type NotNull, type SqlBool } from 'kysely';
import { prepare } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { buyerOfferText } from './present';
import { isLive } from './status';

export const LISTED_COLUMNS = [
  'offers.listing',
  'offers.goods_tag',
  'offers.price',
  'offers.previous_price',
  'offers.available_packages',
  'offers.state',
  'offers.valid_until',
  'offers.version',
] as const;

export const LENS_COLUMNS = [
  'link.adjustment_basis_points',
  'link.incoterm',
  'link.terms_version',
  'link.version as link_version',
  'supplier.name as supplier_name',
] as const;

export const linksWithSupplier = (db: Db) =>
  db.selectFrom('partner_links as link').innerJoin('companies as supplier', 'supplier.id', 'link.supplier_company_id');

/** Who may see an offer: a buyer with an active link to its supplier, once it is published and until it is deleted. */
const visibleOffers = (db: Db, buyerCompanyId: string) =>
  linksWithSupplier(db)
    // A cross join makes SQLite start from the buyer's links, not from all suppliers' offers of a product.
    .crossJoin('offers')
    .whereRef('offers.supplier_company_id', '=', 'link.supplier_company_id')
    .where('link.buyer_company_id', '=', buyerCompanyId)
    .where(sql<SqlBool>`link.status = 'active' and offers.state not in ('draft', 'deleted')`);

interface Viewer {
  buyerCompanyId: string;
  now: number;
}

export type MarketFilters = Pick<MarketQuery, 'origin' | 'supplierId' | 'category'>;

function liveOffers(db: Db, { buyerCompanyId, now }: Viewer, { origin, supplierId, category }: MarketFilters = {}) {
  let query = visibleOffers(db, buyerCompanyId).where(isLive(now));
  if (origin) query = query.where('offers.origin', '=', origin);
  if (supplierId) query = query.where('link.supplier_company_id', '=', supplierId);
  if (category)
    query = query.where(
      'offers.product_id',
      'in',
      db.selectFrom('products').select('id').where(sql.ref('category'), '=', category),
    );
  return query;
}

/** Unfiltered reads are the hot ones, and take the prepared form of the same query. */
function withFilters<Params extends Viewer, Row>(
  build: (db: Db, params: Params, filters?: MarketFilters) => Compilable<Row>,
) {
  const unfiltered = prepare<Params, Row>(build);
  return async (db: Db, params: Params, filters: MarketFilters): Promise<Row[]> =>
    filters.origin || filters.supplierId || filters.category
      ? (await db.executeQuery(build(db, params, filters).compile())).rows
      : unfiltered(db, params);
}

/** In the order of the two indexes that it walks, so that a page never sorts the whole market. */
export const selectMarketPage = withFilters(
  (db, page: Viewer & { afterSupplierId: string; afterId: string; limit: number }, filters) =>
    liveOffers(db, page, filters)
      .select([...LISTED_COLUMNS, ...LENS_COLUMNS])
      .where('link.supplier_company_id', '>=', page.afterSupplierId)
      .where(
        'offers.id',
        '>',
        sql<string>`case when link.supplier_company_id = ${page.afterSupplierId} then ${page.afterId} else '' end`,
      )
      .orderBy('link.supplier_company_id')
      .orderBy('offers.id')
      .limit(page.limit),
);

const COMPARED_COLUMNS = ['offers.id', 'offers.currency', 'offers.net_weight_grams'] as const;

export const selectProductOffers = withFilters((db, product: Viewer & { productId: string }, filters) =>
  liveOffers(db, product, filters)
    .select([...LISTED_COLUMNS, ...LENS_COLUMNS, ...COMPARED_COLUMNS])
    .where('offers.product_id', '=', product.productId)
    .$narrowType<{ price: NotNull; net_weight_grams: NotNull }>(),
);

export const selectCountedOffers = prepare((db, viewer: Viewer) =>
  liveOffers(db, viewer)
    .select([
      ...COMPARED_COLUMNS,
      'offers.price',
      'offers.product_id',
      'offers.supplier_company_id',
      'link.adjustment_basis_points',
    ])
    .$narrowType<{ price: NotNull; net_weight_grams: NotNull }>(),
);

export async function countOpenTenders(db: Db, { buyerCompanyId, now }: Viewer): Promise<number> {
  const { count } = await db
    .selectFrom('tenders')
    .select((tenders) => tenders.fn.countAll<number>().as('count'))
    .where('buyer_company_id', '=', buyerCompanyId)
    .where('status', '=', 'open')
    .where('deadline', '>', now)
    .executeTakeFirstOrThrow();
  return count;
}

interface OneOffer {
  buyerCompanyId: string;
  offerId: string;
}

/** Naming the offer's supplier spares SQLite a walk over all the buyer's links. */
const visibleOffer = (db: Db, { buyerCompanyId, offerId }: OneOffer) =>
  visibleOffers(db, buyerCompanyId)
    .where('offers.id', '=', offerId)
    .where(
      'link.supplier_company_id',
      '=',
      db.selectFrom('offers').select('supplier_company_id').where('id', '=', offerId),
    );

const oneOffer = (db: Db, params: OneOffer) =>
  visibleOffer(db, params).select([...LISTED_COLUMNS, ...LENS_COLUMNS, 'link.terms', 'supplier.time_zone']);

const selectOffer = prepare(oneOffer);
const selectAndHoldOffer = prepare((db, params: OneOffer) =>
  oneOffer(db, params).forShare('link').forNoKeyUpdate('offers'),
);

const detailOf = ([row]: Awaited<ReturnType<typeof selectOffer>>, now: number): OfferDetail | undefined =>
  row && {
    ...fromJsonText(buyerOfferText(row, row, now)),
    terms: fromJsonText(row.terms),
    supplierTimeZone: row.time_zone,
  };

export const findOfferForBuyer = async (db: Db, buyerCompanyId: string, offerId: string, now: number) =>
  detailOf(await selectOffer(db, { buyerCompanyId, offerId }), now);

/** Neither the offer nor the link can change until the transaction is over. */
export const holdOfferForBuyer = async (db: Db, buyerCompanyId: string, offerId: string, now: number) =>
  detailOf(await selectAndHoldOffer(db, { buyerCompanyId, offerId }), now);

const MAX_PRICE_POINTS = 400;

/** Newest first. Prices in a currency that the offer no longer has are left out. */
export const selectPriceHistory = (db: Db, params: OneOffer) =>
  visibleOffer(db, params)
    .innerJoin('offer_prices as point', (join) =>
      join.onRef('point.offer_id', '=', 'offers.id').onRef('point.currency', '=', 'offers.currency'),
    )
    .select(['point.set_at', 'point.price', 'point.net_weight_grams', 'link.adjustment_basis_points'])
    .orderBy('point.offer_version', 'desc')
    .limit(MAX_PRICE_POINTS)
    .execute();

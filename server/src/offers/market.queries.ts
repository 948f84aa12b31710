import type { MarketQuery, OfferDetail } from '@fruit/domain/offers/schema';
import { expressionBuilder, sql, type NotNull, type SqlBool } from 'kysely';
import { prepareByColumns, type Select } from '../platform/database/by-columns';
import { hasLateralJoins } from '../platform/database/engine';
import { prepare } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { buyerOfferText } from './present';
import { isLive, statusOf } from './status';

export const LISTED_COLUMNS = [
  'offers.listing',
  'offers.goods_tag',
  'offers.price',
  'offers.previous_price',
  'offers.available_packages',
  'offers.version',
] as const;

export const STATUS_COLUMNS = ['offers.state', 'offers.valid_until'] as const;

export const LENS_COLUMNS = [
  'link.adjustment_basis_points',
  'link.incoterm',
  'link.terms_version',
  'link.version as link_version',
  'supplier.name as supplier_name',
] as const;

export const linksWithSupplier = (db: Db) =>
  db.selectFrom('partner_links as link').innerJoin('companies as supplier', 'supplier.id', 'link.supplier_company_id');

interface Viewer {
  buyerCompanyId: string;
  now: number;
}

export type MarketFilters = Pick<MarketQuery, 'origin' | 'supplierId' | 'category'>;

function activeLinks(db: Db, buyerCompanyId: string, { supplierId }: MarketFilters = {}) {
  const links = linksWithSupplier(db)
    .where('link.buyer_company_id', '=', buyerCompanyId)
    .where('link.status', '=', sql.lit('active'));
  return supplierId ? links.where('link.supplier_company_id', '=', supplierId) : links;
}

const isShownByLink = sql<SqlBool>`offers.supplier_company_id = link.supplier_company_id
  and offers.state not in ('draft', 'deleted')`;

/** Who may see an offer: a buyer with an active link to its supplier, once it is published and until it is deleted. */
const visibleOffers = (db: Db, buyerCompanyId: string, filters?: MarketFilters) =>
  // A cross join makes SQLite start from the buyer's links, not from all suppliers' offers of a product.
  activeLinks(db, buyerCompanyId, filters).crossJoin('offers').where(isShownByLink);

function isListed(now: number, { origin, category }: MarketFilters = {}) {
  const offer = expressionBuilder<Tables, 'offers'>();
  const products = offer.selectFrom('products').select('id').where(sql.ref('category'), '=', category);
  return offer.and([
    isLive(now),
    ...(origin ? [offer('offers.origin', '=', origin)] : []),
    ...(category ? [offer('offers.product_id', 'in', products)] : []),
  ]);
}

const liveOffers = (db: Db, { buyerCompanyId, now }: Viewer, filters?: MarketFilters) =>
  visibleOffers(db, buyerCompanyId, filters).where(isListed(now, filters));

/** Unfiltered reads are the hot ones, and take the prepared form of the same query. */
function withFilters<Params extends Viewer, Row extends { listing: string }, Name extends keyof Row & string>(
  build: (db: Db, params: Params, filters?: MarketFilters) => Select<Row>,
  values: readonly Name[],
) {
  const unfiltered = prepareByColumns<Params, Row, Name | 'listing'>(build, { line: 'listing', values });
  return async (db: Db, params: Params, filters: MarketFilters): Promise<Pick<Row, Name | 'listing'>[]> =>
    filters.origin || filters.supplierId || filters.category
      ? (await db.executeQuery(build(db, params, filters).compile())).rows
      : unfiltered(db, params);
}

/** What an offer's text is made of, besides its listing. */
const SHOWN_VALUES = [
  'goods_tag',
  'price',
  'previous_price',
  'available_packages',
  'version',
  'adjustment_basis_points',
  'incoterm',
  'terms_version',
  'link_version',
  'supplier_name',
] as const;

type PageWanted = Viewer & { afterSupplierId: string; afterId: string; limit: number };

/** By supplier and id, the order of the two indexes that it walks, so that a page reads no more than it gives. */
export const selectMarketPage = withFilters((db: Db, page: PageWanted, filters?: MarketFilters) => {
  const links = activeLinks(db, page.buyerCompanyId, filters)
    .select(['link.supplier_company_id', ...LENS_COLUMNS])
    .where('link.supplier_company_id', '>=', page.afterSupplierId)
    .orderBy('link.supplier_company_id');
  const eachLink = db.selectFrom(links.as('link')).selectAll('link').limit(page.limit);
  const afterId = sql`case when link.supplier_company_id = ${page.afterSupplierId} then ${page.afterId} else '' end`;
  const isOnPage = sql<SqlBool>`${isShownByLink} and ${isListed(page.now, filters)} and offers.id > ${afterId}`;
  if (!hasLateralJoins(db))
    return eachLink
      .crossJoin('offers')
      .select(LISTED_COLUMNS)
      .where(isOnPage)
      .orderBy('link.supplier_company_id')
      .orderBy('offers.id');
  // A lateral join is a nested loop, which keeps the order of both sides. Asked to order the whole, PostgreSQL
  // would read and sort all the offers of each supplier that it meets.
  const offers = db.selectFrom('offers').select(LISTED_COLUMNS).where(isOnPage).orderBy('offers.id').limit(page.limit);
  return eachLink.crossJoinLateral(offers.as('offers')).select(LISTED_COLUMNS);
}, SHOWN_VALUES);

const COMPARED_COLUMNS = ['offers.id', 'offers.currency', 'offers.net_weight_grams'] as const;

export const selectProductOffers = withFilters(
  (db: Db, product: Viewer & { productId: string }, filters?: MarketFilters) =>
    liveOffers(db, product, filters)
      .select([...LISTED_COLUMNS, ...LENS_COLUMNS, ...COMPARED_COLUMNS])
      .where('offers.product_id', '=', product.productId)
      .$narrowType<{ price: NotNull; net_weight_grams: NotNull }>(),
  [...SHOWN_VALUES, 'id', 'currency', 'net_weight_grams'],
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
  visibleOffer(db, params).select([
    ...LISTED_COLUMNS,
    ...STATUS_COLUMNS,
    ...LENS_COLUMNS,
    'link.terms',
    'supplier.time_zone',
  ]);

const selectOffer = prepare(oneOffer);
const selectAndHoldOffer = prepare((db, params: OneOffer) =>
  oneOffer(db, params).forShare('link').forNoKeyUpdate('offers'),
);

const detailOf = ([row]: Awaited<ReturnType<typeof selectOffer>>, now: number): OfferDetail | undefined =>
  row && {
    ...fromJsonText(buyerOfferText(row, row, statusOf(row, now))),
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

import { toTimestamp } from '@fruit/domain/dates';
import { adjustPrice, fromGrams, fromHundredths } from '@fruit/domain/money';
import type { Offer, OwnOffer } from '@fruit/domain/offers/schema';
import type { OfferStatus } from '@fruit/domain/offers/status';
import { remembering } from '@fruit/domain/remembering';
import type { OfferRow } from '../platform/database/tables/offers';
import type { LinkRow } from '../platform/database/tables/partners';
import { digestOf } from '../platform/ids';
import { fromJsonText, toAsciiJsonText, type JsonText } from '../platform/json-text';
import { isExpired, statusOf } from './status';

type StoredFields = Omit<OfferRow, 'listing' | 'goods_tag'>;

const goodsOf = (row: StoredFields) => ({
  productId: row.product_id,
  sku: row.sku,
  variety: row.variety,
  origin: row.origin,
  caliber: row.caliber,
  packaging: row.packaging,
  netWeightKg: row.net_weight_grams === null ? null : fromGrams(row.net_weight_grams),
  packagesPerPallet: row.packages_per_pallet,
  qualityClass: row.quality_class,
  organic: row.organic === 1,
  currency: row.currency,
  certificateIds: fromJsonText(row.certificate_ids),
});

const listingOf = (row: StoredFields) => ({
  id: row.id,
  supplierCompanyId: row.supplier_company_id,
  ...goodsOf(row),
  pricedAt: toTimestamp(row.priced_at),
  validUntil: toTimestamp(row.valid_until),
  updatedAt: toTimestamp(row.updated_at),
});

/** Completes a row with the columns that are derived from the others. */
export const withListing = (row: StoredFields): OfferRow => ({
  ...row,
  listing: toAsciiJsonText(listingOf(row)).slice(1, -1),
  goods_tag: digestOf(JSON.stringify(goodsOf(row))).slice(0, 8),
});

const amountOf = (hundredths: number | null) => (hundredths === null ? null : fromHundredths(hundredths));

// In Node 20 a literal that begins with a spread is several times slower, and one grown by Object.assign several
// times larger. Both show in an import of 10,000 rows.
export const presentOwnOffer = (row: OfferRow, now: number): OwnOffer => ({
  version: row.version,
  ...listingOf(row),
  pricePerPackage: amountOf(row.price),
  previousPricePerPackage: amountOf(row.previous_price),
  availablePackages: row.available_packages,
  status: statusOf(row, now),
  expired: isExpired(row, now),
  orderedSinceStockSet: row.ordered_since_stock_set,
  termsTag: `${row.goods_tag}.${row.price}`,
});

export type ListedOffer = Pick<
  OfferRow,
  'listing' | 'goods_tag' | 'price' | 'previous_price' | 'available_packages' | 'version'
>;

/** What makes one buyer's view of a supplier's offers differ from another's. */
export type Lens = Pick<LinkRow, 'adjustment_basis_points' | 'incoterm' | 'terms_version'> & {
  link_version: number;
  supplier_name: string;
};

export const buyerPrice = (listPrice: number, lens: Pick<Lens, 'adjustment_basis_points'>): number =>
  fromHundredths(adjustPrice(listPrice, lens.adjustment_basis_points));

export const versionFor = (offer: Pick<OfferRow, 'version'>, lens: Lens): number => offer.version + lens.link_version;

const MAX_KEPT_NAMES = 10_000;

/** Escaping the supplier's name for each offer would be a tenth of a page's cost. */
const nameText = remembering(toAsciiJsonText<string>, MAX_KEPT_NAMES);

/** The only way in which an offer reaches a buyer, be it in a list, an event or an order. Never give it a draft. */
export function buyerOfferText(offer: ListedOffer, lens: Lens, status: OfferStatus): JsonText<Offer> {
  if (offer.price === null) throw new Error('An offer without a price was about to reach a buyer');
  const price = String(buyerPrice(offer.price, lens));
  const previous = offer.previous_price === null ? null : buyerPrice(offer.previous_price, lens);
  return (
    `{${offer.listing},"pricePerPackage":${price},"previousPricePerPackage":${previous},` +
    `"availablePackages":${offer.available_packages},"status":"${status}",` +
    `"version":${versionFor(offer, lens)},"termsTag":"${offer.goods_tag}.${price}.${lens.terms_version}",` +
    `"supplierName":${nameText(lens.supplier_name)},"incoterm":${lens.incoterm ? `"${lens.incoterm}"` : null}}`
  );
}

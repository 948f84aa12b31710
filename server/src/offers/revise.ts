import { DAY_MS } from '@fruit/domain/dates';
import type { FieldIssues } from '@fruit/domain/errors/codes';
import { toGrams, toHundredths } from '@fruit/domain/money';
import { missingToPublish, type OfferChanges } from '@fruit/domain/offers/input';
import { DEFAULT_VALIDITY_DAYS } from '@fruit/domain/offers/status';
import { fold } from '@fruit/domain/text';
import type { Actor } from '../platform/callers';
import type { OfferRow } from '../platform/database/tables/offers';
import { toJsonText } from '../platform/json-text';
import { presentOwnOffer, withListing } from './present';
import { isExpired } from './status';

const VALIDITY_MS = DEFAULT_VALIDITY_DAYS * DAY_MS;

/** What a new offer is a revision of. */
export const blankOffer = (
  id: string,
  { companyId, currency }: Pick<Actor, 'companyId' | 'currency'>,
  now: number,
): OfferRow => ({
  id,
  supplier_company_id: companyId,
  product_id: '',
  sku: null,
  sku_key: null,
  variety: '',
  origin: null,
  caliber: '',
  packaging: '',
  net_weight_grams: null,
  packages_per_pallet: null,
  quality_class: null,
  organic: 0,
  currency,
  certificate_ids: '[]',
  price: null,
  previous_price: null,
  priced_at: now,
  available_packages: 0,
  ordered_since_stock_set: 0,
  stock_set_at: now,
  state: 'published',
  valid_until: now + VALIDITY_MS,
  updated_at: now,
  version: 0,
  listing: '',
  goods_tag: '',
});

/** An absent field keeps its value, and null clears it. */
function pick<Given, Stored>(given: Given | undefined, kept: Stored, convert: (value: Given) => Stored): Stored {
  return given === undefined ? kept : convert(given);
}
const asGiven = <Value>(value: Value) => value;

function reviseGoods(before: OfferRow, changes: OfferChanges) {
  const sku = pick(changes.sku, before.sku, (value) => value || null);
  return {
    product_id: changes.productId ?? before.product_id,
    sku,
    sku_key: sku && fold(sku),
    variety: changes.variety ?? before.variety,
    origin: pick(changes.origin, before.origin, asGiven),
    caliber: changes.caliber ?? before.caliber,
    packaging: changes.packaging ?? before.packaging,
    net_weight_grams: pick(changes.netWeightKg, before.net_weight_grams, (kg) => kg && toGrams(kg)),
    packages_per_pallet: pick(changes.packagesPerPallet, before.packages_per_pallet, asGiven),
    quality_class: pick(changes.qualityClass, before.quality_class, asGiven),
    organic: pick<boolean, 0 | 1>(changes.organic, before.organic, (organic) => (organic ? 1 : 0)),
    currency: changes.currency ?? before.currency,
    certificate_ids: pick(changes.certificateIds, before.certificate_ids, (ids) => toJsonText([...new Set(ids)])),
  };
}

function reviseLifetime(before: OfferRow, { status, validUntil, renew }: OfferChanges, now: number) {
  const renews = renew || (status === 'live' && before.valid_until <= now);
  const valid_until = pick(
    validUntil,
    renews ? Math.max(before.valid_until, now + VALIDITY_MS) : before.valid_until,
    Date.parse,
  );
  const isPublished = status ? status === 'live' : isExpired(before, now) && valid_until > now;
  return {
    valid_until,
    state: isPublished ? 'published' : status && status !== 'live' ? status : before.state,
  } as const;
}

/** A draft's prices were never shown, and those of other goods are no guide. */
function revisePrice(before: OfferRow, goods: ReturnType<typeof reviseGoods>, changes: OfferChanges, now: number) {
  const price = pick(changes.pricePerPackage, before.price, (amount) => amount && toHundredths(amount));
  const isComparable =
    before.state !== 'draft' &&
    goods.product_id === before.product_id &&
    goods.currency === before.currency &&
    goods.net_weight_grams === before.net_weight_grams;
  const previous = price === before.price ? before.previous_price : before.price;
  const isRestated = changes.pricePerPackage !== undefined || changes.renew || !isComparable;
  return { price, previous_price: isComparable ? previous : null, priced_at: isRestated ? now : before.priced_at };
}

function reviseStock(before: OfferRow, { availablePackages = before.available_packages }: OfferChanges, now: number) {
  if (availablePackages === before.available_packages) return {};
  return { available_packages: availablePackages, ordered_since_stock_set: 0, stock_set_at: now };
}

/** The row that an edit would leave, and what is wrong with it. Touches no database. */
export function reviseOffer(
  before: OfferRow,
  changes: OfferChanges,
  now: number,
): { row: OfferRow; issues: FieldIssues } {
  const goods = reviseGoods(before, changes);
  const row = withListing({
    ...before,
    ...goods,
    ...reviseLifetime(before, changes, now),
    ...revisePrice(before, goods, changes, now),
    ...reviseStock(before, changes, now),
    updated_at: now,
    version: before.version + 1,
  });
  const issues: FieldIssues = {};
  if (row.state !== 'draft')
    for (const name of missingToPublish(presentOwnOffer(row, now))) issues[name] = { code: 'required' };
  if (row.state === 'published' && row.valid_until <= now && row.valid_until !== before.valid_until) {
    issues.validUntil = { code: 'not_in_future' };
  }
  return { row, issues };
}

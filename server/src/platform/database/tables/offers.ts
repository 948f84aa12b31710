import type { QualityClass } from '@fruit/domain/offers/status';
import type { JsonText } from '../../json-text';

export interface OfferRow {
  id: string;
  supplier_company_id: string;
  product_id: string;
  sku: string | null;
  /** The folded SKU. A deleted offer has none, so that its SKU is free again. */
  sku_key: string | null;
  variety: string;
  origin: string | null;
  caliber: string;
  packaging: string;
  net_weight_grams: number | null;
  packages_per_pallet: number | null;
  quality_class: QualityClass | null;
  organic: 0 | 1;
  currency: string;
  certificate_ids: JsonText<string[]>;
  price: number | null;
  previous_price: number | null;
  priced_at: number;
  available_packages: number;
  ordered_since_stock_set: number;
  stock_set_at: number;
  /** The status that callers see also depends on the stock and the time. */
  state: 'draft' | 'published' | 'expired' | 'paused' | 'deleted';
  valid_until: number;
  updated_at: number;
  version: number;
  /** The members of the offer's JSON that are the same for every reader, without braces. */
  listing: string;
  /** A digest of the goods. */
  goods_tag: string;
}

export interface OfferPriceRow {
  offer_id: string;
  offer_version: number;
  set_at: number;
  price: number;
  net_weight_grams: number;
  currency: string;
}

export interface OfferTables {
  offers: OfferRow;
  offer_prices: OfferPriceRow;
}

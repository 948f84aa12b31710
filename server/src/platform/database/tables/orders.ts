import type { OfferSnapshot, OrderEvent } from '@fruit/domain/orders/schema';
import type { OrderSource, OrderStatus } from '@fruit/domain/orders/status';
import type { JsonText } from '../../json-text';

export interface OrderRow {
  id: string;
  number: string;
  buyer_company_id: string;
  supplier_company_id: string;
  offer_id: string | null;
  tender_id: string | null;
  product_id: string;
  source: OrderSource;
  status: OrderStatus;
  packages: number;
  accepted_packages: number | null;
  price: number;
  currency: string;
  net_weight_grams: number | null;
  delivery_date: string;
  placed_at: number;
  reference: string | null;
  note: string | null;
  /** Made by `orderSearchKey`. */
  search_key: string;
  snapshot: JsonText<OfferSnapshot>;
  history: JsonText<OrderEvent[]>;
}

export interface OrderTables {
  orders: OrderRow;
}

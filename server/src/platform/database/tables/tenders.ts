import type { TenderStatus } from '@fruit/domain/tenders/status';

export interface TenderRow {
  id: string;
  buyer_company_id: string;
  product_id: string;
  caliber: string;
  packaging: string;
  packages: number;
  net_weight_grams: number | null;
  delivery_from: string;
  delivery_to: string;
  deadline: number;
  currency: string;
  target_price: number | null;
  /** `open` past the deadline counts as `closed`, which a job stores a moment later. */
  status: TenderStatus;
  /** Null for a draft, also a cancelled one, which its invitees never see. */
  launched_at: number | null;
  awarded_bid_id: string | null;
  order_id: string | null;
}

export interface TenderInviteeRow {
  tender_id: string;
  supplier_company_id: string;
}

export interface BidRow {
  id: string;
  tender_id: string;
  supplier_company_id: string;
  price: number;
  packages: number;
  note: string;
  submitted_at: number;
}

export interface TenderTables {
  tenders: TenderRow;
  tender_invitees: TenderInviteeRow;
  bids: BidRow;
}

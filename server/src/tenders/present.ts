import { toTimestamp } from '@fruit/domain/dates';
import { fromGrams, fromHundredths } from '@fruit/domain/money';
import type { Bid, Tender } from '@fruit/domain/tenders/schema';
import { tenderStatusAt } from '@fruit/domain/tenders/status';
import type { BidRow, TenderRow } from '../platform/database/tables/tenders';

export type NamedTenderRow = TenderRow & { buyer_name: string };
type NamedBidRow = BidRow & { supplier_name: string };

export interface Reader {
  companyId: string;
  now: number;
}

export const presentBid = (row: NamedBidRow): Bid => ({
  id: row.id,
  tenderId: row.tender_id,
  supplierCompanyId: row.supplier_company_id,
  supplierName: row.supplier_name,
  pricePerPackage: fromHundredths(row.price),
  packages: row.packages,
  note: row.note,
  submittedAt: toTimestamp(row.submitted_at),
});

/** The one place that decides what a company sees of a tender. `invitees` are those still linked to its buyer. */
export function presentTender(
  { companyId, now }: Reader,
  row: NamedTenderRow,
  invitees: Tender['invitedSuppliers'],
  bids: NamedBidRow[],
): Tender {
  const isBuyer = row.buyer_company_id === companyId;
  const invitedSuppliers = invitees
    .filter(({ id }) => isBuyer || id === companyId)
    .map(({ id, name }) => ({ id, name }));
  const invitedSupplierIds = invitedSuppliers.map(({ id }) => id);
  // The winning bid is part of a past order, so its buyer still sees it after the link has ended.
  const shownBids = bids.filter(
    (bid) => invitedSupplierIds.includes(bid.supplier_company_id) || (isBuyer && bid.id === row.awarded_bid_id),
  );
  const seesAward = shownBids.some((bid) => bid.id === row.awarded_bid_id);
  return {
    id: row.id,
    buyerCompanyId: row.buyer_company_id,
    buyerName: row.buyer_name,
    productId: row.product_id,
    caliber: row.caliber,
    packaging: row.packaging,
    packages: row.packages,
    netWeightKg: row.net_weight_grams === null ? null : fromGrams(row.net_weight_grams),
    deliveryFrom: row.delivery_from,
    deliveryTo: row.delivery_to,
    deadline: toTimestamp(row.deadline),
    currency: row.currency,
    targetPrice: isBuyer && row.target_price !== null ? fromHundredths(row.target_price) : null,
    invitedSupplierIds,
    invitedSuppliers,
    status: tenderStatusAt(row.status, row.deadline, now),
    bids: shownBids.map(presentBid),
    awardedBidId: seesAward ? row.awarded_bid_id : null,
    orderId: seesAward ? row.order_id : null,
  };
}

import { todayIn } from '@fruit/domain/dates';
import type { Bid, Tender } from '@fruit/domain/tenders/schema';
import { awardDeliveryDate, isSettled } from '@fruit/domain/tenders/status';
import { createOrder, type OrderedGoods } from '../orders/create';
import { holdActiveLink } from '../partners/active-link.queries';
import type { Actor } from '../platform/callers';
import { conflict } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { lockAs, readAs } from './access';
import { announce, notifySuppliers } from './news';

function awardableBid(tender: Tender, bidId: string): Bid {
  if (isSettled(tender.status)) throw conflict('tender_settled');
  if (tender.status === 'draft') throw conflict('tender_not_launched');
  const bid = tender.bids.find(({ id }) => id === bidId);
  if (!bid) throw conflict('bid_gone');
  return bid;
}

const awardedGoods = (
  { productId, caliber, packaging, netWeightKg, currency }: Tender,
  { pricePerPackage, note }: Bid,
): OrderedGoods => ({
  id: null,
  productId,
  sku: null,
  variety: '',
  origin: null,
  caliber,
  packaging,
  netWeightKg,
  packagesPerPallet: null,
  qualityClass: null,
  organic: false,
  currency,
  certificateIds: [],
  pricePerPackage,
  availablePackages: null,
  validUntil: null,
  bidNote: note || undefined,
});

export async function awardTender(tx: Tx, actor: Actor, tenderId: string, bidId: string): Promise<Tender> {
  // The link is locked before the tender, so the bid is read once to find the link and again under the lock.
  const { supplierCompanyId } = awardableBid(await readAs(tx, 'buyer', actor, tenderId), bidId);
  const link = await holdActiveLink(tx.db, { buyerCompanyId: actor.companyId, supplierCompanyId });
  if (!link) throw conflict('bid_gone');
  const tender = await lockAs(tx, 'buyer', actor, tenderId);
  const winning = awardableBid(tender, bidId);
  const { packages, pricePerPackage } = winning;

  const { currency } = tender;
  const deliveryDate = awardDeliveryDate(tender.deliveryFrom, todayIn(actor.timeZone, tx.now));
  const order = await createOrder(tx, {
    link,
    by: actor,
    source: 'tender',
    tenderId,
    goods: awardedGoods(tender, winning),
    packages,
    pricePerPackage,
    deliveryDate,
  });
  await tx.db
    .updateTable('tenders')
    .set({ status: 'awarded', awarded_bid_id: bidId, order_id: order.id })
    .where('id', '=', tenderId)
    .execute();

  announce(tx, tender, tender.invitedSupplierIds);
  const outbid = tender.bids.map((bid) => bid.supplierCompanyId).filter((id) => id !== supplierCompanyId);
  await notifySuppliers(tx, tender, outbid, 'tenderNotAwarded');
  await notifySuppliers(tx, tender, [supplierCompanyId], 'tenderAwarded', {
    orderNumber: order.number,
    packages,
    pricePerPackage,
    currency,
    deliveryDate,
  });
  return { ...tender, status: 'awarded', awardedBidId: bidId, orderId: order.id };
}

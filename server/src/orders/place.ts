import { todayIn } from '@fruit/domain/dates';
import type { OfferDetail } from '@fruit/domain/offers/schema';
import type { OrderInput } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import { directOrderIssues, nextDeliveryDay } from '@fruit/domain/partners/delivery';
import { holdOfferForBuyer } from '../offers/market.queries';
import { reserveStock } from '../offers/stock';
import type { Actor } from '../platform/callers';
import { claimId, type Attempt } from '../platform/idempotency';
import { toJsonText } from '../platform/json-text';
import { conflict, found, refuseIfAny } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { createOrder, type Agreement, type OrderedGoods } from './create';
import { presentOrder } from './present';
import { getOrder, readOrderContext } from './queries';

interface OfferOrder extends Pick<Agreement, 'id' | 'by' | 'packages' | 'reference' | 'note'> {
  buyerCompanyId: string;
  offerId: string;
  source: 'direct' | 'negotiation';
  /** Without one, the price that this buyer is offered. */
  pricePerPackage?: number;
  /** The caller has checked it. Without one, the supplier's first delivery day after today. */
  deliveryDate?: string;
  /** Sees the offer while it is locked, and throws to refuse the order. */
  check?(offer: OfferDetail): void;
}

export const orderedGoodsOf = (offer: OrderedGoods): OrderedGoods => ({
  id: offer.id,
  productId: offer.productId,
  sku: offer.sku,
  variety: offer.variety,
  origin: offer.origin,
  caliber: offer.caliber,
  packaging: offer.packaging,
  netWeightKg: offer.netWeightKg,
  packagesPerPallet: offer.packagesPerPallet,
  qualityClass: offer.qualityClass,
  organic: offer.organic,
  currency: offer.currency,
  certificateIds: offer.certificateIds,
  pricePerPackage: offer.pricePerPackage,
  availablePackages: offer.availablePackages,
  validUntil: offer.validUntil,
});

/** Holds the link and the offer, reserves the packages and creates the order. */
export async function orderFromOffer(
  tx: Tx,
  { buyerCompanyId, offerId, check, ...wanted }: OfferOrder,
): Promise<Order> {
  const offer = found(await holdOfferForBuyer(tx.db, buyerCompanyId, offerId, tx.now));
  if (offer.status === 'paused') throw conflict('offer_unavailable');
  check?.(offer);
  await reserveStock(tx, { offerId, packages: wanted.packages });

  const { supplierCompanyId, productId, terms } = offer;
  const context = await readOrderContext(tx.db, { buyerCompanyId, supplierCompanyId, productId });
  const today = todayIn(context.buyer.time_zone, tx.now);
  const agreement = {
    ...wanted,
    link: { buyer_company_id: buyerCompanyId, supplier_company_id: supplierCompanyId, terms: toJsonText(terms) },
    goods: orderedGoodsOf(offer),
    pricePerPackage: wanted.pricePerPackage ?? offer.pricePerPackage,
    deliveryDate: wanted.deliveryDate ?? nextDeliveryDay(terms, today),
  };
  return createOrder(tx, agreement, context);
}

export async function placeOrder(
  tx: Tx,
  actor: Actor,
  { termsTag, ...input }: OrderInput,
  attempt: Attempt,
): Promise<Order> {
  const { id, isRepeat } = await claimId(tx, attempt);
  if (isRepeat) return presentOrder(await getOrder(tx.db, actor.companyId, id));
  return orderFromOffer(tx, {
    ...input,
    id,
    by: actor,
    buyerCompanyId: actor.companyId,
    source: 'direct',
    check({ terms, supplierTimeZone, termsTag: currentTag }) {
      if (termsTag !== undefined && termsTag !== currentTag) throw conflict('offer_changed');
      refuseIfAny(directOrderIssues(input, { terms, supplierTimeZone, buyerTimeZone: actor.timeZone, now: tx.now }));
    },
  });
}

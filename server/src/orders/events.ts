import { sideOf, type Parties, type Side } from '@fruit/domain/accounts/roles';
import type { ActivityKind } from '@fruit/domain/activity/kinds';
import { toTimestamp } from '@fruit/domain/dates';
import type { Order, OrderEvent } from '@fruit/domain/orders/schema';
import type { OrderStatus } from '@fruit/domain/orders/status';
import { notify } from '../activity/notify';
import type { Actor } from '../platform/callers';
import type { Tx } from '../platform/transaction';

const ACTIVITY_OF: Record<OrderStatus, ActivityKind> = {
  placed: 'orderPlaced',
  confirmed: 'orderConfirmed',
  rejected: 'orderRejected',
  cancelled: 'orderCancelled',
  delivered: 'orderDelivered',
  finished: 'orderFinished',
};

/** The member's name is copied, so that the timeline outlives the membership. */
export const orderEventOf = (
  status: OrderStatus,
  by: Actor,
  parties: Parties,
  now: number,
  note?: string,
): OrderEvent => ({
  status,
  at: toTimestamp(now),
  by: by.uid,
  byName: by.displayName,
  side: sideOf(parties, by.companyId),
  note: note || null,
});

/** Both companies' screens follow, and one side finds it in its inbox. */
export async function announceOrder(tx: Tx, order: Order, notifiedSide: Side): Promise<void> {
  const { buyer, supplier, productNames } = order.offerSnapshot;
  const [notified, partner] = notifiedSide === 'buyer' ? [buyer, supplier] : [supplier, buyer];
  tx.emit([buyer.id, supplier.id], 'order:updated', { id: order.id });
  await notify(tx, {
    companyId: notified.id,
    side: notifiedSide,
    kind: ACTIVITY_OF[order.status],
    subjectId: order.id,
    details: {
      partnerName: partner.name,
      productNames,
      orderNumber: order.number,
      packages: order.acceptedPackages ?? order.packages,
      pricePerPackage: order.pricePerPackage,
      currency: order.currency,
      deliveryDate: order.deliveryDate,
      text: (order.status === 'placed' ? order.note : order.history.at(-1)?.note) ?? undefined,
    },
  });
}

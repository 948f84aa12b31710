import { otherSide, sideOf } from '@fruit/domain/accounts/roles';
import { receptionIssues, type StatusChange } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import { TRANSITIONS } from '@fruit/domain/orders/status';
import { pauseOffer } from '../offers/own';
import { releaseStock } from '../offers/stock';
import { requireRole, type Actor } from '../platform/callers';
import { fromJsonText, toJsonText } from '../platform/json-text';
import { conflict, forbidden, refuseIfAny } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { announceOrder, orderEventOf } from './events';
import { presentOrder } from './present';
import { getOrder } from './queries';

export async function moveOrder(tx: Tx, actor: Actor, id: string, change: StatusChange): Promise<Order> {
  const { status } = change;
  const { from, by, releasesStock } = TRANSITIONS[status];
  const row = await getOrder(tx.db, actor.companyId, id);
  const parties = { buyerCompanyId: row.buyer_company_id, supplierCompanyId: row.supplier_company_id };
  const side = sideOf(parties, actor.companyId);
  requireRole(actor, side);
  if (!by.includes(side)) throw forbidden();
  if (row.status !== from) throw conflict('order_moved_on');
  if (status === 'finished') refuseIfAny(receptionIssues(row.packages, change));

  const columns = {
    status,
    accepted_packages: status === 'finished' ? (change.acceptedPackages ?? row.packages) : null,
    history: toJsonText([...fromJsonText(row.history), orderEventOf(status, actor, parties, tx.now, change.note)]),
  };
  // No status is ever reached twice, so an unchanged status proves that the history read above is current.
  const moved = await tx.db
    .updateTable('orders')
    .set(columns)
    .where('id', '=', id)
    .where('status', '=', from)
    .returning('id')
    .executeTakeFirst();
  if (!moved) throw conflict('order_moved_on');

  if (releasesStock && row.offer_id !== null) {
    await releaseStock(tx, {
      offerId: row.offer_id,
      packages: row.packages,
      productId: row.product_id,
      netWeightGrams: row.net_weight_grams,
      orderedAt: row.placed_at,
    });
    if (status === 'rejected' && change.pauseOffer) await pauseOffer(tx, actor, row.offer_id);
  }
  const order = presentOrder({ ...row, ...columns });
  await announceOrder(tx, order, otherSide(side));
  return order;
}

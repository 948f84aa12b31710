import type { Side } from '../accounts/roles';
import { compareKeys } from '../text';
import type { Order } from './schema';

export const AGENDA_GROUPS = ['awaitingMe', 'overdue', 'underWay'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

type Dated = Pick<Order, 'id' | 'status' | 'deliveryDate'>;

/** The status in which the other side can do nothing more until this one answers. */
export const AWAITING = { buyer: 'delivered', supplier: 'placed' } as const;

export const awaits = (side: Side, { status }: Dated): boolean => status === AWAITING[side];

export const isOverdue = ({ status, deliveryDate }: Dated, today: string): boolean =>
  (status === 'placed' || status === 'confirmed') && deliveryDate < today;

export const soonestFirst = (a: Dated, b: Dated): number =>
  compareKeys(a.deliveryDate, b.deliveryDate) || compareKeys(a.id, b.id);

/** Open orders in the order in which one side should see to them. Empty groups are left out. */
export function agendaOf<Item extends Dated>(orders: readonly Item[], side: Side, today: string) {
  const groupOf = (order: Item): AgendaGroup => {
    if (awaits(side, order)) return 'awaitingMe';
    return isOverdue(order, today) ? 'overdue' : 'underWay';
  };
  return AGENDA_GROUPS.map((group) => ({
    group,
    orders: orders.filter((order) => groupOf(order) === group).sort(soonestFirst),
  })).filter((entry) => entry.orders.length > 0);
}

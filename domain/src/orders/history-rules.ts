import { otherSide, type Side } from '../accounts/roles';
import { fold, matchesWords, searchWords } from '../text';
import type { OrderFilters } from './history';
import type { OfferSnapshot, Order } from './schema';
import { CLOSED_STATUSES, OPEN_STATUSES, ORDER_STATUSES, type OrderStatus } from './status';

export const ORDER_TABS = ['open', 'finished'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

const STATUSES_OF_TAB = { open: OPEN_STATUSES, finished: CLOSED_STATUSES };

export function statusesIn({ tab, status }: Pick<OrderFilters, 'tab' | 'status'>): OrderStatus[] {
  const inTab: readonly OrderStatus[] = tab ? STATUSES_OF_TAB[tab] : ORDER_STATUSES;
  return inTab.filter((candidate) => !status || candidate === status);
}

export interface SearchedOrder {
  number: string;
  reference: string | null;
  offerSnapshot: Pick<OfferSnapshot, 'productNames' | 'variety' | 'buyer' | 'supplier'>;
}

/** What either side can search an order by, besides the other's name. */
export function sharedSearchText({ number, reference, offerSnapshot }: SearchedOrder): string {
  const productNames = new Set(Object.values(offerSnapshot.productNames));
  return fold([number, number.replaceAll('-', ''), reference, offerSnapshot.variety, ...productNames].join(' '));
}

/** The other company, as it was when the order was placed. */
export const partnerIn = (order: Order, side: Side) => order.offerSnapshot[otherSide(side)];

/** The server's filter, for orders of one side that are already on the device. */
export function orderMatcher(
  filters: OrderFilters & { side: Side },
  partnerNamesToday: ReadonlyMap<string, string>,
): (order: Order) => boolean {
  const { side, from, to, partnerId, productId } = filters;
  const statuses = statusesIn(filters);
  const words = searchWords(filters.q ?? '');
  function searchTextOf(order: Order) {
    const { id, name } = partnerIn(order, side);
    return `${sharedSearchText(order)} ${fold(`${name} ${partnerNamesToday.get(id) ?? ''}`)}`;
  }
  return (order) =>
    statuses.includes(order.status) &&
    (!from || order.deliveryDate >= from) &&
    (!to || order.deliveryDate <= to) &&
    (!partnerId || partnerIn(order, side).id === partnerId) &&
    (!productId || order.offerSnapshot.productId === productId) &&
    (words.length === 0 || matchesWords(searchTextOf(order), words));
}

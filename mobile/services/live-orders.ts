import { sideOf, type Side } from '@fruit/domain/accounts/roles';
import type { OrderFilters } from '@fruit/domain/orders/history';
import { AWAITING } from '@fruit/domain/orders/history-agenda';
import type { Order } from '@fruit/domain/orders/schema';
import { isOpen } from '@fruit/domain/orders/status';
import type { Page } from '@fruit/domain/paging';
import type { InfiniteData } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { keepJustClosed } from '@/stores/orders';
import { useSession } from '@/stores/session';
import { getOrder, listOrders } from './orders';
import { queryClient, refetchChanged } from './query-client';
import { realtime } from './realtime';

const ALL = ['orders'] as const;
/** What changes only when an order closes. */
const HISTORY = [...ALL, 'history'] as const;
const PAGES = [...HISTORY, 'pages'] as const;

export const orderKeys = {
  one: (id: string) => [...ALL, 'one', id],
  open: (side: Side) => [...ALL, 'open', side],
  latestFinished: (side: Side) => [...ALL, 'latest-finished', side],
  choices: (side: Side) => [...ALL, 'choices', side],
  latest: (filters: OrderFilters) => [...ALL, 'latest', filters],
  exportSize: (filters: OrderFilters) => [...ALL, 'export-size', filters],
  pages: (filters: OrderFilters) => [...PAGES, filters],
  summary: (filters: OrderFilters) => [...HISTORY, 'summary', filters],
  received: (productId: string) => [...HISTORY, 'received', productId],
};

const MAX_SINGLE_READS = 10;
/** Orders that nobody finishes pile up for years, and a phone cannot load them all. */
export const MAX_OPEN_ORDERS = 500;

interface OpenOrders {
  orders: Order[];
  /** There are older ones, which only a search or a filter finds. */
  isCapped: boolean;
}

/** An order's history only grows, so its length is the order's version. */
const newerOf = (known: Order | undefined, order: Order) =>
  known && known.history.length > order.history.length ? known : order;

function withOrder({ orders, isCapped }: OpenOrders, order: Order): OpenOrders {
  const newest = newerOf(
    orders.find(({ id }) => id === order.id),
    order,
  );
  const others = orders.filter(({ id }) => id !== order.id);
  return { orders: isOpen(newest.status) ? [...others, newest] : others, isCapped };
}

async function readOpenOrders(side: Side, signal: AbortSignal): Promise<OpenOrders> {
  const latest = await listOrders({ side, tab: 'open', limit: MAX_OPEN_ORDERS }, signal);
  if (latest.nextCursor === null) return { orders: latest.items, isCapped: false };
  const awaitingMe = await listOrders({ side, status: AWAITING[side], limit: MAX_OPEN_ORDERS }, signal);
  return awaitingMe.items.reduce(withOrder, { orders: latest.items, isCapped: true });
}

const loadsUnderWay = new Set<{ side: Side; missed: Order[] }>();

/** Replays what changed while the list was on its way. */
export async function loadOpenOrders(side: Side, signal: AbortSignal): Promise<OpenOrders> {
  const load = { side, missed: [] as Order[] };
  loadsUnderWay.add(load);
  const list = await readOpenOrders(side, signal).finally(() => loadsUnderWay.delete(load));
  return load.missed.reduce(withOrder, list);
}

/** Answers can arrive out of order. */
export const unlessOvertaken = (order: Order): Order =>
  newerOf(queryClient.getQueryData<Order>(orderKeys.one(order.id)), order);

/** Shows a new or changed order on every screen. */
export function applyOrder(answer: Order): void {
  const { company } = useSession.getState();
  if (!company) return;
  const side = sideOf(answer, company.id);
  const order = unlessOvertaken(answer);
  queryClient.setQueryData(orderKeys.one(order.id), order);
  queryClient.setQueryData<OpenOrders>(orderKeys.open(side), (list) => list && withOrder(list, order));
  for (const load of loadsUnderWay) if (load.side === side) load.missed.push(order);
  if (isOpen(order.status)) return;
  keepJustClosed(side, order);
  void refetchChanged(HISTORY);
}

export async function reloadOrder(id: string): Promise<Order> {
  const order = await getOrder(id);
  applyOrder(order);
  return order;
}

/** An order from any page that was loaded, so that its detail opens without waiting. */
export function findListedOrder(id: string): Order | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Order>>>({ queryKey: PAGES })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((order) => order.id === id);
}

const changedIds = new Set<string>();
const reloadAll = () => refetchChanged(ALL);

const readChanges = debounce(
  () => {
    const ids = [...changedIds];
    changedIds.clear();
    void (ids.length > MAX_SINGLE_READS ? reloadAll() : Promise.all(ids.map(reloadOrder)).catch(reloadAll));
  },
  100,
  { maxWait: 1000 },
);

realtime.on('order:updated', ({ id }) => {
  changedIds.add(id);
  readChanges();
});

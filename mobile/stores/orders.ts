import type { Side } from '@fruit/domain/accounts/roles';
import type { OrderTab } from '@fruit/domain/orders/history-rules';
import type { Order } from '@fruit/domain/orders/schema';
import { create } from 'zustand';
import { offlineCopy } from '@/services/offline-copy';
import { onSessionEnd } from './session';

export type ListName = `${Side}-${OrderTab}`;

export interface KeptList {
  orders: Order[];
  /** When they came from the server, in epoch milliseconds. */
  updatedAt: number;
  /** There were more than the device holds. */
  partial: boolean;
}

export interface KeptOrder {
  order: Order;
  updatedAt: number;
}

interface Kept {
  lists: Partial<Record<ListName, KeptList>>;
  /** Latest first. */
  viewed: KeptOrder[];
}

// An order takes about 2 KB of a storage that it shares with the market.
const ORDERS_PER_LIST = 150;
const VIEWED_ORDERS = 40;
const NOTHING: Kept = { lists: {}, viewed: [] };

/** The orders last loaded, for reading offline. */
export const useKeptOrders = create(() => ({ kept: NOTHING, restored: false }));

const copy = offlineCopy<Kept>('orders');
let restoring: Promise<void> | undefined;

export function restoreKeptOrders(): Promise<void> {
  const attempt: Promise<void> = (restoring ??= copy.load().then((saved) => {
    if (attempt === restoring) useKeptOrders.setState({ kept: saved?.value ?? NOTHING, restored: true });
  }));
  return attempt;
}

async function change(update: (kept: Kept) => Partial<Kept>): Promise<void> {
  const attempt = restoreKeptOrders();
  await attempt;
  if (attempt !== restoring) return;
  useKeptOrders.setState(({ kept }) => ({ kept: { ...kept, ...update(kept) } }));
  copy.save(() => useKeptOrders.getState().kept);
}

const fitted = ({ orders, updatedAt, partial }: KeptList): KeptList => ({
  orders: orders.slice(0, ORDERS_PER_LIST),
  updatedAt,
  partial: partial || orders.length > ORDERS_PER_LIST,
});

/** The orders come most needed first. */
export function keepOpen(side: Side, list: KeptList): void {
  void change(({ lists }) => ({ lists: { ...lists, [`${side}-open`]: fitted(list) } }));
}

/** Takes the top of the list. A finished order never changes, so those kept from further down stay. */
export function keepFinished(side: Side, top: KeptList): void {
  const name: ListName = `${side}-finished`;
  const ids = new Set(top.orders.map(({ id }) => id));
  void change(({ lists }) => {
    const older = top.partial ? (lists[name]?.orders ?? []).filter(({ id }) => !ids.has(id)) : [];
    return { lists: { ...lists, [name]: fitted({ ...top, orders: [...top.orders, ...older] }) } };
  });
}

export function keepViewed(entry: KeptOrder): void {
  void change(({ viewed }) => ({
    viewed: [entry, ...viewed.filter(({ order }) => order.id !== entry.order.id)].slice(0, VIEWED_ORDERS),
  }));
}

/** The newest reading of one order. */
export function findKeptOrder({ lists, viewed }: Kept, id: string): KeptOrder | undefined {
  const listed = Object.values(lists).flatMap(({ orders, updatedAt }) => orders.map((order) => ({ order, updatedAt })));
  return [...viewed, ...listed].filter(({ order }) => order.id === id).sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

onSessionEnd(() => {
  restoring = undefined;
  useKeptOrders.setState({ kept: NOTHING, restored: false });
});

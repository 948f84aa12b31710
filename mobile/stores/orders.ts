import type { Side } from '@fruit/domain/accounts/roles';
import { soonestFirst } from '@fruit/domain/orders/history-agenda';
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

/** A finished order never changes, so what is read joins what is kept. `standing` picks whose time and extent hold. */
function joinFinished(side: Side, reading: KeptList, standing: (kept: KeptList) => KeptList): void {
  const name: ListName = `${side}-finished`;
  void change(({ lists }) => {
    const kept = lists[name] ?? reading;
    const byId = new Map([...kept.orders, ...reading.orders].map((order) => [order.id, order]));
    const orders = [...byId.values()].sort(soonestFirst).reverse();
    return { lists: { ...lists, [name]: fitted({ ...standing(kept), orders }) } };
  });
}

export const keepFinished = (side: Side, top: KeptList): void =>
  joinFinished(side, top, (kept) => (kept.updatedAt > top.updatedAt ? kept : top));

export const keepJustClosed = (side: Side, order: Order): void =>
  joinFinished(side, { orders: [order], updatedAt: Date.now(), partial: true }, (kept) => kept);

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

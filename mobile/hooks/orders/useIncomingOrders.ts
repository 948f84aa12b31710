import { awaits, soonestFirst } from '@fruit/domain/orders/history-agenda';
import { useMemo } from 'react';
import { useOpenOrders } from './useOpenOrders';

/** The orders that the company, as a supplier, has yet to confirm or reject. */
export function useIncomingOrders() {
  const { orders, ...query } = useOpenOrders('supplier');
  const items = useMemo(() => orders?.filter((order) => awaits('supplier', order)).sort(soonestFirst) ?? [], [orders]);
  return { ...query, items, count: items.length };
}

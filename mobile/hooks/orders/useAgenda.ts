import { agendaOf } from '@fruit/domain/orders/history-agenda';
import { useMemo } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MAX_OPEN_ORDERS, orderKeys, unlessOvertaken } from '@/services/live-orders';
import { listOrders } from '@/services/orders';
import type { useOpenOrders } from './useOpenOrders';
import { isNarrowed, type SideFilters } from './useOrderFilters';
import { useOrderMatcher } from './useOrderMatcher';
import { useToday } from './useToday';

/** The Open tab's groups. They are filtered on the device, and the server is asked only for what it does not hold. */
export function useAgenda({ orders, isCapped, ...query }: ReturnType<typeof useOpenOrders>, filters: SideFilters) {
  const today = useToday();
  const matches = useOrderMatcher(filters);
  const asksServer = isCapped && isNarrowed(filters);
  const found = usePagedQuery(
    orderKeys.pages(filters),
    (cursor, signal) => listOrders({ ...filters, cursor, limit: MAX_OPEN_ORDERS }, signal),
    { enabled: asksServer },
  );
  const groups = useMemo(() => {
    const byId = new Map([...found.items.map(unlessOvertaken), ...(orders ?? [])].map((order) => [order.id, order]));
    return agendaOf([...byId.values()].filter(matches), filters.side, today);
  }, [found.items, orders, matches, filters.side, today]);
  return {
    ...query,
    groups,
    hidesOlder: asksServer ? found.hasNextPage : isCapped,
    isLoading: query.isLoading || found.isLoading,
    error: query.error ?? found.error,
    refetch: () => Promise.all([query.refetch(), asksServer && found.refetch()]),
  };
}

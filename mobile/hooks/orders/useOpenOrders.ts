import type { Side } from '@fruit/domain/accounts/roles';
import { agendaOf } from '@fruit/domain/orders/history-agenda';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadOpenOrders, orderKeys } from '@/services/live-orders';
import { keepOpen } from '@/stores/orders';
import { useKept } from './useKept';
import { useToday } from './useToday';

/** One side's open orders, live, or the device's copy until the server answers. */
export function useOpenOrders(side: Side) {
  const today = useToday();
  const { kept, restored } = useKept();
  const { data, dataUpdatedAt, isLoading, error, refetch } = useQuery({
    queryKey: orderKeys.open(side),
    queryFn: ({ signal }) => loadOpenOrders(side, signal),
  });

  useEffect(() => {
    if (!data) return;
    const orders = agendaOf(data.orders, side, today).flatMap((group) => group.orders);
    keepOpen(side, { orders, updatedAt: dataUpdatedAt, partial: data.isCapped });
  }, [side, today, data, dataUpdatedAt]);

  const copy = data ? undefined : kept.lists[`${side}-open`];
  const orders = (data ?? copy)?.orders;
  return {
    orders,
    isCapped: data?.isCapped ?? false,
    partial: Boolean(error && copy?.partial),
    updatedAt: copy?.updatedAt ?? dataUpdatedAt,
    isLoading: !orders && (isLoading || !restored),
    error,
    refetch,
  };
}

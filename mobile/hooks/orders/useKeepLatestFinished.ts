import type { Side } from '@fruit/domain/accounts/roles';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { orderKeys } from '@/services/live-orders';
import { listOrders } from '@/services/orders';
import { keepFinished } from '@/stores/orders';

// Few, since they are read again at every reconnection.
const LATEST_ORDERS = 25;

/** Keeps the top of the Finished tab on the device. */
export function useKeepLatestFinished(side: Side): void {
  const { data, dataUpdatedAt } = useQuery({
    queryKey: orderKeys.latestFinished(side),
    queryFn: ({ signal }) => listOrders({ side, tab: 'finished', limit: LATEST_ORDERS }, signal),
  });
  useEffect(() => {
    if (data) keepFinished(side, { orders: data.items, updatedAt: dataUpdatedAt, partial: data.nextCursor !== null });
  }, [side, data, dataUpdatedAt]);
}

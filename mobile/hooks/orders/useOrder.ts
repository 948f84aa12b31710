import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { findListedOrder, orderKeys, unlessOvertaken } from '@/services/live-orders';
import { getOrder } from '@/services/orders';
import { findKeptOrder, keepViewed } from '@/stores/orders';
import { useKept } from './useKept';

/** One order, live. It shows at once, and offline, if any list has brought it to the device. */
export function useOrder(id: string | undefined) {
  const { kept, restored } = useKept();
  const { data, dataUpdatedAt, isLoading, error, refetch } = useQuery({
    queryKey: orderKeys.one(id ?? ''),
    queryFn: () => getOrder(id ?? '').then(unlessOvertaken),
    enabled: Boolean(id),
  });
  const listed = useMemo(() => (id ? findListedOrder(id) : undefined), [id]);

  useEffect(() => {
    if (data) keepViewed({ order: data, updatedAt: dataUpdatedAt });
  }, [data, dataUpdatedAt]);

  const copy = data || !id ? undefined : findKeptOrder(kept, id);
  const order = data ?? listed ?? copy?.order;
  return {
    data: order,
    updatedAt: copy?.updatedAt ?? dataUpdatedAt,
    isLoading: !order && (isLoading || !restored),
    error,
    refetch,
  };
}

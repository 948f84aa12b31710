import type { Order } from '@fruit/domain/orders/schema';
import { useQuery } from '@tanstack/react-query';
import { orderKeys } from '@/services/live-orders';
import { listOrders } from '@/services/orders';

const LOOK_BACK = 10;

/** The latest finished order in which the company received this product, from any supplier. */
export function useLastPurchase(productId: string): Order | undefined {
  const { data } = useQuery({
    queryKey: orderKeys.received(productId),
    queryFn: () => listOrders({ side: 'buyer', status: 'finished', productId, limit: LOOK_BACK }),
  });
  return data?.items.find(({ acceptedPackages }) => acceptedPackages !== 0);
}

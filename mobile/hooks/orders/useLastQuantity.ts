import type { Offer } from '@fruit/domain/offers/schema';
import { compareKeys } from '@fruit/domain/text';
import { useQuery } from '@tanstack/react-query';
import { orderKeys } from '@/services/live-orders';
import { listOrders } from '@/services/orders';

const LOOK_BACK = 10;

/** The packages last ordered of this offer, or else of the same product in the same size from the same supplier. */
export function useLastQuantity(offer: Offer) {
  const filters = { side: 'buyer', partnerId: offer.supplierCompanyId, productId: offer.productId } as const;
  const { data, isLoading } = useQuery({
    queryKey: orderKeys.latest(filters),
    queryFn: () => listOrders({ ...filters, limit: LOOK_BACK }),
    gcTime: 0,
    retry: false,
  });
  const alike = (data?.items ?? [])
    .filter(({ status, offerSnapshot }) => status !== 'cancelled' && offerSnapshot.netWeightKg === offer.netWeightKg)
    .sort((a, b) => compareKeys(b.history[0]?.at ?? '', a.history[0]?.at ?? ''));
  return { packages: (alike.find(({ offerId }) => offerId === offer.id) ?? alike[0])?.packages, isLoading };
}

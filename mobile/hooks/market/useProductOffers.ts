import type { Offer } from '@fruit/domain/offers/schema';
import { useMemo } from 'react';
import { useMarketStore } from '@/stores/market/live';
import type { OfferSieve } from '@/stores/market/matching';

const NONE: readonly Offer[] = [];

/** One product's offers as they are now, cheapest first. */
export function useProductOffers(productId: string, sieve?: OfferSieve): readonly Offer[] {
  const offers = useMarketStore((market) => market.byProduct.get(productId) ?? NONE);
  return useMemo(() => sieve?.(productId, offers) ?? offers, [sieve, productId, offers]);
}

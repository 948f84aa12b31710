import type { Offer } from '@fruit/domain/offers/schema';
import { findOffer, useMarketStore } from '@/stores/market/live';

/** The offer as the market has it now, or undefined once it has left. */
export const useLiveOffer = (id: string): Offer | undefined => useMarketStore(() => findOffer(id));

export const useJustChanged = (id: string): boolean => useMarketStore((market) => market.highlights.has(id));

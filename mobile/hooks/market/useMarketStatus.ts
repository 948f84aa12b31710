import { useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import { useCatalog } from '@/stores/catalog';
import { refreshMarket, useMarketStore } from '@/stores/market/live';

export const MARKET_STATS_KEY = ['market-stats'];

/** The market's sync, in the shape of a query. */
export function useMarketStatus() {
  const client = useQueryClient();
  const { ready, error } = useMarketStore(useShallow(({ ready, error }) => ({ ready, error })));
  // Without their names, the products would be listed in one order and then in another.
  const awaitsNames = useCatalog((catalog) => catalog.products.length === 0 && catalog.error === null);
  return {
    isLoading: (!ready || awaitsNames) && error === null,
    error,
    refetch: () => Promise.all([refreshMarket(), client.invalidateQueries({ queryKey: MARKET_STATS_KEY })]),
  };
}

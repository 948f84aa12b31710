import { useShallow } from 'zustand/shallow';
import { queryClient } from '@/services/query-client';
import { useCatalog } from '@/stores/catalog';
import { refreshMarket, useMarketStore } from '@/stores/market/live';

export const MARKET_STATS_KEY = ['market-stats'];

export const refreshMarketAndStats = () =>
  Promise.all([refreshMarket(), queryClient.invalidateQueries({ queryKey: MARKET_STATS_KEY })]);

/** The market's sync, in the shape of a query. */
export function useMarketStatus() {
  const { ready, error } = useMarketStore(useShallow(({ ready, error }) => ({ ready, error })));
  // Without their names, the products would be listed in one order and then in another.
  const awaitsNames = useCatalog((catalog) => catalog.products.length === 0 && catalog.error === null);
  return {
    isLoading: (!ready || awaitsNames) && error === null,
    error,
    refetch: refreshMarketAndStats,
  };
}

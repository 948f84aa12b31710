import { useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import { refreshMarket, useMarketStore } from '@/stores/market/live';

export const MARKET_STATS_KEY = ['market-stats'];

/** The market's sync, in the shape of a query. */
export function useMarketStatus() {
  const client = useQueryClient();
  const { ready, error } = useMarketStore(useShallow(({ ready, error }) => ({ ready, error })));
  return {
    isLoading: !ready && error === null,
    error,
    refetch: () => Promise.all([refreshMarket(), client.invalidateQueries({ queryKey: MARKET_STATS_KEY })]),
  };
}

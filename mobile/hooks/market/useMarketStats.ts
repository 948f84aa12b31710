import type { MarketStats, Offer } from '@fruit/domain/offers/schema';
import { summarizeMarket } from '@fruit/domain/offers/stats';
import { useMemo } from 'react';
import { useCompany } from '@/hooks/session';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { getMarketStats } from '@/services/market';
import { useMarketStore } from '@/stores/market/live';
import { MARKET_STATS_KEY } from './useMarketStatus';

/** The cards follow the market on the device. The server counts the tenders, and all else until that market is whole. */
export function useMarketStats(): Partial<MarketStats> {
  const { currency } = useCompany();
  const byProduct = useMarketStore((market) =>
    market.updatedAt !== null && market.partial === null ? market.byProduct : null,
  );
  const { data: counted } = useOfflineQuery({
    name: 'market-stats',
    queryKey: MARKET_STATS_KEY,
    queryFn: getMarketStats,
  });
  useInvalidateOn('tender:updated', MARKET_STATS_KEY);
  const own = useMemo(
    () => byProduct && summarizeMarket(([] as Offer[]).concat(...byProduct.values()), currency),
    [byProduct, currency],
  );
  return { ...counted, ...own };
}

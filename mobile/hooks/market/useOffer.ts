import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError } from '@/services/api-error';
import { getOffer } from '@/services/market';
import { openMarket, useMarketStore } from '@/stores/market/live';
import { useLiveOffer } from './useLiveOffer';

/** One offer as its buyer sees it, kept current by the market's events. */
export function useOffer(id: string) {
  useEffect(openMarket, []);
  const live = useLiveOffer(id);
  const marketComplete = useMarketStore((market) => market.complete);
  const {
    data: answer,
    error,
    refetch,
    isLoading,
  } = useQuery({ queryKey: ['offer', id], queryFn: () => getOffer(id), staleTime: 0 });

  // An offer that has just left the market stays on screen until the server says why.
  const [lastLive, setLastLive] = useState(live);
  if (live && live !== lastLive) setLastLive(live);
  const known = live ?? (lastLive?.id === id ? lastLive : undefined);

  const answerIsBehind =
    answer !== undefined && (live ? live.version > answer.version : marketComplete && answer.status === 'live');
  useEffect(() => {
    if (answerIsBehind) void refetch();
  }, [answerIsBehind, live?.version, refetch]);

  const withdrawn = error instanceof ApiError && error.status === 404;
  // To its own supplier the server sends an offer in another shape.
  const isOwn = answer !== undefined && !('terms' in answer);
  const detail = withdrawn || isOwn ? undefined : answer;
  const data = withdrawn ? undefined : detail && detail.version >= (known?.version ?? 0) ? detail : known;
  const hasLeft = !live && known !== undefined && known.version >= (detail?.version ?? 0);
  return {
    /** The newest state. Offline, it comes from the copy of the market. */
    data,
    /** With the terms, read at the same moment as its `termsTag`. */
    detail,
    available: data?.status === 'live' && !hasLeft,
    /** Deleted, or no longer this buyer's to see. */
    withdrawn,
    isOwn,
    isLoading: isLoading && data === undefined,
    error,
    refetch,
  };
}

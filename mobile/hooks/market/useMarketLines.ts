import { compareKeys, fold } from '@fruit/domain/text';
import { useCallback, useMemo, useState } from 'react';
import { useProductName } from '@/hooks/catalog/useProductName';
import { marketLines } from '@/stores/market/groups';
import { useFavourites } from './useFavourites';
import { useSieve } from './useSieve';
import { useSteadyMarket } from './useSteadyMarket';

/** The Market's list: favourite products first, then the others by name. */
export function useMarketLines() {
  const sieve = useSieve();
  const { byProduct, handWatchers } = useSteadyMarket(sieve);
  const productName = useProductName();
  const favourites = useFavourites();
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());

  const productIds = useMemo(
    () =>
      [...byProduct.keys()]
        .map((id) => ({ id, key: `${favourites.includes(id) ? 0 : 1}${fold(productName(id))}` }))
        .sort((a, b) => compareKeys(a.key, b.key))
        .map(({ id }) => id),
    [byProduct, favourites, productName],
  );
  const { lines, headers } = useMemo(
    () => marketLines(productIds, byProduct, sieve, unfolded),
    [productIds, byProduct, sieve, unfolded],
  );

  const toggleFold = useCallback((productId: string) => {
    setUnfolded((before) => {
      const after = new Set(before);
      if (!after.delete(productId)) after.add(productId);
      return after;
    });
  }, []);

  return {
    lines,
    headers,
    sieve,
    productName,
    favourites,
    handWatchers,
    toggleFold,
    marketIsEmpty: byProduct.size === 0,
  };
}

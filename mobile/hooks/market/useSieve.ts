import { useEffect, useMemo } from 'react';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useMarketFilters } from '@/stores/market/filters';
import { useMarketStore } from '@/stores/market/live';
import { createSieve, prepareSearch } from '@/stores/market/matching';

/** After the first screen has been drawn, and before anyone has reached the search box. */
const PREPARE_AFTER_MS = 1000;

/** The current search and filters. Given a product, as in Compare, that product stands in for the product filters. */
export function useSieve(productId?: string) {
  const products = useProducts();
  const { filters, search } = useMarketFilters();
  const complete = useMarketStore((market) => market.complete);
  useEffect(() => {
    const timer = setTimeout(
      () => prepareSearch(products.values(), useMarketStore.getState().byProduct),
      PREPARE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [products, complete]);
  return useMemo(
    () => createSieve(productId ? { ...filters, productId, category: '' } : filters, search, products),
    [filters, search, products, productId],
  );
}

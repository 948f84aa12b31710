import { useMemo } from 'react';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useMarketFilters } from '@/stores/market/filters';
import { createSieve } from '@/stores/market/matching';

/** The current search and filters. Given a product, as in Compare, that product stands in for the product filters. */
export function useSieve(productId?: string) {
  const products = useProducts();
  const { filters, search } = useMarketFilters();
  return useMemo(
    () => createSieve(productId ? { ...filters, productId, category: '' } : filters, search, products),
    [filters, search, products, productId],
  );
}

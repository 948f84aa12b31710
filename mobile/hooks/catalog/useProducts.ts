import type { Product } from '@fruit/domain/catalog/schema';
import { useEffect } from 'react';
import { loadCatalog, useCatalog } from '@/stores/catalog';

/** The catalogue by id: empty at first, then the device's copy, then the server's. */
export function useProducts(): ReadonlyMap<string, Product> {
  useEffect(loadCatalog, []);
  return useCatalog((catalog) => catalog.byId);
}

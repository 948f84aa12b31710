import type { Product } from '@fruit/domain/catalog/schema';
import { create } from 'zustand';
import { offlineCopy } from '@/services/offline-copy';
import { fetchProducts } from '@/services/products';
import { onResync } from './connection';
import { onSessionEnd, useSession } from './session';

interface Catalog {
  products: Product[];
  byId: ReadonlyMap<string, Product>;
  /** Why the last request failed. */
  error: unknown;
}

const catalogOf = (products: Product[]): Catalog => ({
  products,
  byId: new Map(products.map((product) => [product.id, product])),
  error: null,
});

export const useCatalog = create<Catalog>(() => catalogOf([]));

const copy = offlineCopy<Product[]>('catalog');
/** Each unknown id earns one refetch, so that an id which no longer exists cannot start a loop. */
const soughtIds = new Set<string>();
let isStarted = false;
let request: Promise<void> | undefined;

/** Products are never removed, so an answer that was overtaken cannot take away one that was just added. */
export function rememberProducts(newer: Product[]): void {
  const { products, byId } = useCatalog.getState();
  if (newer.every((product) => JSON.stringify(product) === JSON.stringify(byId.get(product.id)))) return;
  const merged = [...new Map([...products, ...newer].map((product) => [product.id, product])).values()];
  useCatalog.setState(catalogOf(merged));
  copy.save(() => merged);
}

export function refreshCatalog(): Promise<void> {
  request ??= fetchProducts()
    .then(rememberProducts, (error: unknown) => useCatalog.setState({ error }))
    .finally(() => (request = undefined));
  return request;
}

/** Shows the device's copy until the server answers. Does its work once in a session. */
export function loadCatalog(): void {
  if (isStarted || !useSession.getState().member) return;
  isStarted = true;
  void copy.load().then((saved) => {
    if (saved && useCatalog.getState().products.length === 0) useCatalog.setState(catalogOf(saved.value));
  });
  void refreshCatalog();
}

/** Fetches the catalogue again if it lacks this product, which a supplier may have added a moment ago. Safe while rendering. */
export function seekProduct(id: string): void {
  if (soughtIds.has(id) || useCatalog.getState().byId.has(id)) return;
  soughtIds.add(id);
  void Promise.resolve()
    .then(() => {
      loadCatalog();
      return request;
    })
    .then(() => (isStarted && !useCatalog.getState().byId.has(id) ? refreshCatalog() : undefined));
}

onResync(() => {
  const { byId, error } = useCatalog.getState();
  if (isStarted && (error !== null || [...soughtIds].some((id) => !byId.has(id)))) void refreshCatalog();
});

onSessionEnd(() => {
  isStarted = false;
  soughtIds.clear();
  useCatalog.setState(catalogOf([]));
});

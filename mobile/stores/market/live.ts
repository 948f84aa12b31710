import type { Offer } from '@fruit/domain/offers/schema';
import { create } from 'zustand';
import { getMarketPage } from '@/services/market';
import { offlineCopy } from '@/services/offline-copy';
import { realtime } from '@/services/realtime';
import { onResync } from '@/stores/connection';
import { onSessionEnd, useSession } from '@/stores/session';
import type { OffersByProduct } from './book';
import { packMarket, unpackMarket, type MarketCopy } from './copy';
import { MarketSync } from './sync';

export const HIGHLIGHT_MS = 3000;

interface MarketState {
  byProduct: OffersByProduct;
  lineup: number;
  /** The offers that changed a moment ago, with the time of the change. */
  highlights: ReadonlyMap<string, number>;
  /** There is something to show, if only that the market is empty. */
  ready: boolean;
  /** The server's whole market has been read since the app started. */
  complete: boolean;
  /** That first reading is under way. */
  opening: boolean;
  /** Set while the offline copy, of which there was room for only a part, is all there is. */
  partial: { held: number; total: number } | null;
  error: unknown;
  updatedAt: number | null;
}

const EMPTY: MarketState = {
  byProduct: new Map(),
  lineup: 0,
  highlights: new Map(),
  ready: false,
  complete: false,
  opening: false,
  partial: null,
  error: null,
  updatedAt: null,
};

export const useMarketStore = create<MarketState>(() => EMPTY);

let active: { sync: MarketSync; close: () => void } | null = null;

export const findOffer = (id: string): Offer | undefined => active?.sync.book.find(id);

export const refreshMarket = async (): Promise<void> => active?.sync.refetch();

function highlight(ids: readonly string[]): MarketState['highlights'] {
  const now = Date.now();
  const highlights = new Map(useMarketStore.getState().highlights);
  for (const id of ids) highlights.set(id, now);
  setTimeout(() => {
    useMarketStore.setState((state) => ({ highlights: new Map([...state.highlights].filter(([, at]) => at > now)) }));
  }, HIGHLIGHT_MS);
  return highlights;
}

function publish({ book, complete, error, updatedAt }: MarketSync, changedIds: readonly string[]): void {
  const before = useMarketStore.getState();
  const byProduct = book.byProduct();
  useMarketStore.setState({
    byProduct,
    lineup: book.lineup,
    highlights: changedIds.length > 0 ? highlight(changedIds) : before.highlights,
    ready: updatedAt !== null || book.size > 0,
    complete,
    opening: !complete && error === null,
    partial: complete ? null : before.partial,
    error,
    updatedAt,
  });
  if (complete && updatedAt !== null && (byProduct !== before.byProduct || updatedAt !== before.updatedAt)) {
    offlineCopy<MarketCopy>('market').save(() => packMarket(book.byProduct(), book.size, updatedAt));
  }
}

async function restoreThenFetch(sync: MarketSync): Promise<void> {
  const saved = await offlineCopy<MarketCopy>('market').load();
  if (active?.sync !== sync) return;
  const offers = saved && unpackMarket(saved.value);
  if (offers) {
    const { total, updatedAt } = saved.value;
    useMarketStore.setState({
      partial: offers.length < total && !sync.complete ? { held: offers.length, total } : null,
    });
    sync.restore(offers, updatedAt);
  }
  if (!sync.fetching && !sync.complete) await sync.refetch();
}

/** Loads the buyer's market and keeps it current until the session ends. Calling it again does nothing. */
export function openMarket(): void {
  const { company } = useSession.getState();
  if (active || !company) return;
  const sync: MarketSync = new MarketSync({
    homeCurrency: company.currency,
    fetchPage: getMarketPage,
    onChange: (changedIds) => publish(sync, changedIds),
  });
  const refetch = () => void sync.refetch();
  const subscriptions = [
    realtime.on('offer:updated', ({ offers }) => sync.receive(offers)),
    realtime.on('link:updated', refetch),
    onResync(refetch),
  ];
  active = { sync, close: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
  useMarketStore.setState({ opening: true });
  void restoreThenFetch(sync);
}

onSessionEnd(() => {
  active?.close();
  active?.sync.stop();
  active = null;
  useMarketStore.setState(EMPTY);
});

import { create } from 'zustand';
import { offlineCopy } from '@/services/offline-copy';
import { onSessionEnd } from '@/stores/session';
import { NO_FILTERS, type MarketFilters } from './matching';

export const useMarketFilters = create<{ filters: MarketFilters; search: string }>(() => ({
  filters: NO_FILTERS,
  search: '',
}));

const savedFilters = () => offlineCopy<MarketFilters>('market-filters');
let settled = false;

export function setFilters(changes: Partial<MarketFilters>): void {
  settled = true;
  const filters = { ...useMarketFilters.getState().filters, ...changes };
  useMarketFilters.setState({ filters });
  savedFilters().save(() => filters);
}

export const setSearch = (search: string) => useMarketFilters.setState({ search });

/** Drops the search and every filter but the given ones. */
export function resetFilters(kept: Partial<MarketFilters> = {}): void {
  setSearch('');
  setFilters({ ...NO_FILTERS, ...kept });
}

/** Brings back the filters of the member's last visit, unless some were set meanwhile. */
export async function restoreFilters(): Promise<void> {
  const saved = settled ? null : await savedFilters().load();
  if (saved && !settled && Object.values(saved.value).some(Boolean)) setFilters(saved.value);
}

onSessionEnd(() => {
  settled = false;
  useMarketFilters.setState({ filters: NO_FILTERS, search: '' });
});

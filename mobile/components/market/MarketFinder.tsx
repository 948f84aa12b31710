import { useTranslation } from 'react-i18next';
import { FilterPanel } from '@/components/ui/FilterPanel';
import { SearchBox } from '@/components/ui/SearchBox';
import { Stack } from '@/components/ui/Stack';
import { setFilters, setSearch, useMarketFilters } from '@/stores/market/filters';
import { countFilters, NO_FILTERS } from '@/stores/market/matching';
import { FilterChips } from './FilterChips';
import { FilterFields } from './FilterFields';

/** The search, the filters and their chips. Market and Compare share their values. */
export function MarketFinder({ productId }: { productId?: string }) {
  const { t } = useTranslation('market');
  const { filters: all, search } = useMarketFilters();
  const filters = productId ? { ...all, productId: '', category: '' } : all;
  const activeCount = countFilters(filters);
  return (
    <Stack gap="xs">
      <FilterPanel
        activeCount={activeCount}
        onClear={() => setFilters(NO_FILTERS)}
        beside={<SearchBox grow value={search} onChange={setSearch} placeholder={t('search')} />}
      >
        <FilterFields productId={productId} />
      </FilterPanel>
      {activeCount > 0 && <FilterChips filters={filters} />}
    </Stack>
  );
}

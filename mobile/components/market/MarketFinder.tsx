import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FilterPanel } from '@/components/ui/FilterPanel';
import { SearchBox } from '@/components/ui/SearchBox';
import { Stack } from '@/components/ui/Stack';
import { setFilters, setSearch, useMarketFilters } from '@/stores/market/filters';
import { countFilters, NO_FILTERS } from '@/stores/market/matching';
import { makeStyles } from '@/styles/theme';
import { FilterChips } from './FilterChips';
import { FilterFields } from './FilterFields';

function MarketSearch() {
  const { t } = useTranslation('market');
  const search = useMarketFilters((state) => state.search);
  return <SearchBox grow value={search} onChange={setSearch} placeholder={t('search')} />;
}

// Made once, so that a filter does not draw the search again, nor a search the filters.
const searchBox = <MarketSearch />;

/** The search, the filters and their chips. Market and Compare share their values. */
export function MarketFinder({ productId }: { productId?: string }) {
  const all = useMarketFilters((state) => state.filters);
  const filters = productId ? { ...all, productId: '', category: '' } : all;
  const activeCount = countFilters(filters);
  return (
    <Stack gap="xs">
      <FilterPanel activeCount={activeCount} onClear={() => setFilters(NO_FILTERS)} beside={searchBox}>
        <FilterFields productId={productId} />
      </FilterPanel>
      {activeCount > 0 && <FilterChips filters={filters} />}
    </Stack>
  );
}

/** Stays above a long list. On a low screen its open filters scroll, and leave some of the list in sight. */
export function PinnedFinder() {
  const styles = useStyles();
  return (
    <ScrollView style={styles.pinned} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <MarketFinder />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pinned: { flexGrow: 0, maxHeight: '80%' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));

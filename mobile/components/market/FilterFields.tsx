import { searchProducts } from '@fruit/domain/catalog/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchSelect } from '@/components/form/SearchSelect';
import { Select } from '@/components/form/Select';
import { Toggle } from '@/components/form/Toggle';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useFilterChoices, type ChoiceFilter } from '@/hooks/market/useFilterChoices';
import { currentLanguage } from '@/locales/i18n';
import { setFilters, useMarketFilters } from '@/stores/market/filters';
import { makeStyles } from '@/styles/theme';

const OFFER_FILTERS = ['origin', 'supplierId', 'caliber', 'qualityClass'] as const;

/** Given a product, as in Compare, it leaves out the filters that choose one. */
export function FilterFields({ productId }: { productId?: string }) {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const filters = useMarketFilters((state) => state.filters);
  const products = useProducts();
  const choicesOf = useFilterChoices(productId);
  const all = t('filter.all');

  const select = (filter: ChoiceFilter) => (
    <View key={filter} style={styles.field}>
      <Select
        label={t(`fields.${filter}`)}
        options={[{ value: '', label: all }, ...choicesOf(filter)]}
        value={filters[filter]}
        onChange={(value) =>
          setFilters(filter === 'category' ? { category: value, productId: '' } : { [filter]: value })
        }
      />
    </View>
  );
  const onOffer = choicesOf('productId');
  const findProducts = (query: string) =>
    searchProducts([...products.values()], query, currentLanguage()).flatMap(({ id }) =>
      onOffer.filter(({ value }) => value === id),
    );

  return (
    <View style={styles.fields}>
      {!productId && select('category')}
      {!productId && (
        <View style={styles.field}>
          <SearchSelect
            label={t('fields.productId')}
            placeholder={all}
            options={onOffer}
            search={findProducts}
            value={filters.productId}
            onChange={(id) => setFilters({ productId: id })}
          />
        </View>
      )}
      {OFFER_FILTERS.map(select)}
      <View style={styles.field}>
        <Toggle
          label={t('filter.organicOnly')}
          value={filters.organic}
          onChange={(organic) => setFilters({ organic })}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));

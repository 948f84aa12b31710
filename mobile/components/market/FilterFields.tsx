import { searchProducts } from '@fruit/domain/catalog/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchSelect } from '@/components/form/SearchSelect';
import { Select, type Choice } from '@/components/form/Select';
import { Toggle } from '@/components/form/Toggle';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useFilterChoices, useFilterNames, type ChoiceFilter } from '@/hooks/market/useFilterChoices';
import { currentLanguage } from '@/locales/i18n';
import { setFilters, useMarketFilters } from '@/stores/market/filters';
import { makeStyles } from '@/styles/theme';

const OFFER_FILTERS = ['origin', 'supplierId', 'caliber', 'qualityClass'] as const;

interface FilterFieldProps {
  filter: ChoiceFilter;
  choices: readonly Choice<string>[];
}

/** Reads only its own value, so that setting one filter does not draw the options of all. */
const FilterField = memo(function FilterField({ filter, choices }: FilterFieldProps) {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const products = useProducts();
  const nameOf = useFilterNames()[filter];
  const value = useMarketFilters(({ filters }) => filters[filter]);
  // What was chosen may have left the market since.
  const departed = choices.some((choice) => choice.value === value) ? '' : value;
  const options = useMemo(
    () => (departed ? [{ value: departed, label: nameOf(departed) }, ...choices] : choices),
    [departed, nameOf, choices],
  );
  const all = t('filter.all');
  const optionsWithAll = useMemo(() => [{ value: '', label: all }, ...options], [all, options]);
  const field = {
    label: t(`fields.${filter}`),
    value,
    onChange: (chosen: string) => setFilters({ ...(filter === 'category' && { productId: '' }), [filter]: chosen }),
  };
  const findProducts = (query: string) =>
    searchProducts([...products.values()], query, currentLanguage()).flatMap(({ id }) =>
      options.filter((option) => option.value === id),
    );
  return (
    <View style={styles.field}>
      {filter === 'productId' ? (
        <SearchSelect {...field} placeholder={all} options={options} search={findProducts} />
      ) : (
        <Select {...field} options={optionsWithAll} />
      )}
    </View>
  );
});

/** Given a product, as in Compare, it leaves out the filters that choose one. */
export const FilterFields = memo(function FilterFields({ productId }: { productId?: string }) {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const organic = useMarketFilters(({ filters }) => filters.organic);
  const choices = useFilterChoices(productId);
  return (
    <View style={styles.fields}>
      {(productId ? OFFER_FILTERS : (['category', 'productId', ...OFFER_FILTERS] as const)).map((filter) => (
        <FilterField key={filter} filter={filter} choices={choices[filter]} />
      ))}
      <View style={styles.field}>
        <Toggle label={t('filter.organicOnly')} value={organic} onChange={(only) => setFilters({ organic: only })} />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ space }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));

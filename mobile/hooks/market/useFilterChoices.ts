import type { Offer } from '@fruit/domain/offers/schema';
import { compareKeys, fold } from '@fruit/domain/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useCountries } from '@/hooks/useCountries';
import { useMarketFilters } from '@/stores/market/filters';
import { useMarketStore } from '@/stores/market/live';
import { caliberKey, createSieve, NO_FILTERS, type MarketFilters } from '@/stores/market/matching';

export type ChoiceFilter = Exclude<keyof MarketFilters, 'organic'>;

function supplierName(supplierId: string): string | undefined {
  for (const offers of useMarketStore.getState().byProduct.values()) {
    const offer = offers.find(({ supplierCompanyId }) => supplierCompanyId === supplierId);
    if (offer) return offer.supplierName;
  }
}

/** Puts a filter's value into words. */
export function useFilterNames(): Record<ChoiceFilter, (value: string) => string> {
  const { t } = useTranslation(['market', 'catalog']);
  const productName = useProductName();
  const { countryName } = useCountries();
  // A supplier's name comes from their offers, which may still be on their way.
  useMarketStore((market) => market.lineup);
  return {
    category: (category) => t(`catalog:categories.${category}`, category),
    productId: productName,
    origin: countryName,
    supplierId: (id) => supplierName(id) ?? t('fields.supplierId'),
    caliber: (caliber) => t('filter.caliber', { caliber }),
    qualityClass: (name) => t('filter.qualityClass', { name }),
  };
}

/** What each filter can be set to: the values on offer, within the chosen category or product. */
export function useFilterChoices(fixedProductId?: string) {
  const filters = useMarketFilters((state) => state.filters);
  const products = useProducts();
  const names = useFilterNames();
  const lineup = useMarketStore((market) => market.lineup);
  const productId = fixedProductId ?? filters.productId;
  const category = fixedProductId ? '' : filters.category;

  const present = useMemo(() => {
    const { byProduct } = useMarketStore.getState();
    const sieve = createSieve({ ...NO_FILTERS, productId, category }, '', products);
    const offers = [...byProduct].flatMap(([id, all]) => sieve(id, all));
    const distinct = (valueOf: (offer: Offer) => string | null) => [...new Set(offers.map(valueOf))];
    const ids = [...byProduct.keys()];
    return {
      lineup,
      category: ids.map((id) => products.get(id)?.category),
      productId: ids.filter((id) => !category || products.get(id)?.category === category),
      origin: distinct((offer) => offer.origin),
      supplierId: distinct((offer) => offer.supplierCompanyId),
      caliber: [...new Map(offers.map(({ caliber }) => [caliberKey(caliber), caliber])).values()],
      qualityClass: distinct((offer) => offer.qualityClass),
    };
  }, [lineup, productId, category, products]);

  return (filter: ChoiceFilter) =>
    [...new Set([...present[filter], filters[filter]])]
      .flatMap((value) => (value ? [{ value, label: names[filter](value) }] : []))
      .map((choice) => ({ ...choice, key: fold(choice.label) }))
      .sort((a, b) => compareKeys(a.key, b.key));
}

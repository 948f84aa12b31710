import type { Offer } from '@fruit/domain/offers/schema';
import { compareKeys, fold } from '@fruit/domain/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useProducts } from '@/hooks/catalog/useProducts';
import { useCountries } from '@/hooks/useCountries';
import type { OffersByProduct } from '@/stores/market/book';
import { useMarketFilters } from '@/stores/market/filters';
import { useMarketStore } from '@/stores/market/live';
import { caliberKey, createSieve, NO_FILTERS, type MarketFilters } from '@/stores/market/matching';

export type ChoiceFilter = Exclude<keyof MarketFilters, 'organic'>;

const selectOffers = (market: { byProduct: OffersByProduct }) => market.byProduct;

function supplierName(byProduct: OffersByProduct, supplierId: string): string | undefined {
  for (const offers of byProduct.values()) {
    const offer = offers.find(({ supplierCompanyId }) => supplierCompanyId === supplierId);
    if (offer) return offer.supplierName;
  }
}

/** Puts a filter's value into words. */
export function useFilterNames(): Record<ChoiceFilter, (value: string) => string> {
  const { t } = useTranslation(['market', 'catalog']);
  const productName = useProductName();
  const { countryName } = useCountries();
  const byProduct = useMarketStore(selectOffers);
  return useMemo(
    () => ({
      category: (category) => t(`catalog:categories.${category}`, category),
      productId: productName,
      origin: countryName,
      supplierId: (id) => supplierName(byProduct, id) ?? t('fields.supplierId'),
      caliber: (caliber) => t('filter.caliber', { caliber }),
      qualityClass: (name) => t('filter.qualityClass', { name }),
    }),
    [t, productName, countryName, byProduct],
  );
}

function toChoices(values: (string | null | undefined)[], nameOf: (value: string) => string) {
  return [...new Set(values)]
    .flatMap((value) => (value ? [{ value, label: nameOf(value) }] : []))
    .map((choice) => ({ ...choice, key: fold(choice.label) }))
    .sort((a, b) => compareKeys(a.key, b.key));
}

/** What each filter can be set to: the values on offer, within the chosen category or product. */
export function useFilterChoices(fixedProductId?: string) {
  const productId = useMarketFilters(({ filters }) => fixedProductId ?? filters.productId);
  const category = useMarketFilters(({ filters }) => (fixedProductId ? '' : filters.category));
  const byProduct = useMarketStore(selectOffers);
  const products = useProducts();
  const names = useFilterNames();

  return useMemo(() => {
    const sieve = createSieve({ ...NO_FILTERS, productId, category }, '', products);
    const offers = [...byProduct].flatMap(([id, all]) => sieve(id, all));
    const valuesOf = <Field extends keyof Offer>(field: Field) => offers.map((offer) => offer[field]);
    const ids = [...byProduct.keys()];
    const calibers = new Map(valuesOf('caliber').map((caliber) => [caliberKey(caliber), caliber]));
    return {
      category: toChoices(
        ids.map((id) => products.get(id)?.category),
        names.category,
      ),
      productId: toChoices(
        ids.filter((id) => !category || products.get(id)?.category === category),
        names.productId,
      ),
      origin: toChoices(valuesOf('origin'), names.origin),
      supplierId: toChoices(valuesOf('supplierCompanyId'), names.supplierId),
      caliber: toChoices([...calibers.values()], String),
      qualityClass: toChoices(valuesOf('qualityClass'), String),
    };
  }, [byProduct, productId, category, products, names]);
}

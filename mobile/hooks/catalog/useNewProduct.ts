import { productFinder } from '@fruit/domain/catalog/names';
import { newProductSchema } from '@fruit/domain/catalog/schema';
import { similarProducts } from '@fruit/domain/catalog/search';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { currentLanguage } from '@/locales/i18n';
import { failedWith } from '@/services/api-error';
import { createProduct } from '@/services/products';
import { refreshCatalog, rememberProducts, useCatalog } from '@/stores/catalog';
import { useApiForm } from '../useApiForm';

const SUGGESTIONS = 4;

export function useNewProduct(typedName: string, onAdded: (productId: string) => void) {
  const products = useCatalog((catalog) => catalog.products);
  const form = useApiForm({
    schema: newProductSchema,
    defaultValues: { name: typedName, category: '' },
    fieldOfCode: { product_exists: 'name' },
    submit: createProduct,
    onSuccess: (product) => {
      rememberProducts([product]);
      onAdded(product.id);
    },
    onError: (error) => failedWith(error, 'product_exists') && void refreshCatalog(),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const findProduct = useMemo(() => productFinder(products), [products]);
  return {
    ...form,
    similar: similarProducts(products, name, currentLanguage()).slice(0, SUGGESTIONS),
    exists: findProduct(name) !== undefined,
  };
}

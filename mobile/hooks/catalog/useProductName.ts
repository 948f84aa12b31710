import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/locales/i18n';
import { seekProduct } from '@/stores/catalog';
import { useProducts } from './useProducts';

/** Names a product in the app's language. The function changes when the catalogue or the language does. */
export function useProductName(): (productId: string) => string {
  useTranslation();
  const language = currentLanguage();
  const products = useProducts();
  return useCallback(
    (productId) => {
      const product = products.get(productId);
      if (!product && productId) seekProduct(productId);
      return product?.names[language] ?? '…';
    },
    [products, language],
  );
}

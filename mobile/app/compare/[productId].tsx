import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CompareList } from '@/components/market/CompareList';
import { MarketBanners } from '@/components/market/MarketBanners';
import { useProductName } from '@/hooks/catalog/useProductName';

export default function CompareRoute() {
  const { t } = useTranslation('market');
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const product = useProductName()(productId);
  return (
    <Screen scroll={false} title={t('group.compareProduct', { product })} banner={<MarketBanners />}>
      <CompareList productId={productId} />
    </Screen>
  );
}

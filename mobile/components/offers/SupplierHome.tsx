import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { MyOffers } from './MyOffers';

export function SupplierHome() {
  const { t } = useTranslation('offers');
  return (
    <Screen title={t('home.offers')} scroll={false}>
      <MyOffers />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TenderForm } from '@/components/tenders/TenderForm';

export default function NewTenderRoute() {
  const { t } = useTranslation('tenders');
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return (
    <Screen title={t('new')}>
      <TenderForm productId={productId} />
    </Screen>
  );
}

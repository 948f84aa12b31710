import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LoadedOfferForm } from '@/components/offers/LoadedOfferForm';

export default function EditOfferRoute() {
  const { t } = useTranslation('offers');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('form.editTitle')}>
      <LoadedOfferForm key={id} offerId={id} />
    </Screen>
  );
}

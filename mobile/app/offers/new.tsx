import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LoadedOfferForm } from '@/components/offers/LoadedOfferForm';
import { OfferForm } from '@/components/offers/OfferForm';

export default function NewOfferRoute() {
  const { t } = useTranslation('offers');
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  return (
    <Screen title={t('form.newTitle')}>{copyOf ? <LoadedOfferForm offerId={copyOf} asCopy /> : <OfferForm />}</Screen>
  );
}

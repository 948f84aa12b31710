import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** Leads to the order that an accepted proposal or an award made. */
export function OrderLink({ orderId }: { orderId: string }) {
  const { t } = useTranslation('negotiations');
  return (
    <Button
      compact
      variant="outline"
      icon="receipt-long"
      label={t('viewOrder')}
      onPress={() => router.push(`/orders/${orderId}`)}
    />
  );
}

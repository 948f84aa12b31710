import type { Side } from '@fruit/domain/accounts/roles';
import { partnerIn } from '@fruit/domain/orders/history-rules';
import type { Order } from '@fruit/domain/orders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/layout/MenuRow';
import { Stack } from '@/components/ui/Stack';

export function OrderLinks({ order, side }: { order: Order; side: Side }) {
  const { t } = useTranslation('orders');
  const { id, offerId, tenderId } = order;
  const partner = partnerIn(order, side);
  return (
    <Stack gap="sm">
      {offerId !== null && (
        <MenuRow
          icon="forum"
          label={t('detail.thread')}
          onPress={() => router.push(`/threads/new?offerId=${offerId}&orderId=${id}`)}
        />
      )}
      {tenderId !== null && (
        <MenuRow icon="gavel" label={t('detail.tender')} onPress={() => router.push(`/tenders/${tenderId}`)} />
      )}
      <MenuRow
        icon="contacts"
        label={partner.name}
        onPress={() => router.push(`/partners/${partner.id}?side=${side}`)}
      />
    </Stack>
  );
}

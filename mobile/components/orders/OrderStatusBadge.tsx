import type { OrderStatus } from '@fruit/domain/orders/status';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/theme';

export const STATUS_LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  placed: { tone: 'warning', icon: 'schedule' },
  confirmed: { tone: 'info', icon: 'check' },
  delivered: { tone: 'accent', icon: 'local-shipping' },
  finished: { tone: 'success', icon: 'done-all' },
  rejected: { tone: 'danger', icon: 'block' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation('orders');
  return <Badge testID="order-status" tone={STATUS_LOOKS[status].tone} label={t(`status.${status}`)} />;
}

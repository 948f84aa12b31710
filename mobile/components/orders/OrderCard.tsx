import type { Side } from '@fruit/domain/accounts/roles';
import { isOverdue } from '@fruit/domain/orders/history-agenda';
import { figuresOf } from '@fruit/domain/orders/history-figures';
import { partnerIn } from '@fruit/domain/orders/history-rules';
import type { Order } from '@fruit/domain/orders/schema';
import { stepsFor } from '@fruit/domain/orders/status';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Row, Stack } from '@/components/ui/Stack';
import type { OrderSteps } from '@/hooks/orders/useOrderSteps';
import { useToday } from '@/hooks/orders/useToday';
import { useUnit } from '@/hooks/session';
import { formatDate } from '@/utils/dates';
import { formatMoney, formatUnitPrice } from '@/utils/numbers';
import { goodsName, isVoid, quantityText } from './order-texts';
import { OrderStatusBadge } from './OrderStatusBadge';
import { StepButtons } from './StepButtons';

const struck = { textDecorationLine: 'line-through' } as const;

export function OrderCard({ order, side, steps }: { order: Order; side: Side; steps?: OrderSteps }) {
  const { t } = useTranslation('orders');
  const late = isOverdue(order, useToday());
  const preferred = useUnit();
  const { amount, shortfall, prices } = figuresOf(order);
  const unit = prices[preferred] === null ? 'package' : preferred;
  // Cancelling is rare, and waits in the detail.
  const offered = stepsFor(side, order.status).filter((step) => step !== 'cancelled');
  return (
    <Card
      testID="order-card"
      title={goodsName(order)}
      subtitle={partnerIn(order, side).name}
      leading={<ProductIcon productId={order.offerSnapshot.productId} size={36} />}
      badge={<OrderStatusBadge status={order.status} />}
      onPress={() => router.push(`/orders/${order.id}`)}
      footer={steps && offered.length > 0 && <StepButtons compact order={order} offered={offered} steps={steps} />}
    >
      <Stack gap="xs">
        <Row>
          <Stack grow>
            <IconRow
              icon={late ? 'warning' : 'event'}
              color={late ? 'danger' : undefined}
              text={dotted(formatDate(order.deliveryDate, 'weekday'), late && t('overdue'))}
            />
          </Stack>
          <AppText
            variant="heading"
            figures
            color={isVoid(order) ? 'secondary' : 'default'}
            style={isVoid(order) && struck}
          >
            {formatMoney(amount, order.currency)}
          </AppText>
        </Row>
        <Row>
          <Stack grow>
            <IconRow icon="inventory-2" color={shortfall > 0 ? 'warning' : undefined} text={quantityText(order)} />
          </Stack>
          <AppText variant="caption" color="secondary" figures>
            {formatUnitPrice(prices[unit] ?? order.pricePerPackage, order.currency, unit)}
          </AppText>
        </Row>
        <IconRow icon="tag" numberOfLines={1} text={dotted(order.number, order.reference)} />
      </Stack>
      {order.note && order.status === 'placed' ? <IconRow icon="notes" numberOfLines={2} text={order.note} /> : null}
    </Card>
  );
}

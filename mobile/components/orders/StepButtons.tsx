import type { Order } from '@fruit/domain/orders/schema';
import { TRANSITIONS, type OrderStep } from '@fruit/domain/orders/status';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { OrderSteps } from '@/hooks/orders/useOrderSteps';
import { useOnline } from '@/stores/connection';

interface StepButtonsProps {
  order: Order;
  offered: OrderStep[];
  steps: OrderSteps;
  /** For a card's footer. */
  compact?: boolean;
}

const endsOrder = (step: OrderStep) => TRANSITIONS[step].releasesStock;

export function StepButtons({ order, offered, steps, compact }: StepButtonsProps) {
  const { t } = useTranslation('orders');
  const online = useOnline();
  const forward = compact && order.status === 'confirmed' ? 'outline' : 'primary';
  return (
    <Row align="stretch" grow={compact}>
      {[...offered.filter(endsOrder), ...offered.filter((step) => !endsOrder(step))].map((step) => (
        <Button
          key={step}
          compact={compact}
          flex={endsOrder(step) ? 1 : 2}
          variant={endsOrder(step) ? 'dangerOutline' : forward}
          label={t(`step.${step}.button`)}
          busy={step === 'confirmed' && steps.confirmingId === order.id}
          disabled={!online || steps.confirmingId !== undefined}
          onPress={() => steps.start(order, step)}
        />
      ))}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { useIncomingOrders } from '@/hooks/orders/useIncomingOrders';
import { useOrderSteps } from '@/hooks/orders/useOrderSteps';
import { OrderCard } from './OrderCard';
import { StepDialog } from './StepDialog';

/** The orders that the supplier has yet to answer. It goes in a `<Screen scroll={false}>`. */
export function IncomingOrders() {
  const { t } = useTranslation('orders');
  const query = useIncomingOrders();
  const steps = useOrderSteps(query.items);
  return (
    <>
      <DataList
        grid
        anchored
        query={query}
        items={query.items}
        keyOf={({ id }) => id}
        renderItem={(order) => <OrderCard order={order} side="supplier" steps={steps} />}
        empty={{ icon: 'move-to-inbox', title: t('empty.incoming'), message: t('empty.supplierHint') }}
      />
      <StepDialog steps={steps} />
    </>
  );
}

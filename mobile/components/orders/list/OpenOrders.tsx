import { agendaOf } from '@fruit/domain/orders/history-agenda';
import { orderMatcher } from '@fruit/domain/orders/history-rules';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import type { OrderFilterState } from '@/hooks/orders/useOrderFilters';
import { useOrderSteps } from '@/hooks/orders/useOrderSteps';
import { useToday } from '@/hooks/orders/useToday';
import { HOME_OF } from '@/utils/routes';
import { StepDialog } from '../StepDialog';
import { OrderList } from './OrderList';

export function OpenOrders({ state, query }: { state: OrderFilterState; query: ReturnType<typeof useOpenOrders> }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const steps = useOrderSteps();
  const { filters } = state;
  const groups = useMemo(
    () =>
      agendaOf(query.orders?.filter(orderMatcher(filters)) ?? [], filters.side, today).map(({ group, orders }) => ({
        key: group,
        title: t(`agenda.${group}`),
        subtotals: [t('orders', { count: orders.length })],
        orders,
      })),
    [query.orders, filters, today, t],
  );
  const toMarket = { label: t('empty.toMarket'), onPress: () => router.navigate(HOME_OF.buyer) };
  return (
    <>
      <OrderList
        state={state}
        query={query}
        groups={groups}
        steps={steps}
        empty={{
          icon: 'receipt-long',
          title: t('empty.open'),
          message: t(`empty.${filters.side}Hint`),
          action: filters.side === 'buyer' ? toMarket : undefined,
        }}
      />
      <StepDialog steps={steps} />
    </>
  );
}

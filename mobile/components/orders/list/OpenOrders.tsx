import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useAgenda } from '@/hooks/orders/useAgenda';
import type { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import type { OrderFilterState } from '@/hooks/orders/useOrderFilters';
import { useOrderSteps } from '@/hooks/orders/useOrderSteps';
import { HOME_OF } from '@/utils/routes';
import { StepDialog } from '../StepDialog';
import { OrderList } from './OrderList';

export function OpenOrders({ state, open }: { state: OrderFilterState; open: ReturnType<typeof useOpenOrders> }) {
  const { t } = useTranslation('orders');
  const { filters } = state;
  const query = useAgenda(open, filters);
  const steps = useOrderSteps(useMemo(() => query.groups.flatMap(({ orders }) => orders), [query.groups]));
  const groups = useMemo(
    () =>
      query.groups.map(({ group, orders }) => ({
        key: group,
        title: t(`agenda.${group}`),
        subtotals: [t('orders', { count: orders.length })],
        orders,
      })),
    [query.groups, t],
  );
  const toMarket = { label: t('empty.toMarket'), onPress: () => router.navigate(HOME_OF.buyer) };
  return (
    <>
      <OrderList
        state={state}
        query={query}
        groups={groups}
        steps={steps}
        lead={query.hidesOlder && <Notice tone="neutral" message={t('olderHidden')} />}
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

import { monthOf } from '@fruit/domain/orders/history-periods';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/market/OfferFacts';
import { useFinishedOrders } from '@/hooks/orders/useFinishedOrders';
import type { OrderFilterState } from '@/hooks/orders/useOrderFilters';
import { formatMoney } from '@/utils/numbers';
import { monthTitle } from '../order-texts';
import { HistoryFigures } from './HistoryFigures';
import { OrderList } from './OrderList';

export function FinishedOrders({ state }: { state: OrderFilterState }) {
  const { t } = useTranslation('orders');
  const query = useFinishedOrders(state.filters);
  const { orders, summary, summaryIsBehind } = query;

  // Subtotals are the server's, so they are whole even while only part of a month has been loaded.
  const groups = useMemo(
    () =>
      [...new Set(orders.map(({ deliveryDate }) => monthOf(deliveryDate)))].map((month) => ({
        key: month,
        title: monthTitle(month),
        subtotals: (summary?.months ?? [])
          .filter((figures) => figures.month === month && !summaryIsBehind)
          .map((figures) =>
            dotted(t('finished', { count: figures.orders }), formatMoney(figures.amount, figures.currency)),
          ),
        orders: orders.filter(({ deliveryDate }) => monthOf(deliveryDate) === month),
      })),
    [orders, summary, summaryIsBehind, t],
  );

  return (
    <OrderList
      state={state}
      query={query}
      groups={groups}
      lead={summary && <HistoryFigures summary={summary} isBehind={summaryIsBehind} onNarrow={state.narrow} />}
      empty={{ icon: 'history', title: t('empty.finished'), message: t('empty.finishedHint') }}
    />
  );
}

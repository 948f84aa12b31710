import type { Order } from '@fruit/domain/orders/schema';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import type { EmptyStateProps } from '@/components/data/EmptyState';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { isNarrowed, type OrderFilterState } from '@/hooks/orders/useOrderFilters';
import type { OrderSteps } from '@/hooks/orders/useOrderSteps';
import { useIsWide } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { OrderCard } from '../OrderCard';
import { OrderFinder } from './OrderFinder';

interface Heading {
  key: string;
  title: string;
  /** One line a currency. */
  subtotals: string[];
}

export type OrderGroup = Heading & { orders: Order[] };

type ListRow = Heading | Order;
const isHeading = (row: ListRow): row is Heading => 'title' in row;

interface OrderListProps {
  state: OrderFilterState;
  query: ComponentProps<typeof DataList>['query'] & { partial: boolean };
  groups: OrderGroup[];
  /** For when no filter is set. */
  empty: EmptyStateProps;
  steps?: OrderSteps;
  /** Between the filters and the first order. */
  lead?: ReactNode;
}

function GroupHeading({ title, subtotals }: Omit<Heading, 'key'>) {
  return (
    <Row testID="order-group" align="flex-start" justify="space-between" wrap style={{ paddingTop: space.sm }}>
      <AppText variant="strong" weight="bold" role="heading" aria-level={2}>
        {title}
      </AppText>
      <Stack gap="none" align="flex-end" style={{ paddingTop: 2 }}>
        {subtotals.map((line) => (
          <AppText key={line} variant="small" color="secondary" figures>
            {line}
          </AppText>
        ))}
      </Stack>
    </Row>
  );
}

export function OrderList({ state, query, groups, empty, steps, lead }: OrderListProps) {
  const { t } = useTranslation('orders');
  const columns = useIsWide() ? 2 : 1;
  const rows = useMemo(() => groups.flatMap(({ orders, ...heading }): ListRow[] => [heading, ...orders]), [groups]);
  const { side, partnerId, productId } = state.filters;

  const noMatch: EmptyStateProps = {
    icon: 'search-off',
    title: t('empty.noMatch'),
    message: t('empty.noMatchHint'),
    action: { label: t('filter.clear'), variant: 'outline', onPress: state.clear },
  };
  return (
    <DataList
      grid
      anchored
      subject={`${partnerId} ${productId}`}
      query={query}
      items={rows}
      // A step moves an order to another group, and the list must not follow it there.
      keyOf={(row) => (isHeading(row) ? row.key : `${row.id} ${row.status}`)}
      renderItem={(row) =>
        isHeading(row) ? (
          <GroupHeading title={row.title} subtotals={row.subtotals} />
        ) : (
          <OrderCard order={row} side={side} steps={steps} />
        )
      }
      header={
        <>
          <OrderFinder state={state} />
          {lead}
        </>
      }
      footer={query.partial && <Notice tone="neutral" icon="cloud-off" message={t('partialCopy')} />}
      empty={isNarrowed(state.filters) ? noMatch : empty}
      listProps={{
        getItemType: (row) => (isHeading(row) ? 'heading' : 'order'),
        overrideItemLayout: (layout, row) => void (layout.span = isHeading(row) ? columns : 1),
      }}
    />
  );
}

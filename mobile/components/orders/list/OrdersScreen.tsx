import type { Side } from '@fruit/domain/accounts/roles';
import { awaits } from '@fruit/domain/orders/history-agenda';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '@/components/documents/ExportButton';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useOrderFilters } from '@/hooks/orders/useOrderFilters';
import { space } from '@/styles/tokens';
import { FinishedOrders } from './FinishedOrders';
import { OpenOrders } from './OpenOrders';

export function OrdersScreen({ side }: { side: Side }) {
  const { t } = useTranslation(['orders', 'common']);
  const state = useOrderFilters(side);
  const open = useOpenOrders(side);
  const { tab } = state.filters;
  const awaitingMe = open.orders?.filter((order) => awaits(side, order)).length;
  // A new element would draw the header and the tab bar again with every answer of the server.
  const actions = useMemo(() => <ExportButton filter={state.filters} />, [state.filters]);
  return (
    <Screen scroll={false} title={t('common:tabs.orders')} actions={actions}>
      <View style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
        <Segmented
          label={t('common:tabs.orders')}
          options={[
            { value: 'open', label: t('tab.open'), count: awaitingMe },
            { value: 'finished', label: t('tab.finished') },
          ]}
          value={tab}
          onChange={state.showTab}
        />
      </View>
      {tab === 'open' ? <OpenOrders state={state} open={open} /> : <FinishedOrders state={state} />}
    </Screen>
  );
}

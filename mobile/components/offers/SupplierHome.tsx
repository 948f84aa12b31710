import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ThreadList } from '@/components/negotiations/ThreadList';
import { IncomingOrders } from '@/components/orders/IncomingOrders';
import { WaitingPartners } from '@/components/partners/WaitingPartners';
import { TenderList } from '@/components/tenders/TenderList';
import { useAwaitingProposalCount } from '@/hooks/negotiations/useThreads';
import { useOwnOffers } from '@/hooks/offers/useOwnOffers';
import { useIncomingOrders } from '@/hooks/orders/useIncomingOrders';
import { useCompany } from '@/hooks/session';
import { useOfflineStart } from '@/hooks/shell/useOfflineStart';
import { useAwaitingTenderCount } from '@/hooks/tenders/useTenders';
import { HomeTabs } from './HomeTabs';
import { MyOffers } from './MyOffers';

/** `?list=` names the list that shows. */
export function SupplierHome() {
  const { t } = useTranslation('offers');
  const { list } = useLocalSearchParams<{ list?: string }>();
  const offers = useOwnOffers().data;
  useOfflineStart(offers !== undefined);
  const tabs = [
    { name: 'offers', label: t('home.offers'), count: offers?.length, content: <MyOffers /> },
    {
      name: 'orders',
      label: t('home.orders'),
      count: useIncomingOrders().count,
      needsAnswer: true,
      content: <IncomingOrders />,
    },
    {
      name: 'negotiations',
      label: t('home.negotiations'),
      count: useAwaitingProposalCount('supplier'),
      needsAnswer: true,
      content: <ThreadList side="supplier" />,
    },
    {
      name: 'tenders',
      label: t('home.tenders'),
      count: useAwaitingTenderCount(),
      needsAnswer: true,
      content: <TenderList side="supplier" />,
    },
  ] as const;
  const current = tabs.find(({ name }) => name === list) ?? tabs[0];
  return (
    <Screen title={useCompany().name} scroll={false} banner={<WaitingPartners />}>
      <HomeTabs tabs={tabs} current={current.name} onChange={(name) => router.setParams({ list: name })} />
      {current.content}
    </Screen>
  );
}

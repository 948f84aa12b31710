import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useCompany } from '@/hooks/session';
import { useTender } from '@/hooks/tenders/useTender';
import { BuyerPanel } from './BuyerPanel';
import { SupplierPanel } from './SupplierPanel';
import { TenderFacts } from './TenderFacts';

export function TenderScreen({ id }: { id: string }) {
  const { t } = useTranslation('tenders');
  const query = useTender(id);
  const isBuyer = useCompany().id === query.data?.buyerCompanyId;
  return (
    <Screen title={t('one')} banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}>
      <QueryState query={query}>
        {(tender) => (
          <>
            <TenderFacts tender={tender} isBuyer={isBuyer} />
            {isBuyer ? <BuyerPanel tender={tender} /> : <SupplierPanel tender={tender} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

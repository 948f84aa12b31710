import { bidInputUpTo } from '@fruit/domain/tenders/input';
import type { Tender } from '@fruit/domain/tenders/schema';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { submitBid } from '@/services/tenders';
import { showToast } from '@/stores/toast';
import { toInputText } from '@/utils/numbers';
import { refreshTenders, showTender } from './tender-cache';

/** Starts from the supplier's earlier bid, if there is one. */
export function useBidForm(tender: Tender, onSent: () => void) {
  const { t } = useTranslation('tenders');
  const [earlier] = tender.bids;
  return useApiForm({
    schema: bidInputUpTo(tender.packages),
    defaultValues: {
      pricePerPackage: toInputText(earlier?.pricePerPackage, 2),
      packages: toInputText(earlier?.packages ?? tender.packages),
      note: earlier?.note ?? '',
    },
    numbers: ['pricePerPackage', 'packages'],
    submit: (input) => submitBid(tender.id, input),
    onSuccess: (bid) => {
      showTender({ ...tender, bids: [bid] });
      showToast(t('bid.sent'));
      onSent();
    },
    onError: refreshTenders,
  });
}

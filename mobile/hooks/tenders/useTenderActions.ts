import type { Bid, Tender } from '@fruit/domain/tenders/schema';
import { awardDeliveryDate } from '@fruit/domain/tenders/status';
import { useTranslation } from 'react-i18next';
import { dealWords } from '@/hooks/negotiations/deal-text';
import { useToday } from '@/hooks/orders/useToday';
import { useAction } from '@/hooks/useAction';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { awardBid, changeTender } from '@/services/tenders';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { formatDate } from '@/utils/dates';
import { refreshTenders, showTender } from './tender-cache';

/** What a buyer does to a tender. Both are final, so both ask first. */
export function useTenderActions(tender: Tender) {
  const { t } = useTranslation('tenders');
  const today = useToday();
  const { keyFor } = useIdempotencyKey();
  const cancelling = useAction(
    () => changeTender(tender.id, { status: 'cancelled' }).finally(refreshTenders),
    showTender,
  );
  const awarding = useAction(
    (bid: Bid) => awardBid(bid, keyFor(bid.id)).finally(refreshTenders),
    (awarded) => {
      showTender(awarded);
      showToast(t('award.done'));
    },
  );

  async function award(bid: Bid) {
    const date = formatDate(awardDeliveryDate(tender.deliveryFrom, today), 'weekday');
    const message = [
      t('award.message', { supplier: bid.supplierName, ...dealWords({ ...tender, ...bid }) }),
      t(today > tender.deliveryTo ? 'award.afterWindow' : 'award.delivery', { date }),
    ].join('\n\n');
    if (await confirm({ title: t('award.title'), message, confirmLabel: t('award.confirm') })) awarding.mutate(bid);
  }

  async function cancel() {
    const message = t(tender.status === 'draft' ? 'cancel.draftMessage' : 'cancel.message');
    const question = {
      title: t('cancel.title'),
      message,
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      danger: true,
    };
    if (await confirm(question)) cancelling.mutate();
  }

  return {
    award,
    cancel,
    awardingId: awarding.isPending ? awarding.variables.id : undefined,
    isCancelling: cancelling.isPending,
  };
}

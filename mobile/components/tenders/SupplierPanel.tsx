import type { Tender } from '@fruit/domain/tenders/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCanAct } from '@/hooks/session';
import { issueText } from '@/utils/issues';
import { BidCard } from './BidCard';
import { BidForm } from './BidForm';

/** The supplier's own bid, or the form for it. */
export function SupplierPanel({ tender }: { tender: Tender }) {
  const { t } = useTranslation('tenders');
  const [isChanging, setChanging] = useState(false);
  const isOpen = tender.status === 'open';
  const mayBid = useCanAct('supplier') && isOpen;
  const [bid] = tender.bids;
  const change = mayBid && (
    <Button compact variant="outline" icon="edit" label={t('bid.change')} onPress={() => setChanging(true)} />
  );
  return (
    <Section title={t('bid.own')} gap="md" hint={isOpen ? t(mayBid ? 'bid.private' : 'bid.otherSide') : undefined}>
      {!isOpen && !tender.orderId && (
        <Notice tone="warning" icon="lock" message={issueText({ code: 'tender_closed' })} />
      )}
      {mayBid && (isChanging || !bid) ? (
        <BidForm tender={tender} onSent={() => setChanging(false)} onCancel={bid && (() => setChanging(false))} />
      ) : (
        bid && <BidCard tender={tender} bid={bid} action={change} />
      )}
    </Section>
  );
}

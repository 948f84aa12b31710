import type { Tender } from '@fruit/domain/tenders/schema';
import { isAwardable, isSettled } from '@fruit/domain/tenders/status';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCanAct } from '@/hooks/session';
import { useTenderActions } from '@/hooks/tenders/useTenderActions';
import { useOnline } from '@/stores/connection';
import { BidCard } from './BidCard';

/** The bids, and what the buyer can do next. */
export function BuyerPanel({ tender }: { tender: Tender }) {
  const { t } = useTranslation('tenders');
  const mayAct = useCanAct('buyer');
  const { award, cancel, awardingId, isCancelling } = useTenderActions(tender);
  const disabled = !useOnline() || awardingId !== undefined || isCancelling;
  const { status, bids } = tender;
  const mayAward = mayAct && isAwardable(status);
  return (
    <>
      {status === 'draft' ? (
        <>
          <Notice message={t('draftNotice')} />
          {mayAct && (
            <Button icon="edit" label={t('editAndLaunch')} onPress={() => router.push(`/tenders/edit/${tender.id}`)} />
          )}
        </>
      ) : (
        <Section
          title={t('bids')}
          gap="md"
          hint={bids.length === 0 ? t(status === 'open' ? 'noBidsYet' : 'noBids') : undefined}
        >
          {bids.map((bid) => (
            <BidCard
              key={bid.id}
              tender={tender}
              bid={bid}
              action={
                mayAward && (
                  <Button
                    compact
                    icon="gavel"
                    label={t('award.action')}
                    busy={awardingId === bid.id}
                    disabled={disabled}
                    onPress={() => award(bid)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
      {mayAct && !isSettled(status) && (
        <Button
          variant="dangerOutline"
          label={t('cancel.action')}
          busy={isCancelling}
          disabled={disabled}
          onPress={cancel}
        />
      )}
    </>
  );
}

import type { Bid, Tender } from '@fruit/domain/tenders/schema';
import { isAwardable } from '@fruit/domain/tenders/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DealRows } from '@/components/negotiations/DealRows';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { formatDateTime } from '@/utils/dates';
import { BidTerms } from './BidTerms';

interface BidCardProps {
  tender: Tender;
  bid: Bid;
  action?: ReactNode;
}

export function BidCard({ tender, bid, action }: BidCardProps) {
  const { t } = useTranslation('tenders');
  const isAwarded = bid.id === tender.awardedBidId;
  const isLowest = tender.bids.length > 1 && bid.pricePerPackage === tender.bids[0]?.pricePerPackage;
  return (
    <Card
      testID="bid"
      title={bid.supplierName}
      subtitle={formatDateTime(bid.submittedAt)}
      highlighted={isAwarded}
      badge={
        isAwarded ? (
          <Badge tone="success" icon="check" label={t('bid.awarded')} />
        ) : (
          isLowest && <Badge tone="accent" label={t('bid.lowest')} />
        )
      }
      footer={action}
    >
      <DealRows deal={{ ...tender, ...bid }} />
      {isAwardable(tender.status) && <BidTerms supplierId={bid.supplierCompanyId} />}
      {bid.note !== '' && <IconRow icon="notes" text={bid.note} />}
    </Card>
  );
}

import type { Tender } from '@fruit/domain/tenders/schema';
import type { TenderStatus } from '@fruit/domain/tenders/status';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/styles/theme';

const TONES: Record<TenderStatus | 'lost', Tone> = {
  draft: 'neutral',
  open: 'info',
  closed: 'warning',
  awarded: 'success',
  lost: 'neutral',
  cancelled: 'danger',
};

export function TenderBadge({ tender }: { tender: Tender }) {
  const { t } = useTranslation('tenders');
  // Only the buyer and the winner are told which bid was awarded.
  const state = tender.status === 'awarded' && tender.awardedBidId === null ? 'lost' : tender.status;
  return <Badge testID="tender-status" tone={TONES[state]} label={t(`status.${state}`)} />;
}

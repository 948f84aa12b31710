import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/styles/theme';
import type { OfferStanding } from '@/utils/own-offers';

const TONES: Record<OfferStanding, Tone> = {
  live: 'success',
  expired: 'warning',
  soldOut: 'danger',
  paused: 'neutral',
  draft: 'info',
};

export function StandingBadge({ standing }: { standing: OfferStanding }) {
  const { t } = useTranslation('offers');
  return <Badge label={t(`standing.${standing}`)} tone={TONES[standing]} />;
}

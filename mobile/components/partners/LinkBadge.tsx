import { otherSide } from '@fruit/domain/accounts/roles';
import { standingOf, type LinkStanding } from '@fruit/domain/partners/link-status';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/styles/theme';

const TONES: Record<LinkStanding, Tone> = {
  active: 'success',
  incoming: 'warning',
  sent: 'info',
  declined: 'danger',
  ended: 'neutral',
};

interface LinkBadgeProps {
  link: Pick<PartnerLink, 'side' | 'status' | 'requestedSide'>;
  /** Names the partner's side beside the standing. An active link shows that side alone. */
  full?: boolean;
}

export function LinkBadge({ link, full }: LinkBadgeProps) {
  const { t } = useTranslation('partners');
  const standing = standingOf(link, link.side);
  const partnerAs = t(`partnerAs.${otherSide(link.side)}`);
  if (standing === 'active') return <Badge tone={TONES.active} icon="link" label={partnerAs} />;
  const label = t(`standing.${standing}`);
  return <Badge tone={TONES[standing]} label={full ? `${partnerAs} · ${label}` : label} />;
}

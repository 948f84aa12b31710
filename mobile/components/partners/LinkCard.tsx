import { otherSide } from '@fruit/domain/accounts/roles';
import { standingOf } from '@fruit/domain/partners/link-status';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { useTranslation } from 'react-i18next';
import { IconRow } from '@/components/ui/IconRow';
import { useIsAdmin } from '@/hooks/session';
import { formatDate, formatRelative } from '@/utils/dates';
import { CompanyCard } from './CompanyCard';
import { LinkBadge } from './LinkBadge';
import { LinkButtons } from './LinkButtons';
import { openPartner } from './paths';

interface LinkCardProps {
  link: PartnerLink;
  /** On the partner's own page, which the card otherwise opens. */
  isHeading?: boolean;
}

export function LinkCard({ link, isHeading }: LinkCardProps) {
  const { t } = useTranslation('partners');
  const isAdmin = useIsAdmin();
  const { partner, side, message } = link;
  const standing = standingOf(link, side);
  const isRequest = link.status === 'requested';
  return (
    <CompanyCard
      company={partner}
      showVat={isRequest || isHeading}
      badge={<LinkBadge link={link} />}
      onPress={isHeading ? undefined : () => openPartner(partner.id, side)}
      footer={isAdmin && standing !== 'active' && <LinkButtons key={link.id} link={link} />}
    >
      {isRequest && (
        <IconRow
          icon="handshake"
          text={`${t(`link.${standing === 'sent' ? 'youAsked' : 'wantsTo'}.${side}`)} · ${formatRelative(link.updatedAt)}`}
        />
      )}
      {isRequest && message !== null && <IconRow icon="chat" text={message} />}
      {standing === 'incoming' && side === 'supplier' && isAdmin && !isHeading && (
        <IconRow icon="tune" color="secondary" text={t('link.termsFirst')} />
      )}
      {(standing === 'declined' || standing === 'ended') && (
        <IconRow icon="history" text={`${t(`partnerAs.${otherSide(side)}`)} · ${formatDate(link.updatedAt)}`} />
      )}
      {isHeading && partner.address !== '' && <IconRow icon="place" text={partner.address} />}
      {standing === 'active' && link.linkedAt !== null && (
        <IconRow icon="event" text={`${t('link.since')} ${formatDate(link.linkedAt)}`} />
      )}
    </CompanyCard>
  );
}

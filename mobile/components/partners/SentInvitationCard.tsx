import type { SentInvitation } from '@fruit/domain/partners/invitations';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useSentInvitationActions } from '@/hooks/partners/useInvitations';
import { useIsAdmin } from '@/hooks/session';
import { useOnline } from '@/stores/connection';
import type { Tone } from '@/styles/theme';
import { formatDate } from '@/utils/dates';
import { formatAdjustment } from './adjustment';

const TONES: Record<SentInvitation['status'], Tone> = {
  pending: 'info',
  expired: 'warning',
  accepted: 'success',
  declined: 'danger',
  revoked: 'neutral',
};

/** Low enough for a list of two hundred. */
export function SentInvitationCard({ invitation }: { invitation: SentInvitation }) {
  const { t } = useTranslation('partners');
  const isAdmin = useIsAdmin();
  const disabled = !useOnline();
  const { resend, revoke } = useSentInvitationActions(invitation);
  const { email, as, status, sentAt, priceAdjustmentPercent: percent } = invitation;
  return (
    <Card testID="sent-invitation">
      <Row align="flex-start">
        <AppText variant="label" grow style={{ minWidth: 0 }}>
          {email}
        </AppText>
        {percent ? <Badge tone="accent" icon="sell" label={formatAdjustment(percent)} /> : null}
        <Badge tone={TONES[status]} label={t(`invitation.status.${status}`)} />
      </Row>
      <Row gap="none">
        <AppText variant="small" color="secondary" grow>
          {`${t(`partnerAs.${as}`)}\n${t('invitation.sentOn', { date: formatDate(sentAt, 'short') })}`}
        </AppText>
        {isAdmin && (
          <>
            <Button
              variant="text"
              compact
              label={t('invitation.resend')}
              disabled={disabled}
              busy={resend.isPending}
              onPress={resend.mutate}
            />
            <IconButton
              icon="delete"
              tone="danger"
              label={t('invitation.revoke')}
              disabled={disabled}
              busy={revoke.isPending}
              onPress={revoke.mutate}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

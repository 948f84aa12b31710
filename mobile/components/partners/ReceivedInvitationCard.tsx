import type { OpenInvitation } from '@fruit/domain/partners/invitations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { useInvitationAnswers, usePricedAcceptance } from '@/hooks/partners/useInvitations';
import { useMember } from '@/hooks/session';
import { useOnline } from '@/stores/connection';
import { formatDate } from '@/utils/dates';
import { AdjustmentField } from './AdjustmentField';
import { CompanyCard } from './CompanyCard';

interface InvitationProps {
  invitation: OpenInvitation;
  isLast: boolean;
}

export function ReceivedInvitationCard({ invitation, isLast }: InvitationProps) {
  const { t } = useTranslation(['partners', 'common']);
  const { email, role } = useMember();
  const { accept, decline } = useInvitationAnswers(invitation, isLast);
  const [pricing, setPricing] = useState(false);
  const disabled = !useOnline() || accept.isPending || decline.isPending;
  const answers = (
    <>
      <Button
        compact
        flex={1}
        variant="secondary"
        label={t('common:actions.decline')}
        disabled={disabled}
        busy={decline.isPending}
        onPress={decline.mutate}
      />
      <Button
        compact
        flex={2}
        label={t('common:actions.accept')}
        disabled={disabled}
        busy={accept.isPending}
        onPress={accept.mutate}
      />
    </>
  );
  return (
    <CompanyCard
      company={invitation.company}
      showVat
      highlighted
      badge={<Badge tone="warning" label={t('invitation.badge')} />}
      footer={role === 'admin' && answers}
    >
      <IconRow icon="handshake" text={t(`invitation.invites.${invitation.as}`)} />
      {invitation.email !== email && <IconRow icon="mail" text={t('invitation.sentTo', { email: invitation.email })} />}
      <IconRow icon="schedule" text={t('invitation.until', { date: formatDate(invitation.expiresAt) })} />
      {role !== 'admin' && <IconRow icon="info" text={t('invitation.askAdmin')} />}
      {role === 'admin' && invitation.as === 'supplier' && (
        <Button
          compact
          variant="text"
          icon="sell"
          label={t('invitation.pricesFirst')}
          disabled={disabled}
          onPress={() => setPricing(true)}
        />
      )}
      {pricing && <PricesDialog invitation={invitation} isLast={isLast} onClose={() => setPricing(false)} />}
    </CompanyCard>
  );
}

function PricesDialog({ invitation, isLast, onClose }: InvitationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = usePricedAcceptance(invitation, isLast);
  return (
    <FormDialog title={invitation.company.name} form={form} submitLabel={t('actions.accept')} onClose={onClose}>
      <AdjustmentField control={form.control} />
    </FormDialog>
  );
}

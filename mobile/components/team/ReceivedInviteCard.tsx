import type { Invite } from '@fruit/domain/accounts/team';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Row } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { acceptInvite, declineInvite } from '@/services/team';
import { useSession } from '@/stores/session';
import { RoleBadge } from './RoleBadge';

/** A person belongs to one company, so a member can only decline. */
export function ReceivedInviteCard({ invite: { id, companyName, role } }: { invite: Invite }) {
  const { t } = useTranslation(['team', 'common']);
  const mayJoin = useSession((session) => !session.company);
  const accept = useAction(() => acceptInvite(id));
  const decline = useAction(() => declineInvite(id));
  return (
    <Card title={companyName} badge={<RoleBadge role={role} />}>
      <IconRow icon="badge" text={t(mayJoin ? `roleHints.${role}` : 'invitedElsewhere')} />
      <Row gap="md" align="stretch">
        <Button
          flex={1}
          variant="secondary"
          label={t('common:actions.decline')}
          busy={decline.isPending}
          onPress={decline.mutate}
        />
        {mayJoin && <Button flex={2} label={t('join.accept')} busy={accept.isPending} onPress={accept.mutate} />}
      </Row>
    </Card>
  );
}

import type { Invite, Member } from '@fruit/domain/accounts/team';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Stack } from '@/components/ui/Stack';
import { useIsAdmin } from '@/hooks/session';
import { useRemoval, useRevokeInvite, useTeam } from '@/hooks/team/useTeam';
import { useSession } from '@/stores/session';
import { formatDate } from '@/utils/dates';
import { ReceivedInviteCard } from './ReceivedInviteCard';
import { RoleBadge } from './RoleBadge';
import { InviteDialog, RoleDialog } from './TeamDialogs';

export function TeamScreen() {
  const { t } = useTranslation('team');
  const team = useTeam();
  const isAdmin = useIsAdmin();
  const received = useSession((session) => session.invites);
  const [inviting, setInviting] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={isAdmin && <Button icon="person-add" label={t('invite')} onPress={() => setInviting(true)} />}
    >
      <QueryState query={team}>
        {({ members, invites }) => (
          <>
            <Stack>
              {members.map((member) => (
                <MemberCard key={member.uid} member={member} />
              ))}
            </Stack>
            {invites.length > 0 && (
              <Section title={t('invites')} gap="md">
                {invites.map((invite) => (
                  <InviteCard key={invite.id} invite={invite} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
      {received.length > 0 && (
        <Section title={t('received')} gap="md">
          {received.map((invite) => (
            <ReceivedInviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function MemberCard({ member }: { member: Member }) {
  const { t } = useTranslation('team');
  const isAdmin = useIsAdmin();
  const removal = useRemoval(member);
  const [editing, setEditing] = useState(false);
  const actions = (isAdmin || removal.isSelf) && (
    <>
      {isAdmin && <Button compact variant="text" label={t('changeRole')} onPress={() => setEditing(true)} />}
      <Button compact variant="dangerOutline" label={removal.label} busy={removal.busy} onPress={removal.ask} />
    </>
  );
  return (
    <Card
      testID="member"
      title={removal.isSelf ? t('you', { name: member.displayName }) : member.displayName}
      badge={<RoleBadge role={member.role} />}
      footer={actions}
    >
      <IconRow icon="mail" text={member.email} />
      {editing && <RoleDialog member={member} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation('team');
  const isAdmin = useIsAdmin();
  const revoke = useRevokeInvite();
  const actions = isAdmin && (
    <Button
      compact
      variant="text"
      label={t('revoke')}
      busy={revoke.isPending}
      onPress={() => revoke.mutate(invite.id)}
    />
  );
  return (
    <Card testID="invite" title={invite.email} badge={<RoleBadge role={invite.role} />} footer={actions}>
      <IconRow icon="schedule" text={t('invitedOn', { date: formatDate(invite.createdAt) })} />
    </Card>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignedInAs } from '@/components/auth/SignedInAs';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { useAction } from '@/hooks/useAction';
import { acceptInvite } from '@/services/team';
import { useSession } from '@/stores/session';
import { RoleBadge } from './RoleBadge';

export function JoinScreen() {
  const { t } = useTranslation('team');
  const invites = useSession((session) => session.invites);
  const accept = useAction(acceptInvite);

  return (
    <Screen title={t('join.title')}>
      <AppText color="secondary">{t(invites.length > 0 ? 'join.intro' : 'join.none')}</AppText>
      {invites.map(({ id, companyName, role }) => (
        <Card key={id} title={companyName} badge={<RoleBadge role={role} />}>
          <IconRow icon="badge" text={t(`roleHints.${role}`)} />
          <Button
            label={t('join.accept')}
            busy={accept.isPending && accept.variables === id}
            onPress={() => accept.mutate(id)}
          />
        </Card>
      ))}
      <Button variant="outline" label={t('join.setUpInstead')} onPress={() => router.replace('/setup')} />
      <SignedInAs />
    </Screen>
  );
}

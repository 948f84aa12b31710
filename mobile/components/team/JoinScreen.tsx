import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignedInAs } from '@/components/auth/SignedInAs';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/stores/session';
import { ReceivedInviteCard } from './ReceivedInviteCard';

export function JoinScreen() {
  const { t } = useTranslation('team');
  const invites = useSession((session) => session.invites);

  return (
    <Screen title={t('join.title')}>
      <AppText color="secondary">{t(invites.length > 0 ? 'join.intro' : 'join.none')}</AppText>
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.id} invite={invite} />
      ))}
      <Button
        variant={invites.length > 0 ? 'outline' : 'primary'}
        label={t('join.setUpInstead')}
        onPress={() => router.replace('/setup')}
      />
      <SignedInAs />
    </Screen>
  );
}

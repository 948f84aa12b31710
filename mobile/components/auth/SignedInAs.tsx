import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { signOut } from '@/services/account';
import { useSession } from '@/stores/session';

/** The way out for a newcomer who signed in with the wrong address. */
export function SignedInAs() {
  const { t } = useTranslation('auth');
  const email = useSession((session) => session.email);
  return (
    <Stack gap="none" align="center">
      <AppText variant="small" color="secondary" align="center">
        {t('signedInAs', { email })}
      </AppText>
      <Button variant="text" label={t('signOut')} onPress={signOut} />
    </Stack>
  );
}

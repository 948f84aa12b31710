import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useWaiting } from '@/hooks/partners/useInvitations';
import { useMember } from '@/hooks/session';

/** A banner for as long as a request or an invitation waits for this member. */
export function WaitingPartners() {
  const { t } = useTranslation('partners');
  const { email, role } = useMember();
  const { requests, invitations } = useWaiting();
  const companies =
    role === 'admin'
      ? [...invitations.map(({ company }) => company), ...requests.map(({ partner }) => partner)]
      : invitations.filter((invitation) => invitation.email === email).map(({ company }) => company);
  const count = new Set(companies.map(({ id }) => id)).size;
  if (count === 0) return null;
  return (
    <Notice
      banner
      tone="accent"
      icon="handshake"
      message={t('waiting.message', { count, name: companies[0]?.name })}
      action={{ label: t('waiting.action'), onPress: () => router.push('/partners?tab=incoming') }}
    />
  );
}

import type { Side } from '@fruit/domain/accounts/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useAwaited } from '@/hooks/partners/useInvitations';

/** Says whose answer the company is waiting for, so that an empty list does not look as if nothing had been sent. */
export function AwaitedPartners({ side }: { side: Side }) {
  const { t } = useTranslation('partners');
  const { names, tab } = useAwaited(side);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="schedule"
      message={t(`awaited.${side}`, { count: names.length, name: names[0] })}
      action={{ label: t('awaited.action'), onPress: () => router.push(`/partners?tab=${tab}`) }}
    />
  );
}

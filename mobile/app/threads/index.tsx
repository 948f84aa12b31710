import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ThreadList } from '@/components/negotiations/ThreadList';
import { useSide } from '@/hooks/session';

export default function ThreadsRoute() {
  const { t } = useTranslation('negotiations');
  return (
    <Screen title={t('title')} scroll={false}>
      <ThreadList side={useSide()} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { Screen } from '@/components/layout/Screen';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen headerless>
      <EmptyState
        icon="link-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

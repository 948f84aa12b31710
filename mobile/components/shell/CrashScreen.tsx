import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/data/EmptyState';
import { Stack } from '@/components/ui/Stack';
import { useTheme } from '@/styles/theme';

export function CrashScreen({ retry }: { retry: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // On the web the usual cause is a part of the app that failed to load, and React remembers that until a reload.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <Stack grow justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: tryAgain }}
      />
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useRefresh } from '@/hooks/kit/useRefresh';

/** For a screen's header. A browser has no pull to refresh; a phone does, so there this draws nothing. */
export function RefreshButton({ onRefresh }: { onRefresh: () => unknown }) {
  const { t } = useTranslation('kit');
  const { refreshing, refresh } = useRefresh(onRefresh);
  return Platform.OS === 'web' ? (
    <IconButton icon="refresh" label={t('refresh')} busy={refreshing} onPress={refresh} />
  ) : null;
}

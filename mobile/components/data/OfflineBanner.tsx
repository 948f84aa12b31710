import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/stores/connection';
import { formatDate, formatTime } from '@/utils/dates';

/** An hour alone would pass yesterday's prices off as today's. */
function formatAge(moment: number): string {
  const day = formatDate(moment, 'short');
  return formatDate(moment) === formatDate(Date.now()) ? formatTime(moment) : `${formatTime(moment)}, ${day}`;
}

/** "Offline · Last updated hh:mm". Draws nothing while online. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number | null }) {
  const { t } = useTranslation('kit');
  if (useOnline()) return null;
  const message = updatedAt ? `${t('offline')} · ${t('lastUpdated', { time: formatAge(updatedAt) })}` : t('offline');
  return <Notice banner tone="warning" icon="cloud-off" message={message} testID="offline-banner" />;
}

import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/data/Loading';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import type { Progress } from '@/services/files/types';
import { formatPercent } from '@/utils/numbers';

/** How far along a download is, or a spinner until its size is known. */
export function DownloadProgress({ progress: { received, total } }: { progress: Progress }) {
  const { t } = useTranslation('documents');
  if (total === null) return <Loading small />;
  return (
    <Stack gap="xs">
      <ProgressBar value={received / total} label={t('progress.label')} />
      <AppText variant="small" color="secondary" figures>
        {t('progress.share', { percent: formatPercent(Math.floor((100 * received) / total)) })}
      </AppText>
    </Stack>
  );
}

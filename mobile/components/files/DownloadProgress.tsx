import { MEGABYTE } from '@fruit/domain/files';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import type { Progress } from '@/services/files/types';
import { formatNumber } from '@/utils/numbers';

const megabytes = (bytes: number) => formatNumber(Math.max(0.1, bytes / MEGABYTE), 1);

/** A bar where the size is known, and in any case how much has arrived. */
export function DownloadProgress({ progress: { received, total } }: { progress: Progress }) {
  const { t } = useTranslation('documents');
  const sizes = { received: megabytes(received), total: megabytes(total ?? 0) };
  return (
    <Stack gap="xs">
      {total !== null && <ProgressBar value={received / total} label={t('progress.label')} />}
      <AppText variant="small" color="secondary" figures>
        {received === 0 ? t('progress.waiting') : t(total === null ? 'progress.received' : 'progress.ofTotal', sizes)}
      </AppText>
    </Stack>
  );
}

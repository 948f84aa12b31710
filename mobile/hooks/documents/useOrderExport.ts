import { MIME_TYPES, type SpreadsheetFormat } from '@fruit/domain/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/hooks/files/useDownload';
import { currentLanguage } from '@/locales/i18n';
import { errorMessage } from '@/services/api-error';
import { device } from '@/services/files/device';
import { download } from '@/services/files/download';
import type { Query } from '@/services/http';

export function useOrderExport(filter: Query, onDone: () => void) {
  const { t } = useTranslation('documents');
  const [failure, setFailure] = useState<string>();
  const { run, progress, cancel } = useDownload((error) => setFailure(errorMessage(error)));

  const start = (format: SpreadsheetFormat) =>
    run(async (options) => {
      setFailure(undefined);
      const title = [t('export.fileName'), filter.from, filter.to].filter(Boolean).join(' ');
      const query = { ...filter, format, language: currentLanguage() };
      const file = await download({ path: '/orders/export', query, title, mime: MIME_TYPES[format] }, options);
      // iOS shows the share sheet on top of the dialog, and would dismiss it with the dialog.
      await device.handOver(file);
      onDone();
    });

  return { start, progress, cancel, failure };
}

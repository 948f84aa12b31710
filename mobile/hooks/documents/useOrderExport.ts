import { MIME_TYPES, type SpreadsheetFormat } from '@fruit/domain/files';
import type { OrderFilters } from '@fruit/domain/orders/history';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/hooks/files/useDownload';
import { currentLanguage } from '@/locales/i18n';
import { errorMessage } from '@/services/api-error';
import { device } from '@/services/files/device';
import { download } from '@/services/files/download';
import type { Progress } from '@/services/files/types';
import { orderKeys } from '@/services/live-orders';
import { getExportSize } from '@/services/orders';

/** The size is an estimate, so the bar waits just short of its end until the file is whole. */
const towards = (estimate: number, { received }: Progress): Progress => ({
  received,
  total: Math.max(estimate, received / 0.99),
});

export function useOrderExport(filter: OrderFilters, onDone: () => void) {
  const { t } = useTranslation('documents');
  const [failure, setFailure] = useState<string>();
  const [chosen, setChosen] = useState<SpreadsheetFormat>('csv');
  const { data: size } = useQuery({
    queryKey: orderKeys.exportSize(filter),
    queryFn: ({ signal }) => getExportSize(filter, signal),
    gcTime: 0,
  });
  const { run, progress, cancel } = useDownload((error) => setFailure(errorMessage(error)));

  const start = (format: SpreadsheetFormat) =>
    run(async (options) => {
      setFailure(undefined);
      setChosen(format);
      const title = [t('export.fileName'), filter.from, filter.to].filter(Boolean).join(' ');
      const query = { ...filter, format, language: currentLanguage() };
      const file = await download({ path: '/orders/export', query, title, mime: MIME_TYPES[format] }, options);
      // iOS shows the share sheet on top of the dialog, and would dismiss it with the dialog.
      await device.handOver(file);
      onDone();
    });

  return {
    orders: size?.orders,
    start,
    progress: progress && size ? towards(size.bytes[chosen], progress) : progress,
    cancel,
    failure,
  };
}

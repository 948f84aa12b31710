import { MAX_XLSX_ORDERS } from '@fruit/domain/orders/documents';
import type { OrderFilters } from '@fruit/domain/orders/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/dialogs/Dialog';
import { DownloadProgress } from '@/components/files/DownloadProgress';
import { FormError } from '@/components/form/FormError';
import { MenuRow } from '@/components/layout/MenuRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { useOrderExport } from '@/hooks/documents/useOrderExport';
import { useOnline } from '@/stores/connection';

function ExportDialog({ filter, onClose }: { filter: OrderFilters; onClose: () => void }) {
  const { t } = useTranslation('documents');
  const { orders, start, progress, cancel, failure } = useOrderExport(filter, onClose);
  return (
    <Dialog
      visible
      title={orders === undefined ? t('export.title') : t('export.counted', { count: orders })}
      onClose={onClose}
      dismissable={!progress}
    >
      <AppText variant="small" color="secondary">
        {t('export.intro')}
      </AppText>
      {progress ? (
        <Stack>
          <DownloadProgress progress={progress} />
          <Button variant="secondary" icon="stop" label={t('export.stop')} onPress={cancel} />
        </Stack>
      ) : (
        <Stack gap="sm">
          <MenuRow
            icon="table-chart"
            label={t('export.xlsx')}
            detail={t('export.xlsxHint', { max: MAX_XLSX_ORDERS })}
            disabled={(orders ?? 0) > MAX_XLSX_ORDERS}
            onPress={() => void start('xlsx')}
          />
          <MenuRow
            icon="description"
            label={t('export.csv')}
            detail={t('export.csvHint')}
            onPress={() => void start('csv')}
          />
          <FormError message={failure} />
        </Stack>
      )}
    </Dialog>
  );
}

export function ExportButton({ filter }: { filter: OrderFilters }) {
  const { t } = useTranslation('documents');
  const [isOpen, setOpen] = useState(false);
  const online = useOnline();
  return (
    <>
      <IconButton icon="file-download" label={t('export.open')} disabled={!online} onPress={() => setOpen(true)} />
      {isOpen && <ExportDialog filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}

import { MAX_XLSX_ORDERS } from '@fruit/domain/orders/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/data/Loading';
import { Dialog } from '@/components/dialogs/Dialog';
import { DownloadProgress } from '@/components/files/DownloadProgress';
import { FormError } from '@/components/form/FormError';
import { MenuRow } from '@/components/layout/MenuRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { useOrderExport } from '@/hooks/documents/useOrderExport';
import type { Query } from '@/services/http';
import { useOnline } from '@/stores/connection';

interface ExportProps {
  /** The query of `GET /orders`. */
  filter: Query;
  /** How many orders it selects, where that is known. */
  orders?: number;
}

function ExportDialog({ filter, orders = 0, onClose }: ExportProps & { onClose: () => void }) {
  const { t } = useTranslation('documents');
  const { start, progress, cancel, failure } = useOrderExport(filter, onClose);
  return (
    <Dialog visible title={t('export.title')} onClose={onClose} dismissable={!progress}>
      <AppText variant="small" color="secondary">
        {t('export.intro')}
      </AppText>
      {progress ? (
        <Stack align="center">
          <Loading small />
          <DownloadProgress progress={progress} />
          <Button variant="secondary" icon="stop" label={t('export.stop')} onPress={cancel} />
        </Stack>
      ) : (
        <Stack gap="sm">
          <MenuRow
            icon="table-chart"
            label={t('export.xlsx')}
            detail={t('export.xlsxHint', { max: MAX_XLSX_ORDERS })}
            disabled={orders > MAX_XLSX_ORDERS}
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

export function ExportButton(props: ExportProps) {
  const { t } = useTranslation('documents');
  const [isOpen, setOpen] = useState(false);
  const online = useOnline();
  return (
    <>
      <IconButton icon="file-download" label={t('export.open')} disabled={!online} onPress={() => setOpen(true)} />
      {isOpen && <ExportDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

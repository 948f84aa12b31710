import type { SpreadsheetFormat } from '@fruit/domain/files';
import { COLUMNS_TO_CREATE, MAX_IMPORT_ROWS } from '@fruit/domain/imports/columns';
import { DEFAULT_VALIDITY_DAYS } from '@fruit/domain/offers/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '@/components/files/DownloadButton';
import { FormError } from '@/components/form/FormError';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Segmented } from '@/components/ui/Segmented';
import { Stack } from '@/components/ui/Stack';
import { columnLabel } from '@/hooks/imports/useChangeText';
import type { PriceListImport } from '@/hooks/imports/usePriceListImport';
import { priceListFile } from '@/services/price-lists';
import { useOnline } from '@/stores/connection';

const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
] as const;

export function ImportStart({ importing }: { importing: PriceListImport }) {
  const { t } = useTranslation('imports');
  const online = useOnline();
  const [format, setFormat] = useState<SpreadsheetFormat>('xlsx');
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <AppText>{t('intro')}</AppText>
        <Button
          icon="upload-file"
          label={t('choose')}
          busy={importing.isChecking}
          disabled={!online}
          onPress={importing.choose}
        />
        <AppText variant="caption" color="secondary" align="center">
          {t('limits', { rows: MAX_IMPORT_ROWS })}
        </AppText>
        <FormError message={importing.failure} />
      </Stack>
      <Section title={t('start.title')}>
        <Segmented label={t('start.format')} options={FORMATS} value={format} onChange={setFormat} />
        <DownloadButton label={t('start.export')} file={priceListFile('export', format, t('start.exportName'))} />
        <DownloadButton label={t('start.template')} file={priceListFile('template', format, t('start.templateName'))} />
      </Section>
      <Section title={t('rules.title')}>
        <IconRow icon="sell" text={t('rules.update')} />
        <IconRow
          icon="add-circle"
          text={t('rules.create', { columns: COLUMNS_TO_CREATE.map(columnLabel).join(', ') })}
        />
        <IconRow icon="update" text={t('rules.renew', { days: DEFAULT_VALIDITY_DAYS })} />
        <IconRow icon="translate" text={t('rules.languages')} />
      </Section>
    </Stack>
  );
}

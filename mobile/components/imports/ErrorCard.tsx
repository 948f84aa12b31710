import type { ImportError } from '@fruit/domain/imports/schema';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { columnLabel } from '@/hooks/imports/useChangeText';
import { issueText } from '@/utils/issues';

export function ErrorCard({ error }: { error: ImportError }) {
  const { t } = useTranslation('imports');
  const place = [t('row', { row: error.row }), error.column && columnLabel(error.column)].filter(Boolean).join(' · ');
  return (
    <Card testID="import-error" title={place} subtitle={error.value && t('quoted', { value: error.value })}>
      <IconRow icon="error" color="danger" text={issueText(error, error.message)} />
    </Card>
  );
}

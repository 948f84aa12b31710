import { useTranslation } from 'react-i18next';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import type { ImportPreview, PriceListImport } from '@/hooks/imports/usePriceListImport';
import { badRowCount, goodRowCount } from '@/utils/import-preview';
import { formatNumber } from '@/utils/numbers';

const MOST_LISTED = 12;
const listed = (items: (string | number)[]) =>
  items.slice(0, MOST_LISTED).join(', ') + (items.length > MOST_LISTED ? '…' : '');

export function PreviewSummary({ preview, importing }: { preview: ImportPreview; importing: PriceListImport }) {
  const { t } = useTranslation('imports');
  const { file, restock, result } = preview;
  const busy = importing.isChecking || importing.isWriting;
  const soldFrom = result.changes.filter(({ soldSince }) => soldSince).length;
  const jumps = result.changes.filter(({ priceJump }) => priceJump).length;
  const counts = (['created', 'updated', 'unchanged'] as const).map((name) => ({
    label: t(`counts.${name}`),
    value: formatNumber(result[name]),
    testID: `import-${name}`,
  }));

  return (
    <Stack gap="sm">
      <Row>
        <AppText variant="strong" numberOfLines={1} grow>
          {file.name}
        </AppText>
        <Button compact variant="text" label={t('chooseAnother')} disabled={busy} onPress={importing.choose} />
      </Row>
      {goodRowCount(result) === 0 ? (
        <Notice tone="danger" message={t('nothingUsable')} />
      ) : (
        <SummaryStrip items={counts} />
      )}
      {goodRowCount(result) > 0 && result.errors.length > 0 && (
        <Notice tone="danger" message={t('badRows', { count: badRowCount(result) })} />
      )}
      {jumps > 0 && <Notice tone="warning" message={t('jumps', { count: jumps })} />}
      {soldFrom > 0 && (
        <Notice tone="warning" icon="inventory-2" message={t('soldFrom', { count: soldFrom })}>
          <Checkbox label={t('restock')} checked={restock} disabled={busy} onChange={importing.setRestock} />
        </Notice>
      )}
      {(['columns', 'sheets', 'rows'] as const).map(
        (kind) =>
          result.ignored[kind].length > 0 && (
            <IconRow
              key={kind}
              icon="visibility-off"
              color="secondary"
              text={t(`ignored.${kind}`, { list: listed(result.ignored[kind]) })}
            />
          ),
      )}
    </Stack>
  );
}

import type { ImportColumn } from '@fruit/domain/imports/columns';
import { percentMove } from '@fruit/domain/imports/price-jump';
import type { ImportChange } from '@fruit/domain/imports/schema';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Row, Stack } from '@/components/ui/Stack';
import { columnLabel, useChangeText } from '@/hooks/imports/useChangeText';
import { useOfferLabels } from '@/hooks/offers/useOfferLabels';
import { formatPercent } from '@/utils/numbers';

/** The rest of a new offer is in its title, or is not worth a line. */
const SHOWN_WHEN_NEW: ImportColumn[] = ['origin', 'netWeightKg', 'pricePerPackage', 'availablePackages', 'validUntil'];

function ChangeBadge({ change }: { change: ImportChange }) {
  const { t } = useTranslation('imports');
  if (change.action === 'created') return <Badge tone="success" label={t('new')} />;
  const { from, to } = change.fields.find(({ column }) => column === 'pricePerPackage') ?? {};
  if (typeof from !== 'number' || typeof to !== 'number') return null;
  const label = formatPercent(percentMove(from, to), { signed: true });
  return change.priceJump ? <Badge tone="warning" icon="warning" label={label} /> : <Badge label={label} />;
}

export function ChangeCard({ change, restock }: { change: ImportChange; restock: boolean }) {
  const { t } = useTranslation('imports');
  const changeText = useChangeText(change);
  const { titleOf } = useOfferLabels();
  const { action, fields, soldSince, statusNote } = change;
  return (
    <Card
      testID="import-change"
      leading={<ProductIcon productId={change.productId} />}
      title={`${titleOf(change)} ${change.caliber}`}
      subtitle={[t('row', { row: change.row }), change.sku].filter(Boolean).join(' · ')}
      badge={<ChangeBadge change={change} />}
    >
      <Stack gap="xs">
        {fields
          .filter(({ column }) => action !== 'created' || SHOWN_WHEN_NEW.includes(column))
          .map((field) => (
            <Row key={field.column} align="flex-start">
              <AppText variant="small" color="secondary">
                {columnLabel(field.column)}
              </AppText>
              <AppText variant="label" align="right" grow>
                {changeText(field)}
              </AppText>
            </Row>
          ))}
        {change.priceJump && <IconRow icon="warning" color="warning" text={t('priceJump')} />}
        {soldSince && (
          <IconRow icon="inventory-2" color="warning" text={t(restock ? 'stockRaised' : 'stockKept', soldSince)} />
        )}
        {statusNote && <IconRow icon="info" text={t(`statusNotes.${statusNote}`)} />}
      </Stack>
    </Card>
  );
}

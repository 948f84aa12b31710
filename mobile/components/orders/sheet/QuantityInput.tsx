import type { Offer } from '@fruit/domain/offers/schema';
import { weightOf } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Segmented } from '@/components/ui/Segmented';
import { Row, Stack } from '@/components/ui/Stack';
import { QUANTITY_UNITS } from '@/hooks/orders/order-quantity';
import type { OrderSheetState } from '@/hooks/orders/useOrderSheet';
import { formatWeight, typedNumber } from '@/utils/numbers';
import { palletsText } from '../order-texts';

interface QuantityInputProps {
  offer: Offer;
  quantity: OrderSheetState['quantity'];
  disabled: boolean;
}

export function QuantityInput({ offer, quantity, disabled }: QuantityInputProps) {
  const { t } = useTranslation(['orders', 'common']);
  const { value, onChange, onFocus, error, unit, setUnit, packages } = quantity;
  const typed = typedNumber(value) ?? 0;
  const equivalent =
    packages !== undefined &&
    dotted(
      unit === 'pallet' ? t('common:packages', { count: packages }) : palletsText(packages / offer.packagesPerPallet),
      formatWeight(weightOf(packages, offer.netWeightKg)),
    );
  return (
    <FieldFrame required label={t('quantity')} error={error}>
      <Stack gap="sm">
        <Segmented
          label={t('sheet.unit')}
          options={QUANTITY_UNITS.map((each) => ({ value: each, label: t(`sheet.units.${each}`) }))}
          value={unit}
          onChange={(next) => disabled || setUnit(next)}
        />
        <Row>
          <IconButton
            icon="remove"
            tone="accent"
            label={t('sheet.less')}
            disabled={disabled || typed <= 1}
            onPress={() => onChange(String(Math.ceil(typed) - 1))}
          />
          <Input
            aria-label={t('quantity')}
            keyboardType={unit === 'pallet' ? 'decimal-pad' : 'number-pad'}
            selectTextOnFocus
            editable={!disabled}
            invalid={error !== undefined}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            boxStyle={{ flex: 1 }}
            style={{ textAlign: 'center' }}
          />
          <IconButton
            icon="add"
            tone="accent"
            label={t('sheet.more')}
            disabled={disabled}
            onPress={() => onChange(String(Math.max(0, Math.floor(typed)) + 1))}
          />
        </Row>
        <Row justify="space-between" wrap>
          <AppText variant="small" figures testID="sheet-equivalent">
            {equivalent}
          </AppText>
          <AppText variant="small" color="secondary" figures testID="sheet-stock">
            {t('sheet.available', { count: offer.availablePackages })}
          </AppText>
        </Row>
      </Stack>
    </FieldFrame>
  );
}

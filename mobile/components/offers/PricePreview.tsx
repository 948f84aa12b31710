import * as field from '@fruit/domain/fields';
import { priceIn, weightOf } from '@fruit/domain/units';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { formatMoney, formatWeight, typedNumber } from '@/utils/numbers';
import type { OfferValues } from '@/utils/offer-form';

const UNKNOWN = '–';

/** The price as buyers will compare it, worked out as it is typed. */
export function PricePreview({ control }: { control: Control<OfferValues> }) {
  const { t } = useTranslation(['offers', 'common']);
  const [price, weight, pallet, stock, currency] = useWatch({
    control,
    name: ['pricePerPackage', 'netWeightKg', 'packagesPerPallet', 'availablePackages', 'currency'],
  });
  const pricePerPackage = field.price.safeParse(typedNumber(price)).data ?? 0;
  const netWeightKg = field.netWeightKg.safeParse(typedNumber(weight)).data ?? 0;
  const packagesPerPallet = field.packages.safeParse(typedNumber(pallet)).data ?? 0;
  const packages = field.packages.safeParse(typedNumber(stock)).data ?? 0;

  const per = (unit: 'kg' | 'pallet', isKnown: number) => ({
    label: t(`common:perUnit.${unit}`),
    value:
      pricePerPackage && isKnown
        ? formatMoney(priceIn(unit, { pricePerPackage, netWeightKg, packagesPerPallet }), currency)
        : UNKNOWN,
    testID: `price-per-${unit}`,
  });
  const onOffer = {
    label: t('form.onOffer'),
    value: packages && netWeightKg ? formatWeight(weightOf(packages, netWeightKg)) : UNKNOWN,
  };
  return <SummaryStrip items={[per('kg', netWeightKg), per('pallet', packagesPerPallet), onOffer]} />;
}

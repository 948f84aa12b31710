import { adjustPrice, fromHundredths } from '@fruit/domain/money';
import { adjustmentPercent, toBasisPoints } from '@fruit/domain/partners/terms';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/NumberField';
import { IconRow } from '@/components/ui/IconRow';
import { useCompany } from '@/hooks/session';
import { formatMoney, typedNumber } from '@/utils/numbers';

const EXAMPLE_HUNDREDTHS = 1000;

/** A customer's price percentage, with what it does to a round price. */
export function AdjustmentField<Values extends { priceAdjustmentPercent: string }>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation('partners');
  const { currency } = useCompany();
  const name = 'priceAdjustmentPercent' as Path<Values>;
  const percent = adjustmentPercent.safeParse(typedNumber(useWatch({ control, name }) as string)).data;
  const money = (hundredths: number) => formatMoney(fromHundredths(hundredths), currency);
  return (
    <>
      <NumberField
        control={control}
        name={name}
        label={t('termsForm.percent')}
        hint={t('termsForm.percentHint')}
        signed
      />
      {percent ? (
        <IconRow
          icon="sell"
          text={t('termsForm.example', {
            list: money(EXAMPLE_HUNDREDTHS),
            price: money(adjustPrice(EXAMPLE_HUNDREDTHS, toBasisPoints(percent))),
          })}
        />
      ) : null}
    </>
  );
}

import { adjustPrice, fromHundredths } from '@fruit/domain/money';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { termsInput } from '@fruit/domain/partners/terms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { saveTerms } from '@/services/partners';
import { showToast } from '@/stores/toast';
import { toInputText, typedNumber } from '@/utils/numbers';
import { goBack } from '@/utils/routes';
import { rememberLink, useActivePartners } from './useLinks';

const valuesOf = ({ terms, priceAdjustmentPercent }: PartnerLink) => ({
  priceAdjustmentPercent: toInputText(priceAdjustmentPercent || null),
  incoterm: terms.incoterm ?? '',
  place: terms.place ?? '',
  paymentDays: toInputText(terms.paymentDays),
  deliveryWeekdays: terms.deliveryWeekdays ?? [],
  cutoffTime: terms.cutoffTime ?? '',
  minimumPackages: toInputText(terms.minimumPackages),
});

const EXAMPLE_HUNDREDTHS = 1000;

function exampleAt(typedPercent: string) {
  const percent = termsInput.shape.priceAdjustmentPercent.safeParse(typedNumber(typedPercent)).data;
  if (!percent) return undefined;
  return {
    list: fromHundredths(EXAMPLE_HUNDREDTHS),
    price: fromHundredths(adjustPrice(EXAMPLE_HUNDREDTHS, Math.round(percent * 100))),
  };
}

export function useTermsForm(link: PartnerLink) {
  const { t } = useTranslation('partners');
  const others = useActivePartners('supplier').data?.filter(({ id }) => id !== link.id) ?? [];
  const form = useApiForm({
    schema: termsInput,
    defaultValues: valuesOf(link),
    toInput: (values) => ({ ...values, incoterm: values.incoterm || null, cutoffTime: values.cutoffTime || null }),
    numbers: ['priceAdjustmentPercent', 'paymentDays', 'minimumPackages'],
    submit: (terms) => saveTerms(link.id, terms),
    onSuccess(saved) {
      rememberLink(saved);
      showToast(t('termsForm.saved'));
      goBack();
    },
  });

  function copyFrom(linkId: string) {
    const source = others.find(({ id }) => id === linkId);
    if (source) form.form.reset(valuesOf(source), { keepDefaultValues: true });
  }

  const example = exampleAt(useWatch({ control: form.control, name: 'priceAdjustmentPercent' }));
  return { ...form, example, others, copyFrom };
}

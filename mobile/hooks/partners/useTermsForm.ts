import type { PartnerLink } from '@fruit/domain/partners/links';
import { termsInput } from '@fruit/domain/partners/terms';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditedFields } from '@/hooks/useEditedFields';
import { changeTerms } from '@/services/partners';
import { showToast } from '@/stores/toast';
import { toInputText } from '@/utils/numbers';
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

const blanksAsNull = (values: Record<string, unknown>) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, value === '' ? null : value]));

export function useTermsForm(link: PartnerLink) {
  const { t } = useTranslation('partners');
  const others = useActivePartners('supplier').data?.filter(({ id }) => id !== link.id) ?? [];
  const { opened, pickEdited } = useEditedFields(valuesOf(link));
  const form = useApiForm({
    schema: termsInput,
    defaultValues: opened,
    toInput: (values) => blanksAsNull(pickEdited(values)),
    numbers: ['priceAdjustmentPercent', 'paymentDays', 'minimumPackages'],
    blankNumber: null,
    submit: (changes) => changeTerms(link.id, changes),
    onSuccess(saved) {
      rememberLink(saved);
      showToast(t('termsForm.saved'));
    },
    leave: goBack,
  });

  function copyFrom(linkId: string) {
    const source = others.find(({ id }) => id === linkId);
    if (source) form.form.reset(valuesOf(source), { keepDefaultValues: true });
  }

  return { ...form, others, copyFrom };
}

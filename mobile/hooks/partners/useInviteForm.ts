import type { Side } from '@fruit/domain/accounts/roles';
import { readAddresses } from '@fruit/domain/partners/addresses';
import { invitationInput } from '@fruit/domain/partners/invitations';
import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { sendInvitations } from '@/services/partners';
import { showToast } from '@/stores/toast';
import { refreshPartners } from './useLinks';

export function useInviteForm(firstSide: Side) {
  const { t } = useTranslation('partners');
  const form = useApiForm({
    schema: invitationInput,
    defaultValues: { emails: '', as: firstSide, priceAdjustmentPercent: '' },
    toInput: (values) => (values.as === 'buyer' ? values : { ...values, priceAdjustmentPercent: '' }),
    numbers: ['priceAdjustmentPercent'],
    submit: (input) => sendInvitations(input),
    onSuccess({ items }) {
      void refreshPartners();
      showToast(t('invite.sent', { count: items.length }));
    },
    leave: () => router.dismissTo('/partners?tab=invited'),
  });
  const text = useDeferredValue(useWatch({ control: form.control, name: 'emails' }));
  return { ...form, pasted: useMemo(() => readAddresses(text), [text]) };
}

import { companyInput } from '@fruit/domain/accounts/company';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '@/hooks/useApiForm';
import { createCompany } from '@/services/companies';
import { likelyCurrency } from '@/utils/currencies';

export function useCompanySetup() {
  const setup = useApiForm({
    schema: companyInput,
    defaultValues: {
      name: '',
      type: '',
      country: '',
      currency: '',
      preferredUnit: 'kg',
      displayName: '',
      city: '',
      vatNumber: '',
    },
    toInput: (values) => ({
      ...values,
      displayName: values.displayName.trim() || undefined,
      timeZone: getCalendars()[0].timeZone ?? undefined,
    }),
    submit: (input) => createCompany(input),
  });

  const { form, control } = setup;
  const country = useWatch({ control, name: 'country' });
  const guess = useRef('');
  useEffect(() => {
    if (form.getValues('currency') !== guess.current) return;
    guess.current = likelyCurrency(country);
    form.setValue('currency', guess.current, { shouldValidate: guess.current !== '' });
  }, [country, form]);

  return setup;
}

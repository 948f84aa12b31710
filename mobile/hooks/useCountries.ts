import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/locales/i18n';
import { loadCountryNames } from '@/utils/countries';

/** Country names in the app's language. They load on first use; until then a country shows as its code. */
export function useCountries() {
  useTranslation();
  const language = currentLanguage();
  const { data: names } = useQuery({
    queryKey: ['country-names', language],
    queryFn: () => loadCountryNames(language),
    staleTime: 'static',
    gcTime: Infinity,
  });

  return useMemo(
    () => ({
      countryName: (code: string) => names?.get(code) ?? code,
      countryOptions: [...(names ?? [])].map(([value, label]) => ({ value, label })),
    }),
    [names],
  );
}

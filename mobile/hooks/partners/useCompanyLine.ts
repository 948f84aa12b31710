import type { CompanyProfile } from '@fruit/domain/accounts/company';
import { useTranslation } from 'react-i18next';
import { useCountries } from '@/hooks/useCountries';

/** Gives what tells namesakes apart: "Producer · Huelva, Spain". */
export function useCompanyLine() {
  const { t } = useTranslation();
  const { countryName } = useCountries();
  return ({ type, city, country }: CompanyProfile) =>
    `${t(`companyTypes.${type}`)} · ${[city, countryName(country)].filter(Boolean).join(', ')}`;
}

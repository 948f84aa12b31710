import { COMPANY_TYPES, ROLES } from '@fruit/domain/accounts/roles';
import { PRICE_UNITS } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';

export function useCompanyChoices() {
  const { t } = useTranslation();
  return {
    types: COMPANY_TYPES.map((value) => ({ value, label: t(`companyTypes.${value}`) })),
    units: PRICE_UNITS.map((value) => ({ value, label: t(`perUnit.${value}`) })),
    roles: ROLES.map((value) => ({ value, label: t(`roles.${value}`) })),
  };
}

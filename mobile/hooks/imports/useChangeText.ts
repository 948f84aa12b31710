import { COLUMN_LABELS, type ImportColumn } from '@fruit/domain/imports/columns';
import type { ImportChange } from '@fruit/domain/imports/schema';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/locales/i18n';
import { formatDateTime } from '@/utils/dates';
import { formatMoney, formatNumber } from '@/utils/numbers';
import { useProductName } from '../catalog/useProductName';
import { useCountries } from '../useCountries';

type FieldChange = ImportChange['fields'][number];

export const columnLabel = (column: ImportColumn): string => COLUMN_LABELS[column][currentLanguage()];

/** Words a changed cell as "old → new", or as the new value alone where there was none. */
export function useChangeText({ fields, currency }: ImportChange) {
  const { t } = useTranslation('imports');
  const productName = useProductName();
  const { countryName } = useCountries();
  const currencyBefore = String(fields.find(({ column }) => column === 'currency')?.from ?? currency);

  function valueText(column: ImportColumn, value: FieldChange['to'], valueCurrency: string): string {
    if (value === null) return '';
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (typeof value === 'number')
      return column === 'pricePerPackage' ? formatMoney(value, valueCurrency) : formatNumber(value, 3);
    if (column === 'product') return productName(value);
    if (column === 'origin') return countryName(value);
    return column === 'validUntil' ? formatDateTime(value) : value;
  }

  return ({ column, from, to }: FieldChange) =>
    [valueText(column, from, currencyBefore), valueText(column, to, currency)].filter(Boolean).join(' → ');
}

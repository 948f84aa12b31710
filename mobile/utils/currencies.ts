import { CURRENCY_CODES } from '@fruit/domain/iso-codes';

const COUNTRIES_BY_CURRENCY = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM XK YT',
  USD: 'EC PA PR SV US',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
};

/** A first guess for Company setup. Outside the shared currencies, an ISO 4217 code starts with its country's. */
export function likelyCurrency(country: string): string {
  if (country === '') return '';
  const shared = Object.entries(COUNTRIES_BY_CURRENCY).find(([, countries]) => countries.includes(country));
  return shared?.[0] ?? CURRENCY_CODES.find((code) => code.startsWith(country)) ?? '';
}

import { parseDecimal, type DecimalReading } from '@fruit/domain/decimal';
import type { PriceUnit } from '@fruit/domain/units';
import { i18n } from '@/locales/i18n';
import { numberFormat } from './intl';

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

export function formatNumber(value: number, maximumFractionDigits = 2): string {
  return numberFormat(`number ${maximumFractionDigits}`, { maximumFractionDigits }).format(value);
}

/** An amount as the API sends it (12.5), with its currency: "€12.50". */
export function formatMoney(amount: number, currency: string): string {
  return numberFormat(currency, { style: 'currency', currency, ...TWO_DECIMALS }).format(amount);
}

/** An amount without its currency: "12.50". */
export function formatAmount(amount: number): string {
  return numberFormat('amount', TWO_DECIMALS).format(amount);
}

/** A price already converted to `unit`: "€1.20/kg". */
export function formatUnitPrice(amount: number, currency: string, unit: PriceUnit): string {
  return `${formatMoney(amount, currency)}/${i18n.t(`units.${unit}`)}`;
}

export function formatWeight(kilos: number): string {
  return `${formatNumber(kilos, 3)}\u00a0kg`;
}

/** 5 gives "5%", or "+5%" when `signed`. The sign is added here because Hermes on iOS has no `signDisplay`. */
export function formatPercent(percent: number, { signed = false } = {}): string {
  const text = numberFormat('percent', { style: 'percent', maximumFractionDigits: 1 }).format(percent / 100);
  return signed && percent > 0 ? `+${text}` : text;
}

/** A number as the starting text of an input: the locale's decimal mark, no grouping, and empty for none. */
export function toInputText(value: number | null | undefined, minimumFractionDigits = 0): string {
  if (value === null || value === undefined) return '';
  const options = { useGrouping: false, minimumFractionDigits, maximumFractionDigits: 3 };
  return numberFormat(`input ${minimumFractionDigits}`, options).format(value);
}

/**
 * Reads typed text. In English 18.145 is a decimal, but 1,250 and 1.000 could each be a thousand times more or less
 * than was meant, so they stay ambiguous.
 */
export function readTypedNumber(text: string): DecimalReading {
  const mark = toInputText(0.5).includes(',') ? ',' : '.';
  return parseDecimal(text, text.includes(mark) && !text.trim().endsWith('0') ? mark : undefined);
}

/** The number typed so far, for a preview. */
export function typedNumber(text: string): number | undefined {
  const reading = readTypedNumber(text);
  return 'value' in reading ? reading.value : undefined;
}

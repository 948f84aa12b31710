import { CURRENCY_CODES } from '@fruit/domain/iso-codes';

const MARKS = /[€$£]|(?<!\p{L})(?:euros?|[a-z]{3})(?!\p{L})/giu;
const isMark = (word: string) => !/^[a-z]{3}$/i.test(word) || CURRENCY_CODES.includes(word.toUpperCase());

/** Takes the currency out of "15,60 €" or "Price (EUR)". */
export function splitCurrency(text: string): { rest: string; mark?: string } {
  const found = [...text.matchAll(MARKS)].find(([word]) => isMark(word));
  if (!found) return { rest: text };
  const mark = /^euro/i.test(found[0]) ? 'EUR' : found[0].toUpperCase();
  return { rest: text.slice(0, found.index) + text.slice(found.index + found[0].length), mark };
}

const symbols = new Map<string, string>();

export function markFits(mark: string, currency: string): boolean {
  const symbol =
    symbols.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0);
  symbols.set(currency, symbol);
  return mark === currency || symbol.includes(mark);
}

import type { Language } from '@fruit/domain/languages';
import { en } from './texts/en';
import { es } from './texts/es';
import { fr } from './texts/fr';

const TEXTS = { en, fr, es };

export type Reader = ReturnType<typeof readerIn>;

/** The words and formats of a document. With the order's own record, they are all that it is made from. */
export function readerIn(language: Language, timeZone: string) {
  const texts = TEXTS[language];
  const { locale } = texts;
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, { ...day, timeZone: 'UTC' });
  const moments = new Intl.DateTimeFormat(locale, {
    ...day,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  const weekdays = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  // Prices have two decimals in every currency, and a code is the same on both sides of a border.
  const amounts = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  return {
    language,
    timeZone,
    texts,
    date: (date: string) => dates.format(new Date(date)),
    moment: (timestamp: string) => moments.format(new Date(timestamp)),
    /** 1 is Monday, as in January 2024. */
    weekday: (weekday: number) => weekdays.format(Date.UTC(2024, 0, weekday)),
    number: (value: number) => numbers.format(value),
    money: (amount: number, currency: string) => `${amounts.format(amount)}\u00a0${currency}`,
    country: (code: string) => countries.of(code) ?? code,
  };
}

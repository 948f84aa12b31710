import { getLocales } from 'expo-localization';
import { currentLanguage } from '@/locales/i18n';

const tags = new Map<string, string>();
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function remembered<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

/** The app's language, in the device's regional variant of it where there is one (es-MX writes 1,200.50). */
function currentLocale(): string {
  const language = currentLanguage();
  return remembered(
    tags,
    language,
    () => getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language,
  );
}

/** Building a formatter costs far more than using one, so each is kept under its `name`. */
export function numberFormat(name: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const locale = currentLocale();
  return remembered(numberFormats, `${locale} ${name}`, () => new Intl.NumberFormat(locale, options));
}

export function dateFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const locale = currentLocale();
  return remembered(dateFormats, `${locale} ${name}`, () => new Intl.DateTimeFormat(locale, options));
}

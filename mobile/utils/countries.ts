import type { Language } from '@fruit/domain/languages';

type CountryFile = { countries: Record<string, string | string[]> };

const files: Record<Language, () => Promise<CountryFile>> = {
  en: () => import('i18n-iso-countries/langs/en.json'),
  fr: () => import('i18n-iso-countries/langs/fr.json'),
  es: () => import('i18n-iso-countries/langs/es.json'),
};

/** Names by ISO code, in alphabetical order. Hermes has no Intl.DisplayNames. */
export async function loadCountryNames(language: Language): Promise<Map<string, string>> {
  const { countries } = await files[language]();
  const { compare } = new Intl.Collator(language);
  const named = Object.entries(countries).map(([code, names]) => [code, [names].flat()[0] ?? code] as const);
  return new Map(named.sort(([, first], [, second]) => compare(first, second)));
}

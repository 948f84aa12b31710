import { nameWords } from '@fruit/domain/catalog/names';
import { COUNTRY_CODES } from '@fruit/domain/iso-codes';
import { LANGUAGES } from '@fruit/domain/languages';
import countries from 'i18n-iso-countries';

/** What traders write, and no list of countries has. */
const TRADE_NAMES: Record<string, string[]> = {
  NL: ['Holland', 'Hollande', 'Holanda'],
  GB: ['England', 'Angleterre', 'Inglaterra', 'Scotland'],
  US: ['EEUU', 'États-Unis'],
  ES: ['Canary Islands', 'Canaries', 'Canarias', 'Islas Canarias'],
  DO: ['Rép. dominicaine', 'Rep. Dominicana', 'Dominican Rep.'],
};

const nameKey = (name: string) => nameWords(name).join('');

function indexCountries(): Map<string, string> {
  const displayNames = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  const codeByName = new Map<string, string>();
  const shared = new Set<string>();
  for (const code of COUNTRY_CODES) {
    const names = [
      ...displayNames.map((list) => list.of(code)),
      ...LANGUAGES.flatMap((language) => countries.getName(code, language, { select: 'all' })),
      ...(TRADE_NAMES[code] ?? []),
      countries.alpha2ToAlpha3(code),
      code,
    ];
    for (const key of names.flatMap((name) => (name ? nameKey(name) : []))) {
      if ((codeByName.get(key) ?? code) !== code) shared.add(key);
      codeByName.set(key, code);
    }
  }
  // "Congo" names two countries.
  for (const key of shared) codeByName.delete(key);
  return codeByName;
}

let index: Map<string, string> | undefined;

/** From a two- or three-letter code, or a name in English, French or Spanish. */
export const countryCodeOf = (text: string): string | undefined => (index ??= indexCountries()).get(nameKey(text));

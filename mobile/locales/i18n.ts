import type { Language } from '@fruit/domain/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import en from './en';
import './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const loaders = {
  en: () => Promise.resolve({ default: en }),
  fr: () => import('./fr'),
  es: () => import('./es'),
};

const isLanguage = (code: string | null): code is Language => code !== null && code in loaders;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export function deviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

/** Fetches the language's texts if need be, then shows the app in it. */
export async function showLanguage(language: Language): Promise<void> {
  const { default: namespaces } = await loaders[language]();
  for (const [name, texts] of Object.entries(namespaces)) i18n.addResourceBundle(language, name, texts);
  await i18n.changeLanguage(language);
  // Screen readers pick their voice by it, and browsers stop offering to translate.
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

// Hermes has no Intl.PluralRules, without which Russian counts come out wrong.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language } from '../language';

import type { en } from './en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }]),
  ),
  lng: 'en',
  initAsync: false,
  // React Native shows text as it is; escaping would print Xi'an as Xi&#39;an.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

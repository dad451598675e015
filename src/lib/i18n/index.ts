// Hermes has no Intl.PluralRules, without which Russian counts come out wrong.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { LANGUAGES } from '../language';

import type { en } from './en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }]),
  ),
  lng: 'en',
  initAsync: false,
  // React Native shows text as it is; escaping would print Xi'an as Xi&#39;an.
  interpolation: { escapeValue: false },
});

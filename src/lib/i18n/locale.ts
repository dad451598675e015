import type { TFunction } from 'i18next';

import type { Language } from '../language';
import type { Unit } from '../weather/units';

import { createFormats, type Formats } from './formats';

import { i18n } from '.';

export interface Locale {
  t: TFunction;
  format: Formats;
  language: Language;
  unit: Unit;
}

const locales: Record<string, Locale> = {};

/** Always the same object for the same language and unit. */
export function localeOf({ language, unit }: Pick<Locale, 'language' | 'unit'>): Locale {
  return (locales[language + unit] ??= {
    t: i18n.getFixedT(language),
    format: createFormats(language, unit),
    language,
    unit,
  });
}

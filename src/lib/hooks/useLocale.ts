import type { TFunction } from 'i18next';

import { i18n } from '../i18n';
import { createFormats, type Formats } from '../i18n/formats';
import type { Language } from '../language';
import type { Settings } from '../storage/userFormats';
import { useSettings } from '../stores/settings';
import type { Unit } from '../weather/units';

export interface Locale {
  t: TFunction;
  format: Formats;
  language: Language;
  unit: Unit;
}

const locales: Record<string, Locale> = {};

export function localeOf({ language, unit }: Pick<Settings, 'language' | 'unit'>): Locale {
  return (locales[language + unit] ??= {
    t: i18n.getFixedT(language),
    format: createFormats(language, unit),
    language,
    unit,
  });
}

/**
 * Translations and formats in the chosen language and unit. From a store, because a frozen tab
 * misses the changes of a context.
 */
export function useLocale(): Locale {
  return useSettings(localeOf);
}

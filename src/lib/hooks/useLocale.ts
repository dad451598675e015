import { localeOf, type Locale } from '../i18n/locale';
import { useSettings } from '../stores/settings';

/**
 * Translations and formats in the chosen language and unit. From a store, because a frozen tab
 * misses the changes of a context.
 */
export function useLocale(): Locale {
  return useSettings(localeOf);
}

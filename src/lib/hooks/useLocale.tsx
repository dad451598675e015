import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { createFormats, type Formats } from '../i18n/formats';
import type { Language } from '../language';
import { useSettings } from '../stores/settings';
import type { Unit } from '../weather/units';

export interface Locale {
  t: TFunction;
  format: Formats;
  language: Language;
  unit: Unit;
}

const LocaleContext = createContext<Locale | null>(null);

/** The copy for a part that may lag, such as a hidden tab, which React then need not visit. */
export const LaggingLocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useSettings((settings) => settings.language);
  const unit = useSettings((settings) => settings.unit);
  const { t } = useTranslation('translation', { i18n, lng: language });
  const locale = useMemo(
    () => ({ t, format: createFormats(language, unit), language, unit }),
    [t, language, unit],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** Translations and formats in the chosen language and unit. */
export function useLocale(): Locale {
  const locale = use(LaggingLocaleContext) ?? use(LocaleContext);
  if (!locale) throw new Error('useLocale needs a LocaleProvider above it');
  return locale;
}

import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { createFormats, type Formats } from '../i18n/formats';
import type { Language } from '../language';
import { useSettings } from '../stores/settings';
import type { Unit } from '../weather/units';

export interface Words {
  t: TFunction;
  format: Formats;
  language: Language;
  unit: Unit;
}

const WordsContext = createContext<Words | null>(null);

/** The copy for a part that may lag, such as a hidden tab, which React then need not visit. */
export const LaggingWordsContext = createContext<Words | null>(null);

export function WordsProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useSettings((settings) => settings.language);
  const unit = useSettings((settings) => settings.unit);
  const { t } = useTranslation('translation', { i18n, lng: language });
  const words = useMemo(
    () => ({ t, format: createFormats(language, unit), language, unit }),
    [t, language, unit],
  );
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** Translations and formats in the chosen language and unit. */
export function useWords(): Words {
  const words = use(LaggingWordsContext) ?? use(WordsContext);
  if (!words) throw new Error('useWords needs a WordsProvider above it');
  return words;
}

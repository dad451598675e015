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

/** A tab's own copy, so that React need not visit hidden tabs when the words change. */
export const TabWordsContext = createContext<Words | null>(null);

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
  const words = use(TabWordsContext) ?? use(WordsContext);
  if (!words) throw new Error('useWords needs a WordsProvider above it');
  return words;
}

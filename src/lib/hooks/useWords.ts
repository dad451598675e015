import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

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

/** Translations and formats in the chosen language and unit. */
export function useWords(): Words {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const unit = useSettings((settings) => settings.unit);
  return { t, format: createFormats(language, unit), language, unit };
}

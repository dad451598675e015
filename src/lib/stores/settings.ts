import { getLocales } from 'expo-localization';

import { preferredLanguage } from '../language';
import { CURRENT } from '../places/favourites';
import { SETTINGS_ROW, type Settings } from '../storage/userFormats';

import { createSavedStore } from './savedStore';

function withDefaults(saved: Partial<Settings>): Settings {
  return {
    language: saved.language ?? preferredLanguage(getLocales().map((locale) => locale.languageTag)),
    unit: saved.unit ?? 'C',
    activePlaceId: saved.activePlaceId ?? CURRENT,
    onboarded: saved.onboarded ?? false,
  };
}

// Asking for the device's languages is slow, and needless on all but the first launch.
const UNTIL_LOADED: Partial<Settings> = { language: 'en' };

export const {
  useStore: useSettings,
  load: loadSettings,
  update: changeSettings,
} = createSavedStore(SETTINGS_ROW, withDefaults, UNTIL_LOADED);

/** Having a place is what ends the first launch. */
export function activatePlace(activePlaceId: string): void {
  changeSettings({ activePlaceId, onboarded: true });
}

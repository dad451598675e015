import { getLocales } from 'expo-localization';

import { preferredLanguage } from '../language';
import { CURRENT } from '../places/favourites';
import { SETTINGS_FORMAT, type Settings } from '../storage/userFormats';

import { createSavedStore } from './savedStore';

export const {
  useStore: useSettings,
  load: loadSettings,
  update: changeSettings,
} = createSavedStore<Settings>('sabo/settings', SETTINGS_FORMAT, (saved) => ({
  language: saved.language ?? preferredLanguage(getLocales().map((locale) => locale.languageTag)),
  unit: saved.unit ?? 'C',
  activePlaceId: saved.activePlaceId ?? CURRENT,
  onboarded: saved.onboarded ?? false,
}));

/** Having a place is what ends the first launch. */
export function activatePlace(activePlaceId: string): void {
  changeSettings({ activePlaceId, onboarded: true });
}

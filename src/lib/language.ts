export const LANGUAGES = ['uz', 'ru', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Names {
  nameUz: string;
  nameRu: string;
  nameEn: string;
}

export const NAME_FIELD = { uz: 'nameUz', ru: 'nameRu', en: 'nameEn' } as const;

/** The first of the device's languages that Sabo speaks, or English. */
export function preferredLanguage(languageTags: string[]): Language {
  const spoken = languageTags.map((tag) => LANGUAGES.find((code) => code === tag.split('-')[0]));
  return spoken.find(Boolean) ?? 'en';
}

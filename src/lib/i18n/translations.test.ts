import { LANGUAGES, preferredLanguage } from '../language';

import { TRANSLATIONS } from './translations';

const flat = (texts, path = '') =>
  typeof texts === 'string'
    ? [[path, texts]]
    : Object.entries(texts).flatMap(([key, value]) => flat(value, `${path}.${key}`));

const english = Object.fromEntries(flat(TRANSLATIONS.en));
const slotsOf = (text) => [...new Set(text.match(/{{\w+}}|<\/?\w+>/g))].sort();

// Names and codes that are the same in every language.
const UNTRANSLATED =
  /{{\w+}}|<\/?\w+>|Sabo|Open-Meteo(\.com)?|Copernicus|GeoNames|SimpleMaps|OpenStreetMap|ODbL|^mm$|\b[A-Z\d]+\b/g;

test.each([
  [['uz-Cyrl-UZ'], 'uz'],
  [['kk-KZ', 'ru-RU'], 'ru'],
  [['tr-TR'], 'en'],
])('a device set to %j starts in %s', (tags, language) => {
  expect(preferredLanguage(tags)).toBe(language);
});

test.each(['uz', 'ru'])(
  '%s fills the same slots as English, and keeps none of its words',
  (language) => {
    for (const [key, text] of flat(TRANSLATIONS[language])) {
      const original = english[key.replace(/_(few|many)$/, '_other')];
      expect([key, slotsOf(text)]).toEqual([key, slotsOf(original)]);
      if (language === 'ru' || text === original)
        expect(text.replace(UNTRANSLATED, '')).not.toMatch(/[a-z]/i);
    }
  },
);

test('Uzbek uses its own two apostrophes', () => {
  expect(JSON.stringify(TRANSLATIONS.uz)).not.toMatch(/['‘’`]|[^og]ʻ|[og]ʼ/i);
});

test.each(LANGUAGES)('%s never calls the air safe', (language) => {
  expect(JSON.stringify(TRANSLATIONS[language])).not.toMatch(/safe|безопас|xavfsiz/i);
});

test('Russian counts are right without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  const { i18n } = jest.requireActual('.');
  const places = (count) => i18n.t('places.limit', { lng: 'ru', count }).match(/\d+ [а-я]+/)[0];
  expect([2, 20, 21].map(places)).toEqual(['2 места', '20 мест', '21 место']);
});

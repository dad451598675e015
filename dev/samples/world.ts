import { MINUTE } from '@/lib/calendar';
import { LANGUAGES, type Language } from '@/lib/language';
import { isSamePlace } from '@/lib/places/coordinates';
import type { Coordinates, Place } from '@/lib/places/types';
import { createFilter } from '@/lib/search/filter';
import { TASHKENT, type Zone } from '@/lib/zone';
import { tzOffset } from '@date-fns/tz/tzOffset';

/** In Uzbek, Russian and English, between bars. */
type Trilingual = string;

interface City extends Coordinates {
  name: Trilingual;
  region?: Trilingual;
  country: Trilingual;
  countryCode: string;
  timezone: string;
}

// prettier-ignore
const CITIES: City[] = [
  { name: 'Lissabon|Лиссабон|Lisbon', region: 'Lissabon okrugi|округ Лиссабон|Lisbon District', country: 'Portugaliya|Португалия|Portugal', countryCode: 'PT', lat: 38.72, lon: -9.13, timezone: 'Europe/Lisbon' },
  { name: 'Lisbon|Лисбон|Lisbon', region: 'Ogayo|Огайо|Ohio', country: 'AQSH|США|United States', countryCode: 'US', lat: 40.77, lon: -80.77, timezone: 'America/New_York' },
  { name: 'London|Лондон|London', region: 'Angliya|Англия|England', country: 'Buyuk Britaniya|Великобритания|United Kingdom', countryCode: 'GB', lat: 51.51, lon: -0.13, timezone: 'Europe/London' },
  { name: 'Istanbul|Стамбул|Istanbul', country: 'Turkiya|Турция|Türkiye', countryCode: 'TR', lat: 41.01, lon: 28.95, timezone: 'Europe/Istanbul' },
  { name: 'Moskva|Москва|Moscow', country: 'Rossiya|Россия|Russia', countryCode: 'RU', lat: 55.75, lon: 37.62, timezone: 'Europe/Moscow' },
  { name: 'Samarqand|Самарканд|Samarkand', country: 'Oʻzbekiston|Узбекистан|Uzbekistan', countryCode: 'UZ', lat: 39.65, lon: 66.96, timezone: 'Asia/Samarkand' },
  { name: 'Olmaota|Алматы|Almaty', country: 'Qozogʻiston|Казахстан|Kazakhstan', countryCode: 'KZ', lat: 43.25, lon: 76.92, timezone: 'Asia/Almaty' },
  { name: 'Seul|Сеул|Seoul', country: 'Janubiy Koreya|Южная Корея|South Korea', countryCode: 'KR', lat: 37.57, lon: 126.98, timezone: 'Asia/Seoul' },
  { name: "Sian|Сиань|Xi'an", region: 'Shensi|Шэньси|Shaanxi', country: 'Xitoy|Китай|China', countryCode: 'CN', lat: 34.26, lon: 108.93, timezone: 'Asia/Shanghai' },
];

const cityFilter = createFilter<City>(({ name }) => ({ names: name.split('|'), hints: [] }));

export function sampleSearch(query: string, language: Language): Place[] {
  const pick = (words: Trilingual): string => words.split('|')[LANGUAGES.indexOf(language)] ?? '';
  return (cityFilter(CITIES, query) ?? []).map(({ name, region, country, ...city }) => ({
    ...city,
    name: pick(name),
    region: region && pick(region),
    country: pick(country),
    source: 'search',
  }));
}

export function sampleZone(position: Coordinates, now: number): Zone {
  const name = CITIES.find((city) => isSamePlace(city, position))?.timezone;
  return name
    ? { name, offset: tzOffset(name, new Date(now)) * MINUTE || 0, change: null }
    : TASHKENT;
}

import { DAY, monthOf, weekdayOf, type IsoDate } from '../calendar';
import type { Language } from '../language';
import { groupDigits, isPresent, type Measure } from '../numbers';
import type { Place } from '../places/types';
import type { Amount } from '../weather/day';
import { wholeDegrees, wholeSpeed, type Unit } from '../weather/units';
import { localDate, localTime, type Zone } from '../zone';

import { placeArea, placeName } from './placeNames';
import { TRANSLATIONS } from './translations';

const MISSING = '—';

const PER_INCH = { rain: 25.4, snow: 2.54 };

/** `until` is as in `until Friday`, for which Russian and Uzbek change the word itself. */
type WeekdayForm = 'short' | 'long' | 'until';

type MeasureFormat = (value: Measure | undefined) => string;

export interface Formats {
  /** From °C, as `−3°`. */
  temperature: MeasureFormat;
  /** From km/h, without the unit. */
  speed: MeasureFormat;
  /** From km/h, as `12 km/h`. */
  wind: MeasureFormat;
  /** As `6.6 mm`, `14 cm` or `0.26 in`. */
  amount(amount: Amount): string;
  percent: MeasureFormat;
  whole: MeasureFormat;
  /** As `6.2` or `43`: a decimal only where it tells something. */
  concentration: MeasureFormat;
  /** As `12,045.60`. */
  money: MeasureFormat;
  /** As `+0.60`, `−0.03` or `0.00`. */
  change(value: Measure, decimals: number): string;
  /** As `14 Oct`. */
  day(date: IsoDate): string;
  /** As `14 Oct 2026`. */
  date(date: IsoDate): string;
  /** As `14 Oct, 18:40`. */
  dayAndTime(time: number, zone: Zone): string;
  /** As `18:40` on the same day, and with its date on any other. */
  stamp(time: number, zone: Zone, today: IsoDate): string;
  /** Shorter: as `18:40` on the same day, and as `14 Oct` on any other. */
  age(time: number, zone: Zone, today: IsoDate): string;
  weekday(date: IsoDate, form: WeekdayForm): string;
  /** `Today`, `Tomorrow` or the weekday. */
  dayName(date: IsoDate, today: IsoDate, length: 'short' | 'long'): string;
  placeName(place: Place): string;
  /** Where it is, as exactly as it takes to tell it from its namesakes in the list. */
  placeArea(place: Place, among?: readonly Place[]): string;
}

function orMissing(format: (value: number) => string): MeasureFormat {
  return (value) => (isPresent(value) ? format(value) : MISSING);
}

function unbreakable(text: string): string {
  return text.replace(/ /g, '\u00a0').replace(/-/g, '\u2011');
}

/** Not `Intl`: what it prints for Uzbek differs from phone to phone, and it is slow to start. */
export function createFormats(language: Language, unit: Unit): Formats {
  const { common, notation, units } = TRANSLATIONS[language];

  function number(value: number, decimals: number = 0): string {
    const digits = Math.abs(value).toFixed(decimals);
    return (value < 0 && Number(digits) > 0 ? '−' : '') + digits.replace('.', notation.decimalMark);
  }

  function day(date: IsoDate): string {
    const month = notation.months[monthOf(date) - 1];
    return `${Number(date.slice(8))}${notation.beforeMonth}${month}`;
  }

  function dayAndTime(time: number, zone: Zone): string {
    return unbreakable(`${day(localDate(time, zone))}, ${localTime(time, zone)}`);
  }

  /** Decimals only where they tell something. */
  function brief(value: number, decimals: number = value < 10 ? 1 : 0): string {
    return String(Number(value.toFixed(decimals))).replace('.', notation.decimalMark);
  }

  function amount({ kind, value }: Amount): string {
    const inches = Math.max(0.01, value / PER_INCH[kind]);
    return unbreakable(
      `${unit === 'F' ? brief(inches, inches < 1 ? 2 : 1) : brief(value)} ${units[kind][unit]}`,
    );
  }

  function weekday(date: IsoDate, form: WeekdayForm): string {
    return notation.weekdays[form][weekdayOf(date)] ?? MISSING;
  }

  return {
    temperature: orMissing((celsius) => `${number(wholeDegrees(celsius, unit))}°`),
    speed: orMissing((kmh) => number(wholeSpeed(kmh, unit))),
    wind: orMissing((kmh) => unbreakable(`${wholeSpeed(kmh, unit)} ${units.speed[unit]}`)),
    amount,
    percent: orMissing((value) => `${number(value)}%`),
    whole: orMissing((value) => number(value)),
    concentration: orMissing(brief),
    money: orMissing((value) =>
      number(value, 2).replace(/\d+/, (whole) => groupDigits(whole, notation.thousandsMark)),
    ),
    change: (value, decimals) =>
      value === null ? MISSING : (value > 0 ? '+' : '') + number(value, decimals),
    day,
    date: (date) => `${day(date)}${notation.beforeYear}${date.slice(0, 4)}`,
    dayAndTime,
    stamp: (time, zone, today) =>
      (localDate(time, zone) === today ? localTime : dayAndTime)(time, zone),
    age: (time, zone, today) =>
      localDate(time, zone) === today
        ? localTime(time, zone)
        : unbreakable(day(localDate(time, zone))),
    weekday,
    dayName: (date, today, length) =>
      [common.today, common.tomorrow][(Date.parse(date) - Date.parse(today)) / DAY] ??
      weekday(date, length),
    placeName: (place) => placeName(language, place),
    placeArea: (place, among) => placeArea(language, place, among),
  };
}

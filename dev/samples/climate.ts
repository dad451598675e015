import { DAY, HOUR } from '@/lib/calendar';
import { isSamePlace, placeKey } from '@/lib/places/coordinates';
import { MOUNTAIN_PLACES } from '@/lib/places/mountains';
import { TOWNS } from '@/lib/places/towns';
import type { Coordinates } from '@/lib/places/types';
import { nextMidnight, type Zone } from '@/lib/zone';

/** How a place is right now. Its other hours are made up around this. */
export interface Climate {
  code: number;
  temp: number;
  pm25: number;
  event?: 'dustFront' | 'clearing' | 'smogComing';
  /** Other weather for a while, counted in hours from now. */
  spell?: { code: number; from: number; to: number; chance?: number };
  gusts?: number;
  /** How much warmer it is from tomorrow on. */
  tomorrow?: number;
  staysDry?: boolean;
}

/** Between them, these places show every daytime sky, air level and kind of headline. */
// prettier-ignore
const SHOWCASE: Record<string, Climate> = {
  Samarkand: { code: 0, temp: 20, pm25: 43.3 },
  Tashkent: { code: 3, temp: 12, pm25: 18, event: 'smogComing' },
  Khiva: { code: 2, temp: 17, pm25: 5, staysDry: true },
  Bukhara: { code: 1, temp: 24, pm25: 18, spell: { code: 63, from: 4, to: 9 }, tomorrow: -12 },
  Fergana: { code: 3, temp: 11, pm25: 160, spell: { code: 45, from: -3, to: 4 } },
  Kokand: { code: 3, temp: 11, pm25: 20, spell: { code: 45, from: -3, to: 4 } },
  Termez: { code: 0, temp: 36, pm25: 270 },
  Karshi: { code: 0, temp: 42, pm25: 8, staysDry: true },
  Nukus: { code: 2, temp: 22, pm25: 14, event: 'dustFront', gusts: 68 },
  Andijan: { code: 3, temp: 9, pm25: 80, event: 'clearing', spell: { code: 65, from: -8, to: 5 } },
  Gulistan: { code: 2, temp: 16, pm25: 9, spell: { code: 80, from: 2, to: 4, chance: 35 } },
  Jizzakh: { code: 3, temp: 0, pm25: 9, spell: { code: 67, from: 1, to: 5 } },
  Navoi: { code: 0, temp: 4, pm25: 6, tomorrow: -4 },
  Angren: { code: 3, temp: -4, pm25: 12, spell: { code: 73, from: -2, to: 6 } },
  Namangan: { code: 2, temp: 18, pm25: 7, spell: { code: 95, from: -1, to: 3 } },
  'Kamchik Pass': { code: 3, temp: -16, pm25: 2, spell: { code: 75, from: -2, to: 14, chance: 100 } },
};

/** From 0 to 1, and always the same for the same parts. */
export function chance(...parts: (string | number)[]): number {
  const seed = [...parts.join()].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 99991,
    7,
  );
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

export function someCode(...seed: (string | number)[]): number {
  const codes = [0, 0, 0, 1, 1, 2, 2, 3, 61, 80];
  return codes[Math.floor(chance(...seed) * codes.length)] ?? 0;
}

export function climateOf(position: Coordinates): Climate {
  const key = placeKey(position);
  const town = [...TOWNS, ...MOUNTAIN_PLACES].find((candidate) => isSamePlace(candidate, position));
  return (
    SHOWCASE[town?.nameEn ?? ''] ?? {
      code: Math.min(3, someCode(key)),
      temp: 6 + Math.round(20 * chance(key, 'temp')),
      pm25: 4 + 45 * chance(key, 'air'),
    }
  );
}

/** The start of every hour over `days` days, the first of them `firstDay` days from today. */
export function hourStarts(now: number, zone: Zone, firstDay: number, days: number): number[] {
  const start = nextMidnight(now, zone) + (firstDay - 1) * DAY;
  return Array.from({ length: days * 24 }, (_, hour) => start + hour * HOUR);
}

/** From −1 to 1 over the day, highest at `peakHour`. */
export function dailyWave(hour: number, peakHour: number): number {
  return Math.cos(((hour - peakHour) / 12) * Math.PI);
}

export function tenths(value: number): number {
  return Math.round(value * 10) / 10 || 0;
}

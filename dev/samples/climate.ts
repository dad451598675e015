import { DAY, HOUR } from '@/lib/calendar';
import { isSamePlace, placeKey } from '@/lib/places/coordinates';
import { TOWNS } from '@/lib/places/towns';
import type { Coordinates } from '@/lib/places/types';
import { nextMidnight, type Zone } from '@/lib/zone';

/** How a place is right now. Its other hours are made up around this. */
export interface Climate {
  code: number;
  temp: number;
  pm25: number;
  event?: 'dustFront' | 'clearing';
}

/** Between them, these towns show every daytime sky, air level and air notice. */
const SHOWCASE: Record<string, Climate> = {
  Samarkand: { code: 0, temp: 20, pm25: 43.3 },
  Tashkent: { code: 3, temp: 12, pm25: 74 },
  Khiva: { code: 2, temp: 17, pm25: 5 },
  Bukhara: { code: 1, temp: 24, pm25: 18 },
  Fergana: { code: 45, temp: 4, pm25: 160 },
  Termez: { code: 0, temp: 36, pm25: 270 },
  Nukus: { code: 2, temp: 22, pm25: 14, event: 'dustFront' },
  Andijan: { code: 63, temp: 9, pm25: 80, event: 'clearing' },
  Angren: { code: 73, temp: -4, pm25: 12 },
  Namangan: { code: 95, temp: 18, pm25: 7 },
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
  const town = TOWNS.find((candidate) => isSamePlace(candidate, position));
  return (
    SHOWCASE[town?.nameEn ?? ''] ?? {
      code: someCode(key),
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

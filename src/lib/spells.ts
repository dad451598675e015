import { HOUR } from './calendar';

export interface Span {
  from: number;
  /** The end of the last hour. */
  to: number;
  /** The data ends first, so that `to` is only how long it lasts at the least. */
  isOpenEnded: boolean;
}

export interface Spell<T> extends Span {
  hours: T[];
}

/** The runs of hours in which something holds. `holds` gives null for an hour with no data. */
export function spellsOf<T extends { time: number }>(
  hours: T[],
  holds: (hour: T) => boolean | null,
  bridgedHours: number = 1,
): Spell<T>[] {
  const spells: Spell<T>[] = [];
  hours.forEach((hour, position) => {
    if (!holds(hour)) return;
    const last = spells.at(-1);
    const continued = last && hour.time - last.to <= bridgedHours * HOUR ? spells.pop() : undefined;
    const next = hours[position + 1];
    spells.push({
      from: continued?.from ?? hour.time,
      to: hour.time + HOUR,
      isOpenEnded: !next || holds(next) === null,
      hours: [...(continued?.hours ?? []), hour],
    });
  });
  return spells;
}

// What a headline can say, and the hours that it looks at.
import { DAY } from '../calendar';
import type { Measure } from '../numbers';
import { spellsOf, type Span, type Spell } from '../spells';

import type { Fall } from './conditions';
import type { Amount } from './day';
import type { Outlook, OutlookHour } from './outlook';

type Wet = Fall | 'sleet' | `${'rain' | 'snow' | 'sleet'}Possible`;

export interface SpellStatement {
  kind: Wet | 'dust' | 'dustStorm' | 'smog' | 'fog' | 'sun';
  span: Span;
  hasBegun: boolean;
  amount?: Amount | null;
}

export interface PeakStatement {
  kind: 'gusts' | 'heat' | 'cold' | 'frost';
  time: number;
  value: Measure;
}

export type Statement =
  | SpellStatement
  | PeakStatement
  | { kind: 'change'; today: number; tomorrow: number }
  /** With no `until`, it stays dry all week. */
  | { kind: 'dry'; until?: number };

export function next24Hours({ now }: Outlook, hours: OutlookHour[]): OutlookHour[] {
  return hours.filter(({ time }) => time < now.time + DAY);
}

/** Those that begin within 24 hours, each to its true end. */
export function comingSpells(
  { now, hours }: Outlook,
  holds: (hour: OutlookHour) => boolean | null,
): Spell<OutlookHour>[] {
  return spellsOf(hours, holds).filter(({ from }) => from < now.time + DAY);
}

export function stated(kind: SpellStatement['kind'], span: Span, { now }: Outlook): SpellStatement {
  return { kind, span, hasBegun: span.from === now.time };
}

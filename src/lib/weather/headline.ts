import { isUnhealthy } from '../air/ahead';
import { isFierceUv } from '../air/uv';
import { DAY, dayAfter, monthOf } from '../calendar';
import { highest, highestBy, isPresent, type Measure } from '../numbers';
import { spellsOf, type Span, type Spell } from '../spells';
import { localDate } from '../zone';

import { fallOf, gravestWetCode, isFog, isWet, type Fall } from './conditions';
import { amountOf, type Amount } from './day';
import type { Outlook, OutlookHour } from './outlook';
import { isFrost, isHeat, isSevereCold, isStrongGust, isUnlikely } from './thresholds';
import { shownDifference } from './units';

export interface SpellStatement {
  kind: Fall | 'rainPossible' | 'snowPossible' | 'dust' | 'smog' | 'fog' | 'sun';
  span: Span;
  hasBegun: boolean;
  amount?: Amount | null;
}

interface PeakStatement {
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

type Rule = (outlook: Outlook) => Statement | undefined;
type HourTest = (hour: OutlookHour) => boolean | null;

const FROST_MONTHS = [3, 4, 5, 9, 10, 11];
const NOTABLE_CHANGE = 6;

function soon({ now }: Outlook, hours: OutlookHour[]): OutlookHour[] {
  return hours.filter(({ time }) => time < now.time + DAY);
}

/** Those that begin within 24 hours, each to its true end. */
function comingSpells({ now, hours }: Outlook, holds: HourTest): Spell<OutlookHour>[] {
  return spellsOf(hours, holds).filter(({ from }) => from < now.time + DAY);
}

function stated(kind: SpellStatement['kind'], span: Span, { now }: Outlook): SpellStatement {
  return { kind, span, hasBegun: span.from === now.time };
}

/** The gravest wet spell if it has ice or thunder, or else the first. */
function wetSpell(outlook: Outlook): SpellStatement | undefined {
  const spells = comingSpells(outlook, ({ code }) => isWet(code));
  const gravest = gravestWetCode(soon(outlook, outlook.hours));
  const isGrave = ['ice', 'thunder'].includes(fallOf(gravest));
  const span = spells.find(({ hours }) => !isGrave || hours.some(({ code }) => code === gravest));
  if (!span) return undefined;

  const fall = fallOf(gravestWetCode(soon(outlook, span.hours)));
  const isPossible = isUnlikely(highest(span.hours.map(({ rainChance }) => rainChance)));
  const hasBegun = span.from === outlook.now.time && isWet(outlook.now.code) === true;
  const covered = outlook.hours.filter(({ time }) => time >= span.from && time < span.to);
  return {
    kind: isPossible && (fall === 'rain' || fall === 'snow') ? `${fall}Possible` : fall,
    span,
    hasBegun,
    amount: hasBegun || fall === 'ice' ? null : amountOf(covered),
  };
}

const badAir: Rule = (outlook) => {
  const [spell] = comingSpells(outlook, ({ airIndex }) => isUnhealthy(airIndex));
  return spell && stated(spell.hours[0]?.airCause === 'dust' ? 'dust' : 'smog', spell, outlook);
};

/** A rule about the highest value of the next 24 hours or, with a sign of −1, the lowest. */
function peak(
  kind: PeakStatement['kind'],
  field: 'temp' | 'gustKmh',
  sign: 1 | -1,
  counts: (value: Measure) => boolean,
): Rule {
  return (outlook) => {
    const peakOf = (hours: OutlookHour[]): OutlookHour | undefined =>
      highestBy(hours, (hour) => (hour[field] === null ? null : sign * hour[field]));
    const within24Hours = peakOf(soon(outlook, outlook.hours));
    const spell = comingSpells(outlook, (hour) => counts(hour[field])).find(({ hours }) =>
      hours.some((hour) => hour === within24Hours),
    );
    // Its spell may peak after the 24th hour, and the headline must not say less than tomorrow's row.
    const top =
      spell &&
      peakOf(
        spell.hours.filter(({ time }) => localDate(time, outlook.zone) <= dayAfter(outlook.today)),
      );
    return top && { kind, time: top.time, value: top[field] };
  };
}

const gusts = peak('gusts', 'gustKmh', 1, isStrongGust);
const heat = peak('heat', 'temp', 1, isHeat);
const cold = peak('cold', 'temp', -1, isSevereCold);

const frost: Rule = (outlook) => {
  const { now, today } = outlook;
  const isNews = FROST_MONTHS.includes(monthOf(today)) && now.temp !== null && !isFrost(now.temp);
  return isNews ? peak('frost', 'temp', -1, isFrost)(outlook) : undefined;
};

const change: Rule = (outlook) => {
  const [today, tomorrow] = [outlook.today, dayAfter(outlook.today)].map(
    (date) => outlook.days.find((day) => day.date === date)?.max,
  );
  if (!isPresent(today) || !isPresent(tomorrow)) return undefined;
  return Math.abs(shownDifference(tomorrow, today, 'C')) >= NOTABLE_CHANGE
    ? { kind: 'change', today, tomorrow }
    : undefined;
};

const fog: Rule = (outlook) => {
  const spell = comingSpells(outlook, ({ code }) => isFog(code)).find(
    ({ hours }) => hours.length >= 2,
  );
  return spell && stated('fog', spell, outlook);
};

const strongSun: Rule = (outlook) => {
  const [spell] = comingSpells(outlook, ({ uv }) => (uv === null ? null : isFierceUv(uv)));
  return spell && localDate(spell.from, outlook.zone) === outlook.today
    ? stated('sun', spell, outlook)
    : undefined;
};

/** It ends at the first wet hour, however light, and needs a known code for every hour before. */
const dry: Rule = ({ hours }) => {
  const week = hours.slice(0, 7 * 24);
  const end = week.find(({ code }) => isWet(code) !== false);
  if (end) return isWet(end.code) ? { kind: 'dry', until: end.time } : undefined;
  return week.length === 7 * 24 ? { kind: 'dry' } : undefined;
};

/** At most two statements about the next 24 hours, the more important first. */
export function headlineOf(outlook: Outlook): Statement[] {
  const wet = wetSpell(outlook);
  const hazards = [badAir(outlook), gusts(outlook)];
  const statements = [
    ...(wet?.kind === 'ice' || wet?.kind === 'thunder' ? [wet, ...hazards] : [...hazards, wet]),
    heat(outlook) ?? cold(outlook) ?? frost(outlook),
    change(outlook),
    fog(outlook),
    strongSun(outlook),
  ].filter(isPresent);
  return statements.length > 0 ? statements.slice(0, 2) : [dry(outlook)].filter(isPresent);
}

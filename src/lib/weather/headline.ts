import { isUnhealthy } from '../air/ahead';
import { severity } from '../air/levels';
import { isFierceUv } from '../air/uv';
import { DAY, dayAfter, HOUR, monthOf } from '../calendar';
import { highestBy, isPresent, type Measure } from '../numbers';
import { localDate, nextMidnight } from '../zone';

import { DUST_STORM, isFog, isWet } from './conditions';
import type { Outlook } from './outlook';
import { comingSpells, stated, type PeakStatement, type Statement } from './statements';
import { isFrost, isHeat, isSevereCold, isStrongGust } from './thresholds';
import { shownDifference } from './units';
import { wetSpells } from './wetSpells';

/** Gives all that applies, the one to tell first at the front. */
type Rule<T = Statement> = (outlook: Outlook) => T[];

const FROST_MONTHS = [3, 4, 5, 9, 10, 11];
const NOTABLE_CHANGE = 6;

const badAir: Rule = (outlook) =>
  comingSpells(outlook, ({ airIndex }) => isUnhealthy(airIndex))
    .map((spell) => ({ spell, worst: highestBy(spell.hours, ({ airIndex }) => airIndex) }))
    .sort((a, b) => severity(b.worst?.airIndex ?? null) - severity(a.worst?.airIndex ?? null))
    .map(({ spell, worst }) => {
      const dust = spell.hours.some(({ code }) => code === DUST_STORM) ? 'dustStorm' : 'dust';
      return stated(worst?.airCause === 'dust' ? dust : 'smog', spell, outlook);
    });

/** A rule about each spell's highest value or, with a sign of −1, its lowest. */
function peaks(
  kind: PeakStatement['kind'],
  field: 'temp' | 'gustKmh',
  sign: 1 | -1,
  counts: (value: Measure) => boolean,
): Rule<PeakStatement> {
  return (outlook) =>
    comingSpells(outlook, (hour) => counts(hour[field])).flatMap((spell) => {
      // To the end of tomorrow, or the peak named could be lower than that in tomorrow's row.
      const hours = spell.hours.filter(
        ({ time }) => time < nextMidnight(outlook.now.time, outlook.zone) + DAY,
      );
      const top = highestBy(hours, (hour) => sign * (hour[field] ?? 0));
      return top ? [{ kind, time: top.time, value: top[field] }] : [];
    });
}

const gusts: Rule = (outlook) =>
  peaks(
    'gusts',
    'gustKmh',
    1,
    isStrongGust,
  )(outlook).sort((a, b) => (b.value ?? 0) - (a.value ?? 0));

const temperature: Rule = (outlook) => {
  const { now, today } = outlook;
  const isFrostNews =
    FROST_MONTHS.includes(monthOf(today)) && now.temp !== null && !isFrost(now.temp);
  return [
    ...peaks('heat', 'temp', 1, isHeat)(outlook),
    ...peaks('cold', 'temp', -1, isSevereCold)(outlook),
    ...(isFrostNews ? peaks('frost', 'temp', -1, isFrost)(outlook) : []),
  ].slice(0, 1);
};

const change: Rule = (outlook) => {
  const [today, tomorrow] = [outlook.today, dayAfter(outlook.today)].map(
    (date) => outlook.days.find((day) => day.date === date)?.max,
  );
  if (!isPresent(today) || !isPresent(tomorrow)) return [];
  return Math.abs(shownDifference(tomorrow, today, 'C')) >= NOTABLE_CHANGE
    ? [{ kind: 'change', today, tomorrow }]
    : [];
};

const fog: Rule = (outlook) => {
  const spell = comingSpells(outlook, ({ code }) => isFog(code)).find(
    ({ hours }) => hours.length >= 2,
  );
  return spell ? [stated('fog', spell, outlook)] : [];
};

const strongSun: Rule = (outlook) =>
  comingSpells(outlook, ({ uv }) => (uv === null ? null : isFierceUv(uv)))
    .filter(({ from }) => localDate(from, outlook.zone) === outlook.today)
    .map((spell) => stated('sun', spell, outlook));

/** It ends at the first wet hour, however light, and needs a known code for every hour before. */
const dry: Rule = ({ now, hours, zone }) => {
  const lastHour = nextMidnight(now.time, zone) + 6 * DAY - HOUR;
  const week = hours.filter(({ time }) => time <= lastHour);
  const end = week.find(({ code }) => isWet(code) !== false);
  if (end) return isWet(end.code) ? [{ kind: 'dry', until: end.time }] : [];
  return week.at(-1)?.time === lastHour ? [{ kind: 'dry' }] : [];
};

/** At most two statements about the next 24 hours, the more important first. */
export function headlineOf(outlook: Outlook): Statement[] {
  const { thunder, ice, others } = wetSpells(outlook);
  const hasGraveRain = thunder.length + ice.length > 0;
  const bySubject = [
    thunder,
    ice,
    badAir(outlook),
    gusts(outlook),
    hasGraveRain ? [] : others,
    ...[temperature, change, fog, strongSun].map((rule) => rule(outlook)),
  ];
  // A subject's second spell is told only where there is room left.
  const statements = [
    ...bySubject.flatMap((all) => all.slice(0, 1)),
    ...bySubject.flatMap((all) => all.slice(1)),
    ...(hasGraveRain ? others : []),
  ];
  return statements.length > 0 ? statements.slice(0, 2) : dry(outlook);
}

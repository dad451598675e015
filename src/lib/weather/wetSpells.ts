import { highest } from '../numbers';
import type { Spell } from '../spells';

import { fallOf, isWet } from './conditions';
import { amountOf } from './day';
import type { Outlook, OutlookHour } from './outlook';
import { comingSpells, next24Hours, stated, type SpellStatement } from './statements';
import { isUnlikely } from './thresholds';

function kindOf(hours: OutlookHour[], isPossible: boolean): SpellStatement['kind'] {
  const falls = new Set(hours.map(({ code }) => fallOf(code)));
  if (falls.has('thunder')) return 'thunder';
  if (!falls.has('rain') && !falls.has('snow')) return 'ice';
  const snow = falls.has('rain') ? 'sleet' : 'snow';
  const kind = falls.has('snow') ? snow : 'rain';
  return isPossible ? `${kind}Possible` : kind;
}

function statementOf(span: Spell<OutlookHour>, outlook: Outlook): SpellStatement {
  const isDue = span.from === outlook.now.time;
  const isFalling = isDue && isWet(outlook.now.code) === true;
  // Due in this hour alone and not falling now, it may be over already.
  const mayBeOver = isDue && !isFalling && span.hours.length === 1;
  const isPossible =
    !isFalling &&
    (mayBeOver || isUnlikely(highest(span.hours.map(({ rainChance }) => rainChance))));
  const hasBegun = isFalling || mayBeOver;
  const covered = outlook.hours.filter(({ time }) => time >= span.from && time < span.to);
  return {
    kind: kindOf(next24Hours(outlook, span.hours), isPossible),
    span,
    hasBegun,
    amount: hasBegun ? null : amountOf(covered),
  };
}

export function wetSpells(
  outlook: Outlook,
): Record<'thunder' | 'ice' | 'others', SpellStatement[]> {
  const all = comingSpells(outlook, ({ code }) => isWet(code)).map((spell) =>
    statementOf(spell, outlook),
  );
  // Timed by its own hours, or a night of plain rain would be called freezing for its last hour.
  const ice = comingSpells(outlook, ({ code }) => isWet(code) && fallOf(code) === 'ice');
  return {
    thunder: all.filter(({ kind }) => kind === 'thunder'),
    ice: ice.map((spell) => stated('ice', spell, outlook)),
    others: all.filter(({ kind }) => kind !== 'thunder' && kind !== 'ice'),
  };
}

import { dayAfter, type IsoDate } from '../calendar';
import { partOfDay } from '../weather/day';
import type { SpellStatement, Statement } from '../weather/statements';
import { shownDifference } from '../weather/units';
import { localDate, localEndTime, localTime, todayOrTomorrow, type Zone } from '../zone';

import type { Locale } from './locale';

interface Calendar {
  zone: Zone;
  today: IsoDate;
  now: { time: number };
}

function endOf(firstDay: IsoDate, lastDay: IsoDate): 'sameDay' | 'nextDay' | 'later' {
  if (lastDay === firstDay) return 'sameDay';
  return lastDay === dayAfter(firstDay) ? 'nextDay' : 'later';
}

function spellClause(
  { t, format }: Locale,
  { kind, span, hasBegun, amount }: SpellStatement,
  { zone, today }: Calendar,
): string {
  const [firstDay, lastDay] = [localDate(span.from, zone), localDate(span.to - 1, zone)];
  const day = todayOrTomorrow(span.from, zone, today);
  const end = span.isOpenEnded ? 'open' : endOf(firstDay, lastDay);
  const spell = t(`headline.spell.${hasBegun ? 'now' : day}.${end}`, {
    what: t(`headline.what.${kind}`),
    from: localTime(span.from, zone),
    to: localEndTime(span.to, zone),
    untilDay: format.weekday(lastDay, 'until'),
  });
  return amount ? t('headline.withAmount', { spell, amount: format.amount(amount) }) : spell;
}

function dryClause(
  { t, format }: Locale,
  until: number | undefined,
  { zone, today }: Calendar,
): string {
  if (until === undefined) return t('headline.dryWeek');
  const date = localDate(until, zone);
  return date === dayAfter(today)
    ? t('headline.dryUntilTomorrow', { time: localTime(until, zone) })
    : t('headline.dryUntil', { untilDay: format.weekday(date, 'until') });
}

function whenOf({ t }: Locale, time: number, { zone, today, now }: Calendar): string {
  const day = todayOrTomorrow(time, zone, today);
  const part = partOfDay(time, zone);
  // In the small hours, "tonight" is the night under way.
  const isNextNight =
    day === 'tomorrow' && part === 'night' && partOfDay(now.time, zone) === 'night';
  return t(isNextNight ? 'headline.nextNight' : `headline.when.${day}.${part}`);
}

function clauseOf(locale: Locale, statement: Statement, calendar: Calendar): string {
  const { t, format, unit } = locale;
  if ('span' in statement) return spellClause(locale, statement, calendar);
  if (statement.kind === 'dry') return dryClause(locale, statement.until, calendar);
  if (statement.kind === 'change') {
    const rise = shownDifference(statement.tomorrow, statement.today, unit);
    return t(rise > 0 ? 'headline.warmer' : 'headline.colder', { degrees: Math.abs(rise) });
  }
  const { kind, time, value } = statement;
  return t(`headline.${kind}`, {
    value: kind === 'gusts' ? format.wind(value) : format.temperature(value),
    when: whenOf(locale, time, calendar),
  });
}

/** The capital is added here, because each language starts with another of a sentence's slots. */
export function sentenceOf(locale: Locale, statement: Statement, calendar: Calendar): string {
  // The word joiner keeps a line from breaking inside км/ч.
  const clause = clauseOf(locale, statement, calendar).replace('/ч', '/\u2060ч');
  return `${clause.charAt(0).toUpperCase()}${clause.slice(1).replace(/\.$/, '')}.`;
}

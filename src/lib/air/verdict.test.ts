import * as fc from 'fast-check';

import { airMoment, values } from '../../../test/support/airSeries';

import { adviceFor, isSmogSeason } from './advice';
import { bestHours, comingDays } from './ahead';
import { periodMean } from './guidelines';
import { indexedHours, pollutantIndex } from './hourlyIndex';
import { severity } from './levels';
import { INDEXED_POLLUTANTS, POLLUTANTS } from './types';
import { uvOutlook } from './uv';
import { verdictOf } from './verdict';

const written = (figure) => figure && `${figure.kind} ${figure.index ?? '–'}`;

// prettier-ignore
test.each([
  // PM2.5, PM10, dust, AQI, the O₃ sub-index now and in 4 hours → lead, other, cause, four tiles
  ['steady smog', '43.3, 88, 31, 120, 30, 30', 'aqi 120', null, null, '3, 2, 1, 1'],
  ['a dust front', '130, 1000, 1500, 63, 30, 30', 'hourly 940', 'aqi 63', 'dust', '5, 6, 6, 1'],
  ['smog that arrives', '60, 70, 2, 33, 30, 30', 'hourly 154', 'aqi 33', 'pm25', '4, 2, 1, 1'],
  ['a rise within one level', '22, 30, 200, 62, 30, 30', 'aqi 62', null, null, '2, 1, 1, 1'],
  ['air on an edge', '35.5, 54.9, –, 100, 30, 30', 'aqi 100', 'hourly 101', null, '3, 2, –, 1'],
  ['air cleared by rain', '5, 10, 0, 157, 30, 30', 'aqi 157', 'hourly 30', null, '1, 1, 1, 1'],
  ['rising ozone', '6, 20, 5, 45, 45, 140', 'hourly 140', 'aqi 45', 'o3', '1, 1, 1, 3'],
  ['ozone that has gone', '8, 20, 5, 160, 160, 40', 'aqi 160', 'hourly 44', 'o3', '1, 1, 1, 1'],
  ['one missing particle', '–, 520, 400, –, 30, 30', 'hourly 407', 'aqi –', 'dust', '–, 6, 5, 1'],
  ['both particles missing', '–, –, 40, –, 30, 30', 'aqi –', null, null, '–, –, –, 1'],
])('judges %s', (_, given, lead, other, cause, tiles) => {
  const [pm25, pm10, dust, aqi, ozoneNow, ozoneLater] = values(given);
  const hour = (o3) => ({ pm25, pm10, dust, aqi, co: 400, no2: 20, so2: 6, o3: 60, subIndex: { o3, no2: 10, so2: 3, co: 4 } });
  const moment = airMoment([...Array(4).fill(hour(ozoneNow)), hour(ozoneLater)], 0);
  const verdict = verdictOf(moment);

  expect({ ...verdict, lead: written(verdict.lead), other: written(verdict.other) }).toEqual({ lead, other, cause });
  expect(['pm25', 'pm10', 'dust', 'o3'].map((name) => severity(pollutantIndex(moment, name)) || null)).toEqual(values(tiles));
});

const adviceAt = (index, cause = 'pm25', mayMissSmog = false) =>
  Object.values(adviceFor({ lead: { index }, cause }, mayMissSmog)).flat();

test.each([
  [100, []],
  [101, ['inhaler']],
  [151, ['windows', 'inhaler']],
  [201, ['windows', 'mask', 'inhaler']],
  [940, ['windows', 'mask', 'inhaler']],
])('at %d, particles call for %j', (index, aids) => {
  expect(adviceAt(index).filter((name) => /windows|mask|inhaler/.test(name))).toEqual(aids);
});

test('a mask is not advised against ozone, and nothing is without a lead', () => {
  expect(adviceAt(210, 'o3')).toEqual(['putOff', 'sensitiveStayIn', 'inhaler', 'ozone']);
  expect(adviceAt(null)).toEqual([]);
});

test('from November to February there is no all-clear', () => {
  expect(['2026-10-31', '2026-11-01', '2027-02-28', '2027-03-01'].filter(isSmogSeason)).toEqual([
    '2026-11-01',
    '2027-02-28',
  ]);
  expect(adviceAt(20, 'pm25', true)).toEqual(['winterSmog']);
  expect(adviceAt(100, 'pm25', true)).toEqual(['winterSmog', 'watchSymptoms']);
});

test('a mean needs three quarters of its period, which for ozone is 8 hours', () => {
  const moment = (text) => airMoment(values(text).map((value) => ({ pm25: value, o3: value })));
  expect(periodMean(moment('99, –×6, 10×9, 20×9'), 'pm25')).toBe(15);
  expect(periodMean(moment('–×7, 10×17'), 'pm25')).toBeNull();
  expect(periodMean(moment('10×16, 50×8'), 'o3')).toBe(50);
});

function hoursWithGaps([freq, most]) {
  const measure = fc.option(fc.nat(most), { freq });
  const measures = (names) => Object.fromEntries(names.map((name) => [name, measure]));
  const subIndex = fc.record(measures(INDEXED_POLLUTANTS));
  return fc.array(fc.record({ ...measures(['aqi', 'uv', ...POLLUTANTS]), subIndex }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
}

const anyMoment = fc
  .tuple(
    fc.tuple(fc.constantFrom(1, 2, 30), fc.constantFrom(12, 70, 700)).chain(hoursWithGaps),
    fc.nat(23),
  )
  .map(([rows, now]) => airMoment(rows, now % rows.length));

test('an hour has one level on the tiles, the first card, the chart and the coming days', () => {
  fc.assert(
    fc.property(anyMoment, (moment) => {
      const bars = indexedHours(moment, 24);
      const cells = comingDays(moment, '2026-10-13').flatMap(({ hours }) => hours);
      for (const { time, index } of [...bars, ...cells].filter((shown) => shown.index !== null)) {
        const then = { ...moment, hour: moment.hours.find((hour) => hour.time === time) };
        const { lead, other } = verdictOf(then);
        expect(Math.max(...POLLUTANTS.map((name) => severity(pollutantIndex(then, name))))).toBe(
          severity(index),
        );
        expect(severity((other?.kind === 'hourly' ? other : lead).index)).toBe(severity(index));
      }
    }),
  );
});

test('the advice is never milder than the lead, nor the lead than the AQI', () => {
  const GRAVITY = {
    watchSymptoms: 2,
    sensitiveGoEasy: 3,
    sensitivePutOff: 4,
    sensitiveStayIn: 5,
    sensitiveRest: 6,
    goOut: 1,
    winterSmog: 2,
    asUsual: 3,
    goEasy: 4,
    putOff: 5,
    stayIn: 6,
  };
  fc.assert(
    fc.property(anyMoment, fc.boolean(), (moment, mayMissSmog) => {
      const verdict = verdictOf(moment);
      const level = severity(verdict.lead.index);
      expect(level).toBeGreaterThanOrEqual(severity(moment.hour.aqi));
      for (const [first] of Object.values(adviceFor(verdict, mayMissSmog))) {
        expect(GRAVITY[first] ?? 1).toBeGreaterThanOrEqual(level);
      }
    }),
  );
});

test('no pattern of gaps gives NaN or an infinite value', () => {
  const leaves = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];
  fc.assert(
    fc.property(anyMoment, (moment) => {
      const ahead = indexedHours(moment, 24);
      const results = [
        verdictOf(moment),
        POLLUTANTS.map((name) => [pollutantIndex(moment, name), periodMean(moment, name)]),
        [ahead, bestHours(ahead, moment.zone)],
        [comingDays(moment, '2026-10-13'), uvOutlook(moment, '2026-10-13')],
      ];
      expect(
        leaves(results).filter((leaf) => typeof leaf === 'number' && !Number.isFinite(leaf)),
      ).toEqual([]);
    }),
  );
});

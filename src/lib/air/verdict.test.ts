import * as fc from 'fast-check';

import { airMoment, values } from '../../../test/support/airSeries';

import { bestHours, comingDays, next24Hours } from './ahead';
import { periodMean } from './guidelines';
import { tileIndex } from './indices';
import { severity } from './levels';
import { INDEXED_POLLUTANTS, POLLUTANTS } from './types';
import { uvDay } from './uv';
import { verdictOf } from './verdict';

function momentOf(pm25, pm10, dust, indices, gases = { no2: 10, so2: 3, co: 4 }) {
  const [aqi, ...sub] = values(indices);
  const subIndex = { pm25: sub[0], pm10: sub[1], o3: sub[2], ...gases };
  const steady = { aqi, subIndex, dust, co: 400, no2: 20, so2: 6, o3: 60 };
  return airMoment(
    values(pm25).map((fine, hour) => ({ ...steady, pm25: fine, pm10: values(pm10)[hour] })),
  );
}

const tileLevels = (moment) =>
  ['pm25', 'pm10', 'dust']
    .map((name) => tileIndex(moment, name))
    .map((index) => (index === null ? null : severity(index)));

// prettier-ignore
test.each([
  // case, PM2.5, PM10, dust, AQI and the PM2.5, PM10 and O₃ sub-indices → trend, index, main, tiles
  ['steady smog', '43.3×24', '88×24', 31, '120, 120, 67, 30', null, 120, 'pm25', '3, 2, 1'],
  ['a dust front', '14×22, 60, 130', '40×22, 400, 1000', 1500, '63, 63, 50, 30', 'worse', 507, 'pm10', '4, 6, 6'],
  ['evening smog', '22×20, 45, 70, 95, 110', '30×20, 55, 85, 110, 130', 2, '86, 86, 33, 30', 'worse', 176, 'pm25', '4, 2, 1'],
  ['a rise within one level', '15×21, 18, 20, 22', '30×24', 200, '62, 62, 27, 30', null, 62, 'pm25', '2, 1, 1'],
  ['steady air on an edge', '35.5×24', '50×24', null, '100, 100, 45, 30', null, 100, 'pm25', '3, 1, –'],
  ['smog past its peak', '10×20, 120, 150, 110, 60', '20×20, 130, 160, 120, 70', 5, '79, 79, 31, 30', 'worse', 171, 'pm25', '4, 2, 1'],
  ['air cleared by rain', '80×18, 30, 12, 6, 5×3', '100×18, 40, 20, 10×4', 0, '157, 157, 64, 30', 'improving', 157, 'pm25', '1, 1, 1'],
  ['ozone in the lead', '8×24', '20×24', 5, '112, 44, 18, 112', null, 112, 'o3', '1, 1, 1'],
  ['missing particles', '–×24', '–×24', 40, '–, –, –, 30', null, null, null, '–, –, –'],
])('judges %s', (_, pm25, pm10, dust, indices, trend, leadingIndex, mainPollutant, tiles) => {
  const moment = momentOf(pm25, pm10, dust, indices);
  expect(verdictOf(moment)).toEqual({ aqi: values(indices)[0], trend, leadingIndex, mainPollutant });
  expect(tileLevels(moment)).toEqual(values(tiles));
});

test('with no past hours or sub-indices, tiles use this hour and no pollutant is named', () => {
  const moment = momentOf('43.3', '88', 31, '120, –, –, –', {});
  expect(verdictOf(moment)).toMatchObject({ aqi: 120, trend: null, mainPollutant: null });
  expect(tileLevels(moment)).toEqual([3, 2, 1]);
  expect(tileIndex(moment, 'no2')).toBeNull();
});

test('bad last hours are reported even when the AQI is missing', () => {
  const verdict = verdictOf(momentOf('80×12', '90×12', 0, '–, –, –, 30'));
  expect(verdict).toMatchObject({ aqi: null, trend: 'worse', leadingIndex: 168 });
});

test('the air is not called improving while a gas is unknown', () => {
  expect(verdictOf(momentOf('80×12, 5×12', '10×24', 0, '157, 157, 9, –')).trend).toBeNull();
});

test('a mean needs three quarters of its period, which for ozone is 8 hours', () => {
  const moment = (text) => airMoment(values(text).map((value) => ({ pm25: value, o3: value })));
  expect(periodMean(moment('99, –×6, 10×9, 20×9'), 'pm25')).toBe(15);
  expect(periodMean(moment('–×7, 10×17'), 'pm25')).toBeNull();
  expect(periodMean(moment('10×16, 50×8'), 'o3')).toBe(50);
});

test('no pattern of gaps gives NaN or an infinite value', () => {
  const hoursWithGaps = (freq) => {
    const measure = fc.option(fc.nat(700), { freq });
    const measures = (names) => Object.fromEntries(names.map((name) => [name, measure]));
    const subIndex = fc.record(measures(INDEXED_POLLUTANTS));
    return fc.array(fc.record({ ...measures(['aqi', 'uv', ...POLLUTANTS]), subIndex }), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });
  };
  const leaves = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];

  fc.assert(
    fc.property(fc.constantFrom(1, 2, 10).chain(hoursWithGaps), fc.nat(), (rows, now) => {
      const moment = airMoment(rows, now % rows.length);
      const ahead = next24Hours(moment);
      const results = [
        verdictOf(moment),
        POLLUTANTS.map((name) => [tileIndex(moment, name), periodMean(moment, name)]),
        [
          ahead,
          bestHours(ahead, moment.zone),
          comingDays(moment, '2026-10-13'),
          uvDay(moment, '2026-10-13'),
        ],
      ];
      expect(
        leaves(results).filter((leaf) => typeof leaf === 'number' && !Number.isFinite(leaf)),
      ).toEqual([]);
    }),
  );
});

import { provide } from '../support/provider';

import { checkServices } from './checks';

async function faultsWhen(change) {
  provide((answer) => change(answer) ?? answer);
  return Object.entries(await checkServices()).flatMap(([name, faults]) =>
    faults.map((fault) => `${name}: ${fault}`),
  );
}

test('good answers have no faults', async () => {
  expect(await faultsWhen(() => {})).toEqual([]);
});

test.each([
  [
    /^Forecast, Tashkent: hours.gustKmh is missing/,
    ({ hourly }) => void delete hourly?.wind_gusts_10m,
  ],
  [
    /^Forecast, Tashkent: current.time: Invalid type/,
    ({ current = {} }) => void (current.time = 'noon'),
  ],
  [/^Forecast, Kamchik Pass: elevation is 900/, (answer) => void (answer.elevation = 900)],
  [
    /^Air quality, Tashkent: hours.concentration.dust is missing/,
    ({ hourly }) => void hourly?.dust?.fill(null),
  ],
  [/^Search, Самарканд: no result/, (answer) => void delete answer.results],
  [/^Central Bank: Rate: /, (answer) => answer.forEach?.((row) => delete row.Rate)],
  [
    /^Central Bank: The service answered with status 500/,
    (answer) => (Array.isArray(answer) ? 500 : undefined),
  ],
])('a broken answer is reported as %s', async (fault, change) => {
  expect((await faultsWhen(change))[0]).toMatch(fault);
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { colors } from '@/constants/theme';
import { DAY, MINUTE } from '@/lib/calendar';

import { sampleRates } from '../../dev/samples/rates';
import { AFTERNOON, inTashkent, row, town, usedPhone, userRows } from '../support/storedRows';

import { launch, sources, spokenBy, tap, wait } from './phone';

const FRIDAY = inTashkent('2026-10-16T12:00');
const SUNDAY = inTashkent('2026-10-18T12:00');

async function openRatesFiveTimes() {
  for (let visit = 0; visit < 5; visit++) {
    await tap('Weather');
    await tap('Rates');
    await wait(2 * MINUTE);
  }
}

test('with no place chosen, rows show the nominal, the undivided rate and a signed change', async () => {
  const rate = (code, nominal, value, diff) => ({
    code,
    nameEn: code,
    nameUz: code,
    nameRu: code,
    nominal,
    rate: value,
    diff,
  });
  const rows = [rate('JPY', 1, 76.3, 0.6), rate('IDR', 10, 7.31, -0.03), rate('XDR', 1, 16300, 0)];
  sources.rates.mockResolvedValue({ ...sampleRates(AFTERNOON), rows });
  await launch({ rows: userRows([]), path: '/rates' });

  expect(spokenBy('rate')).toEqual([
    '10 IDR, IDR, 7.31 UZS, fell by 0.03',
    '1 JPY, JPY, 76.30 UZS, rose by 0.60',
    '1 XDR, XDR, 16,300.00 UZS, unchanged',
  ]);
  expect(screen.getByText('+0.60')).toHaveStyle({ color: colors.up });
  expect(screen.getByText('−0.03')).toHaveStyle({ color: colors.down });
  expect(screen.getByText('0.00')).toHaveStyle({ color: colors.muted });
});

test('a row opens two linked fields that work offline, and a bad key loses nothing', async () => {
  const saved = sampleRates(AFTERNOON);
  saved.rows.find(({ code }) => code === 'RUB').rate = 144.16;
  await launch({
    rows: { ...userRows([]), 'sabo/cache/rates': row(saved) },
    path: '/rates',
    online: false,
  });
  await tap(/^1 RUB/);
  expect(screen).toShow(/^1 RUB = 144.16 UZS on 14 Oct 2026. This is the Central Bank’s official/);
  const [roubles, som] = screen.getAllByLabelText(/^Amount in/);

  fireEvent.changeText(roubles, '30000');
  expect(roubles).toHaveDisplayValue('30,000');
  expect(som).toHaveDisplayValue('4,324,800');

  fireEvent.changeText(som, '1 000 000');
  fireEvent.changeText(som, '1e9');
  expect(screen).toShow(/^Use digits/);
  expect(roubles).toHaveDisplayValue('6,936.74');

  fireEvent.changeText(som, '.');
  expect(roubles).toHaveDisplayValue('');
  expect(sources.rates).not.toHaveBeenCalled();
});

test('Friday’s rates on a Sunday are not offline, and only a refresh asks twice', async () => {
  sources.rates.mockImplementation(async () => ({ ...sampleRates(FRIDAY), fetchedAt: Date.now() }));
  await launch({ rows: usedPhone([town('Samarkand')], FRIDAY), at: SUNDAY });
  expect(screen).toSay(/UZS per USD, 16 Oct$/);

  await openRatesFiveTimes();
  expect(screen).toShow('16 Oct 2026');
  expect(screen).not.toShow(/Offline/);
  expect(sources.rates).toHaveBeenCalledTimes(1);
  await tap(/Refresh/);
  expect(sources.rates).toHaveBeenCalledTimes(2);
});

test('a failing bank leaves the saved set with the badge, and opening Rates asks again', async () => {
  sources.rates.mockRejectedValueOnce(new Error('Refused'));
  await launch({ rows: usedPhone([town('Samarkand')], FRIDAY), at: SUNDAY, path: '/rates' });
  expect(screen).toShow('1 USD');
  expect(screen).toShow('Offline · updated 16 Oct, 12:00');

  await tap('Settings');
  await wait(MINUTE);
  expect(sources.rates).toHaveBeenCalledTimes(1);
  await tap('Rates');
  expect(screen).toShow(/18 Oct 2026/);
});

test.each([
  ['is older than the saved one', { rateDate: '2026-10-01' }],
  ['is dated 2062', { rateDate: '2062-10-18' }],
  ['has one currency', { rows: sampleRates(SUNDAY).rows.slice(0, 1) }],
])('a list that %s leaves the saved set', async (_, fault) => {
  sources.rates.mockResolvedValue({ ...sampleRates(SUNDAY), ...fault });
  await launch({ rows: usedPhone([], FRIDAY), at: SUNDAY, path: '/rates' });
  expect(screen).toShow(/16 Oct 2026/);
  expect(screen).toShow('1 USD');
});

test('a saved list dated 2062 is replaced within a day', async () => {
  const misdated = row({ ...sampleRates(FRIDAY), rateDate: '2062-10-16' });
  await launch({
    rows: { ...userRows([]), 'sabo/cache/rates': misdated },
    at: FRIDAY + DAY,
    path: '/rates',
  });
  expect(screen).toShow(/17 Oct 2026/);
});

test('rates refresh once it is tomorrow in Tashkent, whatever the phone’s date', async () => {
  await launch({
    rows: usedPhone([], inTashkent('2026-10-14T12:00')),
    at: Date.parse('2026-10-14T19:05Z'),
    path: '/rates',
  });
  expect(screen).toShow('15 Oct 2026');
});

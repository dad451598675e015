import { screen } from 'expo-router/testing-library';

import { colors } from '@/constants/theme';
import { MINUTE } from '@/lib/calendar';

import { sampleRates } from '../../dev/samples/rates';
import { AFTERNOON, inTashkent, town, usedPhone, userRows } from '../support/storedRows';

import { launch, says, shows, sources, spokenBy, tap, wait } from './phone';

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

test('Friday’s rates on a Sunday are not offline, and only a refresh asks twice', async () => {
  sources.rates.mockImplementation(async () => ({ ...sampleRates(FRIDAY), fetchedAt: Date.now() }));
  await launch({ rows: usedPhone([town('Samarkand')], FRIDAY), at: SUNDAY });
  expect(says(/UZS per USD, 16 Oct$/)).toBe(true);

  await openRatesFiveTimes();
  expect([shows('16 Oct 2026'), shows(/Offline/)]).toEqual([true, false]);
  expect(sources.rates).toHaveBeenCalledTimes(1);
  await tap(/Refresh/);
  expect(sources.rates).toHaveBeenCalledTimes(2);
});

test('a failing bank leaves the saved set with the badge, and is not pestered', async () => {
  sources.rates.mockRejectedValue(new Error('The bank listed no rates'));
  await launch({ rows: usedPhone([town('Samarkand')], FRIDAY), at: SUNDAY });
  await openRatesFiveTimes();
  expect([shows('1 USD'), shows('Offline · updated 16 Oct, 12:00')]).toEqual([true, true]);
  expect(sources.rates).toHaveBeenCalledTimes(1);
});

test('rates refresh once it is tomorrow in Tashkent, whatever the phone’s date', async () => {
  await launch({
    rows: usedPhone([], inTashkent('2026-10-14T12:00')),
    at: Date.parse('2026-10-14T19:05Z'),
    path: '/rates',
  });
  expect(shows('15 Oct 2026')).toBe(true);
});

import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SECOND } from '@/lib/calendar';

import { sampleSearch } from '../../dev/samples/world';
import { storage } from '../support/storage';
import { cacheRows, AFTERNOON, someTowns, town, userRows } from '../support/storedRows';

import { launch, says, shows, sources, spokenBy, tap, type, wait } from './phone';

jest.mock('expo-haptics');

const PLACES = ['Samarkand', 'Nukus', 'Termez'].map(town);
const savedNames = () => storage.dataOf('sabo/places').favourites.map(({ name }) => name);

async function openWorldSearch() {
  await launch({ rows: userRows(PLACES), path: '/add-place' });
  await tap('World');
}

test('the sheet shows saved temperatures, and fetches nothing', async () => {
  await launch({ rows: { ...userRows(PLACES), ...cacheRows([town('Nukus')], AFTERNOON) } });
  await tap(/change place/);
  expect(spokenBy('favourite')).toEqual([
    'Samarkand, Samarkand Region, 20°, Clear, Shown now',
    'Nukus, Republic of Karakalpakstan, 22°, Partly cloudy',
    'Termez, Surkhandarya Region',
  ]);
  expect(screen.getAllByTestId('grip')).toHaveLength(3);
  expect(sources.forecast).toHaveBeenCalledTimes(1);
});

test('Edit moves and deletes with no gesture', async () => {
  await launch({ rows: userRows(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Move Termez up');
  await tap('Delete Samarkand');
  expect(savedNames()).toEqual(['Termez', 'Nukus']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await tap('Close');
  expect(says('Termez, change place')).toBe(true);
});

test('a double tap on a bin does not delete the row that moves under it', async () => {
  await launch({ rows: userRows(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Delete Nukus');
  await tap('Delete Samarkand');
  expect(savedNames()).toEqual(['Samarkand', 'Termez']);
  await wait(SECOND);
  await tap('Delete Samarkand');
  expect(savedNames()).toEqual(['Termez']);
});

test('a 21st place is refused with a message, but one of the 20 becomes active', async () => {
  await launch({ rows: userRows(someTowns(20), { activePlaceId: 'id-5' }), path: '/add-place' });
  await tap('Andijan');
  expect(shows('You can keep 20 places. Delete one to add another.')).toBe(true);
  await tap('Tashkent, In favourites');
  expect([says('Tashkent, change place'), shows(/You can keep/)]).toEqual([true, false]);
  expect(savedNames()).toHaveLength(20);
});

test('a double tap adds the 20th place once', async () => {
  await launch({ rows: userRows(someTowns(19)), path: '/add-place' });
  const andijan = screen.getByRole('button', { name: 'Andijan' });
  act(() => [1, 2].forEach(() => fireEvent.press(andijan)));
  await wait();
  expect(savedNames().slice(19)).toEqual(['Andijan']);
  expect(says('Andijan, change place')).toBe(true);
});

test('world search waits for two letters and a pause, and trims and caps the query', async () => {
  await openWorldSearch();
  await type(' L ');
  await wait(SECOND);
  await type('Li');
  await type(`  ${'я'.repeat(150)}`);
  expect(says('Searching…')).toBe(true);
  await wait(SECOND);
  expect(sources.searchPlaces.mock.calls).toEqual([['я'.repeat(100), 'en', expect.anything()]]);
  expect([shows('Nothing found'), shows(/Latin spelling/)]).toEqual([true, true]);
});

test('a late answer to an earlier query does not replace the results', async () => {
  await openWorldSearch();
  sources.searchPlaces.mockImplementationOnce(
    () => new Promise((answer) => setTimeout(answer, 3 * SECOND, sampleSearch('London', 'en'))),
  );
  await type('Li');
  await wait(SECOND);
  await type('Lisbon');
  await wait(5 * SECOND);
  expect(spokenBy('place-option')).toEqual([
    'Lisbon, Lisbon District, Portugal',
    'Lisbon, Ohio, United States',
  ]);
});

test('a failed search says so, changes nothing and can be repeated', async () => {
  await openWorldSearch();
  sources.searchPlaces.mockRejectedValueOnce(new Error('Refused'));
  await type('Lisbon');
  await wait(SECOND);
  expect([shows('The search failed'), savedNames().length]).toEqual([true, 3]);
  await tap('Try again');
  expect(spokenBy('place-option')).toHaveLength(2);
});

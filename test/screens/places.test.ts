import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SECOND } from '@/lib/calendar';

import { sampleSearch } from '../../dev/samples/world';
import { storage } from '../support/storage';
import { cacheRows, AFTERNOON, someTowns, town, userRows } from '../support/storedRows';

import { launch, sources, spokenBy, tap, type, wait } from './phone';

jest.mock('expo-haptics');

const PLACES = ['Samarkand', 'Nukus', 'Termez'].map(town);
const savedNames = () => storage.dataOf('sabo/places').favourites.map(({ name }) => name);

async function openWorldSearch() {
  await launch({ rows: userRows(PLACES), path: '/add-place' });
  await tap('World');
}

test('the sheet shows saved temperatures, and fetches only those that it lacks', async () => {
  await launch({ rows: { ...userRows(PLACES), ...cacheRows([town('Nukus')], AFTERNOON) } });
  await tap(/change place/);
  expect(spokenBy('favourite')).toEqual([
    'Samarkand, Samarkand Region, 20°, Clear, Shown now',
    'Nukus, Republic of Karakalpakstan, 22°, Dust storm',
    expect.stringMatching(/^Termez, Surkhandarya Region, \d+°/),
  ]);
  expect(sources.forecast.mock.calls.map(([{ name }]) => name)).toEqual(['Samarkand', 'Termez']);
});

test('Edit moves and deletes with no gesture', async () => {
  await launch({ rows: userRows(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Move Termez up');
  await tap('Delete Samarkand');
  expect(savedNames()).toEqual(['Termez', 'Nukus']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await tap('Close');
  expect(screen).toSay('Termez, change place');
});

test('a double tap on a bin does not delete the row that moves under it', async () => {
  await launch({ rows: userRows(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Delete Nukus', -1);
  await tap('Delete Samarkand', -1);
  expect(savedNames()).toEqual(['Samarkand', 'Termez']);
  await wait(SECOND);
  await tap('Delete Samarkand', -1);
  expect(savedNames()).toEqual(['Termez']);
});

test('a 21st place is refused with a message, but one of the 20 becomes active', async () => {
  await launch({ rows: userRows(someTowns(20), { activePlaceId: 'id-5' }), path: '/add-place' });
  await tap('Bukhara');
  expect(screen).toShow('You can keep 20 places. Delete one to add another.');
  await tap('Tashkent, In favourites');
  expect(screen).toSay('Tashkent, change place');
  expect(screen).not.toShow(/You can keep/);
  expect(savedNames()).toHaveLength(20);
});

test('a double tap adds the 20th place once', async () => {
  await launch({ rows: userRows(someTowns(19)), path: '/add-place' });
  const andijan = screen.getAllByRole('button', { name: 'Andijan' })[0];
  act(() => [1, 2].forEach(() => fireEvent.press(andijan, { nativeEvent: {} })));
  await wait();
  expect(savedNames().slice(19)).toEqual(['Andijan']);
  expect(screen).toSay('Andijan, change place');
});

test('a town that is not listed is one tap from the world search, and shows its own time', async () => {
  await launch({ rows: userRows(PLACES), path: '/add-place' });
  await type('Москва');
  await tap('Search the world');
  await tap('Moscow, Russia');
  await tap(/change place/);
  expect(spokenBy('favourite')[3]).toMatch(/^Moscow, 12:12, Russia/);
});

test.each([
  [3, 'Favourites'],
  [18, 'Favourites · 18 of 20'],
])('%d favourites are captioned “%s”', async (count, caption) => {
  await launch({ rows: userRows(someTowns(count)), path: '/locations', online: false });
  expect(screen).toShow(caption);
});

test('world search waits for two letters and a pause, and trims and caps the query', async () => {
  await openWorldSearch();
  await type(' L ');
  await wait(SECOND);
  await type('Li');
  await type(`  ${'я'.repeat(150)}`);
  expect(screen).toSay('Searching…');
  await wait(SECOND);
  expect(sources.searchPlaces.mock.calls).toEqual([['я'.repeat(100), 'en', expect.anything()]]);
  expect(screen).toShow('Nothing found');
  expect(screen).toShow(/Latin spelling/);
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
  expect(screen).toShow('The search failed');
  expect(savedNames().length).toBe(3);
  await tap('Try again');
  expect(spokenBy('place-option')).toHaveLength(2);
});

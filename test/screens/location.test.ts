import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { storage } from '../support/storage';
import { AFTERNOON, cacheRows, town, userRows } from '../support/storedRows';

import { launch, never, NOTHING_SAVED, sources, tap, temperature, wait } from './phone';

const IN_TASHKENT = { lat: 41.31, lon: 69.28 };
const rows = { ...userRows([], { fixes: [IN_TASHKENT] }), ...cacheRows([IN_TASHKENT], AFTERNOON) };

const moveTo = (lat, lon) => sources.locate.mockResolvedValue({ position: { lat, lon } });
const prompts = () => sources.locate.mock.calls.filter(([{ mayAsk }]) => mayAsk).length;

test('Use my location takes one fix, and the star saves it', async () => {
  moveTo(39.66, 66.97);
  await launch();
  await tap('Use my location');
  expect(sources.locate).toHaveBeenCalledTimes(1);
  expect(storage.dataOf('sabo/places').favourites).toEqual([]);

  await tap('Samarkand, change place');
  await tap('Add the current location to favourites');
  expect(storage.dataOf('sabo/places').favourites).toMatchObject([
    { name: 'Samarkand', lat: 39.66, source: 'gps' },
  ]);
});

test.each([
  ['denied', /was not allowed/],
  ['blocked', /is blocked/],
  ['off', /switched off/],
  ['timeout', /could not be found/],
  ['unavailable', /cannot tell Sabo/],
])('a location that is %s is explained, beside Pick a place', async (problem, explanation) => {
  sources.locate.mockResolvedValue({ problem });
  await launch();
  await tap('Use my location');
  expect(screen).toShow(explanation);
  expect(screen).toSay('Pick a place');
  expect(screen.queryAllByLabelText('Open system settings')).toHaveLength(
    problem === 'blocked' ? 1 : 0,
  );
});

test('a blocked location leads from the sheet to the system’s settings', async () => {
  sources.locate.mockResolvedValue({ problem: 'blocked' });
  await launch({ rows: userRows([town('Nukus')]), path: '/locations' });
  await tap(/^Current location/);
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the last fix shows at once while a new one is awaited', async () => {
  sources.locate.mockImplementation(never);
  await launch({ rows, online: false });
  expect(screen).toSay('Tashkent, change place');
  expect(temperature()).toBe('12°');
});

test('a refresh takes a new fix', async () => {
  moveTo(41.31, 69.28);
  await launch({ rows });
  moveTo(39.65, 66.96);
  await tap(/Refresh/);
  expect(screen).toSay('Samarkand, change place');
  expect(temperature()).toBe('20°');
  expect(prompts()).toBe(0);
});

test('offline, a fix close by uses the saved weather, also after a relaunch', async () => {
  moveTo(41.32, 69.29);
  for (const saved of [rows, undefined]) {
    await launch({ rows: saved, online: false });
    expect(temperature()).toBe('12°');
    expect(screen).toShow('Offline · updated 14:12');
  }
});

test('a neighbour’s saved weather goes under the neighbour’s name', async () => {
  const salar = town('Salar');
  moveTo(41.35, 69.34);
  await launch({
    rows: { ...userRows([salar], { activePlaceId: 'current' }), ...cacheRows([salar], AFTERNOON) },
    online: false,
  });
  expect(screen).toSay('Salar, change place');
  expect(screen).not.toShow(NOTHING_SAVED);
});

test('offline, a fix in another town shows none of the last town’s numbers', async () => {
  moveTo(39.65, 66.96);
  await launch({ rows, online: false });
  expect(screen).toSay('Samarkand, change place');
  expect(screen).toShow(NOTHING_SAVED);
  expect(temperature()).toBe(undefined);
});

test('deleting the only favourite leaves the two buttons, with no prompt', async () => {
  function expectEmptyState() {
    expect(screen).toSay('Use my location');
    expect(screen).toSay('Pick a place');
    expect(temperature()).toBeUndefined();
  }
  await launch({ rows: userRows([town('Termez')]), path: '/locations' });
  await tap('Edit');
  await tap('Delete Termez');
  await tap('Close');
  expectEmptyState();
  await launch();
  expectEmptyState();
  expect(prompts()).toBe(0);
});

test.each(['lapsed', 'off'])(
  'a location that is %s at launch leaves the last fix, with a note',
  async (problem) => {
    sources.locate.mockResolvedValue({ problem });
    await launch({ rows });
    expect(temperature()).toBe('12°');
    expect(screen).toShow('Showing your last known location');
    expect(prompts()).toBe(0);
    moveTo(41.31, 69.28);
    await tap('Use my location');
    expect(screen).not.toShow('Showing your last known location');
  },
);

test('the star saves where the phone is now, not an old fix', async () => {
  await launch({ rows: userRows([town('Nukus')], { fixes: [IN_TASHKENT] }), path: '/locations' });
  expect(screen).toShow('Last known: Tashkent');
  moveTo(39.77, 64.43);
  await tap('Add the current location to favourites');
  expect(storage.dataOf('sabo/places').favourites[1].name).toBe('Bukhara');
});

function findSlowly(position) {
  sources.locate.mockImplementation(
    () => new Promise((answer) => setTimeout(answer, 3000, { position })),
  );
}

test('a filled star adds nothing, wherever the phone is by then', async () => {
  await launch({
    rows: userRows([town('Tashkent')], { fixes: [IN_TASHKENT] }),
    path: '/locations',
  });
  moveTo(39.65, 66.96);
  await tap('In favourites');
  expect(storage.dataOf('sabo/places').favourites).toHaveLength(1);
});

test('after a trip, Current location says that it is looking until the fix comes', async () => {
  findSlowly({ lat: 39.65, lon: 66.96 });
  await launch({ rows: userRows([town('Nukus')], { fixes: [IN_TASHKENT] }), path: '/locations' });
  await tap(/^Current location/);
  await wait(1000);
  expect(screen).toShow('Finding your location…');
  await wait(3000);
  expect(screen).not.toShow('Finding your location…');
  expect(screen).toSay('Samarkand, change place');
});

test('a starred location is saved though the sheet closes before the fix comes', async () => {
  findSlowly(IN_TASHKENT);
  await launch({ rows: userRows([town('Nukus')]), path: '/locations' });
  await tap('Add the current location to favourites');
  await tap('Close');
  await wait(4000);
  expect(storage.dataOf('sabo/places').favourites[1].name).toBe('Tashkent');
});

test('a place picked at first launch stays when a slow position comes after it', async () => {
  findSlowly(IN_TASHKENT);
  await launch();
  await tap('Use my location');
  await tap('Pick a place');
  await tap('Bukhara');
  await wait(4000);
  expect(screen).toSay('Bukhara, change place');
});

test('a position that arrives after the user has gone on changes nothing', async () => {
  findSlowly(IN_TASHKENT);
  await launch({ rows: userRows([town('Nukus')]), path: '/locations' });
  await tap(/^Current location/);
  await tap('Add place');
  await wait(4000);
  await tap('Close');
  expect(screen).toSay(/^Nukus.*Shown now/);
});

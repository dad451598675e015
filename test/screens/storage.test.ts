import { screen } from 'expo-router/testing-library';

import { SECOND } from '@/lib/calendar';

import { storage } from '../support/storage';
import {
  AFTERNOON,
  cacheRows,
  rowName,
  town,
  usedPhone,
  userRows,
  withCopies,
} from '../support/storedRows';

import {
  launch,
  NOTHING_SAVED,
  sources,
  spokenBy,
  switchTo,
  tap,
  temperature,
  wait,
} from './phone';

const PLACES = ['Samarkand', 'Nukus', 'Termez'].map(town);

async function favouriteCount() {
  await tap(/change place/);
  return spokenBy('favourite').length;
}

test('a damaged row is the only loss, and a row that failed to read is back next time', async () => {
  storage.reset(usedPhone(PLACES));
  storage.rows[rowName('forecast', PLACES[0])] = '{"version":1,"data":{"fet';
  storage.failOnce('read', rowName('forecast', PLACES[1]));

  await launch({ online: false });
  expect(screen).toShow(NOTHING_SAVED);
  await switchTo('Nukus');
  expect(screen).toShow(NOTHING_SAVED);
  await launch({ online: false });
  expect(temperature()).toBe('22°');
});

test('on a full disk fetched data and an unsaved setting says so until it is saved', async () => {
  storage.reset(userRows(PLACES));
  storage.failAlways('write');
  await launch();
  expect(temperature()).toBe('20°');

  await tap('Settings');
  await tap('°F · mph');
  expect(screen).toShow(/was not saved/);
  storage.fault = undefined;
  await tap('Try again');
  expect(screen).not.toShow(/was not saved/);
  expect(storage.dataOf('sabo/settings').unit).toBe('F');
});

test.each([
  [
    'takes 2 seconds',
    () =>
      (storage.fault = (_, name) =>
        name === 'sabo/places' && new Promise((done) => setTimeout(done, 2 * SECOND))),
  ],
  ['throws once', () => storage.failOnce('read', 'sabo/places')],
])('when reading the favourites %s, launch waits and all are there', async (_, impair) => {
  storage.reset(usedPhone(PLACES));
  impair();
  await launch();
  expect(screen).not.toShow(/./);
  await wait(5 * SECOND);
  expect(await favouriteCount()).toBe(3);
});

test('storage that keeps failing gives a way to try again, and is not written over', async () => {
  storage.reset(usedPhone(PLACES));
  storage.failAlways('read');
  await launch();
  await wait(3 * SECOND);
  expect(storage.rows).toEqual(usedPhone(PLACES));
  storage.fault = undefined;
  await tap('Try again');
  expect(await favouriteCount()).toBe(3);
});

test('with the settings lost, the language choice leads to the first favourite', async () => {
  await launch({ rows: { ...usedPhone(PLACES), 'sabo/settings': '{"vers' } });
  await tap('English');
  await tap('Continue');
  expect(screen).toSay('Samarkand, change place');
  expect(await favouriteCount()).toBe(3);
});

test.each([
  ['lose their last byte', (text) => text.slice(0, -1)],
  ['come from a later release', (text) => text.replace(/"version":\d+/, '"version":99')],
])('when the places and settings %s, all favourites and their weather survive', async (_, harm) => {
  const rows = usedPhone(PLACES);
  for (const name of ['sabo/places', 'sabo/settings']) rows[name] = harm(rows[name]);
  await launch({ rows, online: false });
  await switchTo('Nukus');

  await launch({ online: false });
  expect(temperature()).toBe('22°');
  expect(await favouriteCount()).toBe(3);
  expect(Object.values(storage.rows)).toContain(rows['sabo/places']);
});

test.each(['write', 'read', 'list'])(
  'a move of 1 km while the storage cannot %s keeps the last saved weather',
  async (call) => {
    const home = { lat: 41.31, lon: 69.28 };
    storage.reset({ ...userRows([], { fixes: [home] }), ...cacheRows([home], AFTERNOON) });
    // A nearly full disk still takes the small rows.
    storage.fault = (made, name = 'sabo/cache/') => {
      if (made === call && name.startsWith('sabo/cache/')) throw new Error('The storage failed');
    };
    sources.locate.mockResolvedValue({ position: { lat: 41.32, lon: 69.28 } });
    await launch();

    storage.fault = undefined;
    await launch({ online: false });
    expect(temperature()).toMatch(/^\d+°$/);
  },
);

test('a quit between deleting the active place and saving the next opens the first', async () => {
  await launch({ rows: userRows(PLACES, { activePlaceId: 'deleted' }) });
  expect(screen.getByLabelText('Samarkand, change place')).toBeOnTheScreen();
});

test('a deleted favourite takes its data with it', async () => {
  await launch({ rows: usedPhone(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Delete Termez');
  expect(Object.keys(storage.rows)).toEqual(Object.keys(withCopies(usedPhone(PLACES.slice(0, 2)))));
});

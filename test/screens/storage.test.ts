import { screen } from 'expo-router/testing-library';

import { SECOND } from '@/lib/calendar';

import { storage } from '../support/storage';
import { rowName, town, usedPhone, userRows } from '../support/storedRows';

import { launch, NOTHING_SAVED, shows, spokenBy, switchTo, tap, temperature, wait } from './phone';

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
  expect(shows(NOTHING_SAVED)).toBe(true);
  await switchTo('Nukus');
  expect(shows(NOTHING_SAVED)).toBe(true);
  await launch({ online: false });
  expect(temperature()).toBe('22°');
});

test('on a full disk fetched data shows, and an unsaved setting says so until it is saved', async () => {
  storage.reset(userRows(PLACES));
  storage.failAlways('write');
  await launch();
  expect(temperature()).toBe('20°');

  await tap('Settings');
  await tap('°F · mph');
  expect(shows(/was not saved/)).toBe(true);
  storage.fault = undefined;
  await tap('Try again');
  expect([shows(/was not saved/), storage.dataOf('sabo/settings').unit]).toEqual([false, 'F']);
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
  expect(shows(/./)).toBe(false);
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

test('unreadable settings bring the first launch, with the favourites still there', async () => {
  await launch({ rows: { ...usedPhone(PLACES), 'sabo/settings': '{"vers' } });
  await tap('Pick a place');
  await tap('Tashkent');
  expect(await favouriteCount()).toBe(4);
});

test('a quit between deleting the active place and saving the next opens the first', async () => {
  await launch({ rows: userRows(PLACES, { activePlaceId: 'deleted' }) });
  expect(screen.getByLabelText('Samarkand, change place')).toBeOnTheScreen();
});

test('a deleted favourite takes its data with it', async () => {
  await launch({ rows: usedPhone(PLACES), path: '/locations' });
  await tap('Edit');
  await tap('Delete Termez');
  expect(Object.keys(storage.rows)).toEqual(Object.keys(usedPhone(PLACES.slice(0, 2))));
});

import * as fc from 'fast-check';

import { settle, storage } from '../../../test/support/storage';
import { row, someTowns, userRows } from '../../../test/support/storedRows';
import { placeOfTown, TOWNS } from '../places/towns';

import { deleteFavourite, moveFavourite, saveFavourite } from './favourites';
import { loadPlaces, rememberFix, usePlaces } from './places';
import { activatePlace, loadSettings, useSettings } from './settings';

const favourites = () => usePlaces.getState().favourites;
const activeName = () =>
  favourites().find(({ id }) => id === useSettings.getState().activePlaceId)?.name ??
  useSettings.getState().activePlaceId;

async function relaunch() {
  await settle();
  await Promise.all([loadSettings(), loadPlaces()]);
  await settle();
}

/** Each step acts on the app, and on a plain list of names that says what must come of it. */
const STEPS = {
  add(model, pick) {
    const place = placeOfTown(TOWNS[pick % 30]);
    const saved = saveFavourite(place);
    if (saved) activatePlace(saved.id);
    if (!model.names.includes(place.name) && model.names.length < 20) model.names.push(place.name);
    if (model.names.includes(place.name)) model.active = place.name;
    else model.refusals += 1;
  },
  remove(model, pick) {
    if (model.names.length === 0) return;
    const position = pick % model.names.length;
    deleteFavourite(favourites()[position].id);
    const [removed] = model.names.splice(position, 1);
    if (removed === model.active) model.active = model.names[0] ?? 'current';
  },
  move(model, pick) {
    if (model.names.length === 0) return;
    const [from, to] = [pick, pick >> 5].map((number) => number % model.names.length);
    moveFavourite(favourites()[from].id, to);
    model.names.splice(to, 0, ...model.names.splice(from, 1));
  },
  relaunch,
};

test('adds, deletes, moves and relaunches keep at most 20 distinct places and lose none', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'add', 'add', 'add', 'add', 'remove', 'move', 'relaunch'),
    fc.nat(),
  );
  let refusals = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 200, size: 'max' }), async (steps) => {
      await settle();
      storage.reset();
      await relaunch();
      const model = { names: [], active: 'current', refusals: 0 };
      for (const [name, pick] of steps) {
        await STEPS[name](model, pick);
        expect(favourites().map((place) => [place.sortOrder, place.name])).toEqual([
          ...model.names.entries(),
        ]);
        expect(activeName()).toBe(model.active);
      }
      refusals += model.refusals;
    }),
    { numRuns: 40 },
  );
  expect(refusals).toBeGreaterThan(0);
});

test('picking a saved place again writes nothing', async () => {
  storage.reset(userRows(someTowns(3)));
  await relaunch();
  storage.fault = jest.fn();
  expect(saveFavourite(favourites()[1])).toBe(favourites()[1]);
  await settle();
  expect(storage.fault).not.toHaveBeenCalled();
});

test('nothing is written over places that could not be read', async () => {
  storage.reset(userRows(someTowns(3)));
  storage.failOnce('read', 'sabo/places');
  await expect(loadPlaces()).rejects.toThrow();
  rememberFix({ lat: 41.31, lon: 69.28 });
  await relaunch();
  expect(favourites()).toHaveLength(3);
});

test('a damaged favourite or setting costs only itself', async () => {
  storage.reset(userRows(someTowns(3), { language: 'ru', unit: 'Kelvin' }));
  const places = storage.dataOf('sabo/places');
  places.favourites[1].lat = 'north';
  storage.rows['sabo/places'] = row({ ...places, fixes: 7 });
  await relaunch();
  expect(favourites().map(({ id }) => id)).toEqual(['id-0', 'id-2']);
  expect(useSettings.getState()).toEqual({
    language: 'ru',
    unit: 'C',
    activePlaceId: 'id-0',
    onboarded: true,
  });
});

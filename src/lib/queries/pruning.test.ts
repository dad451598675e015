import { QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';

import { sampleAir } from '../../../dev/samples/air';
import { sampleForecast } from '../../../dev/samples/weather';
import { settle, storage } from '../../../test/support/storage';
import { AFTERNOON, rowName, someTowns, usedPhone } from '../../../test/support/storedRows';
import { placeKey } from '../places/coordinates';
import { deleteFavourite, moveFavourite, saveFavourite } from '../stores/favourites';
import { placesOnDisk, rememberFix, usePlaces } from '../stores/places';

import { keepStored, launch } from './launch';
import { queryKeyOf } from './savedQueries';

const fixAt = (step) => ({ lat: 42.9, lon: (6200 + step) / 100 });
const [forecast, air] = [sampleForecast, sampleAir].map((sample) => sample(fixAt(0), AFTERNOON));
const favourites = () => usePlaces.getState().favourites;

let queryClient, quit;

async function relaunch() {
  quit?.();
  await settle();
  queryClient = new QueryClient();
  await launch(queryClient);
  quit = keepStored(queryClient);
  await settle();
}

test('after 200 fixes and 50 searches, only the favourites and the last fix have data', async () => {
  storage.reset(usedPhone(someTowns(20)));
  await relaunch();

  for (let step = 1; step <= 200; step++) {
    rememberFix(fixAt(step));
    queryClient.setQueryData(queryKeyOf('forecast', fixAt(step)), { ...forecast });
    queryClient.setQueryData(queryKeyOf('air', fixAt(step)), { ...air });
    if (step <= 50) queryClient.setQueryData(['search', 'en', `query ${step}`], favourites());
    await settle();
  }

  const cached = Object.keys(storage.rows).filter((name) => name.startsWith('sabo/cache/'));
  expect(new Set(cached.map((name) => name.split('/').at(-1)))).toEqual(
    new Set(['rates', ...[...someTowns(20), fixAt(200)].map(placeKey)]),
  );
  expect(storage.dataOf('sabo/places').fixes).toEqual([fixAt(200)]);
  expect(Math.max(...Object.values(storage.rows).map(({ length }) => length))).toBeLessThan(
    100_000,
  );
});

test('the weather of favourites that cannot be read at all is never pruned', async () => {
  const rows = usedPhone(someTowns(3));
  storage.reset({ ...rows, 'sabo/places': '\u0000\u0000' });
  await relaunch();
  saveFavourite(someTowns(5)[4]);
  await relaunch();
  expect(Object.keys(storage.rows)).toEqual(expect.arrayContaining(Object.keys(rows)));
});

test('no mix of launches, moves, edits and failures loses a favourite or its last forecast', async () => {
  const towns = someTowns(6);
  const load = (place) =>
    queryClient.setQueryData(queryKeyOf('forecast', place), { ...forecast, hours: [] });
  const failing = (call, prefix) => () => {
    storage.fault = (made, name = prefix) => {
      if (made === call && name.startsWith(prefix)) throw new Error('The storage failed');
    };
  };
  const steps = {
    add: (pick) => load(saveFavourite(towns[pick % towns.length])),
    reorder: (pick) => favourites()[0] && moveFavourite(favourites()[0].id, pick % 6),
    remove(pick, promised) {
      const favourite = favourites()[pick % 6];
      if (!favourite) return;
      deleteFavourite(favourite.id);
      promised.favourites.delete(placeKey(favourite));
      promised.rows.delete(rowName('forecast', favourite));
    },
    moveOffline: (pick) => rememberFix(fixAt(pick % 8)),
    move(pick) {
      rememberFix(fixAt(pick % 8));
      load(fixAt(pick % 8));
    },
    relaunch,
    async damage(pick) {
      const text = storage.rows['sabo/places'];
      if (text && text === storage.rows['sabo/places/copy'])
        storage.rows['sabo/places'] = text.slice(0, pick % text.length);
      await relaunch();
    },
    fillDisk: failing('write', 'sabo/'),
    nearlyFillDisk: failing('write', 'sabo/cache/'),
    failPlacesWrite: failing('write', 'sabo/places'),
    failReads: failing('read', 'sabo/cache/'),
    failListing: failing('list', ''),
    failRemoval: failing('remove', ''),
    mend: () => (storage.fault = undefined),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps), 'add', 'move', 'mend'), fc.nat());
  const hasForecast = (place) => rowName('forecast', place) in storage.rows;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (taken) => {
      storage.reset();
      await relaunch();
      // What has once been on disk, and the user has not deleted.
      const promised = { favourites: new Set(), rows: new Set(), fixForecast: false };

      for (const [name, pick] of [...taken, ['mend'], ['relaunch']]) {
        await steps[name](pick, promised);
        await settle();
        expect(favourites().map(placeKey)).toEqual(
          expect.arrayContaining([...promised.favourites]),
        );
        expect(Object.keys(storage.rows)).toEqual(expect.arrayContaining([...promised.rows]));
        if (promised.fixForecast)
          expect(usePlaces.getState().fixes.filter(hasForecast)).not.toEqual([]);

        const saved = await placesOnDisk();
        for (const favourite of saved?.favourites ?? []) {
          promised.favourites.add(placeKey(favourite));
          if (hasForecast(favourite)) promised.rows.add(rowName('forecast', favourite));
        }
        promised.fixForecast ||= saved?.fixes.some(hasForecast);
      }
    }),
    { numRuns: 200 },
  );
});

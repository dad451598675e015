import { QueryClient } from '@tanstack/react-query';

import { sampleAir } from '../../../dev/samples/air';
import { sampleForecast } from '../../../dev/samples/weather';
import { storage } from '../../../test/support/storage';
import { AFTERNOON, someTowns, usedPhone } from '../../../test/support/storedRows';
import { placeKey } from '../places/coordinates';
import { createQueryPersister } from '../storage/queryPersister';
import { loadPlaces, rememberFix } from '../stores/places';

import { queryKeyOf } from './keys';
import { keepPruning } from './pruning';

test('after 200 fixes and 50 searches, only the favourites and the last fix have data', async () => {
  const favourites = someTowns(20);
  const fixAt = (step) => ({ lat: 42.9, lon: (6200 + step) / 100 });
  const [forecast, air] = [sampleForecast, sampleAir].map((sample) => sample(fixAt(0), AFTERNOON));
  storage.reset(usedPhone(favourites));
  const queryClient = new QueryClient();
  const rows = createQueryPersister(queryClient);
  await Promise.all([loadPlaces(), rows.restore()]);
  rows.keepSaving();
  keepPruning(queryClient);

  for (let step = 1; step <= 200; step++) {
    rememberFix(fixAt(step));
    queryClient.setQueryData(queryKeyOf('forecast', fixAt(step)), forecast);
    queryClient.setQueryData(queryKeyOf('air', fixAt(step)), air);
    if (step <= 50) queryClient.setQueryData(['search', 'en', `query ${step}`], favourites);
  }
  await new Promise((resolve) => setImmediate(resolve));

  const kept = new Set(Object.keys(storage.rows).map((name) => name.split('/').at(-1)));
  expect(kept).toEqual(
    new Set(['settings', 'places', 'rates', ...[...favourites, fixAt(200)].map(placeKey)]),
  );
  expect(storage.dataOf('sabo/places').fixes).toEqual([fixAt(200)]);
  expect(Math.max(...Object.values(storage.rows).map(({ length }) => length))).toBeLessThan(
    100_000,
  );
});

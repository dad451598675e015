import { QueryClient } from '@tanstack/react-query';

import version1 from '../../../test/stored/version-1.json';
import { storage } from '../../../test/support/storage';
import { loadPlaces, usePlaces } from '../stores/places';
import { loadSettings, useSettings } from '../stores/settings';

import { createQueryPersister } from './queryPersister';

// A stored sample never changes: it is what users have on their phones.
test('all that format version 1 stored opens whole', async () => {
  const rows = Object.entries(version1);
  storage.reset(Object.fromEntries(rows.map(([name, row]) => [name, JSON.stringify(row)])));
  const queryClient = new QueryClient();
  await Promise.all([loadSettings(), loadPlaces(), createQueryPersister(queryClient).restore()]);

  const opened = [
    ['sabo/settings', useSettings.getState()],
    ['sabo/places', usePlaces.getState()],
    ...queryClient.getQueriesData({}).map(([key, data]) => [`sabo/cache/${key.join('/')}`, data]),
  ];
  expect(opened).toEqual(rows.map(([name, { data }]) => [name, data]));
});

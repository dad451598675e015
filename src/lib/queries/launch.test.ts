import { QueryClient } from '@tanstack/react-query';

import version1 from '../../../test/stored/version-1.json';
import { settle, storage } from '../../../test/support/storage';
import { usePlaces } from '../stores/places';
import { useSettings } from '../stores/settings';

import { keepStored, launch } from './launch';

// A stored sample never changes: it is what users have on their phones.
test('all that format version 1 stored opens whole', async () => {
  const rows = Object.entries(version1);
  storage.reset(Object.fromEntries(rows.map(([name, row]) => [name, JSON.stringify(row)])));
  const queryClient = new QueryClient();
  await launch(queryClient);
  const quit = keepStored(queryClient);
  await settle();
  quit();

  const opened = [
    ['sabo/settings', useSettings.getState()],
    ['sabo/places', usePlaces.getState()],
    ...queryClient.getQueriesData({}).map(([key, data]) => [`sabo/cache/${key.join('/')}`, data]),
  ];
  expect(new Map(opened)).toEqual(new Map(rows.map(([name, { data }]) => [name, data])));
});

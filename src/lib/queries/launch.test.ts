import { QueryClient } from '@tanstack/react-query';

import version1 from '../../../test/stored/version-1.json';
import version2 from '../../../test/stored/version-2.json';
import { settle, storage } from '../../../test/support/storage';
import { AFTERNOON, cacheRows, rowName, town, userRows } from '../../../test/support/storedRows';
import { usePlaces } from '../stores/places';
import { useSettings } from '../stores/settings';

import { keepStored, launch } from './launch';
import { queryKeyOf } from './savedQueries';

/** By row name, all that the app holds after a launch on these rows. */
async function open(sample) {
  storage.reset(mapValues(sample, JSON.stringify));
  const queryClient = new QueryClient();
  await launch(queryClient);
  const quit = keepStored(queryClient);
  await settle();
  quit();
  return Object.fromEntries([
    ['sabo/settings', useSettings.getState()],
    ['sabo/places', usePlaces.getState()],
    ...queryClient.getQueriesData({}).map(([key, data]) => [`sabo/cache/${key.join('/')}`, data]),
  ]);
}

function mapValues(rows, change) {
  return Object.fromEntries(Object.entries(rows).map(([name, row]) => [name, change(row)]));
}

// A stored sample never changes: it is what users have on their phones.
test('all that version 2 stored opens whole', async () => {
  expect(await open(version2)).toEqual(mapValues(version2, ({ data }) => data));
});

const FORECAST = 'sabo/cache/forecast/38.72,-9.13';

test('all that version 1 stored opens whole, with what it lacked missing', async () => {
  const stored = mapValues(version1, ({ data }) => data);
  const { current, hours, days } = stored[FORECAST];
  expect(await open(version1)).toEqual({
    ...stored,
    [FORECAST]: {
      ...stored[FORECAST],
      clockError: 0,
      elevation: null,
      current: { ...current, windFrom: null },
      hours: [{ ...hours[0], windFrom: null, gustKmh: null, rainMm: null, snowCm: null }],
      // A day's chance is summed from its hours.
      days: [{ ...days[0], rainChance: undefined }],
    },
  });
});

test('version 1 favourites take today’s names, and keep all else', async () => {
  const [saved] = version1['sabo/places'].data.favourites;
  const favourites = [
    { ...saved, ...town('Shakhrikhan'), nameUz: 'Shaxrixon' },
    { ...saved, ...town('Urtaaul'), id: 'home', lat: 41.22, lon: 69.21, source: 'gps' },
  ];
  const opened = await open({ 'sabo/places': { version: 1, data: { favourites, fixes: [] } } });
  expect(opened['sabo/places'].favourites).toEqual([
    { ...favourites[0], nameUz: 'Shahrixon' },
    { ...favourites[1], ...town('Tashkent'), lat: 41.22, lon: 69.21, source: 'gps' },
  ]);
});

test('a version 1 forecast’s rain moves to the hour of its chance', async () => {
  const { data } = version1[FORECAST];
  const [first] = data.hours;
  const hours = [
    [1, 90],
    [63, 0],
    [2, 0],
  ].map(([code, rainChance], hour) => ({
    ...first,
    time: first.time + hour * 3_600_000,
    code,
    rainChance,
  }));
  const opened = await open({ ...version1, [FORECAST]: { version: 1, data: { ...data, hours } } });
  expect(opened[FORECAST].hours.map(({ code }) => code)).toEqual([63, 2, 2]);
});

test.each([
  ['nothing', false],
  ['forecast', true],
  ['air', true],
])('when a fix lacks %s, launch waits for a neighbour’s rows: %s', async (lacking, waits) => {
  const [fix, neighbour] = [{ lat: 41.29, lon: 69.22 }, town('Tashkent')];
  const rows = {
    ...userRows([neighbour], { fixes: [fix], activePlaceId: 'current' }),
    ...cacheRows([fix, neighbour], AFTERNOON),
  };
  delete rows[rowName(lacking, fix)];
  storage.reset(rows);
  const queryClient = new QueryClient();
  await launch(queryClient);
  expect(queryClient.getQueryData(queryKeyOf('forecast', neighbour)) !== undefined).toBe(waits);
});

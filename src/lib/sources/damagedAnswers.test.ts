import { QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';

import { HANG, provide } from '../../../test/support/provider';
import { storage } from '../../../test/support/storage';
import { AFTERNOON, town } from '../../../test/support/storedRows';
import { keepSaving } from '../queries/queryPersister';

import { fetchAir } from './air';
import { fetchForecast } from './forecast';
import { fetchLastYear } from './lastYear';
import { searchPlaces } from './placeSearch';
import { fetchRates } from './rates';

const SAMARKAND = town('Samarkand');

const ADAPTERS = {
  forecast: () => fetchForecast(SAMARKAND),
  air: () => fetchAir(SAMARKAND),
  lastYear: () => fetchLastYear(SAMARKAND, '2025-10-14'),
  rates: fetchRates,
  search: () => searchPlaces('Lisbon', 'en'),
};

const FAILURES = {
  'cut-off JSON': (answer) => JSON.stringify(answer).slice(0, -20),
  'a sign-in page': () => '<!doctype html><h1>Wi-Fi</h1>',
  'a bare nan': () => '{"latitude":nan}',
  'an error sent with status 200': () => ({ error: true, reason: 'Overloaded' }),
  'an empty list': () => [],
  'status 429': () => 429,
  'status 500': () => 500,
  'a hang': () => HANG,
  'a huge answer': (answer) => JSON.stringify(answer) + ' '.repeat(5_000_000),
};

/** Follows `picks` into the answer, and replaces or removes what it finds there. */
function damage(node, [pick, ...deeper], junk) {
  const keys = Object.keys(node);
  const key = keys[pick % keys.length];
  if (deeper.length > 0 && typeof node[key] === 'object') damage(node[key], deeper, junk);
  else if (junk !== undefined) node[key] = junk;
  else if (Array.isArray(node)) node.splice(Number(key), 1);
  else delete node[key];
  return node;
}

/** Whether `got` says nothing that `truth` does not. It may say less. */
function isPartOf(got, truth, owner) {
  if (got === truth || got === null || got === undefined || got === '') return true;
  // A nameless currency goes by its code, and the search leaves out a coordinate that is 0.
  if (typeof got !== 'object')
    return owner.source === 'search' ? got === 0 : 'rate' in owner && got === owner.code;
  if (Array.isArray(got) && got.length !== truth.length)
    return got.every((row) => truth.some((real) => isPartOf(row, real)));
  return Object.keys(got).every((key) => isPartOf(got[key], truth[key], got));
}

describe.each(Object.entries(ADAPTERS))('the %s adapter', (kind, queryFn) => {
  let queryClient, truth, savedRows;

  async function fetchWithin10Seconds() {
    let outcome = 'still waiting';
    queryClient.fetchQuery({ queryKey: [kind], queryFn, structuralSharing: false }).then(
      (data) => (outcome = data),
      () => (outcome = 'failed'),
    );
    await jest.advanceTimersByTimeAsync(10_000);
    jest.setSystemTime(AFTERNOON);
    return outcome;
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: AFTERNOON });
    queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    keepSaving(queryClient, () => {});
    provide();
    truth = await fetchWithin10Seconds();
    savedRows = { ...storage.rows };
    expect(Object.keys(savedRows)).toHaveLength(kind === 'search' ? 0 : 1);
  });

  test.each(Object.entries(FAILURES))('fails on %s, and the saved data stays', async (_, reply) => {
    provide(reply);
    expect(await fetchWithin10Seconds()).toBe('failed');
    expect(queryClient.getQueryData([kind])).toBe(truth);
    expect(storage.rows).toEqual(savedRows);
  });

  test('gives only right values or fails, whichever field is damaged', async () => {
    const junk = fc.constantFrom(undefined, null, '', true, {}, [[]]);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(999), { minLength: 1, maxLength: 5 }),
        junk,
        async (picks, replacement) => {
          const before = { ...storage.rows };
          provide((answer) => damage(answer, picks, replacement));
          const outcome = await fetchWithin10Seconds();
          if (outcome === 'failed') expect(storage.rows).toEqual(before);
          else expect(isPartOf(outcome, truth)).toBe(true);
        },
      ),
      { numRuns: 80 },
    );
  });
});

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { SAVED_KINDS } from '@/lib/queries/savedQueries';
import { Providers } from '@/Providers';

import { sampleAir } from '../../dev/samples/air';
import { sampleRates } from '../../dev/samples/rates';
import { sampleForecast, sampleLastYear } from '../../dev/samples/weather';
import { sampleSearch } from '../../dev/samples/world';
import { storage } from '../support/storage';
import { AFTERNOON } from '../support/storedRows';

import { labelOf } from './matchers';

let taps = 0;
let isOnline, reportConnection, running;

/** The stand-in sources, as mocks that a test can count or change. */
export const sources = {};

beforeEach(() => {
  running = undefined;
  const source = (sample) =>
    jest.fn(async (...asked) => {
      if (!isOnline) throw new Error('Offline');
      return sample(...asked);
    });
  Object.assign(sources, {
    forecast: source((place) => sampleForecast(place, Date.now())),
    lastYear: source((place, date) => sampleLastYear(place, date, Date.now())),
    air: source((place) => sampleAir(place, Date.now())),
    rates: source(() => sampleRates(Date.now())),
    searchPlaces: source(sampleSearch),
    locate: jest.fn(async ({ mayAsk }) => ({ problem: mayAsk ? 'denied' : 'lapsed' })),
    watchConnection(onChange) {
      reportConnection = onChange;
      onChange(isOnline);
      return () => {};
    },
  });
});

/** Called for each render that React commits. */
export const onCommit = jest.fn();

export const never = () => new Promise(() => {});

/** Lets time pass in steps, so that React renders between the timers. */
export async function wait(milliseconds = 200) {
  for (let step = 0; step < 10; step++)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 10));
}

/** Starts the app, or quits and restarts it. Without `rows`, the storage stays as it is. */
export async function launch({ rows, at = AFTERNOON, online = true, path = '/' } = {}) {
  running?.unmount();
  if (rows) storage.reset(rows);
  isOnline = online;
  jest.useFakeTimers({ now: at });
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onCommit}>
      <Providers sources={sources}>{children}</Providers>
    </Profiler>
  );
  running = renderRouter('src/app', { initialUrl: path, wrapper });
  await wait();
}

export async function setOnline(online) {
  isOnline = online;
  act(() => reportConnection(online));
  await wait();
}

export function setAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

export async function leaveAndReturn(at) {
  setAppState('background');
  jest.setSystemTime(at);
  setAppState('active');
  await wait();
}

/** Each tap lands on a spot of its own, unless `spot` says that the finger stayed where it was. */
export async function tap(name, spot = 100 * ++taps) {
  const nativeEvent = { timestamp: Date.now(), pageX: 0, pageY: spot };
  fireEvent.press(screen.getByRole(/button|link|tab$|radio$/, { name }), { nativeEvent });
  await wait(300);
}

export async function type(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await wait();
}

export async function switchTo(name) {
  await tap(/change place/);
  await tap(new RegExp(`^${name},`));
}

export const spokenBy = (testID) => screen.queryAllByTestId(testID).map(labelOf);
export const temperature = () => screen.queryByTestId('temperature')?.props.children;

export const NOTHING_SAVED = 'No saved data yet; connect to load';

export const requestCount = () => SAVED_KINDS.flatMap((kind) => sources[kind].mock.calls).length;

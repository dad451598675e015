// What a browser cannot show.
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  RefreshControl,
} from 'react-native';

import { DAY, HOUR } from '@/lib/calendar';
import { watchConnection } from '@/lib/sources/connection';
import { locate } from '@/lib/sources/location';

import { AFTERNOON, town, usedPhone, userRows } from '../support/storedRows';

import {
  launch,
  leaveAndReturn,
  never,
  NOTHING_SAVED,
  setAppState,
  sources,
  spokenBy,
  switchTo,
  tap,
  temperature,
  wait,
} from './phone';

jest.mock('expo-location');
jest.mock('expo-network');

const rows = usedPhone([town('Samarkand')]);
const pullControl = () => screen.UNSAFE_getAllByType(RefreshControl)[0];
const emit = (...event) => act(() => DeviceEventEmitter.emit(...event));

test.each([
  ['/', 'forecast'],
  ['/air', 'air'],
  ['/rates', 'rates'],
])('a pull on %s asks for the %s, and spins until it comes', async (path, source) => {
  await launch({ rows, path });
  sources[source].mockClear();
  fireEvent(pullControl(), 'refresh');
  expect(pullControl().props.refreshing).toBe(true);
  await wait();
  expect(pullControl().props.refreshing).toBe(false);
  expect(sources[source]).toHaveBeenCalledTimes(1);
});

test('leaving the tab in the middle of a pull ends its spinner', async () => {
  await launch({ rows });
  sources.forecast.mockImplementation(never);
  fireEvent(pullControl(), 'refresh');
  await tap('Settings');
  await tap('Weather');
  expect(pullControl().props.refreshing).toBe(false);
});

test('a frozen tab fetches nothing for the last place, and shows the new one on return', async () => {
  await launch({ rows: usedPhone(['Samarkand', 'Khiva'].map(town)), path: '/air' });
  await tap('Weather');
  await switchTo('Khiva');
  sources.air.mockClear();
  await wait(0.75 * HOUR);
  await tap(/Refresh/);
  expect(sources.air.mock.calls.map(([{ name }]) => name)).toEqual(['Khiva', 'Khiva']);
  await tap('Air');
  expect(screen).toSay(/^Air quality index, US AQI, \d+, Good/);
});

test('in the background nothing is fetched or located, and a return the next day catches up', async () => {
  sources.locate.mockResolvedValue({ position: { lat: 41.31, lon: 69.28 } });
  await launch({ rows: userRows([]) });
  setAppState('background');
  await wait(2 * HOUR);
  expect(sources.forecast).toHaveBeenCalledTimes(1);
  expect(sources.locate).toHaveBeenCalledTimes(1);

  await leaveAndReturn(AFTERNOON + DAY);
  expect(spokenBy('day')[0]).toMatch(/^Today, 15 Oct/);
  expect(spokenBy('day')).toHaveLength(14);
  expect(sources.locate).toHaveBeenCalledTimes(2);
});

test('the system’s airplane mode brings the badge at once, and takes it away again', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  Network.addNetworkStateListener.mockReturnValue({ remove() {} });
  sources.watchConnection = watchConnection;
  await launch({ rows });
  const [[report]] = Network.addNetworkStateListener.mock.calls;

  act(() => report({ isConnected: false }));
  expect(screen).toShow('Offline · updated 14:12');
  expect(temperature()).toBe('20°');
  act(() => report({ isConnected: true }));
  expect(screen).not.toShow(/Offline/);
});

const GRANTED = { status: 'granted', granted: true };
const FOUND = async () => ({ coords: { latitude: 41.311, longitude: 69.279 } });

test.each([
  ['allowed', true, GRANTED, FOUND, 'Tashkent'],
  ['refused', true, { status: 'denied', canAskAgain: true }, FOUND, /was not allowed/],
  [
    'refused for good',
    true,
    { status: 'denied', canAskAgain: false },
    FOUND,
    'Open system settings',
  ],
  ['switched off', false, GRANTED, FOUND, /switched off/],
  ['allowed, with no signal', true, GRANTED, never, /could not be found in time/],
  [
    'allowed, with no provider',
    true,
    GRANTED,
    () => Promise.reject({ code: 'ERR_LOCATION_REQUEST_REJECTED' }),
    /cannot tell Sabo/,
  ],
])('the system’s location, %s, has its own outcome', async (_, isOn, permission, fix, shown) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getCurrentPositionAsync.mockImplementation(fix);
  sources.locate = locate;
  await launch();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Use my location');
  await wait(10_000);
  expect(screen).toShow(shown);
});

test('large system text enlarges lines and icons with the letters, in a frozen tab too', async () => {
  const window = Dimensions.get('window');
  const iconWidth = () =>
    screen.getAllByTestId('hour')[0].findByProps({ viewBox: '0 0 32 32' }).props.width;
  await launch({ rows });
  const before = iconWidth();
  await tap('Settings');
  act(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));
  await tap('Weather');

  expect(screen.getByText('Today')).toHaveStyle({ fontSize: 30, lineHeight: 40 });
  expect(screen.getByTestId('temperature')).toHaveStyle({
    fontSize: 78 * 1.1,
    lineHeight: 84 * 1.1,
  });
  expect(screen.getByTestId('temperature')).toHaveProp('allowFontScaling', false);
  expect(iconWidth()).toBeGreaterThan(before);
  act(() => Dimensions.set({ window }));
});

test('the currency sheet stands above a keyboard that was up before it, and follows it', async () => {
  await launch({ rows, path: '/rates' });
  expect(Keyboard.isVisible()).toBe(false);
  emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  await tap(/^1 USD/);
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 300 });
  expect(screen.getByLabelText('Amount in USD')).toHaveProp('inputMode', 'decimal');

  emit(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
    endCoordinates: { height: 250 },
  });
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 250 });
  emit('keyboardDidHide');
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 0 });
});

test('a screen reader hears the tabs as controls, and is told of an empty screen', async () => {
  await launch({ rows: userRows([town('Samarkand')]), online: false });
  expect(
    screen.getByRole(Platform.select({ ios: 'button', android: 'tab' }), { name: 'Weather' }),
  ).toBeSelected();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(NOTHING_SAVED);
});

if (Platform.OS === 'android') {
  test('Back closes Add place, then the sheet, and then returns to Weather', async () => {
    await launch({ rows });
    await tap('Air');
    await tap(/change place/);
    await tap('Add place');
    for (const title of ['Locations', 'Pollutants', '14 days']) {
      emit('hardwareBackPress');
      await wait();
      expect(screen).toShow(title);
    }
  });
}

import * as Location from 'expo-location';

import { locate } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getLastKnownPositionAsync: jest.fn(),
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const APPROXIMATE = { status: 'granted', granted: true, android: { accuracy: 'coarse' } };
const prompt = Location.requestForegroundPermissionsAsync;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
  });
  prompt.mockResolvedValue(APPROXIMATE);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.311081, longitude: 69.279737 },
  });
});

test('approximate location is enough, is asked for once, and comes out rounded', async () => {
  expect(await locate({ mayAsk: true })).toEqual({ position: { lat: 41.31, lon: 69.28 } });
  Location.getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE);
  await locate({ mayAsk: true });
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a position that the phone has just had is used, with no new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 39.654, longitude: 66.959 },
  });
  expect(await locate({ mayAsk: true })).toEqual({ position: { lat: 39.65, lon: 66.96 } });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a tap there is no prompt', async () => {
  expect(await locate({ mayAsk: false })).toEqual({ problem: 'lapsed' });
  expect(prompt).not.toHaveBeenCalled();
});

test.each([
  ['denied', true],
  ['blocked', false],
])('a refusal is %s when asking again is possible: %s', async (problem, canAskAgain) => {
  prompt.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });
  expect(await locate({ mayAsk: true })).toEqual({ problem });
});

test('with location switched off, nothing is asked of the system', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locate({ mayAsk: true })).toEqual({ problem: 'off' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the wait for a position ends at 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const fix = locate({ mayAsk: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await fix).toEqual({ problem: 'timeout' });
});

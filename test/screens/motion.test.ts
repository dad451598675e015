import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { SECOND } from '@/lib/calendar';

import { inTashkent, town, usedPhone } from '../support/storedRows';

import { launch, tap, wait } from './phone';

// Jest cannot see what the native driver moves.
jest.mock('@/components/ui/nativeDriver', () => ({ HAS_NATIVE_DRIVER: false }));

let setReduceMotion;
AccessibilityInfo.addEventListener.mockImplementation((name, listener) => {
  if (name === 'reduceMotionChanged') setReduceMotion = listener;
  return { remove() {} };
});

const styleOf = (testID) =>
  StyleSheet.flatten(screen.getByTestId(testID, { includeHiddenElements: true }).props.style);
const sheetDrop = () => styleOf('sheet').transform[0].translateY;
const markerAngle = () => parseFloat(styleOf('gauge-marker').transform[0].rotate);
const startTap = (name) => fireEvent.press(screen.getByLabelText(name), { nativeEvent: {} });

beforeEach(async () => {
  await launch({ rows: usedPhone([town('Samarkand')]) });
  setReduceMotion(false);
});

test('the sky is whole at launch, and fades in when it changes', async () => {
  expect(styleOf('sky').opacity).toBe(1);
  jest.setSystemTime(inTashkent('2026-10-14T23:00'));
  const seen = [];
  for (let frame = 0; frame < 220; frame++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
    seen.push(styleOf('sky').opacity);
  }
  expect(Math.min(...seen)).toBeLessThan(1);
  expect(seen.at(-1)).toBe(1);
});

test('the gauge’s marker swings up to its place when Air is opened', async () => {
  startTap('Air');
  const start = markerAngle();
  await wait(SECOND);
  expect(markerAngle()).toBeGreaterThan(start + 90);
});

test('a sheet slides in, and slides out before it goes', async () => {
  startTap(/change place/);
  expect(sheetDrop()).toBeGreaterThan(500);
  await wait(SECOND);
  expect(sheetDrop()).toBe(0);

  startTap('Close');
  await wait(60);
  expect(sheetDrop()).toBeGreaterThan(0);
  await wait(SECOND);
  expect(screen).not.toShow('Locations');
});

test('closing a sheet twice closes nothing else', async () => {
  await tap('Air');
  await tap(/change place/);
  startTap('Close');
  startTap('Close');
  await wait(SECOND);
  expect(screen).toShow('Pollutants');
});

test('under reduce-motion, a sheet is in place at once', () => {
  setReduceMotion(true);
  startTap(/change place/);
  expect(sheetDrop()).toBe(0);
});

import { Animated } from 'react-native';

import { SECOND } from '@/lib/calendar';

import { inTashkent, town, usedPhone } from '../support/storedRows';

import { launch, leaveAndReturn, tap, wait } from './phone';

const SKY_FADE = 200;
const GAUGE_SWING = 450;

const played = (duration) =>
  Animated.timing.mock.calls.filter(([, motion]) => motion.duration === duration).length;

beforeEach(async () => {
  jest.spyOn(Animated, 'timing').mockClear();
  await launch({ rows: usedPhone([town('Samarkand')]) });
});

test('the sky fades each time that it changes, and not at launch', async () => {
  expect(played(SKY_FADE)).toBe(0);
  await leaveAndReturn(inTashkent('2026-10-14T23:00'));
  await leaveAndReturn(inTashkent('2026-10-15T14:00'));
  expect(played(SKY_FADE)).toBe(2);
});

test('the gauge settles when Air is opened, and not while it is hidden', async () => {
  await wait(5 * SECOND);
  expect(played(GAUGE_SWING)).toBe(0);
  await tap('Air');
  expect(played(GAUGE_SWING)).toBe(1);
});

import type { GestureResponderEvent, PressableProps } from 'react-native';

const LONGEST_GAP = 350;
const FINGER_WIDTH = 32;

let lastTap = { time: -Infinity, x: 0, y: 0 };

function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  // The touch's own time: a slow phone handles the second tap long after it was made.
  const tap = {
    time: nativeEvent.timestamp ?? timeStamp,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
  };
  const isSecond =
    Math.abs(tap.time - lastTap.time) < LONGEST_GAP &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < FINGER_WIDTH;
  if (!isSecond) lastTap = tap;
  return isSecond;
}

/** Drops a double tap's second half, which would land on what the first opened or moved there. */
export function ignoreSecondTap(onPress: PressableProps['onPress']): PressableProps['onPress'] {
  return (event) => {
    if (!isSecondTap(event)) onPress?.(event);
  };
}

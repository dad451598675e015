import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const SWIPE_DISTANCE = 10;

/** A browser reports the end of a mouse's swipe as a click. */
export function useTapNotSwipe(
  onTap: () => void,
): Pick<PressableProps, 'onPointerDown' | 'onPress'> {
  const startX = useRef<number>(undefined);
  return {
    onPointerDown({ nativeEvent }) {
      startX.current = nativeEvent.pointerType === 'mouse' ? nativeEvent.pageX : undefined;
    },
    onPress(event) {
      const isSwipe =
        startX.current !== undefined &&
        Math.abs(event.nativeEvent.pageX - startX.current) > SWIPE_DISTANCE;
      startX.current = undefined;
      if (!isSwipe) onTap();
    },
  };
}

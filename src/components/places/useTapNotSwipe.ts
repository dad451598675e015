import type { PressableProps } from 'react-native';

/** On a phone a swipe cancels the press by itself: see the `.web` file. */
export function useTapNotSwipe(
  onTap: () => void,
): Pick<PressableProps, 'onPointerDown' | 'onPress'> {
  return { onPress: onTap };
}

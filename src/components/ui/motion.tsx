import { useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

/** Each new value plays the motion, except `false`. */
type Cue = string | boolean;

/** Goes from 0 to 1 on cue; at once under the reduce-motion setting. */
export function useEntrance(duration: number, cue: Cue = true): Animated.Value {
  const [progress] = useState(() => new Animated.Value(cue ? 0 : 1));

  useLayoutEffect(() => {
    if (!cue) return undefined;
    let isCancelled = false;
    progress.setValue(0);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      // A phone throws when asked to move a view that has gone.
      if (isCancelled) return;
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      isCancelled = true;
    };
  }, [progress, duration, cue]);

  return progress;
}

export function FadeIn({ cue, style, ...rest }: ViewProps & { cue?: Cue }): ReactElement {
  const opacity = useEntrance(200, cue).interpolate({
    inputRange: [0, 1],
    outputRange: [0.4, 1],
  });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}

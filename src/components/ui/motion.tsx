import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

/**
 * Goes from 0 to 1 on mount or, given a `subject`, whenever that changes. It jumps under the
 * reduce-motion setting.
 */
export function useEntrance(duration: number, subject?: string): Animated.Value {
  const [progress] = useState(() => new Animated.Value(subject ? 1 : 0));
  const shown = useRef(subject);

  useLayoutEffect(() => {
    if (subject && subject === shown.current) return;
    shown.current = subject;
    progress.setValue(0);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress, duration, subject]);

  return progress;
}

export function FadeIn({
  subject,
  style,
  ...rest
}: ViewProps & { subject?: string }): ReactElement {
  const opacity = useEntrance(200, subject).interpolate({
    inputRange: [0, 1],
    outputRange: [0.4, 1],
  });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}

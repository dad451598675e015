import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

/** Goes from 0 to 1 as the component appears; at once under the reduce-motion setting. */
export function useEntrance(duration: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress, duration]);

  return progress;
}

export function FadeIn({ style, ...rest }: ViewProps): ReactElement {
  const opacity = useEntrance(200).interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}

import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';

import { HAS_NATIVE_DRIVER } from './nativeDriver';

const SHORT = 200;

// The setting arrives a moment after launch, and nothing moves before it does.
let isMotionReduced = true;

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
}

void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

/** Every motion goes through here, so that all of them obey the reduce-motion setting. */
export function easeTo(
  value: Animated.Value,
  toValue: number,
  duration: number = SHORT,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: isMotionReduced ? 0 : duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: HAS_NATIVE_DRIVER,
  });
}

/** Each new value plays the motion, except `false`. */
type Trigger = string | boolean;

/** Goes from 0 to 1 when the component mounts, and again at each new trigger. */
export function useEntrance(duration: number, trigger: Trigger = true): Animated.Value {
  const [progress] = useState(() => new Animated.Value(trigger ? 0 : 1));

  // A frozen tab runs its layout effects again when it returns.
  const played = useRef<Trigger>(false);

  useLayoutEffect(() => {
    if (!trigger || trigger === played.current) return;
    played.current = trigger;
    progress.setValue(0);
    easeTo(progress, 1, duration).start();
  }, [progress, duration, trigger]);

  return progress;
}

export function FadeIn({
  trigger,
  style,
  ...rest
}: ViewProps & { trigger?: Trigger }): ReactElement {
  const opacity = useEntrance(SHORT, trigger).interpolate({
    inputRange: [0, 1],
    outputRange: [0.4, 1],
  });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}

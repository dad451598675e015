import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/theme';

import { ignoreSecondTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      // VoiceOver does not announce a tab as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      onPress={ignoreSecondTap(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

/** A control whose texts and icons a screen reader skips, to say `label` in their place. */
export function TouchableGroup({
  label,
  style,
  children,
  testID,
  onPress,
  ...rest
}: Props & { children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={ignoreSecondTap(onPress)}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      {...rest}
    >
      <View
        role="img"
        // Flattened away, it would leave its texts to be spoken after the label.
        collapsable={false}
        aria-label={label}
        testID={testID}
        style={[styles.target, styles.frame, style]}
      >
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  frame: { flexGrow: 1 },
  pressed: { opacity: 0.6 },
});

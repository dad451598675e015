import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

/** A control full of figures. They are spoken as one picture, with the words that they leave out. */
export function TouchableGroup({
  label,
  style,
  children,
  testID,
  ...rest
}: Props & { children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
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

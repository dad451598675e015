import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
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

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, color, filled, disabled, ...control }: Props): ReactElement {
  return (
    <Touchable
      {...control}
      disabled={disabled}
      style={[styles.centered, disabled && styles.disabled]}
    >
      <View style={[styles.centered, filled && styles.disc]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 40, borderRadius: radius.round, backgroundColor: colors.raised },
  disabled: { opacity: 0.25 },
});

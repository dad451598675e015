import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  primary?: boolean;
  isBusy?: boolean;
}

export function Button({ label, icon, onPress, primary, isBusy }: Props): ReactElement {
  const ink = primary ? 'ground' : 'text';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      style={[styles.button, primary && styles.primary]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} color={ink} />
      )}
      <Text bold centered color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.row,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
});

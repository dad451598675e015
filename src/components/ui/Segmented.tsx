import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface Props<T> {
  label: string;
  role: 'tab' | 'radio';
  options: readonly T[];
  labelOf: (option: T) => string;
  chosen: T;
  onChoose: (option: T) => void;
}

export function Segmented<T extends string>({
  label,
  role,
  options,
  labelOf,
  chosen,
  onChoose,
}: Props<T>): ReactElement {
  const { isCramped } = useLayout();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, !isCramped && styles.sideBySide]}
    >
      {options.map((option) => {
        const isChosen = option === chosen;
        return (
          <Touchable
            key={option}
            role={role}
            label={labelOf(option)}
            {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            onPress={() => onChoose(option)}
            style={[styles.segment, !isCramped && styles.share, isChosen && styles.chosen]}
          >
            <Text bold centered color={isChosen ? 'ground' : 'muted'}>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xxs, borderRadius: radius.button, backgroundColor: colors.card },
  sideBySide: { flexDirection: 'row' },
  segment: { justifyContent: 'center', borderRadius: radius.tile },
  share: { flex: 1 },
  chosen: { backgroundColor: colors.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';

export function PlaceName({
  name,
  detail,
  isActive,
}: {
  name: string;
  detail: string;
  isActive: boolean;
}): ReactElement {
  const { textScale } = useLayout();
  return (
    <View style={[styles.names, { flexBasis: 110 * textScale }]}>
      <View style={commonStyles.row}>
        <Text bold color={isActive ? 'accent' : 'text'}>
          {name}
        </Text>
        {isActive && <Icon name="checkmark" size={16} color="accent" />}
      </View>
      {detail ? (
        <Text size="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space, type ColorName } from '@/constants/theme';

interface Props {
  icon: IconName;
  color?: ColorName;
  children: ReactNode;
}

/** A sentence at the foot of a card. */
export function AdviceRow({ icon, color = 'accent', children }: Props): ReactElement {
  const { isCramped } = useLayout();
  return (
    <View style={[commonStyles.ruled, !isCramped && commonStyles.row, styles.row]}>
      <Icon name={icon} size={20} color={color} />
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.edge },
});

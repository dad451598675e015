import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/useRoom';
import { space } from '@/constants/theme';

/** A sentence at the foot of a card. */
export function Remark({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  const { isCramped } = useRoom();
  return (
    <View style={[frames.ruled, !isCramped && frames.row, styles.remark]}>
      <Icon name={icon} size={20} color="accent" />
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { columnGap: space.edge },
});

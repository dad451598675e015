import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function AirCredit(): ReactElement {
  return (
    <Text size="small" color="muted" style={styles.credit}>
      <RichText text="air.caveat" />
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: space.xs, paddingBottom: space.edge },
});

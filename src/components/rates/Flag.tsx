import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { flagOf } from '@/lib/rates/list';

export function Flag({ code }: { code: string }): ReactElement {
  const flag = flagOf(code);
  return (
    <View aria-hidden style={styles.disc}>
      {flag ? (
        <Text size="heading" maxScale={1}>
          {flag}
        </Text>
      ) : (
        <Icon name="earth-outline" size={22} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});

import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { commonStyles } from './commonStyles';
import { Text } from './Text';

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" size="small" color="muted" bold style={styles.caption}>
      {children}
    </Text>
  );
}

/** Rows in one card, under a small caption. */
export function Section({
  caption,
  children,
  ...group
}: ViewProps & { caption: string }): ReactElement {
  return (
    <View>
      <Caption>{caption}</Caption>
      <View role="group" aria-label={caption} style={commonStyles.card} {...group}>
        {Children.toArray(children).map((row, position) => (
          <Fragment key={position}>
            {position > 0 && <View style={commonStyles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.xs, paddingVertical: space.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/constants/theme';

import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useLayout } from './useLayout';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  /** Shown in place of the title, which then only names the card to a screen reader. */
  headline?: string;
  aside?: string;
  /** Lets the content reach the card's edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({
  icon,
  iconColor = 'accent',
  title,
  headline,
  aside,
  flush,
  children,
}: Props): ReactElement {
  const { isCramped } = useLayout();
  return (
    <View role="region" aria-label={title} style={commonStyles.card}>
      <View style={[commonStyles.spread, styles.header]}>
        <View style={[commonStyles.row, styles.title]}>
          <Icon name={icon} color={iconColor} />
          <Text role="heading" size={isCramped ? 'small' : 'body'} bold>
            {headline || title}
          </Text>
        </View>
        {aside ? (
          <Text size="small" color="muted">
            {aside}
          </Text>
        ) : null}
      </View>
      <View style={!flush && styles.body}>{children}</View>
    </View>
  );
}

/** A card with no title. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return <View style={[commonStyles.card, styles.body, styles.untitled]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.card, paddingTop: space.edge, paddingBottom: space.gap },
  title: { flexShrink: 1 },
  body: { gap: space.gap, paddingHorizontal: space.card, paddingBottom: space.edge },
  untitled: { paddingTop: space.card },
});

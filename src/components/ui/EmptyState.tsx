import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

interface Props {
  /** Left out where a button must fit above the keyboard. */
  icon?: IconName;
  title: string;
  text: string;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** Stands in the place of content that is not there. */
export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  const { isCramped } = useLayout();
  useAnnouncement(title);

  return (
    <View style={styles.frame}>
      <View role="status" style={styles.words}>
        {icon && <Icon name={icon} size={44} color="accent" />}
        <Text size="heading" bold centered style={!isCramped && styles.title}>
          {title}
        </Text>
        <Text color="muted" centered>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.gap, paddingHorizontal: space.edge, paddingVertical: space.lg },
  title: { paddingHorizontal: space.xl },
  words: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: 296,
    paddingBottom: space.sm,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, type ColorName } from '@/constants/theme';

import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

interface Props {
  text: string;
  /** For a lasting state. A notice without one answers an action, and is announced. */
  title?: string;
  icon?: IconName;
  color?: ColorName;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** A message beside the content: a refusal, a warning or a confirmation. */
export function Notice({
  text,
  title,
  icon = 'alert-circle-outline',
  color = 'offline',
  children,
}: Props): ReactElement {
  const { isCramped } = useLayout();
  useAnnouncement(!title && text);

  return (
    <View style={[commonStyles.card, styles.notice]}>
      <View role="alert" style={commonStyles.row}>
        {!isCramped && <Icon name={icon} size={22} color={color} />}
        <View style={commonStyles.fill}>
          {title ? (
            <Text bold color={color}>
              {title}
            </Text>
          ) : null}
          <Text size="small">{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.gap, padding: space.gap, borderColor: colors.glassEdge },
});

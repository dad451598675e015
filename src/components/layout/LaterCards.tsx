import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { space } from '@/constants/theme';
import { useLastPainted } from '@/lib/hooks/useAfterPaint';

import { useIsTabOpen } from './TabPage';

interface Props {
  /** What the cards are about. Those of an earlier subject are never shown. */
  subject: string;
  children: ReactNode;
}

const HIDDEN = Platform.select<object>({
  // Transparent too, because older browsers ignore `asleep`.
  web: [commonStyles.asleep, { opacity: 0 }],
  default: { display: 'none' },
});

const Held = memo(
  function Held({ children }: { isHeld: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.isHeld,
);

/** Cards that are drawn one frame after those above them, which therefore need not wait. */
export function LaterCards({ subject, children }: Props): ReactElement | null {
  const painted = useLastPainted(subject);
  // Nobody waits for a hidden tab, so it is drawn in one go.
  const drawn = useIsTabOpen() ? painted : subject;
  if (drawn === undefined) return null;

  // Hiding the old cards is far quicker than taking them apart.
  const isBehind = drawn !== subject;
  return (
    <View style={[styles.cards, isBehind && HIDDEN]}>
      <Held isHeld={isBehind}>{children}</Held>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.gap },
});

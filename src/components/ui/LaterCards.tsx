import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useLastPainted } from '@/lib/hooks/useAfterPaint';

interface Props {
  /** What the cards are about. Those of an earlier subject are never shown. */
  subject: string;
  children: ReactNode;
}

const Held = memo(
  function Held({ children }: { isHeld: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.isHeld,
);

/** Cards that are drawn one frame after those above them, which therefore need not wait. */
export function LaterCards({ subject, children }: Props): ReactElement | null {
  const painted = useLastPainted(subject);
  if (painted === undefined) return null;

  // Hiding the old cards is far quicker than taking them apart.
  const isBehind = painted !== subject;
  return (
    <View style={isBehind ? styles.hidden : styles.cards}>
      <Held isHeld={isBehind}>{children}</Held>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.gap },
  hidden: { display: 'none' },
});

import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

import { frames } from './frames';
import { SkeletonCards } from './Skeleton';

interface Props {
  /** What the cards are about. Those of an earlier subject are never shown. */
  subject: string;
  heights: number[];
  children: ReactNode;
}

/** A screen's lower cards. They start as a skeleton, so that the top need not wait for them. */
export function LaterCards({ subject, heights, children }: Props): ReactElement {
  const isPainted = useAfterPaint();
  const isBehind = useDeferredValue(subject) !== subject;
  // Hiding the old cards is far quicker than taking them apart.
  const oldCards = useDeferredValue(children);

  return (
    <>
      {(isBehind || !isPainted) && <SkeletonCards heights={heights} />}
      {isPainted && (
        <View style={[frames.stack, isBehind && styles.hidden]}>
          {isBehind ? oldCards : children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

import { frames } from './frames';
import { SkeletonCards } from './Skeleton';

/** A screen's lower cards. For one frame they are a skeleton, so that the top need not wait. */
export function LaterCards({
  heights,
  children,
}: {
  heights: number[];
  children: ReactNode;
}): ReactElement {
  return useAfterPaint() ? (
    <View style={frames.stack}>{children}</View>
  ) : (
    <SkeletonCards heights={heights} />
  );
}

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

import { StillList, type FavouriteListProps } from './StillList';

/** The gesture libraries outweigh the rest of Sabo, so they load once the sheet is up. */
export function FavouriteList(props: FavouriteListProps): ReactElement {
  const isWanted = useAfterPaint() && props.favourites.length > 0;
  const { data: gestures } = useQuery({
    queryKey: ['gestures'],
    queryFn: () => import('./GestureList'),
    staleTime: 'static',
    enabled: isWanted,
  });
  return isWanted && gestures ? <gestures.default {...props} /> : <StillList {...props} />;
}

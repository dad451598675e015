import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/hooks/useLocale';
import { MAX_FAVOURITES } from '@/lib/places/favourites';
import { usePlaces } from '@/lib/stores/places';

/** Explains a refused place, for as long as the reason holds. */
export function LimitNotice(): ReactElement | null {
  const { t } = useLocale();
  const isFull = usePlaces(({ favourites }) => favourites.length >= MAX_FAVOURITES);
  return isFull ? <Notice text={t('places.limit', { count: MAX_FAVOURITES })} /> : null;
}

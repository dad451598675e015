import type { ReactElement } from 'react';

import { Note } from '@/components/ui/Note';
import { useWords } from '@/lib/hooks/useWords';
import { MAX_FAVOURITES } from '@/lib/places/favourites';
import { usePlaces } from '@/lib/stores/places';

/** Explains a refused place, for as long as the reason holds. */
export function LimitNote(): ReactElement | null {
  const { t } = useWords();
  const isFull = usePlaces(({ favourites }) => favourites.length >= MAX_FAVOURITES);
  return isFull ? <Note text={t('places.limit', { count: MAX_FAVOURITES })} /> : null;
}

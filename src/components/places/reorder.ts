import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { moveFavourite } from '@/lib/stores/favourites';

export function reorder(id: string, to: number): void {
  moveFavourite(id, to);
  void impactAsync(ImpactFeedbackStyle.Light);
}

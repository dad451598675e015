import { Dimensions, type ScaledSize } from 'react-native';
import { create } from 'zustand';

import { size } from '@/constants/theme';
import { typeScale } from '@/constants/typography';

import { systemTextScale } from './systemTextScale';

export interface Layout {
  /** The width of the app's column. */
  width: number;
  /** How much the user has enlarged text. A width that holds text must grow by it. */
  textScale: number;
  /** Icons grow with the text, but less, to leave it room. */
  iconScale: number;
  /** A small phone, or slightly enlarged text. */
  isNarrow: boolean;
  /** Text so large that things side by side must stack. */
  isCramped: boolean;
}

function layoutOf({ width: windowWidth, fontScale }: ScaledSize): Layout {
  const width = Math.min(windowWidth, size.column);
  const textScale = Math.max(1, Math.min(systemTextScale(fontScale), typeScale.body.maxScale));
  return {
    width,
    textScale,
    iconScale: (1 + textScale) / 2,
    isNarrow: width / textScale < 375,
    isCramped: width / textScale < 310,
  };
}

/** A store, because a frozen tab misses the changes of a context. */
export const useLayout = create<Layout>(() => layoutOf(Dimensions.get('window')));

Dimensions.addEventListener('change', ({ window }) => useLayout.setState(layoutOf(window)));

import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';
import { browserTextScale, typeScale } from '@/constants/typography';

export interface Room {
  /** The width of the app's column. */
  width: number;
  /** How much the user has enlarged text. A width that holds text must grow by it. */
  textScale: number;
  /** A small phone, or slightly enlarged text. */
  isNarrow: boolean;
  /** Text so large that things side by side must stack. */
  isCramped: boolean;
}

export function useRoom(): Room {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column);
  const textScale = Math.max(
    1,
    Math.min(window.fontScale * browserTextScale, typeScale.body.maxScale),
  );
  return {
    width,
    textScale,
    isNarrow: width / textScale < 375,
    isCramped: width / textScale < 310,
  };
}

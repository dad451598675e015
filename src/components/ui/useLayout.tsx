import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';
import { browserTextScale, typeScale } from '@/constants/typography';

export interface Layout {
  /** The width of the app's column. */
  width: number;
  /** How much the user has enlarged text. A width that holds text must grow by it. */
  textScale: number;
  /** A small phone, or slightly enlarged text. */
  isNarrow: boolean;
  /** Text so large that things side by side must stack. */
  isCramped: boolean;
}

function layoutOf(windowWidth: number, fontScale: number): Layout {
  const width = Math.min(windowWidth, size.column);
  const textScale = Math.max(1, Math.min(fontScale * browserTextScale, typeScale.body.maxScale));
  return {
    width,
    textScale,
    isNarrow: width / textScale < 375,
    isCramped: width / textScale < 310,
  };
}

const LayoutContext = createContext(layoutOf(size.column, 1));

export function LayoutProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = useMemo(() => layoutOf(width, fontScale), [width, fontScale]);
  return <LayoutContext value={room}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return use(LayoutContext);
}

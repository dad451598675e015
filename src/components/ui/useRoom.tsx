import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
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

function roomOf(windowWidth: number, fontScale: number): Room {
  const width = Math.min(windowWidth, size.column);
  const textScale = Math.max(1, Math.min(fontScale * browserTextScale, typeScale.body.maxScale));
  return {
    width,
    textScale,
    isNarrow: width / textScale < 375,
    isCramped: width / textScale < 310,
  };
}

const RoomContext = createContext(roomOf(size.column, 1));

export function RoomProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = useMemo(() => roomOf(width, fontScale), [width, fontScale]);
  return <RoomContext value={room}>{children}</RoomContext>;
}

export function useRoom(): Room {
  return use(RoomContext);
}

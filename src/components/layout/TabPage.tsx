import {
  createContext,
  startTransition,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { useLastPainted } from '@/lib/hooks/useAfterPaint';
import { useWords, TabWordsContext } from '@/lib/hooks/useWords';

const PREPARE_AFTER = 700;

const IsOpenContext = createContext(true);

function useLagWhile<T>(mayLag: boolean, value: T): T {
  const deferred = useDeferredValue(value);
  return mayLag ? deferred : value;
}

/** In a hidden tab, the value follows only once the open tab has been drawn. */
export function useLagWhileHidden<T>(value: T): T {
  return useLagWhile(!use(IsOpenContext), value);
}

interface Props {
  isOpen: boolean;
  position: number;
  children: ReactNode;
}

/** Hidden tabs are built one by one after launch, and never hold up the open one. */
export function TabPage({ isOpen, position, children }: Props): ReactElement {
  const words = useLagWhile(!isOpen, useWords());
  const [isBuilt, setBuilt] = useState(isOpen);
  if (isOpen && !isBuilt) setBuilt(true);

  // A hidden tab wakes for a frame to lay out new words, which a return to it would wait for.
  const wording = words.language + words.unit;
  const isAsleep = useLastPainted(wording) === wording && !isOpen;

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setBuilt(true)),
      PREPARE_AFTER * (position + 1),
    );
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <IsOpenContext value={isOpen}>
      <TabWordsContext value={words}>
        <View style={[frames.fill, isAsleep && frames.asleep]}>{isBuilt && children}</View>
      </TabWordsContext>
    </IsOpenContext>
  );
}

import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { useLastPainted } from '@/lib/hooks/useAfterPaint';
import { useLocale, LaggingLocaleContext } from '@/lib/hooks/useLocale';

const PREPARE_AFTER = 700;

const IsOpenContext = createContext(true);

export function useIsTabOpen(): boolean {
  return use(IsOpenContext);
}

function useLagWhile<T>(mayLag: boolean, value: T): T {
  const deferred = useDeferredValue(value);
  return mayLag ? deferred : value;
}

/** In a hidden tab, the value follows only once the open tab has been drawn. */
export function useLagWhileHidden<T>(value: T): T {
  return useLagWhile(!useIsTabOpen(), value);
}

/** True once the tab has been opened or, after `delay`, once React has nothing better to do. */
function useIsBuilt(isOpen: boolean, delay: number): boolean {
  const [wasOpened, setOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setOpened(true);

  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), delay);
    return () => clearTimeout(timer);
  }, [delay]);

  // Not a transition, which React would render in one go with the open tab's later cards.
  return useDeferredValue(isDue) || wasOpened;
}

interface Props {
  isOpen: boolean;
  position: number;
  children: ReactNode;
}

/** Hidden tabs are built one by one after launch, and never hold up the open one. */
export function TabPage({ isOpen, position, children }: Props): ReactElement {
  const locale = useLagWhile(!isOpen, useLocale());
  const isBuilt = useIsBuilt(isOpen, PREPARE_AFTER * (position + 1));

  // Built or reworded, a hidden tab stays awake for a frame, so that opening it needs no layout.
  const isAsleep = useLastPainted(isBuilt && locale) === locale && !isOpen;

  return (
    <IsOpenContext value={isOpen}>
      <LaggingLocaleContext value={locale}>
        <View style={[commonStyles.fill, isAsleep && commonStyles.asleep]}>
          {isBuilt && children}
        </View>
      </LaggingLocaleContext>
    </IsOpenContext>
  );
}

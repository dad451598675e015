import { useCallback, useState, type ReactElement } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Locations } from '@/components/places/Locations';
import { useWords } from '@/lib/hooks/useWords';
import { activatePlace } from '@/lib/stores/settings';

export default function LocationsSheet(): ReactElement {
  const { t } = useWords();
  const [isDone, setDone] = useState(false);

  const switchTo = useCallback((id: string) => {
    activatePlace(id);
    setDone(true);
  }, []);

  return (
    <Sheet title={t('places.title')} isDone={isDone}>
      <Locations onSwitch={switchTo} />
    </Sheet>
  );
}

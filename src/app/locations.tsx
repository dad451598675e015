import { useNavigation } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Locations } from '@/components/places/Locations';
import { useActiveId } from '@/lib/hooks/useActivePlace';
import { useFrameLate } from '@/lib/hooks/useAfterPaint';
import { useLocale } from '@/lib/hooks/useLocale';
import { activatePlace } from '@/lib/stores/settings';

export default function LocationsSheet(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isDone, setDone] = useState(false);
  // The new place's weather need not wait for a tick to move in a sheet that is closing.
  const activeId = useFrameLate(useActiveId());

  const switchTo = useCallback(
    (id: string) => {
      // A slow position can arrive after the user has gone on to add a place.
      if (!navigation.isFocused()) return;
      activatePlace(id);
      setDone(true);
    },
    [navigation],
  );

  return (
    <Sheet title={t('places.title')} isDone={isDone}>
      <Locations activeId={activeId} onSwitch={switchTo} />
    </Sheet>
  );
}

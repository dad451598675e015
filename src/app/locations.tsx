import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Locations } from '@/components/places/Locations';
import { useLocale } from '@/lib/hooks/useLocale';
import { activatePlace } from '@/lib/stores/settings';

export default function LocationsSheet(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();

  function switchTo(id: string): void {
    // A slow position can arrive after the user has gone on.
    if (!navigation.isFocused()) return;
    activatePlace(id);
    navigation.goBack();
  }

  return (
    <Sheet title={t('places.title')}>
      <Locations onSwitch={switchTo} />
    </Sheet>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/hooks/useLocale';

export function PickPlaceButton(): ReactElement {
  const { t } = useLocale();
  return (
    <Button icon="search" label={t('places.pick')} onPress={() => router.navigate('/add-place')} />
  );
}

interface LocateProps {
  isLocating: boolean;
  onPress: () => void;
}

export function LocateButton({ isLocating, onPress }: LocateProps): ReactElement {
  const { t } = useLocale();
  return (
    <Button
      primary
      icon="navigate"
      label={t(isLocating ? 'location.locating' : 'location.use')}
      isBusy={isLocating}
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';

import { SceneScreen } from '@/components/layout/SceneScreen';
import { PlaceChoice } from '@/components/location/PlaceChoice';
import { Scene } from '@/components/scene/Scene';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/hooks/useLocale';

export function NoPlace(): ReactElement {
  const { t } = useLocale();
  return (
    <SceneScreen>
      <Scene sky="dawn" />
      <EmptyState icon="location" title={t('welcome.noPlaceTitle')} text={t('welcome.noPlaceText')}>
        <PlaceChoice />
      </EmptyState>
    </SceneScreen>
  );
}

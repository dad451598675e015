import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NothingSaved } from '@/components/layout/dataStates';
import { SceneScreen } from '@/components/layout/SceneScreen';
import { Scene } from '@/components/scene/Scene';
import { commonStyles } from '@/components/ui/commonStyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/hooks/useLocale';
import type { PlaceQuery } from '@/lib/hooks/useSavedQuery';
import { isAbroad } from '@/lib/places/abroad';
import { NEUTRAL_SKY } from '@/lib/weather/sky';

import { LastLocationNotice } from './locationNotices';
import { PlaceChoice } from './PlaceChoice';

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

export function NothingSavedForPlace({ query }: { query: PlaceQuery<unknown> }): ReactElement {
  return (
    <>
      <Scene sky={NEUTRAL_SKY} isAbroad={isAbroad(query.place)} />
      <NothingSaved query={query} />
      <View style={commonStyles.stack}>
        <LastLocationNotice />
      </View>
    </>
  );
}

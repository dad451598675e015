import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NothingSaved } from '@/components/layout/dataStates';
import { SceneScreen } from '@/components/layout/SceneScreen';
import { Scene } from '@/components/scene/Scene';
import { frames } from '@/components/ui/frames';
import { Message } from '@/components/ui/Message';
import type { PlaceFeed } from '@/lib/hooks/useFeed';
import { useWords } from '@/lib/hooks/useWords';
import { isAbroad } from '@/lib/places/abroad';
import { NEUTRAL_SKY } from '@/lib/weather/sky';

import { LastLocationNote } from './locationNotes';
import { PlaceChoice } from './PlaceChoice';

export function NoPlace(): ReactElement {
  const { t } = useWords();
  return (
    <SceneScreen>
      <Scene sky="dawn" />
      <Message icon="location" title={t('welcome.noPlaceTitle')} text={t('welcome.noPlaceText')}>
        <PlaceChoice />
      </Message>
    </SceneScreen>
  );
}

export function NothingSavedForPlace({ feed }: { feed: PlaceFeed<unknown> }): ReactElement {
  return (
    <>
      <Scene sky={NEUTRAL_SKY} isAbroad={isAbroad(feed.place)} />
      <NothingSaved feed={feed} />
      <View style={frames.stack}>
        <LastLocationNote />
      </View>
    </>
  );
}

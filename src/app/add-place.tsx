import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClosableTitle } from '@/components/layout/ClosableTitle';
import { Page } from '@/components/layout/Page';
import { LimitNotice } from '@/components/places/LimitNotice';
import { TownList } from '@/components/places/TownList';
import { WorldResults } from '@/components/places/WorldResults';
import { commonStyles } from '@/components/ui/commonStyles';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Place } from '@/lib/places/types';
import { saveFavourite } from '@/lib/stores/favourites';
import { activatePlace } from '@/lib/stores/settings';

const SCOPES = ['uzbekistan', 'world'] as const;

export default function AddPlace(): ReactElement {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('uzbekistan');
  const [query, setQuery] = useState('');
  const [wasRefused, setRefused] = useState(false);

  function pick(place: Place): void {
    const favourite = saveFavourite(place);
    setRefused(!favourite);
    if (!favourite) return;
    Keyboard.dismiss();
    activatePlace(favourite.id);
    router.dismissTo('/');
  }

  return (
    <Page>
      <View style={commonStyles.stack}>
        <ClosableTitle>{t('places.add')}</ClosableTitle>
        <Segmented
          role="tab"
          label={t('search.scope')}
          options={SCOPES}
          labelOf={(option) => t(`search.${option}`)}
          chosen={scope}
          onChoose={setScope}
        />
        <SearchField
          label={t(scope === 'world' ? 'search.placeName' : 'search.townName')}
          onChange={setQuery}
        />
        {wasRefused && <LimitNotice />}
      </View>
      <View style={[commonStyles.fill, { paddingBottom: bottom }]}>
        {scope === 'world' ? (
          <WorldResults query={query} onPick={pick} />
        ) : (
          <TownList query={query} onPick={pick} onSearchWorld={() => setScope('world')} />
        )}
      </View>
    </Page>
  );
}

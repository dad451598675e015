import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { useLocationRequest } from '@/lib/hooks/useLocation';
import { CURRENT } from '@/lib/places/favourites';
import type { Favourite } from '@/lib/places/types';
import { deleteFavourite, saveFavourite } from '@/lib/stores/favourites';
import { usePlaces } from '@/lib/stores/places';

import { CurrentLocationRow } from './CurrentLocationRow';
import { FavouriteList } from './FavouriteList';
import { EditableFavouriteRow, FavouriteRow } from './FavouriteRow';
import { FavouritesCaption } from './FavouritesCaption';
import { LimitNotice } from './LimitNotice';
import { LocationProblemNotice } from './locationNotices';
import { PickPlaceButton } from './placeButtons';

interface Props {
  activeId: string;
  onSwitch: (id: string) => void;
}

const DOUBLE_TAP_TIME = 400;

export const Locations = memo(function Locations({ activeId, onSwitch }: Props): ReactElement {
  const { t } = useLocale();
  const favourites = usePlaces((places) => places.favourites);
  // Held here, because the list rebuilds its header when the gestures arrive.
  const location = useLocationRequest();
  const [wasRefused, setRefused] = useState(false);
  const [isEditing, setEditing] = useState(false);
  // The second half of a double tap would land on the row that has moved under the finger.
  const deleteOnce = useThrottledCallback(deleteFavourite, DOUBLE_TAP_TIME, { trailing: false });

  function renderRow(favourite: Favourite): ReactElement {
    const row = { favourite, isActive: favourite.id === activeId };
    return isEditing ? (
      <EditableFavouriteRow {...row} onDelete={deleteOnce} />
    ) : (
      <FavouriteRow {...row} onSwitch={onSwitch} />
    );
  }

  return (
    <>
      <FavouriteList
        favourites={favourites}
        renderRow={renderRow}
        header={
          <>
            <View style={styles.current}>
              <CurrentLocationRow
                location={location}
                isFollowed={activeId === CURRENT}
                onSwitch={onSwitch}
                onSave={(place) => setRefused(!saveFavourite(place))}
              />
              {location.problem && (
                <LocationProblemNotice problem={location.problem}>
                  <PickPlaceButton />
                </LocationProblemNotice>
              )}
              {wasRefused && <LimitNotice />}
            </View>
            <FavouritesCaption
              count={favourites.length}
              isEditing={isEditing}
              onToggleEditing={() => setEditing(!isEditing)}
            />
          </>
        }
      />
      <View style={styles.footer}>
        <Button
          primary
          icon="add"
          label={t('places.add')}
          onPress={() => router.navigate('/add-place')}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  current: { gap: space.gap },
  footer: { padding: space.edge },
});

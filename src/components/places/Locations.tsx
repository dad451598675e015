import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationProblemNotice } from '@/components/location/locationNotices';
import { PickPlaceButton } from '@/components/location/placeButtons';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useRenewOldForecasts } from '@/lib/hooks/useForecast';
import { useLocale } from '@/lib/hooks/useLocale';
import { useLocationRequest } from '@/lib/hooks/useLocation';
import type { Favourite } from '@/lib/places/types';
import { deleteFavourite, saveFavourite } from '@/lib/stores/favourites';
import { usePlaces } from '@/lib/stores/places';

import { CurrentLocationRow } from './CurrentLocationRow';
import { EditableFavouriteRow } from './EditableFavouriteRow';
import { FavouriteList } from './FavouriteList';
import { FavouriteRow } from './FavouriteRow';
import { FavouritesCaption } from './FavouritesCaption';
import { LimitNotice } from './LimitNotice';
import { SwipeToDelete } from './SwipeToDelete';

export function Locations({ onSwitch }: { onSwitch: (id: string) => void }): ReactElement {
  const { t } = useLocale();
  const favourites = usePlaces((places) => places.favourites);
  const location = useLocationRequest();
  const [wasRefused, setRefused] = useState(false);
  const [isEditing, setEditing] = useState(false);
  const [swipedId, setSwipedId] = useState<string>();
  useRenewOldForecasts(favourites);

  function toggleEditing(): void {
    setSwipedId(undefined);
    setEditing(!isEditing);
  }

  function remove(id: string): void {
    setSwipedId(undefined);
    deleteFavourite(id);
  }

  function renderRow(favourite: Favourite): ReactElement {
    const { id } = favourite;
    if (isEditing) return <EditableFavouriteRow favourite={favourite} onDelete={remove} />;
    return (
      <SwipeToDelete
        isOpen={id === swipedId}
        onOpenChange={(isOpen) => setSwipedId(isOpen ? id : undefined)}
        onDelete={() => remove(id)}
      >
        <FavouriteRow
          favourite={favourite}
          onPress={swipedId ? () => setSwipedId(undefined) : onSwitch}
        />
      </SwipeToDelete>
    );
  }

  return (
    <>
      <FavouriteList
        favourites={favourites}
        renderRow={renderRow}
        header={
          <View style={styles.header}>
            <View style={styles.current}>
              <CurrentLocationRow
                location={location}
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
              onToggleEditing={toggleEditing}
            />
          </View>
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
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.edge },
  current: { gap: space.gap },
  footer: { padding: space.edge },
});

import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useLocationRequest } from '@/lib/hooks/useLocation';
import { useWords } from '@/lib/hooks/useWords';
import { deleteFavourite, saveFavourite } from '@/lib/stores/favourites';
import { usePlaces } from '@/lib/stores/places';

import { CurrentLocationRow } from './CurrentLocationRow';
import { FavouriteList } from './FavouriteList';
import { EditableFavouriteRow, FavouriteRow } from './FavouriteRow';
import { FavouritesCaption } from './FavouritesCaption';
import { LimitNote } from './LimitNote';
import { LocationProblemNote } from './locationNotes';
import { PickPlaceButton } from './placeButtons';

interface Props {
  onSwitch: (id: string) => void;
}

const DOUBLE_TAP_TIME = 400;

export const Locations = memo(function Locations({ onSwitch }: Props): ReactElement {
  const { t } = useWords();
  const favourites = usePlaces((places) => places.favourites);
  // Held here, because the list rebuilds its header when the gestures arrive.
  const location = useLocationRequest();
  const [wasRefused, setRefused] = useState(false);
  const [isEditing, setEditing] = useState(false);
  // The second half of a double tap would land on the row that has moved under the finger.
  const deleteOnce = useThrottledCallback(deleteFavourite, DOUBLE_TAP_TIME, { trailing: false });

  return (
    <>
      <FavouriteList
        favourites={favourites}
        renderRow={(favourite) =>
          isEditing ? (
            <EditableFavouriteRow favourite={favourite} onDelete={deleteOnce} />
          ) : (
            <FavouriteRow favourite={favourite} onSwitch={onSwitch} />
          )
        }
        header={
          <>
            <View style={styles.current}>
              <CurrentLocationRow
                location={location}
                onSwitch={onSwitch}
                onSave={(place) => setRefused(!saveFavourite(place))}
              />
              {location.problem && (
                <LocationProblemNote problem={location.problem}>
                  <PickPlaceButton />
                </LocationProblemNote>
              )}
              {wasRefused && <LimitNote />}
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

import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useLocationRequest } from '@/lib/hooks/useLocation';
import { useWords } from '@/lib/hooks/useWords';
import { saveFavourite, usePlaces } from '@/lib/stores/places';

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

export const Locations = memo(function Locations({ onSwitch }: Props): ReactElement {
  const { t } = useWords();
  const favourites = usePlaces((places) => places.favourites);
  // Held here, because the list rebuilds its header when the gestures arrive.
  const location = useLocationRequest();
  const [wasRefused, setRefused] = useState(false);
  const [isEditing, setEditing] = useState(false);
  const Row = isEditing ? EditableFavouriteRow : FavouriteRow;

  return (
    <>
      <FavouriteList
        favourites={favourites}
        renderRow={(favourite) => <Row favourite={favourite} onSwitch={onSwitch} />}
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

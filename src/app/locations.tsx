import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClose } from '@/components/layout/ClosableTitle';
import { Sheet } from '@/components/layout/Sheet';
import { CurrentLocationRow } from '@/components/places/CurrentLocationRow';
import { FavouriteList } from '@/components/places/FavouriteList';
import { EditableFavouriteRow, FavouriteRow } from '@/components/places/FavouriteRow';
import { FavouritesCaption } from '@/components/places/FavouritesCaption';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useActivePlaceId } from '@/lib/hooks/useActivePlace';
import { useWords } from '@/lib/hooks/useWords';
import { usePlaces } from '@/lib/stores/places';
import { activatePlace } from '@/lib/stores/settings';

export default function LocationsSheet(): ReactElement {
  const { t } = useWords();
  const close = useClose();
  const favourites = usePlaces((places) => places.favourites);
  const activeId = useActivePlaceId();
  const [isEditing, setEditing] = useState(false);
  const Row = isEditing ? EditableFavouriteRow : FavouriteRow;

  function switchTo(id: string): void {
    activatePlace(id);
    close();
  }

  return (
    <Sheet title={t('places.title')}>
      <FavouriteList
        header={
          <>
            <CurrentLocationRow onSwitch={switchTo} />
            <FavouritesCaption
              count={favourites.length}
              isEditing={isEditing}
              onToggleEditing={() => setEditing(!isEditing)}
            />
          </>
        }
        favourites={favourites}
        renderRow={(favourite) => (
          <Row favourite={favourite} isActive={favourite.id === activeId} onSwitch={switchTo} />
        )}
      />
      <View style={styles.footer}>
        <Button
          primary
          icon="add"
          label={t('places.add')}
          onPress={() => router.navigate('/add-place')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.edge },
});

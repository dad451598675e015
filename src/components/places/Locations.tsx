import { router } from 'expo-router';
import { memo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';
import { usePlaces } from '@/lib/stores/places';

import { CurrentLocationRow } from './CurrentLocationRow';
import { FavouriteList } from './FavouriteList';
import { EditableFavouriteRow, FavouriteRow } from './FavouriteRow';
import { FavouritesCaption } from './FavouritesCaption';

interface Props {
  onSwitch: (id: string) => void;
}

export const Locations = memo(function Locations({ onSwitch }: Props): ReactElement {
  const { t } = useWords();
  const favourites = usePlaces((places) => places.favourites);
  const scrollView = useRef<ScrollView>(null);
  const [isEditing, setEditing] = useState(false);
  const Row = isEditing ? EditableFavouriteRow : FavouriteRow;

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <CurrentLocationRow onSwitch={onSwitch} />
        <FavouritesCaption
          count={favourites.length}
          isEditing={isEditing}
          onToggleEditing={() => setEditing(!isEditing)}
        />
        {favourites.length > 0 && (
          <FavouriteList
            scrollView={scrollView}
            favourites={favourites}
            renderRow={(favourite) => <Row favourite={favourite} onSwitch={onSwitch} />}
          />
        )}
      </ScrollView>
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
  content: { paddingHorizontal: space.edge },
  footer: { padding: space.edge },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { useIsActive } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Favourite } from '@/lib/places/types';
import { usePlaces } from '@/lib/stores/places';

import { PlaceName } from './PlaceName';
import { reorder } from './reorder';

interface Props {
  favourite: Favourite;
  onDelete: (id: string) => void;
}

/** Moving and deleting with no gesture. */
export function EditableFavouriteRow({ favourite, onDelete }: Props): ReactElement {
  const { t, format } = useLocale();
  const favourites = usePlaces((places) => places.favourites);
  const { id } = favourite;
  const isActive = useIsActive(id);
  const position = favourites.findIndex((other) => other.id === id);
  const name = format.placeName(favourite);

  return (
    <View style={[commonStyles.spread, styles.row]}>
      <PlaceName name={name} detail={format.placeArea(favourite, favourites)} isActive={isActive} />
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          label={t('places.moveUp', { name })}
          disabled={position === 0}
          onPress={() => reorder(id, position - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('places.moveDown', { name })}
          disabled={position === favourites.length - 1}
          onPress={() => reorder(id, position + 1)}
        />
        <IconButton
          icon="trash-outline"
          color="down"
          label={t('places.delete', { name })}
          onPress={() => onDelete(id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 64, paddingVertical: space.sm },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/hooks/useLocale';
import { favouriteAt } from '@/lib/places/favourites';
import type { Place } from '@/lib/places/types';
import { usePlaces } from '@/lib/stores/places';

interface Props {
  place: Place;
  /** Empty where the list's caption tells it. */
  area: string;
  onPick: (place: Place) => void;
}

/** A town or a search result, starred when it is a favourite already. */
export function PlaceOption({ place, area, onPick }: Props): ReactElement {
  const { t, format } = useLocale();
  const isSaved = usePlaces(({ favourites }) => favouriteAt(favourites, place) !== undefined);
  const name = format.placeName(place);

  return (
    <Touchable
      label={spoken(name, area, isSaved && t('places.saved'))}
      testID="place-option"
      onPress={() => onPick(place)}
      style={commonStyles.listRow}
    >
      <View style={commonStyles.fill}>
        <Text>{name}</Text>
        {area ? (
          <Text size="small" color="muted">
            {area}
          </Text>
        ) : null}
      </View>
      {isSaved && <Icon name="star" color="accent" />}
    </Touchable>
  );
}

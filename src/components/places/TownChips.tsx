import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { placeOfTown } from '@/lib/places/towns';
import type { BundledTown, Place } from '@/lib/places/types';

interface Props {
  caption: string;
  towns: readonly BundledTown[];
  onPick: (place: Place) => void;
}

export function TownChips({ caption, towns, onPick }: Props): ReactElement {
  const { format } = useLocale();
  return (
    <View style={styles.group}>
      <Caption>{caption}</Caption>
      <View style={styles.chips}>
        {towns.map(placeOfTown).map((place) => (
          <Touchable
            key={place.name}
            label={format.placeName(place)}
            onPress={() => onPick(place)}
            style={styles.chip}
          >
            <Text>{format.placeName(place)}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const RIM = 3;

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.edge - RIM, paddingBottom: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.card,
    // The gap between two chips is their own border, so that it answers a touch too.
    borderWidth: RIM,
    borderColor: colors.ground,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
});

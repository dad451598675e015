import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useIsActive } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import { useIsFinding, type LocationRequest } from '@/lib/hooks/useLocation';
import { CURRENT, favouriteAt } from '@/lib/places/favourites';
import { namedForSaving, placeOfFix } from '@/lib/places/fixes';
import type { Coordinates, Place } from '@/lib/places/types';
import { usePlaces } from '@/lib/stores/places';

import { PlaceName } from './PlaceName';

interface Props {
  location: LocationRequest;
  onSwitch: (id: string) => void;
  onSave: (place: Place) => void;
}

export function CurrentLocationRow({ location, onSwitch, onSave }: Props): ReactElement {
  const { t, format } = useLocale();
  const { isCramped } = useLayout();
  const {
    favourites,
    fixes: [fix],
  } = usePlaces();
  const { request, isLocating } = location;
  const isFinding = useIsFinding() || isLocating;
  const isActive = useIsActive(CURRENT) && fix !== undefined;

  const follow = (): void => onSwitch(CURRENT);
  const save = (position: Coordinates): void => onSave(placeOfFix(position));
  const isSaved = fix !== undefined && favouriteAt(favourites, fix) !== undefined;
  const name = fix && format.placeName(namedForSaving(placeOfFix(fix)));
  const whereabouts = name && !isActive ? t('location.lastKnown', { name }) : name;
  const detail = isFinding ? t('location.locating') : (whereabouts ?? t('location.use'));

  function star(): void {
    if (isSaved) return;
    // No fix is taken while a favourite is active, so the last one may be weeks old.
    if (isActive && !isFinding) save(fix);
    else request(save);
  }

  return (
    <View style={[commonStyles.card, !isCramped && styles.row]}>
      <Touchable
        label={spoken(t('places.current'), detail, isActive && t('places.active'))}
        disabled={isLocating}
        onPress={() => (fix ? follow() : request(follow))}
        style={[commonStyles.listRow, !isCramped && commonStyles.fill]}
      >
        {!isCramped && <Icon name="navigate" size={20} color="accent" />}
        <PlaceName name={t('places.current')} detail={detail} isActive={isActive} />
      </Touchable>
      <IconButton
        icon={isSaved ? 'star' : 'star-outline'}
        color={isSaved ? 'accent' : 'muted'}
        label={t(isSaved ? 'places.saved' : 'places.saveCurrent')}
        onPress={star}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.xs, paddingVertical: space.xxs },
});

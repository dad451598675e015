import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Caption } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { MAX_FAVOURITES } from '@/lib/places/favourites';

const NEAR_THE_LIMIT = MAX_FAVOURITES - 3;

interface Props {
  count: number;
  isEditing: boolean;
  onToggleEditing: () => void;
}

export function FavouritesCaption({ count, isEditing, onToggleEditing }: Props): ReactElement {
  const { t } = useLocale();
  const action = t(isEditing ? 'places.done' : 'places.edit');
  return (
    <>
      <View style={[commonStyles.spread, styles.line]}>
        <Caption>
          {t(count < NEAR_THE_LIMIT ? 'places.favourites' : 'places.favouritesNearLimit', {
            saved: count,
            most: MAX_FAVOURITES,
          })}
        </Caption>
        {count > 0 && (
          <Touchable label={action} onPress={onToggleEditing} style={styles.action}>
            <Text size="small" color="accent" bold>
              {action}
            </Text>
          </Touchable>
        )}
      </View>
      {count === 0 && (
        <Panel>
          <Text color="muted" centered>
            {t('places.noFavourites')}
          </Text>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: space.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SceneScreen } from '@/components/layout/SceneScreen';
import { PlaceChoice } from '@/components/location/PlaceChoice';
import { Scene } from '@/components/scene/Scene';
import { LanguageSection, LanguageSwitch } from '@/components/settings/LanguageSection';
import { Button } from '@/components/ui/Button';
import { commonStyles } from '@/components/ui/commonStyles';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { usePlaces } from '@/lib/stores/places';
import { activatePlace } from '@/lib/stores/settings';

const TALL_PHONE = 800;

export function Welcome(): ReactElement {
  // On a shorter one, the logo and the list would push "Pick a place" out of sight.
  const isTall = useWindowDimensions().height >= TALL_PHONE;
  const { t } = useLocale();
  // There is one only when the settings were lost.
  const favourite = usePlaces((places) => places.favourites[0]);
  const Languages = isTall ? LanguageSection : LanguageSwitch;

  return (
    <SceneScreen>
      <Scene sky="dawn">
        <View style={[styles.brand, isTall && styles.airy]}>
          {isTall && <Logo size={72} />}
          <Text role="heading" size="gauge" color="white" bold>
            {t('app.name')}
          </Text>
          <Text color="white" centered>
            {t('app.tagline')}
          </Text>
        </View>
      </Scene>
      <View style={[commonStyles.stack, styles.step]}>
        <Languages caption={t('welcome.chooseLanguage')} />
      </View>
      <View style={[commonStyles.stack, styles.step]}>
        {favourite ? (
          <Button
            primary
            icon="checkmark"
            label={t('welcome.continue')}
            onPress={() => activatePlace(favourite.id)}
          />
        ) : (
          <PlaceChoice />
        )}
      </View>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', alignSelf: 'stretch', gap: space.xs, paddingBottom: space.xl },
  airy: { paddingTop: space.xl },
  step: { paddingTop: space.gap },
});

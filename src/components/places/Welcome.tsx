import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SceneScreen } from '@/components/layout/SceneScreen';
import { Scene } from '@/components/scene/Scene';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { commonStyles } from '@/components/ui/commonStyles';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

import { PlaceChoice } from './PlaceChoice';

const HEIGHT_FOR_THE_LOGO = 760;

export function Welcome(): ReactElement {
  // On a short phone, the logo would push "Pick a place" out of sight.
  const isTall = useWindowDimensions().height >= HEIGHT_FOR_THE_LOGO;
  const { t } = useLocale();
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
        <LanguageSection caption={t('welcome.chooseLanguage')} />
      </View>
      <View style={[commonStyles.stack, styles.step]}>
        <PlaceChoice />
        <Text size="small" color="muted" centered>
          {t('location.purpose')}
        </Text>
      </View>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', alignSelf: 'stretch', gap: space.xs, paddingBottom: space.xl },
  airy: { paddingTop: 2 * space.xl },
  step: { paddingTop: space.lg },
});

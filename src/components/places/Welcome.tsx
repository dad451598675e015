import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneScreen } from '@/components/layout/SceneScreen';
import { Scene } from '@/components/scene/Scene';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { frames } from '@/components/ui/frames';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';

import { PlaceChoice } from './PlaceChoice';

export function Welcome(): ReactElement {
  const { t } = useWords();
  return (
    <SceneScreen>
      <Scene sky="dawn">
        <View style={styles.brand}>
          <Logo size={72} />
          <Text role="heading" size="gauge" color="white" bold>
            {t('app.name')}
          </Text>
          <Text color="white" centered>
            {t('app.tagline')}
          </Text>
        </View>
      </Scene>
      <View style={[frames.stack, styles.step]}>
        <LanguageSection caption={t('welcome.chooseLanguage')} />
      </View>
      <View style={[frames.stack, styles.step]}>
        <PlaceChoice />
        <Text size="small" color="muted" centered>
          {t('location.purpose')}
        </Text>
      </View>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', alignSelf: 'stretch', gap: space.xs, paddingVertical: space.xl },
  step: { paddingTop: space.lg },
});

import { colors, space } from '@/constants/theme';
import { typeScale } from '@/constants/typography';
import type { Language } from '@/lib/language';
import { useSettings } from '@/lib/stores/settings';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { setConnected, useConnected } from './connection';

const WORDS: Record<Language, { on: string; off: string }> = {
  uz: { on: 'Namuna maʼlumotlar · onlayn', off: 'Namuna maʼlumotlar · uzilgan' },
  ru: { on: 'Пример данных · онлайн', off: 'Пример данных · отключено' },
  en: { on: 'Sample data · online', off: 'Sample data · cut off' },
};

/** A strip under the app. A tap cuts the stand-ins off, or connects them again. */
export function SampleMark(): ReactElement {
  const isConnected = useConnected();
  const words = WORDS[useSettings((settings) => settings.language)];
  return (
    <Pressable
      role="switch"
      aria-checked={isConnected}
      onPress={() => setConnected(!isConnected)}
      style={styles.strip}
    >
      <Text style={[styles.words, !isConnected && styles.cutOff]}>
        {isConnected ? words.on : words.off}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: colors.ground },
  words: {
    padding: space.sm,
    fontSize: typeScale.caption.size,
    textAlign: 'center',
    color: colors.muted,
  },
  cutOff: { color: colors.offline },
});

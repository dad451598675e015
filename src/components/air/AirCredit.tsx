import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreditLink } from '@/components/ui/CreditLink';
import { frames } from '@/components/ui/frames';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';

export function AirCredit(): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.credit}>
      <Text size="caption" color="muted">
        {t('air.caveat')}
      </Text>
      <View style={[frames.spread, styles.links]}>
        <Text size="caption" color="muted">
          {t('air.dataBy')}
        </Text>
        <CreditLink source="openMeteo" />
        <CreditLink source="cams" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: space.xs },
  links: { justifyContent: 'flex-start' },
});

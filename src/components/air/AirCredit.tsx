import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { CreditLink } from '@/components/ui/CreditLink';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

export function AirCredit(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.credit}>
      <Text size="caption" color="muted">
        {t('air.caveat')}
      </Text>
      <View style={[commonStyles.spread, styles.links]}>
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

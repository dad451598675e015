import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { NAME_FIELD } from '@/lib/language';
import { directionOf } from '@/lib/rates/list';
import type { Rate } from '@/lib/rates/types';

import { CHANGE_COLORS, spokenChange } from './change';
import { Flag } from './Flag';

export function RateRow({ rate }: { rate: Rate }): ReactElement {
  const locale = useLocale();
  const { t, format, language } = locale;
  const { isCramped } = useLayout();
  const units = `${rate.nominal} ${rate.code}`;
  const name = rate[NAME_FIELD[language]];
  const direction = directionOf(rate);

  return (
    <TouchableGroup
      label={spoken(
        units,
        name,
        `${format.money(rate.rate)} ${t('units.money')}`,
        spokenChange(locale, rate),
      )}
      testID="rate"
      onPress={() => router.navigate(`/currency/${rate.code}`)}
      style={[commonStyles.listRow, styles.row]}
    >
      {!isCramped && <Flag code={rate.code} />}
      <View style={commonStyles.fill}>
        <View style={commonStyles.spread}>
          <Text bold>{units}</Text>
          <Text bold tabular>
            {format.money(rate.rate)}{' '}
            <Text size="caption" color="muted">
              {t('units.money')}
            </Text>
          </Text>
        </View>
        <View style={isCramped ? commonStyles.spread : styles.line}>
          <Text size="small" color="muted">
            {name}
          </Text>
          <Text size="small" color={CHANGE_COLORS[direction]} tabular style={styles.change}>
            {format.change(rate.diff, 2)}
          </Text>
        </View>
      </View>
    </TouchableGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.edge },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  change: { flexShrink: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space, type ColorName } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { NAME_FIELD } from '@/lib/language';
import { directionOf, flagOf, type Direction } from '@/lib/rates/list';
import type { Rate } from '@/lib/rates/types';

const CHANGE_COLORS: Record<Direction, ColorName> = {
  rose: 'up',
  fell: 'down',
  unchanged: 'muted',
  unknown: 'muted',
};

export function RateRow({ rate }: { rate: Rate }): ReactElement {
  const { t, format, language } = useLocale();
  const { isCramped } = useLayout();
  const units = `${rate.nominal} ${rate.code}`;
  const name = rate[NAME_FIELD[language]];
  const direction = directionOf(rate);
  const flag = flagOf(rate.code);
  const change = t(`rates.${direction}`, {
    amount: format.money(rate.diff && Math.abs(rate.diff)),
  });

  return (
    <AccessibleGroup
      label={[units, name, `${format.money(rate.rate)} ${t('units.money')}`, change]}
      testID="rate"
      style={[commonStyles.listRow, styles.row]}
    >
      {!isCramped && (
        <View aria-hidden style={styles.flag}>
          {flag ? (
            <Text size="heading" maxScale={1}>
              {flag}
            </Text>
          ) : (
            <Icon name="earth-outline" size={22} color="muted" />
          )}
        </View>
      )}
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
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.edge },
  flag: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  change: { flexShrink: 0 },
});

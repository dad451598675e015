import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHANGE_COLORS, spokenChange } from '@/components/rates/change';
import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { useRates } from '@/lib/hooks/useRates';
import { directionOf } from '@/lib/rates/list';
import { TASHKENT } from '@/lib/zone';

const CODE = 'USD';

export function DollarCard(): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { data } = useRates();
  const today = useToday(TASHKENT);
  const dollar = data?.rows.find(({ code }) => code === CODE);
  const price = format.money(dollar && dollar.rate / dollar.nominal);
  // Another day's rate shows its date in place of its change.
  const date = data && data.rateDate !== today && format.day(data.rateDate);

  return (
    <TouchableGroup
      label={spoken(price, t('rates.perDollar'), date || (dollar && spokenChange(locale, dollar)))}
      testID="dollar"
      onPress={() => router.navigate('/rates')}
      style={[commonStyles.card, styles.card]}
    >
      <Text size="caption" color="muted">
        {CODE}{' '}
        {date ||
          (dollar && (
            <Text size="caption" color={CHANGE_COLORS[directionOf(dollar)]}>
              {format.change(dollar.diff, 2)}
            </Text>
          ))}
      </Text>
      <Text bold>{price}</Text>
    </TouchableGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minWidth: 98,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
  },
});

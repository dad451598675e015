import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { summariseParts, type DaySummary } from '@/lib/weather/day';
import { showsChance } from '@/lib/weather/thresholds';
import type { Zone } from '@/lib/zone';

import { ConditionIcon } from './ConditionIcon';
import { chanceOfRain, conditionName, temperatureColor } from './wording';

interface Props {
  day: DaySummary;
  zone: Zone;
  isOpen: boolean;
  onPress: () => void;
}

/** Ends the strip, and fills whatever room the hours leave. */
export function TomorrowTile({ day, zone, isOpen, onPress }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const parts = summariseParts(day, zone);
  const label = spoken(
    t('common.tomorrow'),
    ...parts.flatMap((part) => [
      t(`weather.parts.${part.part}`),
      format.temperature(part.temp),
      conditionName(locale, part.code),
      chanceOfRain(locale, part),
    ]),
  );

  return (
    <TouchableGroup
      label={label}
      testID="tomorrow"
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[commonStyles.spread, styles.title]}>
        <Text size="small" bold>
          {t('common.tomorrow')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </View>
      <View style={styles.parts}>
        {parts.map((part) => (
          <View key={part.part} style={styles.part}>
            <Text size="caption" color="muted">
              {t(`weather.parts.${part.part}`)}
            </Text>
            <ConditionIcon code={part.code} isDay={part.isDay} />
            <Text bold color={temperatureColor(part.temp)}>
              {format.temperature(part.temp)}
            </Text>
            {showsChance(part) && (
              <Text size="caption" color="rain">
                {format.percent(part.rainChance)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </TouchableGroup>
  );
}

const styles = StyleSheet.create({
  tile: {
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  title: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  parts: { flexDirection: 'row', marginVertical: 'auto' },
  part: { flexGrow: 1, alignItems: 'center', gap: space.xxs, paddingHorizontal: space.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollIntoView } from '@/components/layout/ScrollScreen';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { colors, space, type ColorName } from '@/constants/theme';
import { dayAfter } from '@/lib/calendar';
import { useStateAtPlace } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import { sentenceOf } from '@/lib/i18n/headline';
import { headlineOf } from '@/lib/weather/headline';
import type { Outlook } from '@/lib/weather/outlook';
import type { Statement } from '@/lib/weather/statements';
import { hoursOn } from '@/lib/zone';

import { DayDetails } from './DayDetails';
import { HourStrip } from './HourStrip';
import { TomorrowTile } from './TomorrowTile';

const ICONS: Record<Statement['kind'] | 'none', [IconName, ColorName]> = {
  ice: ['warning-outline', 'offline'],
  thunder: ['umbrella-outline', 'offline'],
  dust: ['warning-outline', 'offline'],
  dustStorm: ['warning-outline', 'offline'],
  smog: ['warning-outline', 'offline'],
  gusts: ['weather-wind', 'gust'],
  rain: ['umbrella-outline', 'rain'],
  rainPossible: ['umbrella-outline', 'rain'],
  snow: ['snow-outline', 'rain'],
  snowPossible: ['snow-outline', 'rain'],
  sleet: ['snow-outline', 'rain'],
  sleetPossible: ['snow-outline', 'rain'],
  heat: ['thermometer-outline', 'heat'],
  cold: ['thermometer-outline', 'frost'],
  frost: ['thermometer-outline', 'frost'],
  change: ['thermometer-outline', 'accent'],
  fog: ['weather-fog', 'accent'],
  sun: ['sunny-outline', 'sun'],
  dry: ['partly-sunny-outline', 'accent'],
  none: ['time-outline', 'accent'],
};

export function HourlyCard({ outlook }: { outlook: Outlook }): ReactElement {
  const locale = useLocale();
  const [isTomorrowOpen, setTomorrowOpen] = useStateAtPlace(false);
  const { zone, today, now } = outlook;
  const hours = [now, ...hoursOn(today, outlook.hours, zone).slice(1)];
  const tomorrow = outlook.days.find(({ date }) => date === dayAfter(today));
  const statements = headlineOf(outlook);
  const headline = statements.map((statement) => sentenceOf(locale, statement, outlook)).join('\n');
  const [icon, iconColor] = ICONS[statements[0]?.kind ?? 'none'];

  return (
    <Card
      flush
      icon={icon}
      iconColor={iconColor}
      title={locale.t('weather.hourly')}
      headline={headline}
    >
      <HourStrip hours={hours} zone={zone} startsNow>
        {tomorrow && (
          <TomorrowTile
            day={tomorrow}
            zone={zone}
            isOpen={isTomorrowOpen}
            onPress={() => setTomorrowOpen(!isTomorrowOpen)}
          />
        )}
      </HourStrip>
      {tomorrow && isTomorrowOpen && (
        <ScrollIntoView isEnabled style={styles.tomorrow}>
          <DayDetails day={tomorrow} zone={zone} />
        </ScrollIntoView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tomorrow: { paddingTop: space.edge, backgroundColor: colors.raised },
});

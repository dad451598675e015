import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/lib/hooks/useLocale';
import { changeSettings } from '@/lib/stores/settings';
import { UNITS } from '@/lib/weather/units';

export function UnitSection(): ReactElement {
  const { t, unit: chosen } = useLocale();
  return (
    <View>
      <Caption>{t('settings.units')}</Caption>
      <Segmented
        role="radio"
        label={t('settings.units')}
        options={UNITS}
        labelOf={(unit) => `°${unit} · ${t(`units.speed.${unit}`)}`}
        chosen={chosen}
        onChoose={(unit) => changeSettings({ unit })}
      />
    </View>
  );
}

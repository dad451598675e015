import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { airLevel } from '@/lib/air/levels';
import type { AirVerdict } from '@/lib/air/verdict';
import { useLocale } from '@/lib/hooks/useLocale';

import { AdviceRow } from './AdviceRow';
import { Gauge } from './Gauge';
import { LevelBadge } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';
import { WorseBand } from './WorseBand';

export function AqiCard({ verdict }: { verdict: AirVerdict }): ReactElement {
  const { t } = useLocale();
  const { textScale } = useLayout();
  const { aqi, trend, leadingIndex, mainPollutant } = verdict;
  const advised = airLevel(leadingIndex);
  // The one long level name does not fit beside the gauge on a small phone.
  const levelWidth = (airLevel(aqi) === 'sensitive' ? 152 : 112) * textScale;

  return (
    <Panel>
      <View style={[commonStyles.spread, styles.reading]}>
        <Gauge aqi={aqi} />
        <View style={[styles.level, { flexBasis: levelWidth }]}>
          <LevelBadge large swatch={airSwatch(aqi)}>
            {airLevelName(t, aqi)}
          </LevelBadge>
          {mainPollutant && (
            <Text size="small" color="muted">
              {t(`air.mainly.${mainPollutant}`)}
            </Text>
          )}
        </View>
      </View>
      {trend === 'worse' && <WorseBand verdict={verdict} />}
      {trend === 'improving' && (
        <AdviceRow icon="trending-down">
          <Text bold color="up">
            {t('air.improving')}.
          </Text>{' '}
          {t('air.improvingText')}
        </AdviceRow>
      )}
      {advised && (
        <>
          <AdviceRow icon="people-outline">{t(`airLevels.${advised}.everyone`)}</AdviceRow>
          <AdviceRow icon="heart-outline">
            {t(`airLevels.${advised}.sensitive`)}
            {mainPollutant === 'o3' && advised !== 'good' && ` ${t('air.ozoneAdvice')}`}
          </AdviceRow>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  reading: { justifyContent: 'center', columnGap: space.edge, rowGap: space.sm },
  level: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space } from '@/constants/theme';
import { pollutantIndex } from '@/lib/air/hourlyIndex';
import { AIR_LEVELS, severity } from '@/lib/air/levels';
import { isGas, POLLUTANTS, type AirMoment, type Pollutant } from '@/lib/air/types';
import { useLocale } from '@/lib/hooks/useLocale';

import { painted } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

const GAS_TILES = POLLUTANTS.filter(isGas);
const SOLID_TILES = POLLUTANTS.filter((name) => !isGas(name));

export function PollutantsCard({ moment }: { moment: AirMoment }): ReactElement {
  const { t } = useLocale();
  const { isNarrow, isCramped } = useLayout();
  const gasColumns = isNarrow ? 2 : 4;

  return (
    <Card icon="flask-outline" title={t('air.pollutants')} aside={t('air.thisHour')}>
      <View style={styles.tiles}>
        <Grid columns={isCramped ? 1 : 3}>
          {SOLID_TILES.map((name) => (
            <Tile key={name} moment={moment} pollutant={name} isSlim={isNarrow && !isCramped} />
          ))}
        </Grid>
        <Grid columns={isCramped ? 1 : gasColumns}>
          {GAS_TILES.map((name) => (
            <Tile key={name} moment={moment} pollutant={name} isSlim={!isNarrow} />
          ))}
        </Grid>
      </View>
    </Card>
  );
}

interface TileProps {
  moment: AirMoment;
  pollutant: Pollutant;
  /** Puts the unit under the value. */
  isSlim: boolean;
}

function Tile({ moment, pollutant, isSlim }: TileProps): ReactElement {
  const { t, format } = useLocale();
  const value = moment.hour.concentration[pollutant];
  const index = pollutantIndex(moment, pollutant);
  // A value without an index has no level, which is not the same as having no data.
  const isUngraded = value !== null && index === null;
  const label = spoken(
    t(`pollutants.${pollutant}.title`),
    value !== null && `${format.concentration(value)} ${t('units.concentration')}`,
    !isUngraded && airLevelName(t, index),
  );

  return (
    <TouchableGroup
      label={label}
      onPress={() => router.navigate(`/pollutant/${pollutant}`)}
      style={styles.tile}
    >
      <Text size="small" color="muted">
        {t(`pollutants.${pollutant}.symbol`)}
      </Text>
      <View style={!isSlim && styles.amount}>
        <Text size={isSlim ? 'lead' : 'heading'} bold color={index === null ? 'muted' : 'text'}>
          {format.concentration(value)}
        </Text>
        <Text size="caption" color="muted">
          {t('units.concentration')}
        </Text>
      </View>
      <View style={styles.meter}>
        {AIR_LEVELS.map((level, step) => (
          <View
            key={level}
            style={[
              styles.step,
              index !== null && step < severity(index) && painted(airSwatch(index)),
            ]}
          />
        ))}
      </View>
      {!isUngraded && (
        <Text size="caption" color={index === null ? 'muted' : 'text'}>
          {airLevelName(t, index, 'Shortest')}
        </Text>
      )}
    </TouchableGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  tile: {
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  meter: { flexDirection: 'row', gap: space.xxs, marginVertical: space.xs, marginRight: space.sm },
  step: { flex: 1, height: 5, borderRadius: radius.bar, backgroundColor: colors.track },
});

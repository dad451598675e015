import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { Panel } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import type { AirVerdict, Figure } from '@/lib/air/verdict';
import { useLocale } from '@/lib/hooks/useLocale';

import { Gauge } from './Gauge';
import { LevelBadge } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

interface Props {
  verdict: AirVerdict;
  /** The advice. */
  children: ReactNode;
}

export function VerdictCard({ verdict: { lead, other, cause }, children }: Props): ReactElement {
  const { t } = useLocale();
  const { textScale } = useLayout();
  return (
    <Panel>
      <View style={[commonStyles.spread, styles.reading]}>
        <Gauge figure={lead} />
        <View style={[styles.level, { flexBasis: 116 * textScale }]}>
          <LevelBadge large swatch={airSwatch(lead.index)}>
            {airLevelName(t, lead.index)}
          </LevelBadge>
          {cause && (
            <Text size="small" color="muted">
              {t(`air.mainly.${cause}`)}
            </Text>
          )}
        </View>
      </View>
      {other && <OtherFigure figure={other} />}
      {children}
    </Panel>
  );
}

function OtherFigure({ figure: { kind, index } }: { figure: Figure }): ReactElement {
  const { t, format } = useLocale();
  const name = t(`air.other.${kind}`);
  const value = index !== null && format.whole(index);
  return (
    <AccessibleGroup
      label={[name, value, airLevelName(t, index)]}
      style={[commonStyles.spread, commonStyles.ruled]}
    >
      <Text color="muted">{name}</Text>
      <View style={[commonStyles.row, styles.other]}>
        {value && (
          <Text size="lead" bold style={styles.value}>
            {value}
          </Text>
        )}
        <LevelBadge swatch={airSwatch(index)}>{airLevelName(t, index, 'Shortest')}</LevelBadge>
      </View>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  reading: { justifyContent: 'center', columnGap: space.edge, rowGap: space.sm },
  level: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.sm },
  other: { flexShrink: 1 },
  value: { flexShrink: 0 },
});

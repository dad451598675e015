import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { airLevelName, airSwatch, uvLevelName, uvSwatch } from '@/components/air/levelStyles';
import { spoken } from '@/components/ui/AccessibleGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space, swatches, type Swatch } from '@/constants/theme';
import { uvLevel } from '@/lib/air/uv';
import { verdictOf } from '@/lib/air/verdict';
import { useAir, useAirMoment } from '@/lib/hooks/useAir';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { useRates } from '@/lib/hooks/useRates';
import { isSamePlace } from '@/lib/places/coordinates';
import type { Place } from '@/lib/places/types';
import { TASHKENT } from '@/lib/zone';

/** The other tabs at a glance. */
export function Figures({ place }: { place: Place }): ReactElement {
  const { isCramped } = useLayout();
  return (
    <View style={[styles.figures, !isCramped && styles.sideBySide]}>
      <AirFigures place={place} />
      <DollarFigure />
    </View>
  );
}

function AirFigures({ place }: { place: Place }): ReactElement {
  const { t, format } = useLocale();
  const air = useAir(place);
  // Neither a neighbour's air nor an old hour's may pass for this place's, now.
  const moment = useAirMoment(isSamePlace(air.place, place) ? air.data : undefined);
  const now = moment?.isOutOfDate ? undefined : moment;
  const verdict = now && verdictOf(now);
  const { kind = 'aqi', index = null } = verdict?.lead ?? {};
  const uv = now?.hour.uv ?? null;

  return (
    <>
      <Figure
        leadsTo="/air"
        value={t(`air.figure.${kind}`, { value: format.whole(index) })}
        caption={airLevelName(t, index, 'Short')}
        swatch={airSwatch(index)}
      />
      <Figure
        leadsTo="/air"
        value={t('uv.figure', { value: format.whole(uv) })}
        caption={uvLevelName(t, uv)}
        swatch={uvSwatch(uv)}
        hasLongWords={uvLevel(uv) === 'extreme'}
      />
    </>
  );
}

function DollarFigure(): ReactElement {
  const { t, format } = useLocale();
  const { data } = useRates();
  const today = useToday(TASHKENT);
  const dollar = data?.rows.find(({ code }) => code === 'USD');

  return (
    <Figure
      leadsTo="/rates"
      value={format.money(dollar && dollar.rate / dollar.nominal)}
      caption={t('rates.perDollar')}
      detail={data && data.rateDate !== today ? format.day(data.rateDate) : undefined}
      swatch={dollar ? swatches.accent : swatches.grey}
    />
  );
}

interface FigureProps {
  leadsTo: '/air' | '/rates';
  value: string;
  caption: string;
  detail?: string;
  swatch: Swatch;
  hasLongWords?: boolean;
}

function Figure({
  leadsTo,
  value,
  caption,
  detail,
  swatch: { fill, outline },
  hasLongWords,
}: FigureProps): ReactElement {
  const { isNarrow, isCramped, textScale } = useLayout();
  const edge = {
    borderTopColor: fill,
    boxShadow: outline === fill ? undefined : `0 -1px 0 ${outline}`,
  };
  return (
    <Touchable
      label={spoken(value, caption, detail)}
      onPress={() => router.navigate(leadsTo)}
      style={[
        styles.figure,
        !isCramped && styles.share,
        edge,
        hasLongWords && { minWidth: 104 * textScale },
      ]}
    >
      <Text size={isNarrow ? 'body' : 'lead'} bold centered>
        {value}
      </Text>
      <Text size="caption" color="muted" centered>
        {detail ? `${caption}\n${detail}` : caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  figure: {
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderTopWidth: 2,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  share: { flex: 1 },
});

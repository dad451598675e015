import type { ReactElement } from 'react';

import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { adviceFor, isSmogSeason, type Advice } from '@/lib/air/advice';
import { bestHours, easingTime, worsening } from '@/lib/air/ahead';
import { indexedHours } from '@/lib/air/hourlyIndex';
import { severity } from '@/lib/air/levels';
import type { AirMoment } from '@/lib/air/types';
import type { AirVerdict } from '@/lib/air/verdict';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { highest } from '@/lib/numbers';
import { isAbroad } from '@/lib/places/abroad';
import type { Place } from '@/lib/places/types';
import { localTime, localTimeSpan, todayOrTomorrow } from '@/lib/zone';

import { AdviceRow } from './AdviceRow';
import { airLevelName } from './levelStyles';

interface Props {
  place: Place;
  moment: AirMoment;
  verdict: AirVerdict;
}

/** What to do, and when the air changes. */
export function AirAdvice({ place, moment, verdict }: Props): ReactElement {
  const { t } = useLocale();
  const { zone } = moment;
  const today = useToday(zone);
  const { everyone, sensitive } = adviceFor(verdict, isSmogSeason(today) && !isAbroad(place, zone));
  const hours = indexedHours(moment, 24);
  const worse = worsening(hours, verdict.lead.index);
  const easesAt = easingTime(hours);
  const best = bestHours(hours, zone);

  // "The same" would be read as the gauge's level, so it is said only when that is the level meant.
  const steadyLevel = severity(highest(hours.map(({ index }) => index)));
  const isSteadyUnclear = best?.kind === 'steady' && steadyLevel !== severity(verdict.lead.index);

  const sentences = (advice: Advice[]): string =>
    advice.map((name) => t(`advice.${name}`)).join(' ');

  return (
    <>
      {worse && (
        <AdviceRow icon="trending-up" color="offline">
          <Text bold>
            {t('air.worsens', {
              level: airLevelName(t, worse.index),
              time: localTime(worse.time, zone),
            })}
          </Text>
        </AdviceRow>
      )}
      {everyone.length > 0 && <AdviceRow icon="people-outline">{sentences(everyone)}</AdviceRow>}
      {sensitive.length > 0 && <AdviceRow icon="heart-outline">{sentences(sensitive)}</AdviceRow>}
      {easesAt !== undefined && (
        <AdviceRow icon="trending-down">
          {t(`air.eases.${todayOrTomorrow(easesAt, zone, today)}`, {
            time: localTime(easesAt, zone),
          })}
        </AdviceRow>
      )}
      {best && !isSteadyUnclear && (
        <AdviceRow icon={best.kind === 'cleanest' ? 'walk-outline' : 'time-outline'}>
          {best.kind === 'steady' ? (
            t('air.steady')
          ) : (
            <RichText
              text={`air.${best.kind}.${todayOrTomorrow(best.from, zone, today)}`}
              values={{ hours: localTimeSpan(best, zone) }}
            />
          )}
        </AdviceRow>
      )}
    </>
  );
}

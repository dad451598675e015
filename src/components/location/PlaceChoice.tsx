import type { ReactElement } from 'react';

import { ScrollIntoView } from '@/components/layout/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { useLocationRequest, useSilentFix } from '@/lib/hooks/useLocation';
import { changeSettings } from '@/lib/stores/settings';

import { LocationProblemNotice } from './locationNotices';
import { LocateButton, PickPlaceButton } from './placeButtons';

/** The two ways to get a first place, and why the first of them failed, if it did. */
export function PlaceChoice(): ReactElement {
  const { t } = useLocale();
  const { request, isLocating, problem: askedProblem } = useLocationRequest();
  const silentProblem = useSilentFix();
  const problem = askedProblem ?? silentProblem;

  // A permission that nobody asked for needs no excuse.
  const hasFailed = problem !== undefined && problem !== 'lapsed';

  // The current location is active already, unless the user picks a place while this is on its way.
  const locate = (): void => request(() => changeSettings({ onboarded: true }));

  return (
    <ScrollIntoView isEnabled={hasFailed} style={{ gap: space.gap }}>
      {hasFailed && <LocationProblemNotice problem={problem} />}
      <LocateButton isLocating={isLocating} onPress={locate} />
      <PickPlaceButton />
      <Text size="small" color="muted" centered>
        {t('location.purpose')}
      </Text>
    </ScrollIntoView>
  );
}

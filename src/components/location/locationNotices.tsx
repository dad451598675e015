import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/hooks/useLocale';
import { useLocationRequest, useSilentFix } from '@/lib/hooks/useLocation';
import type { LocationProblem } from '@/lib/places/types';

import { LocateButton, PickPlaceButton } from './placeButtons';

interface NoteProps {
  problem: LocationProblem;
  title?: string;
  children?: ReactNode;
}

export function LocationProblemNotice({ problem, title, children }: NoteProps): ReactElement {
  const { t } = useLocale();
  return (
    <Notice title={title} text={t(`location.problem.${problem}`)}>
      {problem === 'blocked' && (
        <Button
          icon="settings-outline"
          label={t('location.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {children}
    </Notice>
  );
}

/** Says so when the place on screen is an earlier fix that could not be renewed. */
export function LastLocationNotice(): ReactElement | null {
  const problem = useSilentFix();
  return problem ? <RenewalNotice problem={problem} /> : null;
}

function RenewalNotice({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useLocale();
  // A refusal says more than the silent check that follows the system's dialog.
  const { request, isLocating, problem: refusal } = useLocationRequest();
  return (
    <LocationProblemNotice problem={refusal ?? problem} title={t('location.showingLast')}>
      <LocateButton isLocating={isLocating} onPress={() => request()} />
      <PickPlaceButton />
    </LocationProblemNotice>
  );
}

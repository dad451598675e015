import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { useLocationRequest, useSilentFix } from '@/lib/hooks/useLocation';
import { useWords } from '@/lib/hooks/useWords';
import type { LocationProblem } from '@/lib/places/types';

import { LocateButton, PickPlaceButton } from './placeButtons';

interface NoteProps {
  problem: LocationProblem;
  title?: string;
  children?: ReactNode;
}

export function LocationProblemNote({ problem, title, children }: NoteProps): ReactElement {
  const { t } = useWords();
  return (
    <Note title={title} text={t(`location.problem.${problem}`)}>
      {problem === 'blocked' && (
        <Button
          icon="settings-outline"
          label={t('location.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {children}
    </Note>
  );
}

/** Says so when the place on screen is an earlier fix that could not be renewed. */
export function LastLocationNote(): ReactElement | null {
  const problem = useSilentFix();
  return problem ? <RenewalNote problem={problem} /> : null;
}

function RenewalNote({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useWords();
  // A refusal says more than the silent check that follows the system's dialog.
  const { request, isLocating, problem: refusal } = useLocationRequest();
  return (
    <LocationProblemNote problem={refusal ?? problem} title={t('location.showingLast')}>
      <LocateButton isLocating={isLocating} onPress={() => request()} />
      <PickPlaceButton />
    </LocationProblemNote>
  );
}

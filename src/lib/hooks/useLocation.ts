import { useIsFetching, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { MINUTE } from '../calendar';
import { CURRENT } from '../places/favourites';
import type { Coordinates, Fix, LocationProblem } from '../places/types';
import type { Sources } from '../sources/types';
import { rememberFix } from '../stores/places';
import { useSettings } from '../stores/settings';

import { useIsActive } from './useActivePlace';
import { useSources } from './useSources';

export const FIX_KEY = ['fix'];

async function takeFix(sources: Sources, mayAsk: boolean): Promise<Fix> {
  const fix = await sources.locate({ mayAsk });
  if (fix.position) rememberFix(fix.position);
  return fix;
}

/** While the current location is active: one fix at opening or refresh, and never a prompt. */
export function useSilentFix(): LocationProblem | undefined {
  const sources = useSources();
  const onboarded = useSettings((settings) => settings.onboarded);
  const isFollowing = useIsActive(CURRENT) && onboarded;
  const { data } = useQuery({
    queryKey: FIX_KEY,
    queryFn: () => takeFix(sources, false),
    enabled: isFollowing,
    staleTime: (query) => (query.state.data?.position ? MINUTE : 0),
    refetchOnMount: false,
  });
  return isFollowing ? data?.problem : undefined;
}

/** Whether a silent fix is on its way, so that the place on screen may not be where the user is. */
export function useIsFinding(): boolean {
  const isFollowing = useIsActive(CURRENT);
  return useIsFetching({ queryKey: FIX_KEY }) > 0 && isFollowing;
}

export interface LocationRequest {
  /** `onFound` is called even when the component is gone by then. */
  request(onFound?: (position: Coordinates) => void): void;
  isLocating: boolean;
  problem: LocationProblem | undefined;
}

/** For a tap, the only moment at which Sabo may ask for the permission. */
export function useLocationRequest(): LocationRequest {
  const sources = useSources();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, data } = useMutation({
    mutationFn: () => takeFix(sources, true),
    onSuccess: (fix) => queryClient.setQueryData(FIX_KEY, fix),
  });
  return {
    request: (onFound) =>
      void mutateAsync().then(({ position }) => position && onFound?.(position)),
    isLocating: isPending,
    problem: data?.problem,
  };
}

import { useQuery } from '@tanstack/react-query';

import { yearBefore, type IsoDate } from '../calendar';
import type { Place } from '../places/types';
import { queryKeyOf } from '../queries/keys';
import { refreshWhenDue } from '../queries/schedule';
import type { LastYear } from '../weather/types';

import { useSources } from './useSources';

/** The past does not change, so one answer serves the whole day. */
export function useLastYear(place: Place, today: IsoDate): LastYear | undefined {
  const sources = useSources();
  const date = yearBefore(today);
  const { data } = useQuery({
    ...refreshWhenDue<LastYear>((saved) => (saved.date === date ? Infinity : 0)),
    queryKey: queryKeyOf('lastYear', place),
    queryFn: ({ signal }) => sources.lastYear(place, date, signal),
  });
  return data?.date === date ? data : undefined;
}

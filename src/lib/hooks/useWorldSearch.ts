import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { MINUTE } from '../calendar';
import type { Place } from '../places/types';
import { useSettings } from '../stores/settings';

import { useSources } from './useSources';

const SHORTEST_QUERY = 2;
const LONGEST_QUERY = 100;
const TYPING_PAUSE = 400;

export interface WorldSearch {
  state: 'waiting' | 'searching' | 'failed' | 'answered';
  places: Place[];
  retry(): void;
}

export function useWorldSearch(typed: string): WorldSearch {
  const sources = useSources();
  const language = useSettings((settings) => settings.language);
  // Cut between characters: half of a surrogate pair cannot go into a URL.
  const characters = [...typed.trim()].slice(0, LONGEST_QUERY);
  const wanted = characters.length < SHORTEST_QUERY ? '' : characters.join('').trim();
  const [query] = useDebounce(wanted, TYPING_PAUSE);

  const { data, isError, refetch } = useQuery({
    queryKey: ['search', language, query],
    queryFn: ({ signal }) => sources.searchPlaces(query, language, signal),
    enabled: query !== '',
    staleTime: Infinity,
    gcTime: MINUTE,
    refetchOnReconnect: true,
  });

  const retry = (): void => void refetch();
  if (!wanted) return { state: 'waiting', places: [], retry };
  if (query === wanted && data) return { state: 'answered', places: data, retry };
  return { state: query === wanted && isError ? 'failed' : 'searching', places: [], retry };
}

import { createContext, use } from 'react';

import type { Sources } from '../sources/types';

export const SourcesContext = createContext<Sources | null>(null);

export function useSources(): Sources {
  const sources = use(SourcesContext);
  if (!sources) throw new Error('The entry point must hand in the sources');
  return sources;
}

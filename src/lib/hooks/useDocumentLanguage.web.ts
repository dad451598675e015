import { useEffect } from 'react';

import { useSettings } from '../stores/settings';

/** A browser's screen reader picks its voice by this. */
export function useDocumentLanguage(): void {
  const language = useSettings((settings) => settings.language);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}

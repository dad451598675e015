import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text. Phones do not announce by role, as browsers do. */
export function useAnnouncement(text: string | false): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

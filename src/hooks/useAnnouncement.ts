import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` on a phone, where `aria-live` and `role="alert"` have no effect on text. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

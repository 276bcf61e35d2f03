import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `text` whenever it changes, without moving its focus. A phone does
 * not speak `role="alert"` by itself, and iOS has no live regions.
 */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

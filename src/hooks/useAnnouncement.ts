import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say a message when it appears or changes, which `role="alert"` does not. */
export function useAnnouncement(message?: string): void {
  useEffect(() => {
    // Queued, or on iOS the name of the button that was pressed would cut it short.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends message to the screen reader each time it changes to a defined value. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

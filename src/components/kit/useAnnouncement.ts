import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with `aria-live`, which VoiceOver ignores. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

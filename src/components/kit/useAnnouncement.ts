import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsCovered } from './layers';
import { Preloaded } from './Preload';

export const InSecret = createContext(false);

/** True where a screen reader must say nothing unasked: in a secret, which the table would hear, or out of sight. */
export function useIsHushed(): boolean {
  const secret = use(InSecret);
  const preloaded = use(Preloaded);
  return useIsCovered() || secret || preloaded;
}

/** Goes with a live region, which VoiceOver lacks. `known` is text that is no news. */
export function useAnnouncement(text: string | null | undefined, known?: string): void {
  const hushed = useIsHushed();
  const navigation = use(NavigationContext);
  const last = useRef<typeof text>(known);
  useEffect(() => {
    if (Platform.OS !== 'ios' || hushed || navigation?.isFocused() === false || text === last.current) return;
    last.current = text;
    // Unqueued, it is cut off by the label of the button that was just pressed.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, hushed, navigation]);
}

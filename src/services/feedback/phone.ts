import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createAlarm } from './alarm';
import { inTurn } from './attempt';
import { haptics, keepAwake } from './device';
import { createSound } from './sound';
import type { FeedbackServices, Release } from './types';

const FULL_BLUR = 1;
const cover = inTurn();
let holds = 0;

function setCovered(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android blanks the preview only of a window that also refuses screenshots.
  return covered ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

/** Counted, since one screen may let go just after the next has taken hold. */
function hideFromAppSwitcher(): Release {
  if (++holds === 1) cover(() => setCovered(true));
  return () => {
    if (--holds === 0) cover(() => setCovered(false));
  };
}

/** Without the sound files that a native build holds, the notification has the phone's own sound. */
export function phoneFeedback({ hasSoundFiles = true } = {}): FeedbackServices {
  return {
    sound: createSound(),
    haptics,
    alarm: createAlarm(hasSoundFiles),
    display: { keepAwake, hideFromAppSwitcher },
  };
}

import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';
import { createAlarm } from './alarm';
import { inTurn } from './attempt';
import { haptics, keepAwake, restart } from './device';
import { createSound } from './sound';
import type { BackButton, FeedbackServices, Release } from './types';

const FULL_BLUR = 1;
const cover = inTurn();

function hideFromAppSwitcher(): Release {
  if (Platform.OS === 'ios') {
    cover(() => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR));
    return () => cover(() => ScreenCapture.disableAppSwitcherProtectionAsync());
  }
  // Android blanks the preview only of a window that also refuses screenshots.
  cover(() => ScreenCapture.preventScreenCaptureAsync());
  return () => cover(() => ScreenCapture.allowScreenCaptureAsync());
}

const backButton: BackButton = {
  listen(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};

export function phoneFeedback(): FeedbackServices {
  return {
    sound: createSound(),
    haptics,
    alarm: createAlarm(),
    display: { keepAwake, hideFromAppSwitcher },
    backButton,
    restart,
  };
}

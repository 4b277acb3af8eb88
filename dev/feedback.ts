import { Platform } from 'react-native';
import type * as Phone from '../src/services/feedback/phone';
import { haptics, keepAwake } from '../src/services/feedback/device';
import { createSound } from '../src/services/feedback/sound';
import type { FeedbackServices } from '../src/services/feedback/types';

/** A browser has no lock screen or app switcher. */
function browserFeedback(): FeedbackServices {
  return {
    sound: createSound(),
    haptics,
    alarm: {
      allow: async () => false,
      set: () => {},
      wasPresented: async () => false,
      openExactAlarmSettings: null,
    },
    display: { keepAwake, hideFromAppSwitcher: () => () => {} },
  };
}

export function devFeedback(): FeedbackServices {
  if (Platform.OS === 'web') return browserFeedback();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- in a browser, loading expo-notifications warns
  const { phoneFeedback }: typeof Phone = require('../src/services/feedback/phone');
  // Expo Go lacks the app's sound files.
  return phoneFeedback({ hasSoundFiles: false });
}

import { Platform } from 'react-native';
import type * as Phone from '../src/services/feedback/phone';
import { haptics, keepAwake, restart } from '../src/services/feedback/device';
import { createSound } from '../src/services/feedback/sound';
import type { BackButton, FeedbackServices } from '../src/services/feedback/types';

function escapeKey(): BackButton {
  let listeners: (() => void)[] = [];
  // Captured, because a text field keeps its own key presses from bubbling.
  document.addEventListener('keydown', (event) => event.key === 'Escape' && listeners.at(-1)?.(), true);
  return {
    listen(onPress) {
      listeners.push(onPress);
      return () => {
        listeners = listeners.filter((listener) => listener !== onPress);
      };
    },
  };
}

/** A browser has no lock screen, app switcher or back button. */
function browserFeedback(): FeedbackServices {
  return {
    sound: createSound(),
    haptics,
    alarm: { allow: async () => false, set: () => {} },
    display: { keepAwake, hideFromAppSwitcher: () => () => {} },
    backButton: escapeKey(),
    restart,
  };
}

export function devFeedback(): FeedbackServices {
  if (Platform.OS === 'web') return browserFeedback();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- in a browser, loading expo-notifications warns
  const { phoneFeedback }: typeof Phone = require('../src/services/feedback/phone');
  return phoneFeedback();
}

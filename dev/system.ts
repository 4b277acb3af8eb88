import { Platform } from 'react-native';
import type * as Phone from '../src/services/system/phone';
import { preferredLanguages } from '../src/services/system/preferredLanguages';
import type { BackButton, SystemServices } from '../src/services/system/types';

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

export function devSystem(): SystemServices {
  if (Platform.OS !== 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser needs none of its polyfills
    const { phoneSystem }: typeof Phone = require('../src/services/system/phone');
    return phoneSystem();
  }
  return {
    backButton: escapeKey(),
    loadLocaleData: () => {},
    preferredLanguages,
    restart: () => location.reload(),
  };
}

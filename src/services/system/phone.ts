import { reloadAppAsync } from 'expo';
import { BackHandler } from 'react-native';
import { loadLocaleData } from './intl';
import { preferredLanguages } from './preferredLanguages';
import type { BackButton, SystemServices } from './types';

const backButton: BackButton = {
  listen(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};

export function phoneSystem(): SystemServices {
  loadLocaleData('en-GB');
  return { backButton, loadLocaleData, preferredLanguages, restart: () => void reloadAppAsync() };
}

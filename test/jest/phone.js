// The mocks that these libraries publish for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A view on a phone has this, and React Native's mock of one doesn't. Jest lays nothing out.
require('react-native').View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

// Intl is as on Hermes once the entry has run.
delete Intl.Locale;
jest.isolateModules(() => require('../../src/services/system/intl').loadLocaleData('en-GB'));

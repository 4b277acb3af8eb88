// Puts a fake in the place of each native module. It must be imported before the app.
import { AppState, Linking, Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => jest.requireActual('./audio').expoAudio);
jest.mock('expo-camera', () => jest.requireActual('./camera').expoCamera);
jest.mock('expo-image-manipulator', () => jest.requireActual('./camera').expoImageManipulator);
jest.mock('expo-keep-awake');
jest.mock('expo-notifications', () => jest.requireActual('./notifications').expoNotifications);
jest.mock('expo-print', () => jest.requireActual('./printer').expoPrint);
jest.mock('expo-screen-capture');
jest.mock('expo-sqlite', () => jest.requireActual('./disk').expoSqlite);
jest.mock('@react-navigation/native', () => jest.requireActual('./navigation').reactNavigation);
jest.mock('zustand', () => jest.requireActual('./stores').zustand);
jest.mock('../../../src/assets/sounds/alarm.wav', () => 'alarm.wav');
// On a phone this runs in a WebView of its own.
jest.mock('../../../src/services/scanning/MicroQrPage', () => () => null);
// Under fake timers, every deck on a screen would get all its thousand games at once. Here the first are repeated.
jest.mock('../../../src/engine/bots', () => {
  const PLAYED = 50;
  const bots = jest.requireActual('../../../src/engine/bots');
  function startSimulation(deck) {
    const { games, step } = bots.startSimulation(deck);
    return { games, step: () => (games.length < PLAYED ? step() : games.push(games[games.length % PLAYED])) };
  }
  return { ...bots, startSimulation };
});

// Hermes lacks these, so the entry has to bring them.
delete Intl.PluralRules;
delete Intl.ListFormat;

if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
jest.mocked(Linking.sendIntent).mockResolvedValue();

const appStateListeners = new Set<{ listener: (state: string) => void }>();

jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  const subscription = { listener, remove: () => appStateListeners.delete(subscription) };
  if (event === 'change') appStateListeners.add(subscription);
  return subscription;
});

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const { listener } of [...appStateListeners]) listener(state);
}

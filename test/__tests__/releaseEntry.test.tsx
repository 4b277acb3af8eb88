// The entry that ships, with its real services. Only the native modules under them are mocked.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Database } from 'sql.js';
import '../../index';
import { saveNow } from '../../src/services/storage/saveQueue';
import { useLiveGame } from '../../src/stores/liveGame';
import { useSettings } from '../../src/stores/settings';
import { bytesOf, columnOf, nodeSql, sqliteFile } from '../storage/nodeSql';
import { setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';

let file: Database;
let mockSql: ReturnType<typeof nodeSql>;
let diskFails = false;

beforeAll(async () => {
  file = await sqliteFile();
  mockSql = nodeSql(file, () => {
    if (diskFails) throw new Error('Disk I/O error');
  });
});

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockSql }));
jest.mock('expo-keep-awake');
jest.mock('expo-screen-capture');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), seekTo: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  SchedulableTriggerInputTypes: {},
  setNotificationChannelAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));
jest.useFakeTimers();

const measured = new WeakSet();
const [[App]] = jest.mocked(registerRootComponent).mock.calls;

/** Lets time pass, then gives a size to whatever asks for one, since Jest lays nothing out. */
async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  const unmeasured = screen.UNSAFE_root.findAll(
    (view) => view.type === 'View' && view.props.onLayout && !measured.has(view),
  );
  for (const view of unmeasured) {
    measured.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 362, height: 600 } } });
  }
}

async function launch() {
  render(<App />);
  await wait(500);
}

/** Taps, then waits out the double-tap guard. */
async function press(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await wait(500);
}

async function relaunchInGame() {
  await launch();
  await act(async () => {
    useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES, names: SEVEN_NAMES }));
    await saveNow();
  });
  screen.unmount();
  await launch();
}

test('plays a game from an empty deck list to a winner', async () => {
  await launch();
  expect(screen.getByText('No decks yet')).toBeOnTheScreen();
  await press('Build deck');
  fireEvent.changeText(screen.getByLabelText('Players'), '5');
  for (const label of ['Generate', 'Quick Play', 'Begin', 'Skip opening']) await press(label);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  while (!screen.queryByText('Day 1')) await press(/^(Next|No choice|Confirm)$/);

  const wolf = useLiveGame.getState().game!.setup.seats.find(({ roleId }) => roleId!.includes('wolf'))!.name;
  for (const label of ['Accuse', new RegExp(`^${wolf}, seat`), `Accuse ${wolf}`]) await press(label);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ content: { title: 'Defense time is up', sound: 'alarm.wav' } }),
  );
  await wait(60_000);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(jest.mocked(createAudioPlayer).mock.results[0].value.play).toHaveBeenCalledTimes(1);

  await press('Eliminate');
  expect(screen.getByText('Game Over')).toBeOnTheScreen();
  await waitFor(() => expect(columnOf(file, 'SELECT winner FROM games')).toEqual(['village']));
});

test('a screen that crashes offers the way back to the game', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await relaunchInGame();
  act(() => useSettings.setState({ houseRules: undefined }));
  await press('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Back to the game');
  expect(screen.getByLabelText(/^Ada, seat 1/)).toBeOnTheScreen();
  logged.mockRestore();
});

test('a database that won’t open gets a screen, and is left as it was', async () => {
  const before = bytesOf(file);
  diskFails = true;
  await launch();
  diskFails = false;
  await wait(1000);
  expect(screen.getByText('Your data won’t open')).toBeOnTheScreen();
  expect(bytesOf(file).equals(before)).toBe(true);
});

test('a database from a newer version gets a screen, and is left as it was', async () => {
  file.run('PRAGMA user_version = 999');
  const before = bytesOf(file);
  await launch();
  expect(screen.getByText('Update Duskcaller')).toBeOnTheScreen();
  expect(bytesOf(file).equals(before)).toBe(true);
});

import { disk, launch, notifications, press, speaker, wait } from '../app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { services } from '../../../src/services';
import { useLiveGame } from '../../../src/stores/liveGame';
import { useSettings } from '../../../src/stores/settings';
import { bytesOf, columnOf } from '../../storage/nodeSql';
import { opening } from '../states';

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
  for (const label of ['Accuse', new RegExp(`^${wolf}, seat`)]) await press(label);
  expect([...notifications.scheduled.values()]).toMatchObject([{ content: { title: 'Defense time is up' } }]);
  speaker.reset();
  await wait(60_000);
  expect(speaker.mode).toEqual({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(speaker.played).toEqual(['alarm.wav']);

  await press('Eliminate');
  expect(screen.getByText('Game Over')).toBeOnTheScreen();
  await waitFor(() => expect(columnOf(disk.database, 'SELECT winner FROM games')).toEqual(['village']));
});

test('a screen that crashes offers the way back to the game', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch({ prepare: opening });
  act(() => useSettings.setState({ houseRules: undefined }));
  for (const label of ['Back', 'Settings']) await press(label);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Back to the game');
  expect(screen.getByLabelText(/^Cy, seat 3/)).toBeOnTheScreen();
  logged.mockRestore();
});

test('a long migration is explained, with the phone kept awake', async () => {
  const { open } = services().repository;
  jest
    .spyOn(services().repository, 'open')
    .mockImplementationOnce(() => new Promise((later) => setTimeout(later, 10_000)).then(open));
  jest.mocked(activateKeepAwakeAsync).mockClear();
  await launch();
  await wait(4000);
  expect(screen.getByText('Opening your games')).toBeOnTheScreen();
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalled());
  await wait(7000);
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('a database that won’t open gets a screen, and is left as it was', async () => {
  const before = bytesOf(disk.database);
  disk.broken = true;
  await launch();
  disk.broken = false;
  await wait(1000);
  expect(screen.getByText('Your data won’t open')).toBeOnTheScreen();
  expect(bytesOf(disk.database).equals(before)).toBe(true);
});

test('a database from a newer version gets a screen, and is left as it was', async () => {
  disk.database.run('PRAGMA user_version = 999');
  const before = bytesOf(disk.database);
  await launch();
  expect(screen.getByText('Update Duskcaller')).toBeOnTheScreen();
  expect(bytesOf(disk.database).equals(before)).toBe(true);
});

test('only a drag from the edge goes back', async () => {
  await launch();
  await press('Build deck');
  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toEqual([]);
});

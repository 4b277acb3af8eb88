import { launch, lockFor, notifications, press, speaker, wait } from '../app';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform, Vibration } from 'react-native';
import { devFeedback } from '../../../dev/feedback';
import { provideServices, services } from '../../../src/services';
import { useSettings } from '../../../src/stores/settings';
import { useTimer } from '../../../src/stores/timer';

const PAST_ZERO_MS = 70_000;
const NOTIFIED = { title: 'Defense time is up', sound: 'alarm.wav', vibrates: true };

async function startMinute(settings = {}) {
  await launch({ prepare: () => useSettings.getState().update(settings) });
  await act(async () => useTimer.getState().start('defense'));
  await wait(1000);
}

const signals = () => ({
  notified: notifications.signals,
  played: speaker.played,
  vibrations: jest.mocked(Vibration.vibrate).mock.calls.length,
});
const RANG_IN_APP = { notified: [], played: ['alarm.wav'], vibrations: 1 };

test('in the open app it rings and vibrates once', async () => {
  await startMinute();
  await wait(PAST_ZERO_MS);
  await lockFor(PAST_ZERO_MS);
  expect(signals()).toEqual(RANG_IN_APP);
});

test.each([
  ['left in the tray', () => {}],
  ['tapped', notifications.tap],
])('a notification that came on time and was %s is the only signal', async (_, beforeUnlock) => {
  await startMinute();
  await lockFor(PAST_ZERO_MS, beforeUnlock);
  expect(signals()).toEqual({ notified: [NOTIFIED], played: [], vibrations: 0 });
  expect(notifications.tray.size).toBe(0);
});

test.each([
  ['late', { lateMs: 300_000 }],
  ['refused', { allows: false }],
  [
    'late, after an earlier one was tapped',
    { lateMs: 300_000, tapped: { request: { content: { data: { endsAt: 1 } } } } },
  ],
])('when the notification is %s, the app rings on unlock, and nothing follows', async (_, phone) => {
  Object.assign(notifications, phone);
  await startMinute();
  await lockFor(PAST_ZERO_MS);
  expect(signals()).toEqual(RANG_IN_APP);
  await lockFor(600_000);
  expect(signals()).toEqual(RANG_IN_APP);
});

test('with Sound off, the locked phone still vibrates', async () => {
  await startMinute({ sound: false });
  await lockFor(PAST_ZERO_MS);
  expect(notifications.signals).toEqual([
    { ...NOTIFIED, sound: Platform.OS === 'ios' ? 'silence.wav' : null },
  ]);
});

test('Settings offers exact alarms on Android while Ring when locked is on, and tells of a refusal', async () => {
  notifications.allows = false;
  await launch({
    route: 'Settings',
    prepare: () => useSettings.getState().update({ lockScreenAlarm: false }),
  });
  expect(screen.queryByText('Ring on time')).toBeNull();
  await press(/^Ring when locked/);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  if (Platform.OS === 'ios') return expect(screen.queryByText('Ring on time')).toBeNull();
  await press(/^Ring on time/);
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('in Expo Go, which lacks the sound files, the notification has the phone’s own sound', async () => {
  const release = services();
  provideServices({ ...release, ...devFeedback() });
  await startMinute();
  await lockFor(PAST_ZERO_MS);
  provideServices(release);
  expect(notifications.signals).toEqual([{ ...NOTIFIED, sound: 'default' }]);
});

import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { inTurn } from './attempt';
import type { Alarm, AlarmRequest } from './types';

const ALARM_ID = 'clock';
/** Copied into the app by the expo-notifications plugin. */
const SOUND_FILE = 'alarm.wav';

// Android fixes a channel's sound when the channel is made, so silence needs one of its own.
const RINGING = { id: 'timer', name: 'Timer', sound: SOUND_FILE };
const SILENT = { id: 'timer-silent', name: 'Timer, without sound', sound: null };

async function allow(): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    for (const { id, name, sound } of [RINGING, SILENT]) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        sound,
        importance: Notifications.AndroidImportance.HIGH,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: [0, 400, 200, 400],
      });
    }
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

// No notification handler is set, so nothing shows while the app is open and rings by itself.
async function replace(request: AlarmRequest | null): Promise<void> {
  // The app can run on for a moment after the phone locks, and must not call off its own alarm.
  if (!request && AppState.currentState === 'background') return;
  await Notifications.cancelScheduledNotificationAsync(ALARM_ID);
  await Notifications.dismissNotificationAsync(ALARM_ID);
  if (!request) return;
  await Notifications.scheduleNotificationAsync({
    identifier: ALARM_ID,
    content: { title: request.title, sound: request.audible && SOUND_FILE },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: request.endsAt,
      channelId: (request.audible ? RINGING : SILENT).id,
    },
  });
}

export function createAlarm(): Alarm {
  const next = inTurn();
  return {
    allow: () => allow().catch(() => false),
    set: (request) => next(() => replace(request)),
  };
}

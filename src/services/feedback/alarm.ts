import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import { t } from '../words';
import { attempt } from './attempt';
import { ALARM_VIBRATION } from './device';
import type { Alarm, AlarmRequest } from './types';

const ALARM_ID = 'clock';

// Copied into the app by the expo-notifications plugin. iOS vibrates only along with a sound, so silence is one.
const RINGING_FILE = 'alarm.wav';
const SILENT_FILE = 'silence.wav';

// Android fixes a channel's sound when the channel is made, so silence needs one of its own.
const RINGING_CHANNEL = 'timer';
const SILENT_CHANNEL = 'timer-silent';

async function makeChannels(hasSoundFiles: boolean): Promise<void> {
  const channel = {
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION,
  };
  await Notifications.setNotificationChannelAsync(RINGING_CHANNEL, {
    ...channel,
    name: t('alarm.channel'),
    // No key means the phone's own sound, and null means none.
    ...(hasSoundFiles && { sound: RINGING_FILE }),
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL, {
    ...channel,
    name: t('alarm.silentChannel'),
    sound: null,
  });
}

async function allow(hasSoundFiles: boolean): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') await makeChannels(hasSoundFiles);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

// No notification handler is set, so nothing shows while the app is open and rings by itself.
async function replace(request: AlarmRequest | null, hasSoundFiles: boolean): Promise<void> {
  // The app can run on for a moment after the phone locks, and must not call off its own alarm.
  if (!request && AppState.currentState === 'background') return;
  await Notifications.cancelScheduledNotificationAsync(ALARM_ID);
  await Notifications.dismissNotificationAsync(ALARM_ID);
  if (!request) return;
  const { title, endsAt, audible } = request;
  const file = audible ? RINGING_FILE : SILENT_FILE;
  await Notifications.scheduleNotificationAsync({
    identifier: ALARM_ID,
    // Android mutes content with neither sound nor vibration, whatever its channel says.
    content: { title, data: { endsAt }, sound: hasSoundFiles ? file : audible, vibrate: ALARM_VIBRATION },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: endsAt,
      channelId: audible ? RINGING_CHANNEL : SILENT_CHANNEL,
    },
  });
}

async function wasPresented(endsAt: number): Promise<boolean> {
  const inTray = await Notifications.getPresentedNotificationsAsync();
  const tapped = Notifications.getLastNotificationResponse()?.notification;
  return [...inTray, tapped].some((shown) => shown?.request.content.data?.endsAt === endsAt);
}

/** Android 14 denies exact alarms at install. */
const NEEDS_EXACT_ALARMS = Platform.OS === 'android' && Platform.Version >= 34;

function openExactAlarmSettings(): void {
  attempt(() => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'));
}

export function createAlarm(hasSoundFiles: boolean): Alarm {
  // One queue, so that the tray is read before a cancellation clears it.
  const queue = pLimit(1);
  return {
    allow: () => allow(hasSoundFiles).catch(() => false),
    set: (request) => attempt(() => queue(replace, request, hasSoundFiles)),
    wasPresented: (endsAt) => queue(wasPresented, endsAt).catch(() => false),
    openExactAlarmSettings: NEEDS_EXACT_ALARMS ? openExactAlarmSettings : null,
  };
}

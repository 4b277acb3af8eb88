// expo-notifications, after its scheduling, handling and presentation delegates.
import { AppState, Platform } from 'react-native';

const fresh = () => ({
  /** What the user answers when asked. */
  allows: true,
  /** Without the exact-alarm permission, Android delivers when it suits it. */
  lateMs: 0,
  granted: null,
  channels: new Map(),
  scheduled: new Map(),
  tray: new Map(),
  tapped: null,
  /** What the user has heard and felt. */
  signals: [],
});

function signalOf({ content, trigger }) {
  const { title } = content;
  // iOS vibrates only along with a sound.
  if (Platform.OS === 'ios')
    return {
      title,
      sound: content.sound === true ? 'default' : content.sound || null,
      vibrates: !!content.sound,
    };
  if (!content.sound && !content.vibrate) return { title, sound: null, vibrates: false };
  const { sound = 'default', enableVibrate } = notifications.channels.get(trigger.channelId);
  return { title, sound, vibrates: enableVibrate };
}

export const notifications = {
  ...fresh(),
  reset: () => Object.assign(notifications, fresh()),

  deliverDue() {
    for (const [id, request] of notifications.scheduled) {
      if (request.trigger.date + notifications.lateMs > Date.now()) continue;
      notifications.scheduled.delete(id);
      // With no handler, one that arrives in the open app is dropped.
      if (!notifications.granted || AppState.currentState === 'active') continue;
      notifications.tray.set(id, { request });
      notifications.signals.push(signalOf(request));
    }
  },

  tap() {
    [notifications.tapped] = notifications.tray.values();
    notifications.tray.clear();
  },
};

const permissions = () => ({ granted: !!notifications.granted, canAskAgain: notifications.granted === null });

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  async setNotificationChannelAsync(id, channel) {
    if (!notifications.channels.has(id)) notifications.channels.set(id, channel);
  },
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    if (Platform.OS === 'ios' || notifications.channels.size > 0)
      notifications.granted ??= notifications.allows;
    return permissions();
  },
  scheduleNotificationAsync: async (request) => void notifications.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void notifications.scheduled.delete(id),
  dismissNotificationAsync: async (id) => void notifications.tray.delete(id),
  getPresentedNotificationsAsync: async () => [...notifications.tray.values()],
  getLastNotificationResponse: () => notifications.tapped && { notification: notifications.tapped },
};

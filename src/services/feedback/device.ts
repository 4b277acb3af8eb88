import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import { attempt, inTurn } from './attempt';
import type { Buzz, Haptics, Release } from './types';

/** Three pulses. Android takes pauses and lengths in turn; iOS takes the times between pulses of 400 ms. */
export const ALARM_VIBRATION = Platform.OS === 'ios' ? [0, 600, 600] : [0, 400, 200, 400, 200, 400];

const BUZZES: Record<Buzz, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  // Haptics are too faint for a phone on the table, and iOS drops them in Low Power Mode.
  alarm: async () => Vibration.vibrate(ALARM_VIBRATION),
};

export const haptics: Haptics = { buzz: (kind) => attempt(BUZZES[kind]) };

const wakeLock = inTurn();
let holds = 0;

export function keepAwake(): Release {
  const tag = `hold-${holds++}`;
  wakeLock(() => activateKeepAwakeAsync(tag));
  return () => wakeLock(() => deactivateKeepAwake(tag));
}

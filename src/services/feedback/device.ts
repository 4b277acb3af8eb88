import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { attempt, inTurn } from './attempt';
import type { Buzz, Haptics, Release } from './types';

const ALARM_PULSES = 3;
const ALARM_PULSE_MS = 600;

/** One pulse is easy to miss with the phone on the table. */
async function pulseAlarm(): Promise<void> {
  for (let pulse = 0; pulse < ALARM_PULSES; pulse++) {
    await notificationAsync(NotificationFeedbackType.Error);
    await new Promise((resolve) => setTimeout(resolve, ALARM_PULSE_MS));
  }
}

const BUZZES: Record<Buzz, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  alarm: pulseAlarm,
};

export const haptics: Haptics = { buzz: (kind) => attempt(BUZZES[kind]) };

const wakeLock = inTurn();
let holds = 0;

export function keepAwake(): Release {
  const tag = `hold-${holds++}`;
  wakeLock(() => activateKeepAwakeAsync(tag));
  return () => wakeLock(() => deactivateKeepAwake(tag));
}

export function restart(): void {
  attempt(() => reloadAppAsync());
}

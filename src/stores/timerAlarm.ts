import { shallow } from 'zustand/vanilla/shallow';
import { PRESETS, type Timer } from '../engine/timer';
import { services } from '../services';
import type { AlarmRequest } from '../services/feedback/types';
import { t } from '../services/words';
import { useSettings } from './settings';
import { chime } from './sounds';

/** A zero that is noticed later than this passed while the app was away. */
const AWAY_MS = 2000;

let wanted: AlarmRequest | null = null;

function ring(): void {
  chime('alarm');
  services().haptics.buzz('alarm');
}

async function ringUnlessPresented(zeros: number[]): Promise<void> {
  const presented = await Promise.all(zeros.map((endsAt) => services().alarm.wasPresented(endsAt)));
  if (presented.includes(false)) ring();
}

/** Each zero is signaled once: here, unless the lock screen has already done it. */
export function ringIfDue({ clocks }: Timer, now: number): void {
  const zeros = Object.values(clocks).flatMap(({ endsAt }) =>
    endsAt !== null && endsAt <= now ? endsAt : [],
  );
  if (zeros.some((endsAt) => now - endsAt < AWAY_MS)) ring();
  else if (zeros.length > 0) void ringUnlessPresented(zeros);
}

function nextAlarm({ clocks }: Timer): AlarmRequest | null {
  const { lockScreenAlarm, sound } = useSettings.getState();
  if (!lockScreenAlarm) return null;
  const requests = PRESETS.flatMap((preset) => {
    const { endsAt } = clocks[preset];
    return endsAt === null ? [] : { endsAt, title: t(`alarm.${preset}`), audible: sound };
  });
  return requests.sort((a, b) => a.endsAt - b.endsAt)[0] ?? null;
}

export function syncLockScreenAlarm(timer: Timer): void {
  const request = nextAlarm(timer);
  if (shallow(request, wanted)) return;
  wanted = request;
  const { alarm } = services();
  if (!request) return alarm.set(null);
  void alarm.allow().then((allowed) => {
    // The clock may have been paused while the phone was asking for permission.
    if (allowed && wanted === request) alarm.set(request);
  });
}

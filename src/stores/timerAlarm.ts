import { shallow } from 'zustand/vanilla/shallow';
import { PRESET_NAMES, PRESETS, type Timer } from '../engine/timer/timer';
import { services } from '../services';
import type { AlarmRequest } from '../services/feedback/types';
import { chime } from './chime';
import { useSettings } from './settings';

/** A zero that is noticed later than this passed while the app was away. */
const AWAY_MS = 2000;

let wanted: AlarmRequest | null = null;
let notifiesAt: number | null = null;

/** Each zero is signaled once: here, unless the lock screen has already done it. */
export function ringIfDue({ clocks }: Timer, now: number): void {
  const unheard = (endsAt: number): boolean => endsAt !== notifiesAt || now - endsAt < AWAY_MS;
  if (!Object.values(clocks).some(({ endsAt }) => endsAt !== null && endsAt <= now && unheard(endsAt)))
    return;
  chime('alarm');
  services().haptics.buzz('alarm');
}

function nextAlarm({ clocks }: Timer): AlarmRequest | null {
  const { lockScreenAlarm, sound } = useSettings.getState();
  if (!lockScreenAlarm) return null;
  const requests = PRESETS.flatMap((preset) => {
    const { endsAt } = clocks[preset];
    return endsAt === null ? [] : { endsAt, title: `${PRESET_NAMES[preset]} time is up`, audible: sound };
  });
  return requests.sort((a, b) => a.endsAt - b.endsAt)[0] ?? null;
}

export function syncLockScreenAlarm(timer: Timer): void {
  const request = nextAlarm(timer);
  if (shallow(request, wanted)) return;
  wanted = request;
  notifiesAt = null;
  const { alarm } = services();
  if (!request) return alarm.set(null);
  void alarm.allow().then((allowed) => {
    // The clock may have been paused while the phone was asking for permission.
    if (!allowed || wanted !== request) return;
    alarm.set(request);
    notifiesAt = request.endsAt;
  });
}

import { shallow } from 'zustand/vanilla/shallow';
import { PRESET_NAMES, PRESETS, type Timer } from '../engine/timer/timer';
import { services } from '../services';
import type { AlarmRequest } from '../services/feedback/types';
import { chime } from './chime';
import { useSettings } from './settings';

export function ring(): void {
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

let wanted: AlarmRequest | null = null;

export function syncLockScreenAlarm(timer: Timer): void {
  const request = nextAlarm(timer);
  if (shallow(request, wanted)) return;
  wanted = request;
  const { alarm } = services();
  if (!request) return alarm.set(null);
  // The clock may have been paused while the phone was asking for permission.
  void alarm.allow().then((allowed) => allowed && wanted === request && alarm.set(request));
}

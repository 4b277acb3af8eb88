import type { CustomRules, Role } from '../../data/types';
import type { Choice, Power } from '../game/powers';
import { marked } from '../marks/claims';
import { kills } from './attack';
import { everyNight, firstNight, TAP_OR_PASS } from './calls';
import { lastAct } from './death';
import { readsAsWolf } from './disguise';
import { checksForWolf, WOLF_SIGNAL } from './inspect';
import { marks } from './mark';
import { nobodyTwice, notTwiceRunning } from './memory';
import { hunts } from './pack';
import { guards } from './protect';
import { winsBySurviving } from './win';

const NIGHT_POWERS: Partial<Record<CustomRules['power'], { choice: Choice; hint: string }>> = {
  kill: { choice: kills('attacked'), hint: TAP_OR_PASS },
  protect: { choice: notTwiceRunning(guards), hint: TAP_OR_PASS },
  inspect: { choice: checksForWolf, hint: WOLF_SIGNAL },
  mark: { choice: nobodyTwice(marks(marked, 'marked', { self: true })), hint: TAP_OR_PASS },
};

/** A moderator's own role, built from the same mechanisms as the bundled ones. */
export function customPowers({ wolf, team }: Role, { power, wakes, words }: CustomRules): Power[] {
  const powers: Power[] = [];
  if (wolf) powers.push(hunts);
  if (team === 'vampire') powers.push(readsAsWolf(true));
  if (team === 'neutral') powers.push(winsBySurviving);
  if (power === 'protect') powers.push({ houseRule: 'guardSelf' });
  if (power === 'revenge')
    powers.push(lastAct('you may take one player with you.', [kills('took revenge on')]));
  if (wakes !== 'never') {
    const call = { say: words, hint: 'There is nothing to record.', ...NIGHT_POWERS[power] };
    powers.push(wakes === 'first-night' ? firstNight(call) : everyNight(call));
  }
  return powers;
}

import type { CustomRules, Role } from '../../data/types';
import type { Choice, Power } from '../game/powers';
import { marked } from '../marks/claims';
import { aloud, type PlainKey } from '../messages/message';
import { kills } from './attack';
import { everyNight, firstNight } from './calls';
import { lastAct } from './death';
import { checksForWolf, readsAsWolf } from './inspect';
import { marks } from './mark';
import { nobodyTwice, notTwiceRunning } from './memory';
import { hunts } from './pack';
import { guards } from './protect';
import { winsBySurviving } from './win';

const NIGHT_POWERS: Partial<
  Record<CustomRules['power'], { choice: Choice; signs: PlainKey[]; hint: PlainKey }>
> = {
  kill: { choice: kills('log.attacked'), signs: ['signs.pass'], hint: 'hint.pickOrPass' },
  protect: { choice: notTwiceRunning(guards), signs: ['signs.notTwiceRunning'], hint: 'hint.pickOrPass' },
  inspect: { choice: checksForWolf, signs: ['signs.wolf'], hint: 'hint.wolf' },
  mark: {
    choice: nobodyTwice(marks(marked, 'log.marked', { self: true })),
    signs: ['signs.nobodyTwice'],
    hint: 'hint.pickOrPass',
  },
};

/** A moderator's own role, built from the same mechanisms as the bundled ones. */
export function customPowers({ wolf, team }: Role, { power, wakes, words }: CustomRules): Power[] {
  const powers: Power[] = [];
  if (wolf) powers.push(hunts);
  if (team === 'vampire') powers.push(readsAsWolf(true));
  if (team === 'neutral') powers.push(winsBySurviving);
  if (power === 'protect') powers.push({ houseRule: 'guardSelf' });
  if (power === 'revenge') powers.push(lastAct('lastAct.revenge', [kills('log.tookRevenge')]));
  if (wakes !== 'never') {
    const say = words
      ? aloud('grammar.text', { text: words })
      : aloud(`usualCall.${power === 'revenge' ? 'none' : power}`);
    const call = { say, hint: 'hint.nothing' as const, ...NIGHT_POWERS[power] };
    powers.push(wakes === 'first-night' ? firstNight(call) : everyNight(call));
  }
  return powers;
}

import { checkDefenses, checkGuardPicks, checkTiming } from './attacks';
import { checkDeaths, checkDyingHeirs, checkRevived } from './deaths';
import { checkAbsent, checkCallOrder, checkSeer, checkSpeech } from './secrets';
import type { Step } from './step';
import { checkOnceOnly, checkSwappedUses } from './uses';
import { checkBallots, checkDraw, checkPace, checkPointing } from './votes';
import { checkPlaysOn, checkWinners } from './wins';

export { insist, type Card, type Entry } from './step';

const CHECKS = [
  checkDefenses,
  checkGuardPicks,
  checkTiming,
  checkDeaths,
  checkDyingHeirs,
  checkRevived,
  checkOnceOnly,
  checkSwappedUses,
  checkBallots,
  checkPointing,
  checkPace,
  checkDraw,
  checkWinners,
  checkPlaysOn,
  checkSpeech,
  checkAbsent,
  checkSeer,
  checkCallOrder,
];

/** Throws when the step broke a rule of the game. */
export function checkRules(step: Step): void {
  for (const check of CHECKS) check(step);
}

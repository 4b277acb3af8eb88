// What finished games say: the bots' of a deck, and a group's own of the target to ask for.
import type { WinShares } from '../bots';
import type { Winner } from '../game/record';
import { phrase, type Phrase } from '../messages/phrase';
import { FAIR_LEAN } from './fairness';

/** Keeps a side that never won from an endless lean. */
const LEAST_SHARE = 0.005;

export function measuredLean({ village, werewolf, vampire = 0 }: WinShares): number {
  return Math.log(Math.max(LEAST_SHARE, village) / Math.max(LEAST_SHARE, werewolf + vampire));
}

export function isOftenWonAlone({ village, werewolf, vampire = 0, solo = 0 }: WinShares): boolean {
  return solo > Math.max(village, werewolf, vampire);
}

export function verdictOn(shares: WinShares): Phrase {
  const { werewolf, vampire = 0 } = shares;
  const lean = measuredLean(shares);
  if (isOftenWonAlone(shares)) return phrase('odds.favorsLoners');
  if (Math.abs(lean) <= FAIR_LEAN) return phrase('odds.close');
  if (lean > 0) return phrase('odds.favorsVillage');
  return phrase(vampire > werewolf ? 'odds.favorsVampires' : 'odds.favorsWolves');
}

const GAMES_CONSIDERED = 6;
/** The lead, in games, at which a run is more than luck is likely to give. */
const TELLING_LEAD = 3;

/** A target that helps the side that keeps losing, or null. `winners` are a group's latest, newest first. */
export function suggestedTarget(
  winners: readonly (Winner | null)[],
): { targetBalance: number; why: Phrase } | null {
  const latest = winners.filter((winner) => winner !== null).slice(0, GAMES_CONSIDERED);
  const winsOf = (side: Winner): number => latest.filter((winner) => winner === side).length;
  const lead = winsOf('werewolf') - winsOf('village');
  if (Math.abs(lead) < TELLING_LEAD) return null;
  const args = { wins: winsOf(lead > 0 ? 'werewolf' : 'village'), games: latest.length };
  return {
    targetBalance: lead,
    why: phrase(lead > 0 ? 'decks.wolvesKeepWinning' : 'decks.villageKeepsWinning', args),
  };
}

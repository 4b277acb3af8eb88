import { SEER_ID } from '../../data/catalog';
import { DIFFICULTIES } from '../../data/types';
import type { Random } from '../random';
import { copiesIn } from './cards';
import type { Collection } from './collection';
import { draft } from './draft';
import { framesFor, type Filling, type Frame } from './frames';
import { poolOf, type Pool } from './pool';
import { missOf, type DeckRequest } from './request';
import { search } from './search';

/** The least saving that is worth another draft. */
const WORTH_A_DRAFT = 3;
/** The price of a number of wolves whose decks have all been seen. */
const STALENESS = 25;

/** Frames in order of priority: the preferred number of wolves first, and then a Seer. */
function tiersOf(frames: readonly Frame[]): Frame[][] {
  const tiers: Frame[][] = [[], [], [], []];
  for (const frame of [...frames].sort((a, b) => a.cost - b.cost)) {
    const hasSeer = copiesIn(frame.fixed, SEER_ID) > 0;
    tiers[(frame.hasPreferredWolves ? 0 : 2) + (hasSeer ? 0 : 1)]?.push(frame);
  }
  return tiers;
}

/** One draft for each number of wolves that could still give a better deck. */
function bestDraft(tier: readonly Frame[], pool: Pool, request: DeckRequest, random: Random): Filling | null {
  let best: Filling | null = null;
  for (const [place, frame] of tier.entries()) {
    if (frame.wolves === tier[place - 1]?.wolves || (best && best.cost <= frame.cost + WORTH_A_DRAFT))
      continue;
    const filling = draft(frame, pool, request, random);
    if (filling && (!best || filling.cost < best.cost)) best = filling;
  }
  // One unlucky draft should not cost the likeliest frame its place, or bring in a role that is too hard.
  const [likeliest] = tier;
  if (!best || !likeliest) return null;
  const level = DIFFICULTIES.indexOf(request.difficulty);
  const unlucky = best.frame !== likeliest || best.offers.some((offer) => offer.level > level);
  const retry = unlucky ? draft(likeliest, pool, request, random) : null;
  return retry && retry.cost < best.cost ? retry : best;
}

/** The first tier's deck that comes within the tolerance, or else the nearest of all; null if none is legal. */
export function bestDeck(
  request: DeckRequest,
  collection: Collection,
  random: Random,
  staleWolves?: number,
): Filling | null {
  const pool = poolOf(collection, request.wildCards);
  const frames = framesFor(request, collection, pool).map((frame) =>
    frame.wolves === staleWolves ? { ...frame, cost: frame.cost + STALENESS } : frame,
  );
  let nearest: Filling | null = null;
  let nearestMiss = Infinity;
  for (const tier of tiersOf(frames)) {
    const filling = bestDraft(tier, pool, request, random) ?? search(tier, pool, request, random);
    const miss = filling ? missOf(filling.balance, request.targetBalance) : Infinity;
    if (miss === 0) return filling;
    if (miss < nearestMiss) [nearest, nearestMiss] = [filling, miss];
  }
  return nearest;
}

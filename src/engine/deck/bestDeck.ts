import { SEER_ID } from '../../data/catalog';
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
  // One unlucky draft should not cost the likeliest frame its place.
  const [likeliest] = tier;
  const retry =
    best && likeliest && best.frame !== likeliest ? draft(likeliest, pool, request, random) : null;
  return best && retry && retry.cost < best.cost ? retry : best;
}

/** The first tier's deck that comes within the tolerance, or else the nearest of all; null if none is legal. */
export function bestDeck(request: DeckRequest, collection: Collection, random: Random): Filling | null {
  const pool = poolOf(collection, request.wildCards);
  let nearest: Filling | null = null;
  let nearestMiss = Infinity;
  for (const tier of tiersOf(framesFor(request, collection, pool))) {
    const filling = bestDraft(tier, pool, request, random) ?? search(tier, pool, request, random);
    const miss = filling ? missOf(filling.balance, request.targetBalance) : Infinity;
    if (miss === 0) return filling;
    if (miss < nearestMiss) [nearest, nearestMiss] = [filling, miss];
  }
  return nearest;
}

// The offers that bring an outline nearest to a balance, worked out in full. Random trades can miss them.
import type { Role } from '../../../data/types';
import { fits, type Outline, type Side } from './outlines';
import type { Offer } from './pool';

/** One role's offers, of which a deck may take one; or null, where a side must have been filled. */
interface Step {
  side: Side;
  offers: Offer[] | null;
}

/** How things stand before a step, and the offer that led there. */
interface Position {
  step: number;
  slotsUsed: number;
  spareDeaths: number;
  taken?: Offer;
}

function stepsOf(outline: Outline, offers: readonly Offer[]): Step[] {
  return [outline.pack, outline.rest].flatMap((side) => {
    const byRole = new Map<Role, Offer[]>();
    for (const offer of new Set(offers)) {
      if (offer.role.wolf === side.plain.wolf && fits(offer, outline))
        byRole.set(offer.role, [...(byRole.get(offer.role) ?? []), offer]);
    }
    return [...byRole.values(), null].map((ofRole) => ({ side, offers: ofRole }));
  });
}

function movesFrom({ step, slotsUsed, spareDeaths }: Position, { side, offers }: Step): Position[] {
  if (!offers)
    return slotsUsed + side.plainSupply < side.slots ? [] : [{ step: step + 1, slotsUsed: 0, spareDeaths }];
  return [undefined, ...offers]
    .map((taken) => ({
      step: step + 1,
      slotsUsed: slotsUsed + (taken?.copies ?? 0),
      spareDeaths: spareDeaths - (taken?.firstNightDeaths ?? 0),
      taken,
    }))
    .filter((move) => move.slotsUsed <= side.slots && move.spareDeaths >= 0);
}

function solve(steps: readonly Step[], wanted: number, spareDeaths: number): Offer[] | null {
  const zeroBit = steps
    .flatMap(({ offers }) => offers ?? [])
    .reduce((sum, { swing }) => sum - Math.min(0, swing), 0);
  const has = (swings: bigint, swing: number): boolean => ((swings >> BigInt(zeroBit + swing)) & 1n) === 1n;
  const known = new Map<string, bigint>();

  /** A bit for each swing that this position's offer and the steps after it can add up to. */
  function swingsOf(position: Position): bigint {
    const key = `${position.step} ${position.slotsUsed} ${position.spareDeaths}`;
    const step = steps[position.step];
    const swings = step
      ? (known.get(key) ?? movesFrom(position, step).reduce((all, move) => all | swingsOf(move), 0n))
      : 1n << BigInt(zeroBit);
    known.set(key, swings);
    return swings << BigInt(position.taken?.swing ?? 0);
  }

  let position: Position = { step: 0, slotsUsed: 0, spareDeaths };
  const reachable = swingsOf(position);
  if (reachable === 0n) return null;
  let gap = 0;
  while (!has(reachable, wanted + gap)) gap = gap > 0 ? -gap : 1 - gap;

  const chosen: Offer[] = [];
  let swingLeft = wanted + gap;
  for (const step of steps) {
    position = movesFrom(position, step).find((move) => has(swingsOf(move), swingLeft))!;
    if (position.taken) chosen.push(position.taken);
    swingLeft -= position.taken?.swing ?? 0;
  }
  return chosen;
}

/** They add no more than `spareDeaths` to the first night, if any can. Null when the box can't fill the outline. */
export function nearestOffers(
  outline: Outline,
  offers: readonly Offer[],
  swing: number,
  spareDeaths: number,
): Offer[] | null {
  const steps = stepsOf(outline, offers);
  // Counting deaths multiplies the work, and only a small table needs it.
  const nearest = solve(steps, swing, Infinity);
  const deaths = nearest?.reduce((sum, offer) => sum + offer.firstNightDeaths, 0) ?? 0;
  return deaths > spareDeaths ? (solve(steps, swing, spareDeaths) ?? nearest) : nearest;
}

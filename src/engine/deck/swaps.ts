import { SEER_ID } from '../../data/catalog';
import { SMALLEST_TABLES } from '../../data/decks';
import { DIFFICULTIES, type Role } from '../../data/types';
import { canJudge } from '../bots/cards';
import { rankedBy, without } from '../lists';
import { copiesIn, requiredCards, rolesOf, sameCards, unmetNeeds, weightOf, wolvesIn } from './cards';
import { BOX_STANDINGS, boxStanding, isWildCard, type Collection } from './collection';
import { effectOf, estimatedLean, estimateWith, FAIR_LEAN } from './fairness';
import { canEndOnFirstNight } from './generator/qualities';
import { inNeed, offPackSize, type Refit } from './refit';
import { missOf } from './request';
import { contestProblem } from './startProblem';

/** The roles that could join the `keptIds` cards, best first: in My box, leaving a game, and nearest to the target. */
export function rankChoices(
  keptIds: readonly string[],
  targetBalance: number,
  collection: Collection,
): Role[] {
  const kept = rolesOf(keptIds, collection.index);
  const choices = collection.offered.filter((role) => copiesIn(kept, role.id) < role.maxCopies);
  return rankedBy(choices, (role) => {
    const cards = [...kept, role];
    return [
      BOX_STANDINGS.indexOf(boxStanding(role, copiesIn(cards, role.id), collection)),
      contestProblem(cards) !== null,
      Math.abs(weightOf(cards) - targetBalance),
      unmetNeeds(role, cards).length,
      isWildCard(role),
    ];
  });
}

export type EvenedDeck = Pick<Refit, 'roleIds' | 'add' | 'remove'>;

const WAYS_OFFERED = 3;
const MOST_SWAPS = 4;
const NEAR_EVEN = FAIR_LEAN / 2;
/** Leans closer than this can't be told apart. */
const LEAN_STEP = 0.1;

interface LeaningDeck {
  cards: Role[];
  lean: number;
  /** The part of it that the estimate lacks, and that no swap takes away. */
  offset: number;
}

/** The estimate is fitted to decks near even. A lopsided one can lean this many times as far as it says. */
const UNDERSTATED_BY = 1.5;
/** Beyond this, one side nearly always wins, and the lean says no more. */
const FULL_LEAN = 3;
/** Of what the estimate misses, this share is put down to house rules. The rest goes with the cards. */
const LASTING_SHARE = 0.75;

function asMeasured(cards: Role[], measured: number): LeaningDeck {
  const estimated = estimatedLean(cards);
  const explained = [estimated, measured, UNDERSTATED_BY * estimated].sort((a, b) => a - b)[1]!;
  const offset = Math.abs(measured) > FULL_LEAN ? 0 : LASTING_SHARE * (measured - explained);
  return { cards, lean: estimated + offset, offset };
}

/** The best few decks that are one swap away and nearer to even, each by another card. */
function nearerDecks(
  { cards, lean, offset }: LeaningDeck,
  pinned: readonly Role[],
  collection: Collection,
  count: number,
): LeaningDeck[] {
  const balance = weightOf(cards);
  const spare = collection.offered.filter(
    (role) =>
      !isWildCard(role) &&
      (SMALLEST_TABLES.get(role.id) ?? 0) <= cards.length &&
      boxStanding(role, copiesIn(cards, role.id) + 1, collection) === 'available',
  );
  const effects = spare.map(effectOf);
  const swaps = [...new Set(without(cards, pinned))].flatMap((removed) => {
    const rest = without(cards, [removed]);
    const estimates = [0, 1].map((wolf) => estimateWith(rest, cards.length, wolvesIn(rest) + wolf));
    return spare.flatMap((added, place) => {
      const estimate = estimates[Number(added.wolf)]!;
      estimate.add(effects[place]!, 1);
      const after = estimate.lean() + offset;
      estimate.add(effects[place]!, -1);
      return Math.abs(after) < Math.abs(lean) - LEAN_STEP ? { removed, added, rest, lean: after } : [];
    });
  });

  const found: LeaningDeck[] = [];
  for (const swap of rankedBy(swaps, ({ removed, added, lean: after }) => [
    Math.ceil(Math.max(0, Math.abs(after) - NEAR_EVEN) / LEAN_STEP),
    !canJudge(added),
    missOf(balance - removed.weight + added.weight, 0),
    DIFFICULTIES.indexOf(added.difficulty),
    Math.abs(after),
  ])) {
    if (found.length === count) break;
    const swapped = [...swap.rest, swap.added];
    const isSound =
      !contestProblem(swapped) &&
      (!canEndOnFirstNight(swapped) || canEndOnFirstNight(cards)) &&
      offPackSize(swapped) <= offPackSize(cards) &&
      inNeed(swapped).length <= inNeed(cards).length;
    if (isSound && !found.some((other) => other.cards.at(-1) === swap.added))
      found.push({ cards: swapped, lean: swap.lean, offset });
  }
  return found;
}

/** A few ways to bring a deck with this `lean` nearer to even, each with as few swaps as will do. */
export function evenOut(
  roleIds: readonly string[],
  lean: number,
  pinnedIds: readonly string[],
  collection: Collection,
): EvenedDeck[] {
  const pinned = requiredCards([SEER_ID, ...pinnedIds], collection.index);
  const firsts = nearerDecks(
    asMeasured(rolesOf(roleIds, collection.index), lean),
    pinned,
    collection,
    WAYS_OFFERED,
  );
  const ways = firsts.map((first) => {
    let deck = first;
    for (let swaps = 1; swaps < MOST_SWAPS && Math.abs(deck.lean) > NEAR_EVEN; swaps++)
      deck = nearerDecks(deck, pinned, collection, 1)[0] ?? deck;
    const evened = deck.cards.map((role) => role.id);
    return {
      roleIds: evened,
      add: without(evened, roleIds),
      remove: without(roleIds, evened),
      lean: deck.lean,
    };
  });
  const distinct = ways.filter(
    (way) => way.add.length > 0 && ways.find((other) => sameCards(other.roleIds, way.roleIds)) === way,
  );
  return rankedBy(distinct, ({ add, lean: after }) => [Math.max(NEAR_EVEN, Math.abs(after)), add.length]);
}

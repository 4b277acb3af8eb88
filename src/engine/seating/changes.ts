// The changes that can touch a deal, and the one test of whether a change reaches further than was asked.
import { MAX_PLAYERS, MIN_PLAYERS } from '../../data/catalog';
import { rolesOf, type Collection } from '../deck';
import { pinsIn, sameCards } from '../deck/cards';
import type { DealMode } from '../game/record';
import { without } from '../lists';
import { phrase, type Phrase } from '../messages/phrase';
import { seatName } from '../names';
import { finishDeal, inMode, isDealtByApp, newSeating, redeal } from './deal';
import { collectionFor, completeDeck, spareCardOf, withoutSpareCard } from './ownDeck';
import { inListOrder, placeNames, seatsMovedBy, type Placing } from './placing';
import { firstDeckFor, grownDeck, shrunkDeck, withCards } from './players';
import { closeSeat, heldCards, isTaken, patchSeat } from './seats';
import { EMPTY_SEAT, NO_HELD_CARD, type DealtDeck, type Seating } from './types';

export type SetUpChange =
  | { type: 'add'; names: readonly string[] }
  | { type: 'seatList'; names: readonly string[]; placing: Placing }
  /** `roleId` is the card that the player hands back, where the app doesn't know it. */
  | { type: 'drop'; seat: number; roleId?: string }
  | { type: 'switch'; mode: DealMode }
  | { type: 'shuffle' }
  | { type: 'swap'; seat: number; other: number }
  | { type: 'rebalance' }
  | { type: 'start'; deck: DealtDeck; mode: DealMode }
  | { type: 'playAgain'; rematch: Seating };

interface Proposal {
  seating: Seating;
  /** What would happen beyond what was asked. Unless there is nothing, the moderator is asked first. */
  consequences: Phrase[];
}

interface Outcome {
  /** The table with the request made and nothing else. */
  asked: Seating;
  /** The table once it can be played again. */
  result: Seating;
  /** The game could not start without the card of a player who leaves. */
  cardMustStay?: boolean;
  /** What else the moderator would have to put right at the table. */
  warning?: Phrase | false;
}

function add(seating: Seating, names: readonly string[], collection: Collection, seed: number): Outcome {
  const seats = [...seating.seats, ...names.map((name) => ({ ...EMPTY_SEAT, name }))].slice(0, MAX_PLAYERS);
  if (seats.length === seating.seats.length) return { asked: seating, result: seating };
  const asked = { ...seating, seats };
  return { asked, result: finishDeal(withCards(asked, grownDeck(asked, collection)), seed) };
}

function seatList(
  seating: Seating,
  names: readonly string[],
  placing: Placing,
  collection: Collection,
  seed: number,
): Outcome {
  const { named, newcomers } = placeNames(seating, names, placing);
  if (!placing.replaceAll) return add(named, newcomers, collection, seed);
  const { asked, result } = add(seating, Array(newcomers.length).fill(''), collection, seed);
  // Quick Play deals to seats. A card that was scanned, or shown on the phone, is its player's.
  const bySeat = seating.mode === 'quick';
  const seated = (table: Seating): Seating =>
    placeNames(bySeat ? table : inListOrder(table, names), names, placing).named;
  const count = bySeat ? seatsMovedBy(asked, names).length : 0;
  const warning = count > 0 && phrase('seating.cardsStayInSeats', { count });
  return { asked: seated(asked), result: seated(result), warning };
}

function drop(
  seating: Seating,
  seat: number,
  handedBack: string | null,
  collection: Collection,
  seed: number,
): Outcome {
  const player = seating.seats[seat];
  if (!player || seating.seats.length <= MIN_PLAYERS) return { asked: seating, result: seating };
  const leaving = player.roleId ?? handedBack;
  const asked = closeSeat(seating, seat);
  const fitted = withCards(asked, shrunkDeck(asked, leaving, collection));
  const cardMustStay = leaving !== null && !sameCards([...fitted.roleIds, leaving], seating.roleIds);
  return { asked, result: cardMustStay ? redeal(fitted, seed) : finishDeal(fitted, seed), cardMustStay };
}

function switchMode(seating: Seating, mode: DealMode, seed: number): Outcome {
  const asked = inMode(seating, mode);
  const result = finishDeal(asked, seed);
  // Scanned cards are in the players' hands, so the app can give out others only by dealing again.
  const scanned = inMode(seating, 'scan');
  if (isDealtByApp(mode) && cardChangesHands(scanned, result))
    return { asked: scanned, result: redeal(asked, seed) };
  const leavesWalk =
    seating.mode === 'noCards' && mode !== 'noCards' && seating.seats.some(({ seen }) => seen);
  return { asked, result, warning: leavesWalk && phrase('seating.cardsSeen') };
}

function shuffle(seating: Seating, seed: number): Outcome {
  if (seating.mode !== 'noCards') return { asked: shownDeal(seating), result: redeal(seating, seed) };
  const asked = {
    ...seating,
    seats: seating.seats.map(({ seen, ...seat }) => ({ ...seat, ...NO_HELD_CARD })),
  };
  const anySeen = seating.seats.some(({ seen }) => seen);
  return { asked, result: finishDeal(asked, seed), warning: anySeen && phrase('seating.showAgain') };
}

function swap(seating: Seating, seat: number, other: number): Outcome {
  const [first, second] = [seating.seats[seat], seating.seats[other]];
  if (!first || !second || first.roleId === second.roleId || !isDealtByApp(seating.mode))
    return { asked: seating, result: seating };
  const onPhone = seating.mode === 'noCards';
  const give = (table: Seating, to: number, roleId: string | null): Seating =>
    patchSeat(table, to, { roleId, ...(onPhone && { seen: false }) });
  const result = give(give(seating, seat, second.roleId), other, first.roleId);
  const names = { name: seatName(first.name, seat), other: seatName(second.name, other) };
  const warning = onPhone
    ? (first.seen || second.seen) && phrase('seating.swapSeen', names)
    : phrase('seating.swapDealt', names);
  return { asked: result, result, warning };
}

/** The table in a way to deal that has shown its cards, if any has. */
function shownDeal(seating: Seating): Seating {
  const deals = [seating, inMode(seating, 'scan'), inMode(seating, 'quick'), inMode(seating, 'noCards')];
  return deals.find(({ seats }) => heldCards(seats).length > 0) ?? seating;
}

/** Another deck brings its own pins and spare card. */
function replace(seating: Seating, result: Seating): Outcome {
  return { asked: { ...shownDeal(seating), requiredRoleIds: [], spareRoleId: null }, result };
}

/** The deck that is being set up already goes on with its deal. Any other keeps the seats and the time plan. */
function start(seating: Seating, deck: DealtDeck, mode: DealMode, seed: number): Outcome {
  const fresh = { ...newSeating(deck, mode, seed, seating.seats), timing: seating.timing };
  if (!sameCards(deck.roleIds, seating.firstRoleIds)) return replace(seating, fresh);
  const { deckId, deckName, requiredRoleIds } = fresh;
  return switchMode({ ...seating, deckId, deckName, requiredRoleIds }, mode, seed);
}

function outcomeOf(seating: Seating, change: SetUpChange, collection: Collection, seed: number): Outcome {
  switch (change.type) {
    case 'add':
      return add(seating, change.names, collection, seed);
    case 'seatList':
      return seatList(seating, change.names, change.placing, collection, seed);
    case 'drop':
      return drop(seating, change.seat, change.roleId ?? null, collection, seed);
    case 'switch':
      return switchMode(seating, change.mode, seed);
    case 'shuffle':
      return shuffle(seating, seed);
    case 'swap':
      return swap(seating, change.seat, change.other);
    case 'rebalance': {
      const roleIds = firstDeckFor(seating.seats.length, seating, collection);
      return { asked: shownDeal(seating), result: redeal(withCards(seating, roleIds), seed) };
    }
    case 'start':
      return start(seating, change.deck, change.mode, seed);
    case 'playAgain':
      return replace(seating, change.rematch);
  }
}

function cardChangesHands(before: Seating, after: Seating): boolean {
  return before.seats.some(({ roleId }, seat) => roleId !== null && roleId !== after.seats[seat]?.roleId);
}

function consequencesOf({ asked, result, cardMustStay, warning }: Outcome, { index }: Collection): Phrase[] {
  const names = asked.seats.flatMap((player, seat) => {
    const stays = result.seats.some(
      ({ name, photoId }) => name === player.name && photoId === player.photoId,
    );
    return isTaken(player) && !stays ? seatName(player.name, seat) : [];
  });
  const roles = rolesOf([...new Set(without(pinsIn(asked), result.roleIds))], index);
  const [oldSpare, spare] = [asked, result].map((seating) => spareCardOf(seating)?.card);
  return [
    names.length > 0 && phrase('seating.playersLeave', { names, count: names.length }),
    roles.length > 0 && phrase('seating.pinsLeave', { roles, count: roles.length }),
    cardMustStay && phrase('seating.cardMustStay'),
    (cardMustStay || cardChangesHands(asked, result)) &&
      phrase(asked.mode === 'noCards' ? 'seating.showAgain' : 'seating.dealAgain'),
    warning,
    oldSpare && spare && oldSpare !== spare && phrase('seating.spareChanges'),
  ].flatMap((consequence) => consequence || []);
}

/** Works out a change without making it. */
export function proposeChange(
  seating: Seating,
  change: SetUpChange,
  collection: Collection,
  seed: number,
): Proposal {
  const own = withoutSpareCard(collectionFor(seating, collection), seating);
  const outcome = outcomeOf(seating, change, own, seed);
  const result = completeDeck(outcome.result, collection);
  return { seating: result, consequences: consequencesOf({ ...outcome, result }, own) };
}

/** Whether cards that left with their holders have taken the deck away from the best one for its size. */
export function canRebalance(seating: Seating, collection: Collection): boolean {
  const { roleIds, firstRoleIds, scan } = seating;
  if (scan.substitutions.length > 0 || without(firstRoleIds, roleIds).length === 0) return false;
  return !sameCards(proposeChange(seating, { type: 'rebalance' }, collection, 0).seating.roleIds, roleIds);
}

// The use cases that start a game from its people, and find them a deck afterwards.
import type { DealMode, SeatSetup } from '../engine';
import { sameCards } from '../engine/deck';
import type { Phrase } from '../engine/messages';
import { peopleOf, type Person } from '../engine/people';
import {
  collectionFor,
  EMPTY_SEAT,
  firstDeckFor,
  heldCards,
  isTaken,
  newSeating,
  redeal,
  type DealtDeck,
  type Seating,
} from '../engine/seating';
import { newSeed } from '../services/entropy';
import { useBuilder } from './builder';
import { ownedCollection } from './collection';
import { useDecks } from './decks';
import { useLiveGame } from './liveGame';
import { faceOf, knownAs, readFigures, usePeople } from './people';
import { useSeating } from './seating';

/** The set-up's seats, clockwise, by the id of the person in each. */
function seatsInSetUp(): Map<string, SeatSetup> {
  return new Map(
    useSeating.getState().seating?.seats.flatMap((seat) => {
      const person = knownAs(seat.name);
      return person ? [[person.id, seat]] : [];
    }),
  );
}

/** The ids of the people in the set-up, or else of those who played last. */
export function expectedTonight(lastTable: readonly string[]): readonly string[] {
  const seated = [...seatsInSetUp().keys()];
  return seated.length > 0 ? seated : lastTable;
}

/**
 * With their faces, as they sit in the set-up if most of them do, and else as they sat when they last played together.
 * Those who weren't there sit at the end.
 */
export async function seatedAsLastTime(here: readonly Person[]): Promise<SeatSetup[]> {
  const inSetUp = seatsInSetUp();
  const mostAreSeated = 2 * here.filter(({ id }) => inSetUp.has(id)).length > here.length;
  const table = mostAreSeated ? [...inSetUp.keys()] : await readFigures((figures) => figures.lastTable(here));
  const returning = peopleOf(usePeople.getState().directory, table ?? []).filter((person) =>
    here.includes(person),
  );
  return [...new Set([...returning, ...here])].map((person) => ({
    ...EMPTY_SEAT,
    name: person.name,
    photoId: inSetUp.get(person.id)?.photoId ?? faceOf(person),
  }));
}

/** A set-up for these players, with the deck fitted to their number. */
export function seatingWith(players: readonly SeatSetup[], deck: DealtDeck, mode: DealMode): Seating {
  const unfitted = newSeating(deck, mode, newSeed());
  const roleIds = firstDeckFor(players.length, unfitted, collectionFor(unfitted, ownedCollection()));
  return redeal({ ...unfitted, roleIds, seats: [...players] }, newSeed());
}

/** Whether the set-up holds nothing that ticking people again wouldn't give: no deal, and no new name or face. */
export function isOnlyAttendance(): boolean {
  const seats = useSeating.getState().seating?.seats ?? [];
  const isAsKnown = (seat: SeatSetup): boolean => {
    const person = knownAs(seat.name);
    return person !== undefined && (seat.photoId === null || seat.photoId === faceOf(person));
  };
  return (
    heldCards(seats).length === 0 &&
    seats.every((seat) => !seat.otherDeals && (!isTaken(seat) || isAsKnown(seat)))
  );
}

/** Whether the builder holds work that has been neither saved nor dealt. */
export function hasUnusedDraft(): boolean {
  const { progress, draft } = useBuilder.getState();
  const { game, inPlay } = useLiveGame.getState();
  const dealt = [game?.setup.roleIds, inPlay?.setup.roleIds, useSeating.getState().seating?.firstRoleIds];
  return progress === 'changed' && !dealt.some((cards) => cards && sameCards(cards, draft.roleIds));
}

/** A new deck, or the cards of one to tweak. */
export type DeckWish = { targetBalance: number } | { from: DealtDeck };

/** Null once the builder holds the deck; otherwise, why there is none. */
function fillBuilder(playerCount: number, wish: DeckWish): Phrase | null {
  const { open, change, generate } = useBuilder.getState();
  if ('from' in wish) {
    const { deckId, roleIds, requiredRoleIds = [] } = wish.from;
    open(useDecks.getState().decks.find(({ id }) => id === deckId));
    change({ playerCount, roleIds, requiredRoleIds });
    return null;
  }
  open();
  change({ playerCount, ...wish });
  const answer = generate();
  return 'error' in answer ? answer.error : null;
}

/**
 * Opens a deck for these players in the builder, and has `seat` put them in a set-up in which no card is dealt yet.
 * Gives true if it did. When it declines, or there is no deck, the builder is left as it was.
 */
export async function draftDeckFor(
  players: readonly SeatSetup[],
  wish: DeckWish,
  seat: (seating: Seating) => Promise<boolean>,
): Promise<boolean | Phrase> {
  const before = useBuilder.getState();
  const problem = fillBuilder(players.length, wish);
  const { draft, deckId } = useBuilder.getState();
  const deck = { ...draft, deckId, deckName: draft.name || null };
  const outcome = problem ?? (await seat(seatingWith(players, deck, 'rollCall')));
  useBuilder.setState(outcome === true ? { progress: 'untouched' } : before);
  return outcome;
}

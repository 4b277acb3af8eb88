// The use cases that start a set-up, change its deal and turn it into a game.
import type { Deck } from '../data/types';
import type { Game } from '../engine';
import { deckBalance } from '../engine/deck';
import type { Phrase } from '../engine/messages';
import {
  deckFollowing,
  isReady,
  newSeating,
  proposeChange,
  rematchOf,
  setupOf,
  type Seating,
  type SetUpChange,
} from '../engine/seating';
import { newId, newSeed } from '../services/entropy';
import { hideSecrets } from './board';
import { ownedCollection } from './collection';
import { useCustomRoles } from './customRoles';
import { useDecks } from './decks';
import { useLiveGame } from './liveGame';
import { useSeating } from './seating';
import { useSettings } from './settings';

function savedDeck(id: string | null): Deck | undefined {
  return useDecks.getState().decks.find((deck) => deck.id === id);
}

function firstSeating(change: SetUpChange): Seating | null {
  if (change.type === 'start') return newSeating(change.deck, change.mode, newSeed());
  return change.type === 'playAgain' ? change.rematch : null;
}

/** Makes a change, and tells whether it did. One that reaches further than was asked waits for `confirm`. */
export async function changeSetUp(
  change: SetUpChange,
  confirm: (consequences: Phrase[]) => Promise<boolean>,
  /** Runs with the change, so that both are drawn at once. */
  alongside?: () => void,
): Promise<boolean> {
  const { seating: before, replace } = useSeating.getState();
  const { seating, consequences } = before
    ? proposeChange(before, change, ownedCollection(), newSeed())
    : { seating: firstSeating(change), consequences: [] };
  if (consequences.length > 0 && !(await confirm(consequences))) return false;
  // The answer was about a table that has changed since, as when a photo came in meanwhile.
  if (useSeating.getState().seating !== before) return changeSetUp(change, confirm, alongside);
  replace(seating);
  if (seating) alongside?.();
  return seating !== null;
}

/** The change that deals a game again. `everyone` includes the players who went home. */
export function playAgainChange(game: Game, everyone: boolean): SetUpChange {
  const requiredRoleIds = savedDeck(game.setup.deckId)?.requiredRoleIds ?? [];
  return {
    type: 'playAgain',
    rematch: rematchOf(game, { everyone, requiredRoleIds }, ownedCollection(), newSeed()),
  };
}

/** The saved deck as it would be if it followed the set-up; null when there is nothing to follow. */
export function savedDeckUpdate(seating: Seating): Deck | null {
  const saved = savedDeck(seating.deckId);
  return saved ? deckFollowing(seating, saved) : null;
}

/** Turns the set-up into the game on the board, and tells whether it was ready. */
export function beginGame({ updateSavedDeck }: { updateSavedDeck: boolean }): boolean {
  const { seating, replace } = useSeating.getState();
  if (!seating || !isReady(seating)) return false;
  const deck = updateSavedDeck && savedDeckUpdate(seating);
  if (deck) {
    const balance = deckBalance(deck.roleIds, useCustomRoles.getState().index);
    useDecks.getState().save({ ...deck, balance }, deck.id);
  }
  const rules = useSettings.getState().houseRules;
  useLiveGame
    .getState()
    .begin(setupOf(seating, { id: newId(), seed: newSeed(), startedAt: new Date().toISOString(), rules }));
  // The phone has just been facing the players.
  if (seating.mode === 'noCards') hideSecrets(true);
  replace(null, { isDelete: false });
  return true;
}

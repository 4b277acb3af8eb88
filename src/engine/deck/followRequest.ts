// Cards that were not generated for a request: a saved deck that is being edited, or a starter.
import { VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import { STARTER_DECKS } from '../../data/decks';
import { phrase, type Phrase } from '../messages/phrase';
import { deckBalance, rolesOf, without } from './cards';
import type { Collection } from './collection';
import { requiredCards } from './frames';
import { refitDeck, type Refit } from './refit';
import type { DeckRequest } from './request';

export type DeckStyle = Pick<DeckRequest, 'length' | 'difficulty'>;

/** Works the required roles into a deck, and fits it to the players and to My box. */
export function fitToRequest(
  roleIds: readonly string[],
  { playerCount, requiredRoleIds }: Pick<DeckRequest, 'playerCount' | 'requiredRoleIds'>,
  collection: Collection,
): Refit {
  const { index } = collection;
  const joining = without(requiredCards(requiredRoleIds, index), rolesOf(roleIds, index));
  const grown = [...roleIds, ...joining.map((role) => role.id)];
  // Aiming here makes each take a plain card's place on its own side, so the pack keeps its size.
  const plain = joining.map((role) => (role.wolf ? WEREWOLF_ID : VILLAGER_ID));
  const balance = deckBalance(grown, index) - deckBalance(plain, index);
  const refit = refitDeck(grown, playerCount, collection, { pinned: requiredRoleIds, balance });
  return { ...refit, add: without(refit.roleIds, roleIds), remove: without(roleIds, refit.roleIds) };
}

export function starterDecks(requiredRoleIds: readonly string[], collection: Collection): Refit[] {
  return STARTER_DECKS.map((deck) =>
    fitToRequest(deck, { playerCount: deck.length, requiredRoleIds }, collection),
  );
}

/** Says so when cards were `picked` for another length or difficulty than is now `asked`. */
export function styleProblem(picked: DeckStyle, asked: DeckStyle): Phrase | null {
  if (picked.length !== asked.length) {
    return phrase('decks.otherLength', {
      picked: phrase(`decks.length.${picked.length}`),
      asked: phrase(`decks.length.${asked.length}`),
    });
  }
  if (picked.difficulty === asked.difficulty) return null;
  return phrase('decks.otherDifficulty', {
    picked: phrase(`decks.difficulty.${picked.difficulty}`),
    asked: phrase(`decks.difficulty.${asked.difficulty}`),
  });
}

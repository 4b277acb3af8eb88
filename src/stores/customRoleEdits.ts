// A change to a custom role reaches the decks, My box and the builder.
import { roleOf } from '../data/catalog';
import type { Deck, Role } from '../data/types';
import {
  decksChangedBy,
  decksHolding,
  withoutPin,
  withRoleReplaced,
  type DeckEffect,
} from '../engine/catalog';
import { newId } from '../services/entropy';
import { UNLIMITED, useBox } from './box';
import { useBuilder } from './builder';
import { useCustomRoles } from './customRoles';
import { onceDecksAreRead, useDecks } from './decks';

function effectsOf(role: Role): DeckEffect[] {
  return decksChangedBy(role, useDecks.getState().decks, useCustomRoles.getState().index);
}

/** What `saveCustomRole` would do to the saved decks, once all are read, for the moderator to hear first. */
export async function effectsOfSaving(role: Role): Promise<DeckEffect[]> {
  await new Promise<void>(onceDecksAreRead);
  return effectsOf(role);
}

/** Follows `effectsOfSaving`, and changes the decks that it told of. */
export function saveCustomRole(role: Role): void {
  const { index, retire, save } = useCustomRoles.getState();
  const effects = effectsOf(role);
  const oldId = newId();
  if (effects.some((effect) => effect.keepsOldRole)) retire({ ...roleOf(index, role.id), id: oldId });
  save(role);
  useDecks
    .getState()
    .amend(
      effects.map(({ deck, balanceAfter, keepsOldRole }) =>
        keepsOldRole ? withRoleReplaced(deck, role.id, oldId) : { ...deck, balance: balanceAfter },
      ),
    );
}

/** The saved decks that hold a role's card, once all are read. */
export async function decksWithRole(roleId: string): Promise<Deck[]> {
  await new Promise<void>(onceDecksAreRead);
  return decksHolding(roleId, useDecks.getState().decks);
}

/** Follows `decksWithRole`. Those decks keep the card, but nothing pins or limits it any longer. */
export function deleteCustomRole(roleId: string): void {
  const { decks, amend } = useDecks.getState();
  const { draft, pin } = useBuilder.getState();
  amend(
    decks.filter((deck) => deck.requiredRoleIds.includes(roleId)).map((deck) => withoutPin(deck, roleId)),
  );
  if (draft.requiredRoleIds.includes(roleId)) pin(roleId, 0);
  useBox.getState().update(roleId, UNLIMITED);
  useCustomRoles.getState().remove(roleId);
}

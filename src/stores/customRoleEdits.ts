// A change to a custom role reaches the decks, My box and the builder.
import { roleOf } from '../data/catalog';
import type { Role } from '../data/types';
import { decksChangedBy, withoutPin, withRoleReplaced, type DeckEffect } from '../engine/catalog';
import { newId } from '../services/entropy';
import { UNLIMITED, useBox } from './box';
import { useBuilder } from './builder';
import { useCustomRoles } from './customRoles';
import { onceDecksAreRead, useDecks } from './decks';

/** What `saveCustomRole` would do to the saved decks, for the moderator to hear first. */
export function effectsOfSaving(role: Role): DeckEffect[] {
  return decksChangedBy(role, useDecks.getState().decks, useCustomRoles.getState().index);
}

function saveEverywhere(role: Role): void {
  const { index, retire, save } = useCustomRoles.getState();
  const effects = effectsOfSaving(role);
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

export function saveCustomRole(role: Role): void {
  onceDecksAreRead(() => saveEverywhere(role));
}

function deleteEverywhere(roleId: string): void {
  const { decks, amend } = useDecks.getState();
  const { draft, pin } = useBuilder.getState();
  amend(
    decks.filter((deck) => deck.requiredRoleIds.includes(roleId)).map((deck) => withoutPin(deck, roleId)),
  );
  if (draft.requiredRoleIds.includes(roleId)) pin(roleId, 0);
  useBox.getState().update(roleId, UNLIMITED);
  useCustomRoles.getState().remove(roleId);
}

/** The decks that hold its card keep it, but nothing pins or limits it any longer. */
export function deleteCustomRole(roleId: string): void {
  onceDecksAreRead(() => deleteEverywhere(roleId));
}

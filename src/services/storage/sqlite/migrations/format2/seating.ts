import * as v from 'valibot';
import { json, strings } from '../../../schemas/common';
import type { Sql } from '../../database';
import { convertRecords, unlessDamaged } from '../convert';

const OldSeating = v.looseObject({ deckId: v.unknown(), rematch: v.boolean(), seats: v.array(v.unknown()) });

/**
 * Gives a set-up its deck's pins. Format 1 drew the spare card from the seed and the owned sets, which are not in
 * the database, so the store makes that same draw, and copies the custom roles, when it opens the set-up.
 */
export async function giveSetUpItsOwnDeck(sql: Sql): Promise<void> {
  const decks = await sql.getAllAsync<{ id: string; requiredRoleIds: string }>(
    'SELECT id, requiredRoleIds FROM decks',
    [],
  );
  await convertRecords(sql, 'seating', (record) => {
    const old = v.parse(OldSeating, record);
    const pins = decks.find(({ id }) => id === old.deckId)?.requiredRoleIds;
    return {
      ...old,
      requiredRoleIds: unlessDamaged(() => v.parse(json(strings), pins)) ?? [],
      customRoles: [],
      spareRoleId: null,
      walkAt: null,
      timing: null,
      scan: { turns: [], substitutions: [], returning: old.rematch ? [...old.seats.keys()] : [] },
    };
  });
}

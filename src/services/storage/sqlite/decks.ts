import * as v from 'valibot';
import type { Deck } from '../../../data/types';
import { json, type Schema } from '../schemas/common';
import { DeckSchema } from '../schemas/deck';
import type { Library } from '../types';
import { putRows, type Sql } from './database';

const DeckRow = v.pipe(
  v.looseObject({
    showRoleInfo: v.pipe(v.picklist([0, 1]), v.toBoolean()),
    requiredRoleIds: json(v.unknown()),
    roleIds: json(v.unknown()),
  }) as Schema<unknown>,
  DeckSchema,
);

export async function readDecks(sql: Sql): Promise<Pick<Library, 'decks' | 'damage'>> {
  const found: Pick<Library, 'decks' | 'damage'> = { decks: [], damage: [] };
  const query = 'SELECT * FROM decks ORDER BY updatedAt DESC, rowid DESC';
  for (const row of await sql.getAllAsync<{ id: string }>(query, [])) {
    const deck = v.safeParse(DeckRow, row);
    if (deck.success) found.decks.push(deck.output);
    else found.damage.push({ place: 'decks', key: row.id });
  }
  return found;
}

export async function writeDeck(sql: Sql, id: string, deck: Deck | null): Promise<void> {
  if (!deck) {
    await sql.runAsync('DELETE FROM decks WHERE id = ?', [id]);
    return;
  }
  await putRows(sql, 'decks', [
    {
      id,
      name: deck.name,
      playerCount: deck.playerCount,
      targetBalance: deck.targetBalance,
      length: deck.length,
      difficulty: deck.difficulty,
      information: deck.information,
      showRoleInfo: Number(deck.showRoleInfo),
      requiredRoleIds: JSON.stringify(deck.requiredRoleIds),
      roleIds: JSON.stringify(deck.roleIds),
      balance: deck.balance,
      createdAt: deck.createdAt,
      updatedAt: deck.updatedAt,
    },
  ]);
}

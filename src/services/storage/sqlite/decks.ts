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

/** Where each deck is, last changed first. */
export async function deckRows(sql: Sql): Promise<number[]> {
  const query = 'SELECT json_group_array(rowid ORDER BY updatedAt DESC, rowid DESC) AS rows FROM decks';
  const [all] = await sql.getAllAsync<{ rows: string }>(query, []);
  return JSON.parse(all?.rows ?? '[]');
}

export async function readDecks(
  sql: Sql,
  rows: readonly number[],
): Promise<Pick<Library, 'decks' | 'damage'>> {
  const found: Pick<Library, 'decks' | 'damage'> = { decks: [], damage: [] };
  if (rows.length === 0) return found;
  const query = 'SELECT decks.* FROM json_each(?) CROSS JOIN decks ON decks.rowid = value ORDER BY key';
  for (const row of await sql.getAllAsync<{ id: string }>(query, [JSON.stringify(rows)])) {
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

import * as v from 'valibot';
import { DIFFICULTIES, GAME_LENGTHS, type Deck } from '../../../data/types';
import { json, strings, whole, type Schema } from '../schemas/common';
import type { Library } from '../types';
import { putRows, type Sql } from './database';

const DeckRow: Schema<Deck> = v.object({
  id: v.string(),
  name: v.string(),
  playerCount: whole,
  targetBalance: whole,
  length: v.picklist(GAME_LENGTHS),
  difficulty: v.picklist(DIFFICULTIES),
  showRoleInfo: v.pipe(v.number(), v.toBoolean()),
  requiredRoleIds: json(strings),
  roleIds: json(strings),
  balance: whole,
  createdAt: v.string(),
  updatedAt: v.string(),
});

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
      showRoleInfo: Number(deck.showRoleInfo),
      requiredRoleIds: JSON.stringify(deck.requiredRoleIds),
      roleIds: JSON.stringify(deck.roleIds),
      balance: deck.balance,
      createdAt: deck.createdAt,
      updatedAt: deck.updatedAt,
    },
  ]);
}

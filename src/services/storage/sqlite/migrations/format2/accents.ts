import { withoutAccentPiles } from '../../../../../engine/names';
import type { Sql } from '../../database';

const TYPED_INTO = [
  ['decks', 'name'],
  ['games', 'deckName'],
  ['games', 'headline'],
  ['games', 'setup'],
  ['players', 'name'],
  ['events', 'fact'],
  ['keyValueRecords', 'value'],
] as const;

/** Format 1 took a letter with any number of accents for one character. JSON holds them unescaped. */
export async function trimAccentPiles(sql: Sql): Promise<void> {
  for (const [table, column] of TYPED_INTO) {
    // Each accent takes a byte more than a plain letter, so few rows need to be read.
    const suspects = await sql.getAllAsync<{ text: string }>(
      `SELECT DISTINCT ${column} AS text FROM ${table}
       WHERE length(CAST(${column} AS BLOB)) > length(${column}) + 30`,
      [],
    );
    for (const { text } of suspects) {
      const trimmed = withoutAccentPiles(text);
      if (trimmed !== text)
        await sql.runAsync(`UPDATE ${table} SET ${column} = ? WHERE ${column} = ?`, [trimmed, text]);
    }
  }
}

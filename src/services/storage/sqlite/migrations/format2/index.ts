import type { Sql } from '../../database';
import { trimAccentPiles } from './accents';
import { giveCustomRolesEmblems } from './emblems';
import { giveGamesIdsForWords } from './games';
import { turnNamesIntoPeople } from './people';
import { giveSetUpItsOwnDeck } from './seating';

function renameKeyValueTable(sql: Sql): Promise<void> {
  return sql.execAsync(`
    ALTER TABLE shelves RENAME TO keyValueRecords;
    ALTER TABLE keyValueRecords RENAME COLUMN shelf TO kind;`);
}

export async function toFormat2(sql: Sql): Promise<void> {
  await renameKeyValueTable(sql);
  await trimAccentPiles(sql);
  await giveCustomRolesEmblems(sql);
  await sql.execAsync("ALTER TABLE decks ADD COLUMN information TEXT NOT NULL DEFAULT 'normal'");
  await giveSetUpItsOwnDeck(sql);
  await giveGamesIdsForWords(sql);
  await turnNamesIntoPeople(sql);
}

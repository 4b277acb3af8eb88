import type { Sql } from '../../database';
import { trimAccentPiles } from './accents';
import { giveCustomRolesEmblems } from './emblems';
import { giveGamesIdsForWords } from './games';
import { renameKeyValueTable } from './keyValueRecords';
import { turnNamesIntoPeople } from './people';
import { giveSetUpItsOwnDeck } from './seating';

export async function toFormat2(sql: Sql): Promise<void> {
  await renameKeyValueTable(sql);
  await trimAccentPiles(sql);
  await giveCustomRolesEmblems(sql);
  await sql.execAsync("ALTER TABLE decks ADD COLUMN information TEXT NOT NULL DEFAULT 'normal'");
  await giveSetUpItsOwnDeck(sql);
  await giveGamesIdsForWords(sql);
  await turnNamesIntoPeople(sql);
}

import type { GameSetup } from '../../../../../engine';
import type { Card } from '../../../../../engine/savedFormat';
import { checksumOf, EVENT_COLUMNS, withEventChecksum } from '../../checksum';
import { putRows, type Row, type Sql } from '../../database';
import { unlessDamaged } from '../convert';
import FORMAT_1_CARDS from './format1Cards.json';
import { convertFacts } from './gameFacts';
import { holdOpenCall } from './openCall';

const RESHAPE_TABLES = `
  ALTER TABLE games DROP COLUMN headline;
  ALTER TABLE games ADD COLUMN winnerRole TEXT;
  ALTER TABLE games ADD COLUMN setupChecksum INTEGER;
  ALTER TABLE events ADD COLUMN checksum INTEGER;

  ALTER TABLE players RENAME TO seats;
  CREATE TABLE players (
    id TEXT AS (gameId || '/' || number),
    gameId TEXT NOT NULL,
    number INTEGER NOT NULL,
    seat INTEGER NOT NULL,
    name TEXT NOT NULL,
    photoUri TEXT,
    roleId TEXT,
    cardCode TEXT,
    alive INTEGER NOT NULL,
    statuses TEXT NOT NULL,
    personId TEXT,
    PRIMARY KEY (gameId, number)
  ) WITHOUT ROWID;
  INSERT INTO players (gameId, number, seat, name, photoUri, roleId, cardCode, alive, statuses)
    SELECT gameId, seat, seat, name, photoUri, roleId, cardCode, alive, statuses FROM seats;
  DROP TABLE seats;
  CREATE INDEX playersByPhoto ON players (photoUri) WHERE photoUri IS NOT NULL;`;

function isListed(list: keyof typeof FORMAT_1_CARDS, roleId: string): boolean {
  return FORMAT_1_CARDS[list].split(' ').includes(roleId);
}

/** Goes by the catalog of format 1, which today's may no longer match. */
function dealOf({ roleIds, spareRoleId, seats, customRoles }: GameSetup): Card[] {
  const ids = new Set([
    ...roleIds,
    spareRoleId,
    ...seats.map(({ roleId }) => roleId),
    'villager',
    'werewolf',
    'seer',
  ]);
  return [...ids]
    .filter((id) => id !== null)
    .map((roleId) => {
      const own = customRoles.find(({ id }) => id === roleId);
      const team = (['werewolf', 'vampire', 'neutral'] as const).find((list) => isListed(list, roleId));
      return { roleId, team: own?.team ?? team ?? 'village', wolf: own?.wolf ?? isListed('wolves', roleId) };
    });
}

function convertGame(
  setupJson: string,
  rows: readonly Row[],
): { setup: string; winnerRole: string | null; events: Row[] } {
  const setup: GameSetup = JSON.parse(setupJson);
  const deal = dealOf(setup);
  const oldEvents = rows.map((row) => ({
    actionId: Number(row.actionId),
    phase: String(row.phase),
    fact: JSON.parse(String(row.fact)),
  }));
  const facts = convertFacts({ ...setup, deal }, oldEvents);
  const win = facts.findLast((fact) => fact.kind === 'ended')?.wins?.[0];
  const soloId = win?.winner === 'solo' ? win.cause.roleId : null;
  const events: Row[] = rows.map((row, at) => ({ ...row, fact: JSON.stringify(facts[at]) }));
  const held = unlessDamaged(() => holdOpenCall({ ...setup, deal }, facts));
  if (held)
    events.push({
      ...rows.at(-1),
      seq: rows.length,
      type: 'note',
      actor: null,
      target: null,
      fact: JSON.stringify(held),
    });
  return {
    setup: JSON.stringify({ ...setup, deal }),
    winnerRole: soloId && JSON.stringify(setup.customRoles.find(({ id }) => id === soloId) ?? soloId),
    events: events.map(withEventChecksum),
  };
}

function convertDraft(json: string): string {
  const { optionId, seats, hands } = JSON.parse(json);
  return JSON.stringify({ optionId, players: seats, hands });
}

/** One game at a time, so that thousands of them need no more memory than one. */
export async function giveGamesIdsForWords(sql: Sql): Promise<void> {
  await sql.execAsync(RESHAPE_TABLES);
  for (const { id } of await sql.getAllAsync<{ id: string }>('SELECT id FROM games', [])) {
    const [old] = await sql.getAllAsync<{ setup: string; draft: string }>(
      'SELECT setup, draft FROM games WHERE id = ?',
      [id],
    );
    const rows = await sql.getAllAsync<Row>(
      `SELECT gameId, ${EVENT_COLUMNS.join()} FROM events WHERE gameId = ? ORDER BY seq`,
      [id],
    );
    const game = old && unlessDamaged(() => convertGame(old.setup, rows));
    if (!game) continue;
    await putRows(sql, 'events', game.events);
    await sql.runAsync(
      `UPDATE games SET setup = ?, setupChecksum = ?, winnerRole = ?, draft = ?, eventCount = eventCount + ?
      WHERE id = ?`,
      [
        game.setup,
        checksumOf(game.setup),
        game.winnerRole,
        unlessDamaged(() => convertDraft(old.draft)) ?? old.draft,
        game.events.length - rows.length,
        id,
      ],
    );
  }
}

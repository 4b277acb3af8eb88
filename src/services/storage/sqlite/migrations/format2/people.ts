import * as v from 'valibot';
import type { PlayerResult, RecordedSetup } from '../../../../../engine';
import { isNameless, nameKey } from '../../../../../engine/names';
import { evolve, initialState, resultsOf, rolesAsDealt, type Fact } from '../../../../../engine/savedFormat';
import { json, typedName } from '../../../schemas/common';
import { checksumOf, EVENT_COLUMNS, withEventChecksum } from '../../checksum';
import { putRows, type Row, type Sql } from '../../database';
import { unlessDamaged } from '../convert';

const ADD_COLUMNS = `
  ALTER TABLE players ADD COLUMN startedAt TEXT;
  ALTER TABLE players ADD COLUMN team TEXT;
  ALTER TABLE players ADD COLUMN dealtRoleId TEXT;
  ALTER TABLE players ADD COLUMN won INTEGER;
  ALTER TABLE players ADD COLUMN diedFirst INTEGER;
  UPDATE players SET startedAt = (SELECT startedAt FROM games WHERE id = gameId);`;

const ADD_INDEXES = `
  CREATE INDEX playersByPerson ON players (personId, startedAt, won, diedFirst) WHERE personId IS NOT NULL;
  CREATE INDEX facesByPerson ON players (personId, startedAt, photoUri) WHERE photoUri IS NOT NULL;
  CREATE INDEX gamesByStart ON games (startedAt, winner, id);`;

type IdOf = (name: string) => string | null;

/** Format 1 had only names, so one name is one person, spelled as it was last. */
async function makePeople(sql: Sql): Promise<IdOf> {
  const [start] = await sql.getAllAsync<{ prefix: string; pastNames: string | null }>(
    `SELECT lower(hex(randomblob(9))) AS prefix,
      (SELECT value FROM keyValueRecords WHERE kind = 'pastNames') AS pastNames`,
    [],
  );
  const played = await sql.getAllAsync<{ name: string }>(
    'SELECT name FROM players GROUP BY name ORDER BY max(startedAt) DESC',
    [],
  );
  const pastNames = unlessDamaged(() => v.parse(json(v.array(typedName)), start?.pastNames)) ?? [];
  const people = new Map<string, { id: string; name: string }>();
  for (const name of [...played.map((row) => String(row.name)), ...pastNames]) {
    const key = nameKey(name);
    if (!isNameless(key) && !people.has(key)) people.set(key, { id: `${start?.prefix}${people.size}`, name });
  }
  const idOf: IdOf = (name) => people.get(nameKey(String(name)))?.id ?? null;

  const records = [...people.values()].map(({ id, name }) => ({
    kind: 'people',
    key: JSON.stringify(id),
    value: JSON.stringify({ name, mergedIds: [] }),
  }));
  await putRows(sql, 'keyValueRecords', records);
  await sql.runAsync("DELETE FROM keyValueRecords WHERE kind = 'pastNames'", []);
  await sql.runAsync(
    `WITH named AS MATERIALIZED (SELECT value ->> 0 AS name, value ->> 1 AS id FROM json_each(?))
    UPDATE players SET personId = named.id FROM named WHERE named.name = players.name`,
    [JSON.stringify(played.map(({ name }) => [name, idOf(name)]))],
  );
  return idOf;
}

function linkGame(
  setupJson: string,
  rows: readonly Row[],
  idOf: IdOf,
): { setup: string; renames: Row[]; results: PlayerResult[] } {
  const old: RecordedSetup = JSON.parse(setupJson);
  const setup = { ...old, seats: old.seats.map((seat) => ({ ...seat, personId: idOf(seat.name) })) };
  const renames: Row[] = [];
  let state = initialState(setup, rolesAsDealt(setup));
  for (const row of rows) {
    const fact: Fact = JSON.parse(String(row.fact));
    if (fact.kind === 'renamed')
      renames.push(
        withEventChecksum({ ...row, fact: JSON.stringify({ ...fact, personId: idOf(fact.name) }) }),
      );
    state = evolve(state, fact);
  }
  return { setup: JSON.stringify(setup), renames, results: resultsOf(state) ?? [] };
}

/** Runs on games that are in format 2 already. One that could not be converted has no checksum. */
export async function turnNamesIntoPeople(sql: Sql): Promise<void> {
  await sql.execAsync(ADD_COLUMNS);
  const idOf = await makePeople(sql);
  const converted = 'SELECT id FROM games WHERE setupChecksum IS NOT NULL';
  for (const { id } of await sql.getAllAsync<{ id: string }>(converted, [])) {
    const [old] = await sql.getAllAsync<{ setup: string }>('SELECT setup FROM games WHERE id = ?', [id]);
    const events = `SELECT gameId, ${EVENT_COLUMNS.join()} FROM events WHERE gameId = ? ORDER BY seq`;
    const rows = await sql.getAllAsync<Row>(events, [id]);
    const game = old && unlessDamaged(() => linkGame(old.setup, rows, idOf));
    if (!game) continue;
    await putRows(sql, 'events', game.renames);
    await sql.runAsync('UPDATE games SET setup = ?, setupChecksum = ? WHERE id = ?', [
      game.setup,
      checksumOf(game.setup),
      id,
    ]);
    await sql.runAsync(
      `UPDATE players SET team = value ->> 'team', dealtRoleId = value ->> 'dealtRoleId',
        won = value ->> 'won', diedFirst = value ->> 'diedFirst'
      FROM json_each(?) WHERE gameId = ? AND number = key`,
      [JSON.stringify(game.results), id],
    );
  }
  await sql.execAsync(ADD_INDEXES);
}

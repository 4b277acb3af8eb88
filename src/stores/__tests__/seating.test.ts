import { readFileSync } from 'node:fs';
import path from 'node:path';
import { bytesOf, sqliteFile } from '../../../test/storage/nodeSql';
import { OWL, setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../../../test/storage/samples';
import { openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { newSeating } from '../../engine/seating/deal';
import { saveNow } from '../../services/storage/saveQueue';
import { useBox } from '../box';
import { readLastPlayers } from '../lastPlayers';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { useSeating } from '../seating';
import { changeSetUp } from '../setUpChanges';

const seating = () => useSeating.getState().seating!;
const dealSeven = () =>
  useSeating.getState().replace(newSeating(setupFor({ roles: SEVEN_ROLES }), 'quick', 1));

it('opens a format 1 set-up with its deal, its deck’s pins and the spare card that it showed', async () => {
  const file = await sqliteFile(
    readFileSync(path.join(__dirname, '../../../test/storage/formats/format-1.db')),
  );
  const roleIds = [...SEVEN_ROLES, 'drunk', OWL.id];
  const seats = roleIds.toReversed().map((roleId) => ({ name: '', roleId, photoId: null, cardCode: null }));
  const old = {
    deckId: 'pinned',
    deckName: 'Friday',
    mode: 'quick',
    roleIds,
    firstRoleIds: roleIds,
    seats,
    seed: 7,
    rematch: false,
    pulled: [],
  };
  file.run("UPDATE shelves SET value = ? WHERE shelf = 'seating'", [JSON.stringify(old)]);
  file.run(`UPDATE decks SET id = 'pinned', requiredRoleIds = '["seer"]' WHERE name = 'Friday'`);
  await openOnSql(bytesOf(file));
  // What format 1 drew from this seed, with the default card sets.
  const spareRoleId = 'village-idiot';
  useBox.getState().update(spareRoleId, { owned: 0 });
  await restartStores();
  expect(seating()).toMatchObject({
    ...old,
    spareRoleId,
    requiredRoleIds: ['seer'],
    customRoles: [{ id: OWL.id }],
  });
});

it.each([
  ['$.seats[0].roleId', '"witch"'],
  ['$.seats[0].roleId', 'null'],
  ['$.spareRoleId', '"nobody"'],
  ['$.requiredRoleIds', '["nobody"]'],
  ['$.firstRoleIds', '[]'],
  ['$.scan.turns', '[{"seat":7,"step":"name","steps":["name"],"formerName":""}]'],
])('takes a stored set-up with %s = %s for damaged', async (field, value) => {
  const { file } = await openOnSql();
  dealSeven();
  await saveNow();
  file.run("UPDATE keyValueRecords SET value = json_set(value, ?, json(?)) WHERE kind = 'seating'", [
    field,
    value,
  ]);
  await restartStores();
  expect([seating(), takeToasts()]).toEqual([null, [expect.stringContaining('damaged')]]);
});

it('keeps what was entered while a question was open', async () => {
  await openOnSql();
  dealSeven();
  const confirm = jest.fn().mockResolvedValue(true);
  const shuffling = changeSetUp({ type: 'shuffle' }, confirm);
  useSeating.getState().updateSeat(0, { name: 'Ada' });
  await shuffling;
  expect(seating().seats[0]!.name).toBe('Ada');
});

it('knows the last game’s players after a restart, until that game is deleted', async () => {
  await openOnSql();
  useLiveGame.getState().begin(setupFor({ id: 'last', roles: SEVEN_ROLES, names: SEVEN_NAMES }));
  useLiveGame.getState().send({ type: 'endEarly' });
  await restartStores();
  expect((await readLastPlayers()).map(({ name }) => name)).toEqual(SEVEN_NAMES);
  await usePastGames.getState().remove('last');
  expect(await readLastPlayers()).toEqual([]);
});

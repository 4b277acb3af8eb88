import { setTimeout as sleep } from 'node:timers/promises';
import { setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { useLiveGame } from '../liveGame';
import { knownAs, loadPeople, usePeople } from '../people';
import { forgetPerson } from '../personEdits';

const rename = (player, name) => ({ type: 'rename', player, name });
const everyone = () => usePeople.getState().directory.everyone.map(({ name }) => name);

async function send(...commands) {
  for (const command of commands) {
    expect(useLiveGame.getState().send(command)).toBeNull();
    await sleep(1);
  }
}

beforeEach(async () => {
  await openOnSql();
  useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES, names: ['Ada', 'Ben'] }));
  await restartStores();
  await loadPeople();
});

test.each([
  ['changed and changed back', [rename(0, 'Cy'), rename(0, 'Ada')]],
  ['swapped', [rename(0, 'Cy'), rename(1, 'Ada'), rename(0, 'Ben')]],
])('a rewind past names that were %s makes no namesake', async (_, renames) => {
  await send(...renames, { type: 'rewind', actionId: 0 });
  expect(everyone()).toEqual(['Ada', 'Ben']);
});

test('a person whose name was changed and changed back stays forgotten when both are undone', async () => {
  await send(rename(0, 'Cy'), rename(0, 'Ada'));
  await forgetPerson(knownAs('Ada'));
  await send({ type: 'undo' }, { type: 'undo' });
  expect(everyone()).toEqual(['Ben']);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { deckChange, sampleDeck, SEVEN_ROLES } from '../../../test/storage/samples';
import { openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../engine/catalog';
import { startProblem } from '../../engine/deck';
import { services } from '../../services';
import { effectsOfSaving, saveCustomRole } from '../customRoleEdits';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { deleteAllData } from '../lifecycle';

const warg = (team) => buildCustomRole('warg', { ...BLANK_ROLE_FORM, name: 'Warg', team });
const fails = () => Promise.reject(new Error('disk I/O error'));
const hangs = () => new Promise(() => {});

async function moveWargToVillage() {
  await effectsOfSaving(warg('village'));
  saveCustomRole(warg('village'));
}

/** The Warg is the only wolf of the one deck that the start leaves unread. */
async function startWithReads(...reads) {
  await openOnSql();
  saveCustomRole(warg('werewolf'));
  const decks = Array.from({ length: 20 }, (_, at) => sampleDeck(at + 1));
  const oldest = sampleDeck(0, { roleIds: SEVEN_ROLES.with(0, 'warg'), balance: 0 });
  await services().repository.write([oldest, ...decks].map(deckChange));
  const readDecks = jest.spyOn(services().repository, 'readDecks');
  for (const read of reads) readDecks.mockImplementationOnce(read);
  await restartStores();
  await sleep(1);
}

test('decks that could not be read are tried again before a custom role is changed', async () => {
  await startWithReads(fails);
  await moveWargToVillage();
  await restartStores();
  await sleep(1);
  const { index, roles } = useCustomRoles.getState();
  const { roleIds } = useDecks.getState().decks[20];
  expect([startProblem(roleIds, index), roles[0].team]).toEqual([null, 'village']);
});

test('decks that can never be read are tried once more, and don’t hold the change up', async () => {
  await startWithReads(fails, fails, fails);
  takeToasts();
  await moveWargToVillage();
  await sleep(1);
  expect(takeToasts()).toHaveLength(1);
  expect(useCustomRoles.getState().roles[0].team).toBe('village');
});

test('nothing that was waiting for them outlasts Delete all data', async () => {
  await startWithReads(hangs);
  useDecks.getState().duplicate(sampleDeck(1));
  void moveWargToVillage();
  await deleteAllData();
  expect([useDecks.getState().decks, useCustomRoles.getState().roles]).toEqual([[], []]);
});

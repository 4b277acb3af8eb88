// Phones with something of everything on them, and ways to save, restore, compare and rewrite their backups.
import { answerPrompt, isOver, liveGame, openOnSql, playToEnd } from './storeHarness';
import { botMeddling } from '../../scripts/playtest/bot';
import { seededRandom } from '../../src/engine/random';
import { newSeating } from '../../src/engine/seating/deal';
import { checkPieces, pieceWriter } from '../../src/services/backup/pieces';
import { saveNow } from '../../src/services/storage/saveQueue';
import {
  closeBackupStep,
  previewBackup,
  restoreBackup,
  saveBackup,
  useBackup,
} from '../../src/stores/backup';
import { hideSecrets } from '../../src/stores/board';
import { useBox } from '../../src/stores/box';
import { useCustomRoles } from '../../src/stores/customRoles';
import { useDecks } from '../../src/stores/decks';
import { useGroups } from '../../src/stores/groups';
import { useLiveGame } from '../../src/stores/liveGame';
import { knownAs, loadPeople, usePeople } from '../../src/stores/people';
import { keepPhoto } from '../../src/stores/photos';
import { useSeating } from '../../src/stores/seating';
import { useSettings } from '../../src/stores/settings';
import { useTaughtCards } from '../../src/stores/taughtCards';
import { fakeBackupFiles, outside } from './backupFiles';
import { columnOf, rowsOf } from './nodeSql';
import { OWL, sampleDeck, setupFor, SEVEN_NAMES, SEVEN_ROLES } from './samples';

export async function emptyPhone() {
  const phone = await openOnSql();
  await loadPeople();
  return phone;
}

export const begin = (table = {}) =>
  useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES, names: SEVEN_NAMES, ...table }));

/** Plays up to so many moves, some of them corrections, notes and latecomers. */
export function playOn(moves: number, seed: number) {
  const random = seededRandom(seed);
  for (let move = 0; move < moves && !isOver(); move++) {
    if (random(8) === 0) useLiveGame.getState().send(botMeddling(liveGame(), random));
    else answerPrompt(random);
  }
}

export function setUp(table = {}) {
  const setup = setupFor({ roles: SEVEN_ROLES, names: SEVEN_NAMES, ...table });
  useSeating.getState().replace(newSeating(setup, setup.mode, setup.seed, setup.seats));
}

/** It has the games `finished` and `running`, and three faces. */
export async function fullPhone() {
  const phone = await emptyPhone();
  useCustomRoles.getState().save(OWL);
  const deck = sampleDeck(1, { name: 'Friday', roleIds: SEVEN_ROLES });
  useDecks.getState().save(deck, 'friday');
  const owls = { playerCount: 8, roleIds: [...SEVEN_ROLES, OWL.id], requiredRoleIds: [OWL.id] };
  useDecks.getState().save({ ...deck, ...owls, name: 'Owls', balance: deck.balance + OWL.weight }, 'owls');
  useBox.getState().update('villager', { owned: 9 });
  useTaughtCards.getState().teach('00\u000042', 'seer');
  useSettings.getState().update({ ownedSetIds: ['extreme'], dayMs: 90_000 });
  const shared = keepPhoto(btoa('ada'));
  begin({ id: 'finished', photoIds: [shared], startedAt: '2020-01-01T20:00:00.000Z' });
  playToEnd(seededRandom(1));
  begin({ id: 'running', photoIds: [shared], startedAt: '2020-01-01T21:00:00.000Z' });
  const seat = { name: 'Hal', roleId: 'villager', photoId: keepPhoto(btoa('late')), cardCode: null };
  const random = seededRandom(1);
  while (useLiveGame.getState().send({ type: 'join', seat, after: 0 }) !== null) answerPrompt(random);
  hideSecrets(true);
  useGroups.getState().save('club', { name: 'Club', memberIds: SEVEN_NAMES.map((name) => knownAs(name).id) });
  setUp({ photoIds: [keepPhoto(btoa('seated'))] });
  await saveNow();
  return phone;
}

export const step = () => useBackup.getState().step;

function outcome() {
  const last = step();
  closeBackupStep();
  return last;
}

export async function save(withFaces = true) {
  await saveBackup({ withFaces });
  return outcome();
}

export async function restore(bytes = outside.file) {
  outside.file = bytes;
  await previewBackup();
  await restoreBackup();
  return outcome();
}

/**
 * Every row of every table, the photos, the settings and what the screens show. A photo stands as its content, since
 * a restore gives it a new id, and JSON is parsed, since a restore may order its fields anew.
 */
export function everythingOn({ file, photoFolder }) {
  const tables = columnOf(file, "SELECT name FROM sqlite_schema WHERE type = 'table'").map((table) => [
    table,
    rowsOf(file, `SELECT * FROM ${table} ORDER BY 1, 2`),
  ]);
  const all = {
    tables: Object.fromEntries(tables),
    photos: [...photoFolder.values()].sort(),
    settings: useSettings.getState(),
    shown: {
      decks: useDecks.getState().decks,
      roles: useCustomRoles.getState().roles,
      box: useBox.getState().box,
      cards: [...useTaughtCards.getState().cards],
      groups: [...useGroups.getState().groups],
      people: usePeople.getState().directory.everyone,
      seating: useSeating.getState().seating,
    },
  };
  const json = JSON.stringify(all).replace(/\w+\.jpg/g, (id) => photoFolder.get(id) ?? id);
  return JSON.parse(json, (key, value) => {
    if (/checksum$/i.test(key)) return undefined;
    return ['setup', 'fact', 'draft', 'value', 'winnerRole'].includes(key) ? JSON.parse(value) : value;
  });
}

/** The texts that the saved file holds, with its manifest last. */
export async function textsOfFile() {
  const { pieces } = await checkPieces(await fakeBackupFiles.pick(), Infinity, () => {});
  return Promise.all(pieces.map((read) => read()));
}

/** A file of these texts whose digests are right. */
export async function fileOf(texts: string[], format: number) {
  const writer = pieceWriter(await fakeBackupFiles.create(''), format);
  for (const text of texts) await writer.add(text);
  await writer.end();
  return outside.file;
}

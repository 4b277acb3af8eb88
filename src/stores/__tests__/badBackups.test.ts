import { forceQuit, liveGame, takeToasts } from '../../../test/storage/storeHarness';
import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { fakeBackupFiles, outside } from '../../../test/storage/backupFiles';
import {
  begin,
  emptyPhone,
  everythingOn,
  fileOf,
  fullPhone,
  restore,
  save,
  textsOfFile,
} from '../../../test/storage/backups';
import { sampleDeck } from '../../../test/storage/samples';
import { logFor } from '../../engine';
import { drawOne, seededRandom } from '../../engine/random';
import { services } from '../../services';
import { LONGEST_PIECE } from '../../services/backup/pieces';
import { saveNow } from '../../services/storage/saveQueue';
import { checksumOf, eventChecksum } from '../../services/storage/sqlite/checksum';
import { MIGRATIONS } from '../../services/storage/sqlite/migrations';
import { useDecks } from '../decks';
import { useLiveGame } from '../liveGame';
import { loadPeople } from '../people';
import { keepPhoto } from '../photos';

const FORMAT = MIGRATIONS.length;
let sound: Buffer;
let texts: string[];

beforeAll(async () => {
  await fullPhone();
  await save();
  [sound, texts] = [outside.file, await textsOfFile()];
});

async function phoneInUse() {
  const phone = await emptyPhone();
  useDecks.getState().save(sampleDeck(9), 'mine');
  begin({
    id: 'mine',
    names: ['Zoe'],
    photoIds: [keepPhoto(btoa('zoe'))],
    startedAt: '2019-01-01T20:00:00.000Z',
  });
  await saveNow();
  phone.file.run(`UPDATE games SET playedAt = '2999-01-01T00:00:00.000Z'`);
  return phone;
}

/** A page of a table with its rows' own checksums made right again. */
function withRowChecksums(text: string) {
  if (!/^\{"table":"(games|events)","columns":\[".*"rows":\[\[/.test(text)) return text;
  const { table, columns, rows } = JSON.parse(text);
  for (const cells of rows.filter(Array.isArray)) {
    const row = Object.fromEntries(columns.map((column, at) => [column, cells[at]]));
    if (table === 'games') cells[columns.indexOf('setupChecksum')] = checksumOf(String(row.setup));
    else cells[columns.indexOf('checksum')] = eventChecksum(row);
  }
  return JSON.stringify({ table, columns, rows });
}

function packedAThousandfold() {
  const header = sound.subarray(0, sound.indexOf(0));
  const manifest = JSON.stringify({ ...JSON.parse(texts.at(-1)), pages: 0, photoIds: [] });
  const packed = deflateRawSync(manifest.padEnd(20e6));
  const length = Buffer.alloc(4);
  length.writeUInt32BE(packed.length);
  const digest = createHash('sha256').update(header).update(packed).digest();
  return Buffer.concat([header, length, packed, digest, sound.subarray(sound.lastIndexOf('End of'))]);
}

it.each([
  ['an empty file', 'cutShort', () => Buffer.of()],
  ['half of a file', 'cutShort', () => sound.subarray(0, sound.length / 2)],
  ['a file that lacks its last byte', 'cutShort', () => sound.subarray(0, -1)],
  ['a photo', 'notOurs', () => Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['another app’s JSON', 'notOurs', () => Buffer.from('{"version":1,"decks":[],"games":[],"people":[]}')],
  ['a later format', 'newer', () => fileOf(['anything'], FORMAT + 1)],
  ['a file that a text editor has saved', 'edited', () => Buffer.from(`${sound.toString()}\n`)],
  ['a file that has lost a piece', 'edited', () => fileOf(texts.slice(1), FORMAT)],
  ['a piece that unpacks a thousandfold', 'edited', packedAThousandfold],
  [
    'SQL for a table’s name',
    'edited',
    () => fileOf(texts.with(0, texts[0].replace('decks', 'decks; DROP TABLE games')), FORMAT),
  ],
])('%s is refused as %s, and changes nothing', async (_, refusal, make) => {
  const phone = await phoneInUse();
  const before = everythingOn(phone);
  expect([(await restore(await make())).refusal, everythingOn(phone)]).toEqual([refusal, before]);
});

it('a file over 500 MB is refused unread, and one that can’t be read says so', async () => {
  await emptyPhone();
  const file = { read: jest.fn().mockRejectedValue(new Error('The drive is offline')), close: jest.fn() };
  const pick = jest.spyOn(fakeBackupFiles, 'pick');
  pick.mockResolvedValueOnce({ ...file, size: 500_000_001 });
  expect([(await restore()).refusal, file.read.mock.calls]).toEqual(['tooBig', []]);
  pick.mockResolvedValueOnce({ ...file, size: 500_000_000 });
  expect([(await restore()).refusal, file.close.mock.calls.length]).toEqual(['unreadable', 2]);
});

it('a backup that would be refused is not saved', async () => {
  await emptyPhone();
  begin({ photoIds: [keepPhoto('A'.repeat(LONGEST_PIECE + 4))] });
  expect([(await save()).refusal, outside.file]).toEqual(['tooMuchToSave', null]);
});

it('no photo is stored or looked for under a name from the file', async () => {
  const [inFile, notInFile] = JSON.parse(texts.at(-1)).photoIds;
  const renamed = texts.map((text) => text.replaceAll(inFile, '../SQLite/duskcaller.db'));
  const pages = renamed
    .slice(0, -1)
    .map((text) => withRowChecksums(text.replaceAll(notInFile, '../../other')));
  const phone = await emptyPhone();
  const outcome = await restore(await fileOf([...pages, renamed.at(-1)], FORMAT));
  expect(outcome).toMatchObject({ added: { games: 2, faces: 2 }, leftOut: 0 });
  expect(JSON.stringify(everythingOn(phone))).not.toContain('../');
  expect([...phone.photoFolder.keys()].filter((id) => renamed.join().includes(id))).toEqual([]);
});

it('a person is restored even when their only game has lost its row', async () => {
  await emptyPhone();
  const changed = texts.map((text) => text.replace(/^(\{"table":"games".*)\["running"/, '$1["lost"'));
  const outcome = await restore(await fileOf(changed, FORMAT));
  expect(outcome).toMatchObject({ added: { games: 1, people: 8 }, leftOut: 1 });
});

it('any change to the bytes is refused, and changes nothing', async () => {
  const random = seededRandom(1);
  const phone = await phoneInUse();
  const before = everythingOn(phone);
  const refusals = new Set();
  for (let run = 0; run < 600; run++) {
    const at = run < 200 ? run >> 2 : random(sound.length);
    const [head, tail] = [sound.subarray(0, at), sound.subarray(at + 1)];
    const parts = [
      [head],
      [head, tail],
      [head, Buffer.of(sound[at] ^ (1 << random(8))), tail],
      [head, Buffer.of(sound[at], random(256)), tail],
    ][run % 4];
    refusals.add((await restore(Buffer.concat(parts))).refusal);
  }
  expect([...refusals].sort()).toEqual(['cutShort', 'edited', 'newer', 'notOurs']);
  expect(everythingOn(phone)).toEqual(before);
});

const WRONG = [
  null,
  -1,
  0,
  2.5,
  1e30,
  true,
  '',
  'mine',
  'dragon',
  '../..',
  '__proto__',
  '\ud800',
  [],
  {},
  ['x'],
];

/** The value with one part of it wrong or gone, reaching into JSON that is held as text. */
function withOneFault(value, random) {
  if (typeof value === 'string' && /^[[{]/.test(value) && random(20) > 0)
    return JSON.stringify(withOneFault(JSON.parse(value), random));
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || random(20) === 0) return drawOne(WRONG, random);
  const size = (key) => JSON.stringify(value[key]).length;
  const [key] = [1, 2, 3].map(() => drawOne(keys, random)).sort((a, b) => size(b) - size(a));
  if (!Array.isArray(value))
    return { ...value, [key]: random(10) ? withOneFault(value[key], random) : undefined };
  return random(10) ? value.with(key, withOneFault(value[key], random)) : value.toSpliced(key, 1);
}

it('with every checksum made right again, a changed file is refused whole, or each record is sound or told of', async () => {
  const random = seededRandom(1);
  const seen = { refused: 0, whole: 0, withDamage: 0 };
  for (let run = 0; run < Number(process.env.FUZZ_RUNS ?? 100); run++) {
    const phone = await phoneInUse();
    const before = everythingOn(phone);
    const at = drawOne([0, 1, 2, 3, random(texts.length), -1], random);
    const changed = texts.with(at, withRowChecksums(String(withOneFault(texts.at(at), random))));
    const { kind, refusal, added, leftOut } = await restore(await fileOf(changed, FORMAT));
    const after = everythingOn(phone);
    seen[kind === 'refused' ? kind : leftOut > 0 ? 'withDamage' : 'whole'] += 1;

    if (kind === 'refused') expect([run, refusal, after]).toEqual([run, 'edited', before]);
    else {
      for (const [table, rows] of Object.entries(before.tables))
        expect(after.tables[table]).toEqual(expect.arrayContaining(rows));
      const { faces, ...records } = added;
      const accountedFor = Object.values(records).reduce((sum, count) => sum + count, leftOut);
      // The manifest can tell other counts, and a record can gain an id that the phone has.
      const isCountable = changed.at(-1) === texts.at(-1) && !changed.at(at).includes('["mine",');
      if (isCountable) expect([run, accountedFor]).toEqual([run, 17]);
      const inUse = new Set(await services().repository.photosInUse());
      expect([run, new Set(phone.photoFolder.keys()), inUse.size]).toEqual([run, inUse, faces + 1]);

      expect(await forceQuit()).toBe('ready');
      await loadPeople();
      for (const { id } of after.tables.games) {
        await useLiveGame.getState().open(id);
        logFor(liveGame(), 'moderator');
      }
      expect([run, takeToasts()]).toEqual([run, []]);
    }
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
});

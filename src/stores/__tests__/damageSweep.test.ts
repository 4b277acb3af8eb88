import { openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { bytesOf, rowsOf, sqliteFile } from '../../../test/storage/nodeSql';
import { OWL, sampleDeck, SEVEN_ROLES } from '../../../test/storage/samples';
import { services } from '../../services';
import { DEFAULT_SETTINGS, parseSettings } from '../../services/storage/settings';
import { useBox } from '../box';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useGroups } from '../groups';
import { loadPeople, usePeople } from '../people';
import { useTaughtCards } from '../taughtCards';
import { useViewpoints } from '../viewpoints';

const WRONG_CELLS = [2.5, -999, 1e9, '', 'dragon'];
const WRONG_VALUES = [...WRONG_CELLS, undefined, null, {}, ['dragon'], [{ roleId: 'dragon', count: 1 }]];

/** A JSON value with each of its parts in turn made wrong in each way. */
function damagesOf(value: unknown, path: string): [name: string, damaged: unknown][] {
  const whole = WRONG_VALUES.map((wrong): [string, unknown] => [`${path} = ${JSON.stringify(wrong)}`, wrong]);
  if (typeof value !== 'object' || value === null) return whole;
  const parts = Object.entries(value).flatMap(([key, part]) =>
    damagesOf(part, `${path}.${key}`).map(([name, damaged]): [string, unknown] => [
      name,
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: damaged }),
    ]),
  );
  return [...whole, ...parts];
}

function damagesOfCell(cell: unknown, path: string) {
  if (!/^[[{"]/.test(String(cell)))
    return WRONG_CELLS.map((wrong) => [`${path} = ${JSON.stringify(wrong)}`, wrong] as const);
  return damagesOf(JSON.parse(String(cell)), path).map(
    ([name, value]) => [name, JSON.stringify(value) ?? '{'] as const,
  );
}

const memory = () => ({
  decks: useDecks.getState().decks,
  customRoles: useCustomRoles.getState().roles,
  box: Object.entries(useBox.getState().box),
  taughtCards: [...useTaughtCards.getState().cards],
  people: [...usePeople.getState().records],
  groups: [...useGroups.getState().groups],
  viewpoints: [...useViewpoints.getState().saved],
});

it('one wrong field costs nothing, or its own record with a message, unless it is a value that the field can have', async () => {
  const { file } = await openOnSql();
  await services().repository.write([
    {
      place: 'decks',
      key: 'd',
      value: sampleDeck(1, { roleIds: SEVEN_ROLES.slice(0, 5), requiredRoleIds: ['seer'] }),
    },
    { place: 'customRoles', key: OWL.id, value: { role: OWL, retired: false } },
    { place: 'box', key: 'seer', value: { suggest: false, owned: 1 } },
    { place: 'taughtCards', key: '0042', value: 'seer' },
    { place: 'people', key: 'ada', value: { name: 'Ada', mergedIds: [] } },
    { place: 'groups', key: 'club', value: { name: 'Club', memberIds: [] } },
    { place: 'viewpoints', key: 'g', value: { hidden: true, standingAt: 0, clockwise: true } },
  ]);
  await restartStores();
  await loadPeople();
  const sound = { bytes: bytesOf(file), memory: memory() };
  const believed: string[] = [];
  let tried = 0;

  for (const table of ['decks', 'keyValueRecords']) {
    for (const { rowid, kind = table, ...cells } of rowsOf(file, `SELECT rowid, * FROM ${table}`)) {
      for (const [column, cell] of Object.entries(cells)) {
        for (const [name, wrong] of damagesOfCell(cell, `${kind}.${column}`)) {
          const damaged = await sqliteFile(sound.bytes);
          damaged.run(`UPDATE ${table} SET ${column} = ? WHERE rowid = ${rowid}`, [wrong]);
          const opened = await openOnSql(bytesOf(damaged));
          await loadPeople();
          expect([name, opened.outcome]).toEqual([name, 'ready']);
          if (takeToasts().length > 0)
            expect([name, memory()]).toEqual([name, { ...sound.memory, [String(kind)]: [] }]);
          else if (JSON.stringify(memory()) !== JSON.stringify(sound.memory)) believed.push(name);
          tried += 1;
        }
      }
    }
  }
  expect(tried).toBeGreaterThan(500);
  expect(believed).toEqual([
    // SQLite keeps a number in a text column as text.
    ...['id', 'name'].flatMap((column) =>
      [2.5, -999, 1e9, '"dragon"'].map((text) => `decks.${column} = ${text}`),
    ),
    'customRoles.value.role.name = "dragon"',
    'customRoles.value.role.icon = "dragon"',
    'customRoles.value.role.custom.words = ""',
    'customRoles.value.role.custom.words = "dragon"',
    'box.value.owned = null',
    'taughtCards.key = ""',
    'taughtCards.key = "dragon"',
    'people.key = ""',
    'people.key = "dragon"',
    'people.value.name = "dragon"',
    'people.value.mergedIds = ["dragon"]',
    'groups.key = ""',
    'groups.key = "dragon"',
    'groups.value.name = "dragon"',
    'groups.value.memberIds = ["dragon"]',
    'viewpoints.key = ""',
    'viewpoints.key = "dragon"',
  ]);
});

it('one wrong setting goes back to its default', () => {
  for (const [name, damaged] of damagesOf(DEFAULT_SETTINGS, 'settings')) {
    expect([name, parseSettings(JSON.stringify(damaged))]).toEqual([name, DEFAULT_SETTINGS]);
  }
});

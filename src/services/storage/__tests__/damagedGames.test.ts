import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { playedToEnd } from '../../../../test/storage/formats/shown';
import { nodeRepository, rowsOf, sqliteFile } from '../../../../test/storage/nodeSql';
import { gameChange, OWL, recordOf } from '../../../../test/storage/samples';
import { logFor, recapOf, resumeGame, viewFor } from '../../../engine';
import { parseGame } from '../schemas/game';

/** A short game with a fact of every kind. */
function eventfulGame() {
  const roles = 'werewolf seer apprentice-seer hunter tanner prince bodyguard huntress wolf-cub custom-owl';
  const game = gameOf(roles, {
    players: 12,
    mode: 'rollCall',
    foundAwake: [],
    customRoles: [OWL],
    rules: { tannerEndsGame: false },
  }).upTo('rollCall');
  while (game.prompt.kind === 'rollCall')
    game.pick(game.board.tiles[roles.split(' ').indexOf(game.prompt.role.id)].name);
  game.night({ bodyguard: 'Ed', werewolf: 'Di', huntress: 'Di', seer: 'Ann', hunter: 'Bo' });
  for (const command of [
    { type: 'eliminate', player: 8, quietly: false },
    { type: 'eliminate', player: 4, quietly: false },
    { type: 'revive', player: 4 },
    { type: 'rename', player: 0, name: 'Anna' },
    { type: 'note', player: 0, text: 'Quiet' },
    { type: 'changeRole', player: 11, roleId: 'lycan' },
    { type: 'join', seat: { name: 'Zed', roleId: 'villager', photoId: null, cardCode: null }, after: 2 },
    { type: 'changeChairs', player: 0, other: 5 },
  ])
    game.send(command);
  game.day({ clock: true, vote: { on: 'Flo', hands: ['Anna', 'Cy', 'Ed', 'Gus', 'Hal', 'Jo'] } }).night();
  game.send({ type: 'endEarly' });
  return game.game;
}

const GAME = eventfulGame();
const STORED = JSON.stringify(recordOf(GAME));

function pathsIn(value, path = []) {
  const inner = typeof value === 'object' && value ? Object.entries(value) : [];
  return inner.flatMap(([key, part]) => [[...path, key], ...pathsIn(part, [...path, key])]);
}

function damaged(json, path, damage) {
  const copy = JSON.parse(json);
  const holder = path.slice(0, -1).reduce((part, key) => part[key], copy);
  holder[path.at(-1)] = damage(holder[path.at(-1)]);
  return JSON.stringify(copy);
}

const shown = (game) =>
  JSON.stringify(
    inWords([
      viewFor(game, 'moderator'),
      viewFor(game, 'table'),
      viewFor(game, { player: 1 }),
      logFor(game, 'moderator'),
      recapOf(game),
    ]),
  );

function opened(json) {
  try {
    return resumeGame(parseGame(JSON.parse(json)));
  } catch {
    return null;
  }
}

test('a field that is missing, of the wrong type or names nothing is refused by the schema, or breaks nothing', () => {
  const kindOf = ([part, at]) => (part === 'events' && GAME.events[at]?.fact.kind) || '';
  const shapeOf = (path) => (path.includes('fact') ? kindOf(path) : '') + path.join('.').replace(/\d+/g, '#');
  const fields = new Map(pathsIn(JSON.parse(STORED)).map((path) => [shapeOf(path), path]));
  const whole = shown(opened(STORED));
  const changed = [];
  for (const [shape, path] of fields) {
    for (const damage of [() => undefined, (old) => (typeof old === 'string' ? 7 : {})]) {
      const game = opened(damaged(STORED, path, damage));
      if (game && shown(game) !== whole) changed.push(shape);
    }
    // A name or a count can be anything, so here the game need only hold together.
    const game = opened(damaged(STORED, path, (old) => (typeof old === 'number' ? 99 : 'nonsense')));
    if (game)
      expect(shown(playedToEnd(resumeGame({ ...game, events: game.events.slice(0, -1) })))).not.toMatch(
        /undefined|NaN/,
      );
  }
  expect([new Set(GAME.events.map(({ fact }) => fact.kind)).size, changed]).toEqual([31, []]);
});

test('a value that has become another, or a row that is gone, is caught when the game is read', async () => {
  const file = await sqliteFile();
  const repository = nodeRepository(file);
  await repository.open();
  await repository.write([gameChange(GAME)]);
  const plausible = (old) =>
    ({ number: old + 1, boolean: !old, string: old === 'seer' ? 'witch' : 'seer' })[typeof old] ?? 0;
  const edits = (table, column, where) =>
    rowsOf(file, `SELECT ${column} AS json FROM ${table} WHERE ${where}`).flatMap(({ json }) =>
      pathsIn(JSON.parse(json)).map((path) => [
        `UPDATE ${table} SET ${column} = ? WHERE ${where}`,
        [damaged(json, path, plausible)],
      ]),
    );
  const death = `seq = ${GAME.events.find(({ fact }) => fact.kind === 'died').seq}`;
  for (const [statement, params] of [
    ...edits('events', 'fact', death),
    ...edits('games', 'setup', 'true'),
    ...['round = 2', "phase = 'day'", 'actionId = seq'].map((change) => [
      `UPDATE events SET ${change} WHERE ${death}`,
    ]),
    [`DELETE FROM events WHERE seq = ${GAME.events.length - 1}`],
  ]) {
    file.run('BEGIN');
    file.run(statement, params);
    await expect(repository.readGame(GAME.setup.id)).rejects.toThrow();
    file.run('ROLLBACK');
  }
  expect(await repository.readGame(GAME.setup.id)).toEqual(recordOf(GAME));
  expect(rowsOf(file, "SELECT id, seat FROM players WHERE name = 'Zed'")).toEqual([
    { id: 'game/12', seat: 3 },
  ]);
});

// Saves a database in today's format beside this file. Run it once for each new format.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { botAnswer, playBotGame } from '../../../scripts/playtest/bot';
import { PLAYED_AT } from '../../../scripts/tableSetup';
import { ROLES } from '../../../src/data/catalog';
import { play, startGame, viewFor, type Command, type Game } from '../../../src/engine';
import { seededRandom } from '../../../src/engine/random';
import { newSeating } from '../../../src/engine/seating/deal';
import { MIGRATIONS } from '../../../src/services/storage/sqlite/migrations';
import { SINGLETON_KEY } from '../../../src/services/storage/types';
import { bytesOf, nodeRepository, sqliteFile } from '../nodeSql';
import { deckChange, gameChange, OWL, sampleDeck, setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../samples';

const OWL_DECK = [...SEVEN_ROLES, 'werewolf', 'hunter', 'witch', 'villager', OWL.id];

/** A roll-call game with two corrections, left on night 2 with a tile tapped at the pack's call. */
function midNightGame(): Game {
  const random = seededRandom(2);
  const table = { roles: OWL_DECK, names: SEVEN_NAMES, photoIds: ['ada.jpg'], customRoles: [OWL] };
  const setup = setupFor({ ...table, id: 'mid-night', mode: 'rollCall', startedAt: PLAYED_AT });
  SEVEN_NAMES.forEach((name, seat) => (setup.seats[seat].personId = name));
  let game = startGame(setup);

  function send(command: Command) {
    const played = play(game, command, PLAYED_AT);
    if (played.refusal) throw new Error(played.refusal);
    game = played.game;
    return viewFor(game, 'moderator');
  }

  send({ type: 'rename', player: 6, name: 'Gus 🐺', personId: 'Gus 🐺' });
  let board = send({ type: 'note', player: 0, text: `Says "it's not me"` });
  while (board.round < 2 || board.prompt?.role?.id !== 'werewolf') board = send(botAnswer(game, random));
  send({
    type: 'tapPlayer',
    promptId: board.prompt.id,
    player: board.tiles.findIndex((tile) => !tile.barred),
  });
  return game;
}

/** A game with one card of each role in a set, so that the file holds many kinds of event. */
function finishedGame(setId: string): Game {
  const roleIds = ROLES.filter((role) => role.setIds.includes(setId)).map((role) => role.id);
  const game = playBotGame({ roleIds: ['werewolf', ...roleIds.slice(0, 40)], seed: 2 });
  return { ...game, setup: { ...game.setup, id: setId } };
}

async function make(): Promise<void> {
  const file = await sqliteFile();
  const repository = nodeRepository(file);
  const running = midNightGame();
  await repository.open();
  await repository.write([
    deckChange(sampleDeck(1, { name: 'Friday' })),
    deckChange(sampleDeck(2, { name: 'Owls', roleIds: OWL_DECK, requiredRoleIds: [OWL.id], balance: 13 })),
    { place: 'customRoles', key: OWL.id, value: { role: OWL, retired: false } },
    { place: 'taughtCards', key: '0042', value: 'seer' },
    { place: 'taughtCards', key: 'OWL', value: OWL.id },
    { place: 'box', key: 'villager', value: { suggest: true, owned: 9 } },
    ...[...SEVEN_NAMES, 'Gus 🐺'].map((name) => ({
      place: 'people',
      key: name,
      value: { name, mergedIds: [] },
    })),
    { place: 'groups', key: 'club', value: { name: 'Club', memberIds: SEVEN_NAMES } },
    {
      place: 'seating',
      key: SINGLETON_KEY,
      value: newSeating(running.setup, 'quick', 1, running.setup.seats),
    },
    ...[...['base', 'extreme', 'bonus'].map(finishedGame), running].map((game) => gameChange(game)),
  ]);
  // Never over an existing file: that one stands for what people already have on their phones.
  writeFileSync(path.join(__dirname, `format-${MIGRATIONS.length}.db`), bytesOf(file), { flag: 'wx' });
}

void make();

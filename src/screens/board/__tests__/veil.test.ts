import { botAnswer } from '../../../../scripts/playtest/bot';
import { dealt } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { ROLES } from '../../../data/catalog';
import { boardView, logOf, play, startGame, type Game } from '../../../engine';
import { seededRandom } from '../../../engine/random';
import { shownBoard, veilLog } from '../veil';

const ROLES_A_GAME = 10;
const decks = Array.from({ length: Math.ceil(ROLES.length / ROLES_A_GAME) }, (_, at) => ({
  seed: at + 1,
  roles: ROLES.slice(at * ROLES_A_GAME, (at + 1) * ROLES_A_GAME),
}));

/** Every step of a bot's game, before and after its picks are tapped. */
function momentsOf(roleIds: string[], seed: number) {
  const random = seededRandom(seed);
  let game = startGame(dealt(roleIds, seed, random));
  const moments: Game[] = [game];
  while (boardView(game).prompt) {
    const answer = botAnswer(game, random);
    if (answer.type !== 'answer') throw new Error('The bot only answers');
    const { promptId, optionId = null, seats = [] } = answer;
    const chosen = play(game, { type: 'chooseOption', promptId, optionId }, PLAYED_AT).game;
    moments.push(
      seats.reduce((soFar, seat) => play(soFar, { type: 'tapSeat', promptId, seat }, PLAYED_AT).game, chosen),
    );
    game = play(game, answer, PLAYED_AT).game;
    moments.push(game);
  }
  return moments;
}

test.each(decks)('with secrets hidden, no moment of game $seed gives a role away', ({ roles, seed }) => {
  const roleIds = [...roles.map(({ id }) => id), 'werewolf', ...Array<string>(8).fill('villager')];
  const giveaway = new RegExp(
    `\\b(${[...roles.map(({ name }) => name), 'Werewolf', 'Villager'].join('|')})\\b|"team":"`,
  );
  let knownDead: number[] = [];
  for (const game of momentsOf(roleIds, seed)) {
    const board = shownBoard(game, true);
    expect(JSON.stringify([board, veilLog(game, logOf(game))]).match(giveaway)?.[0]).toBeUndefined();
    expect(
      board.tiles.filter(
        ({ awake, barred, badges }) => awake || barred || badges.some(({ secret }) => secret),
      ),
    ).toEqual([]);

    const dead = board.tiles.filter(({ life }) => life === 'dead').map(({ seat }) => seat);
    if (board.phase === 'dawn' || boardView(game).prompt?.kind === 'call') {
      expect(dead.filter((seat) => !knownDead.includes(seat))).toEqual([]);
      expect(board.tiles.filter(({ picked }) => picked)).toEqual([]);
    } else knownDead = dead;
    expect(board.alive).toBe(board.tiles.length - dead.length);
  }
});

import { gameOf } from '../../../../test/games';
import { votingRecord } from '../votingRecord';

test('a player’s votes are listed by day, and the table gets only counts that name every hand', () => {
  const game = gameOf('werewolf').night();
  game
    .day({
      vote: [
        { on: 'Ann', hands: ['Cy', 'Bo'] },
        { on: 'Bo', hands: ['Ann'] },
      ],
    })
    .night();
  game.answer('accuse', 'Di');
  game.choose('tally');
  game.countHands(3);
  game.pick('Ann');
  const first = { round: 1, votedAgainst: [1], votesFrom: [1, 2] };
  expect(votingRecord(game.game, 'moderator', 0)).toEqual([
    first,
    { round: 2, votedAgainst: [3], votesFrom: [] },
  ]);
  expect(votingRecord(game.game, 'table', 0)).toEqual([first]);
  expect(votingRecord(game.game, 'moderator', 7)).toEqual([]);
});

test('so are the fingers, where everyone points', () => {
  const game = gameOf('werewolf', { rules: { voting: 'plurality' } }).night();
  game.day({ point: { Bo: ['Ann', 'Cy'], Ann: ['Bo'] } });
  expect(votingRecord(game.game, 'table', 1)).toEqual([{ round: 1, votedAgainst: [0], votesFrom: [0, 2] }]);
});

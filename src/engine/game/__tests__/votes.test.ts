import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { resumeGame, storyFor } from '../..';

const texts = (lines) => lines.map(({ text }) => text);
const PLURALITY = { rules: { voting: 'plurality' } };

function count(game, target, voters) {
  game.tap(target);
  if (typeof voters === 'number') game.countHands(voters);
  else voters.forEach((name) => game.tap(name));
  game.answer();
}

test('the accuser is named during the defense, and the log keeps only the last word on it', () => {
  const game = gameOf('werewolf spellcaster').night({ werewolf: 'Cy', spellcaster: 'Di' });
  const name = (player) => ({ type: 'nameAccuser', player });
  expect(game.refusalOf(name(0))).toBe('Nobody is accused now.');
  game.answer('accuse', 'Bo');
  expect([1, 2, 3].map((id) => game.refusalOf(name(id)))).toEqual([
    'Bo must pick someone else.',
    'Cy is out of the game.',
    'Di has no vote today.',
  ]);
  game.send(name(4));
  game.send(name(0));
  expect(game.tableBoard.day.accuser).toBe(0);
  game.answer('spare');
  game.answer('accuse', 'Ed');
  expect([game.board.day.accuser, game.tile('Bo').accusedToday, game.tile('Ann').accusedToday]).toEqual([
    null,
    true,
    false,
  ]);
  expect(texts(game.log('table')).slice(-4)).toEqual([
    'Day 1',
    'Ann accused Bo.',
    'Bo was spared.',
    'Ed was accused.',
  ]);
});

test('hands are raised and lowered by name, and each voter’s story tells the vote', () => {
  const game = gameOf('werewolf spellcaster').night({ spellcaster: 'Di' });
  game.answer('accuse', 'Bo');
  game.choose('tally');
  for (const name of ['Ed', 'Cy', 'Ann', 'Cy']) game.tap(name);
  const { tiles, prompt } = game.tableBoard;
  expect([prompt.tally.hands, tiles[4].handUp, tiles[2].handUp, tiles[3].barred]).toEqual([
    2,
    true,
    false,
    'Di has no vote today.',
  ]);
  game.answer();
  expect(texts(inWords(storyFor(game.game, 'table', 4)))).toEqual(['Ann and Ed voted to eliminate Bo.']);
});

test('a private line says why, only when hidden roles change the result', () => {
  const why = 'Hidden roles change the result. Bo, the Mayor, counts twice.';
  const game = gameOf('werewolf mayor').night();
  game.answer('accuse', 'Cy');
  game.choose('tally');
  game.tap('Bo');
  const whyAt = (hands) => {
    game.countHands(hands);
    return game.prompt.tally.why;
  };
  expect([3, 5, 4].map(whyAt)).toEqual([null, null, why]);
  game.answer();
  expect([game.out, game.secrets, game.tableBoard.prompt.notes]).toEqual([['Cy'], [why], []]);
  expect(texts(game.log('table')).join()).not.toContain('Bo');
});

test('when everyone points, nobody is counted twice, and a recount replaces the count', () => {
  const game = gameOf('werewolf', PLURALITY).night();
  game.answer('point');
  expect(game.prompt.unfinished).toBe('Tap a player to count their votes.');
  count(game, 'Bo', ['Ann', 'Cy']);
  count(game, 'Di', 5);
  game.tap('Ed');
  expect([game.prompt.tally.maxHands, game.tile('Ann').barred]).toEqual([1, 'Ann points at Bo.']);
  game.choose(null);
  count(game, 'Di', 1);
  game.game = resumeGame(game.game);
  expect([game.tile('Di').votes, game.prompt.confirmLabel]).toEqual([1, 'Eliminate Bo']);
  expect(texts(game.pick().log('table')).slice(-4)).toEqual([
    'Day 1',
    'Ann and Cy pointed at Bo.',
    '1 player pointed at Di.',
    'The village voted Bo out.',
  ]);
});

test.each([
  [['Cy'], ['Cy']],
  [['Cy', 'Bo'], []],
])('a runoff in which %j have the most puts out %j', (most, out) => {
  const game = gameOf('werewolf', PLURALITY).night();
  game.answer('point');
  game.answer('most', 'Cy', 'Bo');
  expect([game.prompt.title, game.tile('Di').barred]).toEqual(['Runoff', 'Di is not in the runoff.']);
  game.answer('most', ...most);
  expect([game.out, game.board.day.pointing]).toEqual([out, null]);
});

test('a count that a hidden role could change is withheld from the table', () => {
  const game = gameOf('werewolf mayor', PLURALITY).night();
  game.answer('point');
  count(game, 'Cy', ['Bo']);
  count(game, 'Di', ['Ann']);
  expect([game.prompt.confirmLabel, game.tableBoard.prompt.kind]).toEqual(['Eliminate Cy', 'withheld']);
});

test('a quicker pace is announced at once, and holds from the next phase', () => {
  const game = gameOf('werewolf').night();
  expect(game.refusalOf({ type: 'setPace', doubleUntil: 1.5 })).toBe(
    'Give a number of players from 0 to 68.',
  );
  game.send({ type: 'setPace', doubleUntil: 5 });
  game.send({ type: 'setPace', doubleUntil: 6 });
  expect(game.tableBoard.prompt.say[0]).toMatch(/quicken.* more than 6 /);
  expect(game.board.day.eliminationsLeft).toBe(1);
  expect(game.day().upTo('werewolf').prompt.pick.count).toBe(2);
  expect(game.pick('Bo').upTo('day').board.day.eliminationsLeft).toBe(2);
});

test('the day card offers a draw after two whole rounds with no death', () => {
  const game = gameOf('werewolf').night({ werewolf: 'Bo' });
  expect(game.day().night().offerIds()).not.toContain('draw');
  game.day().night().answer('draw');
  expect(game.board.ending.say).toEqual([
    'After two rounds with no death, the game is a draw.',
    'Nobody wins.',
  ]);
});

test('the table’s log has the deaths that it has heard of, by seat and without their causes', () => {
  const game = gameOf('werewolf huntress hunter').upTo('werewolf').pick('Ed').pick('Cy');
  expect(texts(game.log('table'))).toEqual(['Night 1', 'Dawn 1']);
  expect(texts(game.pick().pick('Di').log('table')).slice(2)).toEqual([
    'Cy and Ed did not live through the night.',
    'Day 1',
    'Di is out of the game.',
  ]);
});

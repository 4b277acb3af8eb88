import { inWords } from '../../../../scripts/inWords';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { recapOf, storyFor, summarize, viewFor } from '../..';

const texts = (lines) => lines.map(({ text, outcome }) => [text, outcome].filter(Boolean).join(' '));

function shortGame() {
  const game = gameOf('werewolf bodyguard').night({ bodyguard: 'Cy', werewolf: 'Cy' });
  game.send({ type: 'note', player: 2, text: 'Lucky' });
  return game.day({ accuse: 'Di', eliminate: 'Ann' });
}

test('the log has every step under its phase, and knows what the table has heard', () => {
  const log = shortGame().log();
  const heard = texts(shortGame().log('table'));
  expect(
    texts(log).map((text, index) => `${log[index].heading ? '#' : heard.includes(text) ? '+' : '-'} ${text}`),
  ).toEqual([
    '# Night 1',
    '- Bo woke at the Bodyguard call.',
    '- Bo, the Bodyguard, guarded Cy.',
    '- Ann woke at the Werewolves call.',
    '- The werewolves attacked Cy.',
    '# Dawn 1',
    '- The werewolves attacked Cy. Bo, the Bodyguard, stood guard. Cy lives.',
    '+ Nobody died.',
    '# Day 1',
    '- Cy: Lucky',
    '+ Di was accused.',
    '+ Di was spared.',
    '+ The village voted Ann out. Ann dies.',
    '- The village wins.',
  ]);
  expect(new Set(log.map(({ index }) => index)).size).toBe(log.length);
  expect([log[0].actionId, gameOf('werewolf').log()]).toMatchObject([
    0,
    [{ actionId: null, phase: 'night' }],
  ]);
});

test('the recap tells results night by night, without notes', () => {
  expect(
    inWords(recapOf(shortGame().game)).map(({ title, phase, lines }) => [title, phase, ...texts(lines)]),
  ).toEqual([
    [
      'Night 1',
      'night',
      'Bo, the Bodyguard, guarded Cy.',
      'The werewolves attacked Cy. Bo, the Bodyguard, stood guard. Cy lives.',
      'Nobody died.',
    ],
    ['Day 1', 'day', 'Di was accused.', 'Di was spared.', 'The village voted Ann out. Ann dies.'],
  ]);
});

test('a player’s story has the lines that name them', () => {
  expect(texts(inWords(storyFor(shortGame().game, 'moderator', 3)))).toEqual([
    'Di was accused.',
    'Di was spared.',
  ]);
  expect(texts(inWords(storyFor(shortGame().game, 'moderator', 2)))).toContain('Cy: Lucky');
  expect(storyFor(shortGame().game, 'table', 2)).toEqual([]);
});

test('a finished game has its ending and its summary', () => {
  const { game, board } = shortGame();
  expect(board).toMatchObject({ phase: 'over', alive: 7, prompt: null, day: null });
  expect(board.ending).toMatchObject({
    winner: 'village',
    say: [
      'Ann is out of the game.',
      'Ann was a Werewolf.',
      'The village wins! There is nothing left to fear at night.',
    ],
    wins: [{ team: 'village', players: [1, 2, 3, 4, 5, 6, 7] }],
  });
  expect(summarize(game)).toMatchObject({
    phase: 'over',
    round: 1,
    winner: 'village',
    endedAt: PLAYED_AT,
  });
  expect(summarize(game).players.slice(0, 2)).toMatchObject([
    { name: 'Ann', roleId: 'werewolf', alive: false, statuses: [] },
    { name: 'Bo', roleId: 'bodyguard', alive: true, statuses: [] },
  ]);
});

test('statuses show through the night and clear at dawn', () => {
  const game = gameOf('werewolf bodyguard seer').upTo('bodyguard').pick('Di').pick('Di');
  const statuses = () => summarize(game.game).players[3].statuses;
  expect(statuses()).toEqual(['targeted', 'protected']);
  expect(game.tile('Di').badges).toMatchObject([
    { kind: 'targeted', team: 'werewolf' },
    { kind: 'protected', team: 'village' },
  ]);
  game.night().answer('accuse', 'Di');
  expect([statuses(), game.tile('Di').badges]).toEqual([['accused'], []]);
});

test('two attacks share one badge, and dawn explains both', () => {
  const game = gameOf('werewolf huntress seer').upTo('werewolf').pick('Di').pick('Di');
  expect(game.tile('Di').badges).toMatchObject([
    { explanation: 'The werewolves attacked Di. Bo, the Huntress, shot Di.' },
  ]);
  expect(game.pick().secrets).toEqual(['The werewolves attacked Di. Di dies.', 'Bo, the Huntress, shot Di.']);
  expect([game.tile('Di').unannounced, game.pick().tile('Di').unannounced]).toEqual([true, false]);
});

test('a silence is public, and takes a vote away', () => {
  const game = gameOf('werewolf spellcaster').upTo('spellcaster').pick('Cy');
  expect([game.tile('Cy').badges.length, game.tableBoard.tiles[2].badges]).toEqual([1, []]);
  expect(game.pick().tableBoard.tiles[2].badges).toMatchObject([{ label: 'Silenced', team: null }]);
  expect(game.board.day).toMatchObject({
    votesNeeded: 4,
    accuser: null,
    pointing: null,
    notices: ['Cy may not speak, accuse or vote today.'],
  });
});

test('a spent power shows on its holder', () => {
  expect(
    gameOf('werewolf witch')
      .night({ witch: { kill: 'Cy' } })
      .tile('Bo').badges,
  ).toMatchObject([{ label: 'Spent', explanation: 'Bo has used the Witch’s potion.' }]);
});

test('a tap leaves the other tiles as the same objects', () => {
  const game = gameOf('werewolf').upTo('werewolf');
  const before = viewFor(game.game, 'moderator');
  expect(viewFor(game.game, 'moderator')).toBe(before);
  game.tap('Cy');
  expect(
    viewFor(game.game, 'moderator')
      .tiles.filter((tile) => !before.tiles.includes(tile))
      .map(({ name }) => name),
  ).toEqual(['Cy']);
});

test('a player’s sheet has the dealt card and gained abilities', () => {
  const game = gameOf('werewolf seer apprentice-seer frankensteins-monster').night({ werewolf: 'Bo' });
  expect(game.tile('Cy')).toMatchObject({
    role: { id: 'seer' },
    dealtRole: { id: 'apprentice-seer' },
  });
  expect(game.tile('Di')).toMatchObject({ dealtRole: null, gainedRoles: [{ id: 'seer' }] });
});

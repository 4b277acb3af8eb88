import { gameOf } from '../../../../test/games';
import { startGame, summarize, viewFor } from '../..';

test('a tile has its player’s photo', () => {
  const { setup } = gameOf('werewolf').game;
  const seats = setup.seats.map((seat, at) => ({ ...seat, photoId: at === 0 ? 'ann.jpg' : null }));
  const [ann, bo] = viewFor(startGame({ ...setup, seats }), 'moderator').tiles;
  expect([ann.photoId, bo.photoId]).toEqual(['ann.jpg', null]);
});

test('a tile with badges stays the same object until a badge changes', () => {
  const game = gameOf('werewolf bodyguard huntress seer').upTo('bodyguard').pick('Ed').pick('Ed');
  const ed = () => viewFor(game.game, 'moderator').tiles[4];
  const before = ed();
  game.tap('Flo');
  expect(ed()).toBe(before);
  game.send({ type: 'rename', player: 1, name: 'Bob' });
  expect(game.tile('Ed').badges[1].explanation).toBe('Bob, the Bodyguard, guards Ed until dawn.');
});

test('a vote that waits for a question puts no target on its tile', () => {
  const game = gameOf('werewolf martyr').night();
  game.answer('eliminate', 'Cy');
  expect([game.prompt.kind, game.tile('Cy').badges]).toEqual(['trigger', []]);
});

test('a death by day is never unannounced', () => {
  const game = gameOf('werewolf').night();
  game.answer('eliminate', 'Cy');
  expect(game.tile('Cy').unannounced).toBe(false);
});

test('the day’s own options are public, and a day power is secret', () => {
  const game = gameOf('werewolf assassin').night();
  expect(game.prompt).toMatchObject({
    pretend: false,
    decoy: false,
    progress: null,
    options: [
      { id: 'accuse', label: 'Accuse', icon: 'hand-pointing-right', needsInput: true },
      { id: 'eliminate', label: 'Eliminate', icon: 'skull', needsInput: true },
      { id: 'end-day', label: 'End day', icon: 'weather-night', needsInput: false },
      { label: 'Bo: deadly look', needsInput: true },
    ],
  });
  expect(game.tableBoard.prompt.options).toEqual(game.prompt.options.slice(0, 3));
});

test('a lone option with no pick is shown as a button', () => {
  expect(gameOf('werewolf troublemaker').upTo('troublemaker').prompt).toMatchObject({
    options: [{ label: 'They nod', needsInput: false, chosen: false }],
    pick: null,
  });
});

test('half a pair shows no answer yet', () => {
  const game = gameOf('werewolf mentalist').upTo('mentalist');
  game.tap('Cy');
  expect(game.prompt.signals).toEqual([]);
  game.tap('Di');
  expect(game.prompt.signals).toMatchObject([{ signal: { yes: true } }]);
  expect(game.secrets).toHaveLength(1);
});

test('a solo winner has their role’s icon, and the lovers have hearts', () => {
  const solo = gameOf('werewolf tanner').night({ werewolf: 'Bo' });
  expect(solo.board.ending.wins).toMatchObject([{ icon: solo.tile('Bo').role.icon, team: 'neutral' }]);

  const lovers = gameOf('werewolf cupid', { players: 5 })
    .night({ cupid: ['Ann', 'Bo'], werewolf: 'Cy' })
    .day({ eliminate: 'Di' })
    .night({ werewolf: 'Ed' });
  expect(lovers.board.ending.wins).toMatchObject([{ icon: 'emblem:lovers', players: [0, 1] }]);
});

test('a mark that protects nobody is no protected status', () => {
  const { game } = gameOf('werewolf spellcaster').night({ spellcaster: 'Cy' });
  expect(summarize(game).players[2].statuses).toEqual([]);
});

import { gameOf } from '../../../../test/games';
import { viewFor } from '../..';

const viewOf = (game, name) => viewFor(game.game, { player: game.idOf(name) });

test('a player knows their card, whom they woke with and what they were shown, and no more', () => {
  const game = gameOf('werewolf wolf-cub seer lycan').night({ seer: 'Di' });
  expect(viewOf(game, 'Bo')).toEqual({
    id: 1,
    identity: { roleId: 'wolf-cub', team: 'werewolf', wolf: true, gained: [] },
    wakings: [{ round: 1, roleId: 'werewolf', call: 'pack', others: [0] }],
    told: [],
  });
  expect(viewOf(game, 'Cy').told).toEqual([
    { round: 1, roleId: 'seer', signal: { kind: 'yesOrNo', topic: 'wolf', about: [3], yes: true } },
  ]);
  expect(viewOf(game, 'Cy')).toEqual(
    viewOf(gameOf('lycan wolf-cub seer werewolf').night({ seer: 'Di' }), 'Cy'),
  );
});

test('an heir knows of their new role only once nightfall has shown it', () => {
  const game = gameOf('werewolf seer apprentice-seer').night({ werewolf: 'Bo' }).day();
  expect(game.prompt.signals).toMatchObject([
    { to: 2, signal: { kind: 'youAre', identity: { roleId: 'seer' } } },
  ]);
  expect([viewOf(game, 'Cy'), viewOf(game.pick(), 'Cy')].map(({ identity }) => identity.roleId)).toEqual([
    'apprentice-seer',
    'seer',
  ]);
});

test('a change at a call is known at once', () => {
  const game = gameOf('werewolf robber seer').upTo('robber').pick('Cy');
  expect(['Bo', 'Cy'].map((name) => viewOf(game, name).identity.roleId)).toEqual(['seer', 'robber']);
});

test('a roll call gives a player their card', () => {
  const game = gameOf('werewolf', { mode: 'rollCall' }).upTo('rollCall');
  expect([viewOf(game, 'Di').identity, viewOf(game.pick('Di'), 'Di').identity.roleId]).toEqual([
    null,
    'werewolf',
  ]);
});

test('a player’s log adds their own calls to the table’s', () => {
  const game = gameOf('werewolf seer').night();
  const heard = game.log('table').map(({ text }) => text);
  expect(game.log({ player: 1 }).filter(({ text }) => !heard.includes(text))).toMatchObject([
    { text: 'Bo woke at the Seer call.' },
  ]);
});

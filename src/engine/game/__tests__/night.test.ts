import { gameOf } from '../../../../test/games';

function callsOf(game) {
  const titles = [];
  for (game.upTo('nightfall').pick(); game.prompt.kind === 'call'; game.pick())
    titles.push(game.prompt.title);
  return titles;
}

test('the opening names the roles, explains them when asked, and can be skipped', () => {
  const game = gameOf('werewolf seer drunk', { spareRoleId: 'hunter' }).pick();
  expect(game.prompt.say).toEqual([
    'On the village’s side, we have 5 Villagers, the Seer, the Drunk and the Hunter.',
    'Against the village, we have a Werewolf.',
    'One of these cards is set aside for now.',
  ]);
  game.answer('explain');
  expect(game.prompt).toMatchObject({ kind: 'opening', title: 'What each does', options: [] });
  expect(game.prompt.say[2]).toMatch(/^The Seer wakes each night/);
  expect(game.pick().prompt.kind).toBe('nightfall');

  const skipped = gameOf('werewolf');
  skipped.answer('skip');
  expect(skipped.prompt.kind).toBe('nightfall');
});

test.each([
  [{}, ['Werewolves', 'Seer']],
  [{ callDeadRoles: false }, ['Werewolves']],
  [{ callDeadRoles: false, reveal: 'team' }, ['Werewolves', 'Seer']],
])('under %j, the calls after the Seer’s death are %j', (rules, calls) => {
  expect(callsOf(gameOf('werewolf seer', { rules }).night({ werewolf: 'Bo' }).day())).toEqual(calls);
});

test('skipping dead roles never drops a call that the table can’t rule out', () => {
  const game = gameOf('werewolf drunk blind-mary seer cursed vampire', {
    players: 10,
    spareRoleId: 'witch',
    rules: { callDeadRoles: false },
  });
  game.night({ werewolf: 'Cy' }).day({ eliminate: 'Ann' });
  game.send({ type: 'eliminate', player: 3, quietly: true });
  expect(callsOf(game)).toEqual(['Cursed', 'Werewolves', 'Vampires', 'Blind Mary', 'Witch', 'Seer']);
});

test('two heirs wake at one call, and the table hears it once', () => {
  const game = gameOf('werewolf seer apprentice-seer doppelganger')
    .night({ doppelganger: 'Bo', werewolf: 'Bo' })
    .day();
  expect(game.secrets).toEqual([
    'Tap Cy’s shoulder, and show that they are now the Seer.',
    'Tap Di’s shoulder, and show that they are now the Seer.',
  ]);
  expect(game.upTo('seer').prompt).toMatchObject({ say: { length: 2 }, sayAfter: null });
  expect(game.secrets[0]).toMatch('Cy and Di wake. It is Cy’s turn.');
  expect(game.pick('Ann').prompt).toMatchObject({ say: [], sayAfter: 'Seer, close your eyes.' });
  expect(game.secrets[0]).toMatch('It is Di’s turn.');
});

test.each([
  ['role', ['Bo was the Seer.', 'Cy was the Spoiler.']],
  ['team', ['Bo sided with the village.', 'Cy played alone.']],
  ['none', []],
])('with reveal: %s, dawn reads the dead in seat order', (reveal, shown) => {
  const game = gameOf('werewolf seer spoiler huntress', { rules: { reveal } })
    .upTo('werewolf')
    .pick('Cy')
    .pick('Bo')
    .upTo('dawn');
  expect(game.prompt.say).toEqual([
    'The sun rises. Everyone, open your eyes.',
    'Bo and Cy did not live through the night.',
    ...shown,
  ]);
});

test('a dead Reanimator’s line is still read while roles stay hidden', () => {
  const game = gameOf('werewolf reanimator', { rules: { reveal: 'none' } }).night({ werewolf: 'Bo' });
  game.answer('eliminate', 'Cy');
  expect(game.prompt).toMatchObject({
    say: ['Cy is at death’s door. Show no card yet.'],
    options: [],
    confirmLabel: 'Next',
  });
  expect(game.secrets).toEqual(['The Reanimator can’t help here. Move on.']);
});

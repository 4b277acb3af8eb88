import { gameOf } from '../../../../test/games';

const said = (game) => game.prompt.say.join(' ');

test.each([
  [{ voting: 'plurality' }, 'everyone points at once'],
  [{ doubleUntil: 6 }, 'While more than 6 of you'],
  [{ firstNightKill: false }, 'Nobody is attacked on the first night'],
  [{ reveal: 'team' }, 'only your team'],
  [{ reveal: 'none' }, 'your role stays secret'],
  [{ witchUses: 'one-each' }, 'both save once and poison once'],
  [{ witchSeesVictim: false }, 'not shown who was attacked'],
  [{ guardSelf: true }, 'may pick themselves'],
  [{ tannerEndsGame: false }, 'the rest of you play on'],
  [{ doubleUntil: 8 }, null],
])('the opening tells of the house rule %j', (rules, words) => {
  const opening = (game) => [...game.prompt.say, ...game.pick().prompt.say];
  const [usual, changed] = [{}, { rules }].map((setup) =>
    opening(gameOf('werewolf witch bodyguard tanner', setup)),
  );
  expect(changed.filter((line) => !usual.includes(line))).toEqual(
    words ? [expect.stringContaining(words)] : [],
  );
});

test('the opening leaves out a rule for a role that is not in play, and the look at a card that nobody holds', () => {
  const game = gameOf('werewolf hunter seer', { mode: 'noCards', rules: { guardSelf: true } });
  expect(game.prompt.say.at(-1)).toBe('Remember your card, and keep it to yourself.');
  expect(game.pick().prompt.say).toEqual([
    'On the village’s side, we have 5 Villagers, the Seer and the Hunter.',
    'Against the village, we have a Werewolf.',
  ]);
});

test('a quick pace is taught to the pack alone, once, and each of its days says so', () => {
  const game = gameOf('werewolf seer', { rules: { doubleUntil: 7 } });
  const beckoned = () => ['werewolf', 'seer'].map((id) => said(game.upTo(id)).includes('beckon'));
  expect(beckoned()).toEqual([true, false]);
  expect(said(game.night())).toMatch(/^Talk it over, but stay silent.* Today has an extra vote\.$/);
  game.day({ eliminate: 'Cy' });
  expect(beckoned()).toEqual([false, false]);
  expect(said(game.night())).toBe('Talk it over. Who do you suspect today?');
});

test.each([
  ['spellcaster', 'Cy', /Cy may not speak/, 'Silenced', true],
  ['old-woman', 'Cy', /Cy is away today/, 'Away', true],
  ['zombie', 'Cy', /Cy has no vote/, 'No vote', true],
  ['vampire', 'Cy', /Cy was bitten, and dies today/, 'Bitten', false],
])('dawn tells of the %s’s mark', (roleId, name, words, label, isPublic) => {
  const game = gameOf(`werewolf ${roleId}`).upTo(roleId).pick(name).upTo('dawn');
  expect([words.test(said(game)), words.test(game.secrets.join())]).toEqual([isPublic, !isPublic]);
  expect(game.pick().tile(name).badges).toMatchObject([{ label, team: isPublic ? null : 'vampire' }]);
  expect(game.tableBoard.tiles[2].badges).toHaveLength(Number(isPublic));
  expect(game.secrets).toEqual(isPublic ? [] : [expect.stringMatching(/^A bite is waiting/)]);
  expect(game.tableBoard.prompt.covered).toBe(!isPublic);
  expect(said(game.day().upTo('dawn'))).not.toMatch(words);
});

test.each([
  ['cult-leader', 'In the cult', false],
  ['count-dracula', 'Bride', false],
  ['doppelganger', 'Chosen', false],
  ['dire-wolf', 'Companion', false],
  ['pet-wolf', 'Tethered', false],
  ['priest', 'Shielded', true],
  ['mama-wolf', 'Framed', true],
])('the %s’s badge is %s, and outlasts a wrong card: %s', (roleId, label, stays) => {
  const game = gameOf(`werewolf ${roleId}`).night({ [roleId]: 'Cy' });
  const { icon, team } = game.tile('Bo').role;
  expect(game.tile('Cy').badges).toMatchObject([
    { label, icon, team, explanation: expect.stringContaining('Cy') },
  ]);
  game.send({ type: 'changeRole', player: 1, roleId: 'villager' });
  expect([game.tile('Bo').badges.length, game.tile('Cy').badges.length]).toEqual([0, Number(stays)]);
  game.send({ type: 'changeRole', player: 3, roleId });
  expect(game.tile('Cy').badges).toMatchObject([{ label }]);
});

test('commands that change nothing record nothing, and those out of range are refused', () => {
  const game = gameOf('werewolf').night();
  const { length } = game.game.events;
  game.send({ type: 'setPace', doubleUntil: null });
  game.send({ type: 'changeChairs', player: 1, other: 1 });
  expect(game.game.events).toHaveLength(length);
  const refused = [-1, 0, 1.5, 68, 69].filter((doubleUntil) =>
    game.refusalOf({ type: 'setPace', doubleUntil }),
  );
  expect(refused).toEqual([-1, 1.5, 69]);
});

// What a correction leaves behind: the cards that the table knows of, the day's votes, and who is told what.
import { gameOf } from '../../../../test/games';

const swap = (player, other) => ({ type: 'swapRoles', player, other });
const revive = (player) => ({ type: 'revive', player });
const changeRole = (player, roleId) => ({ type: 'changeRole', player, roleId });
const inPlay = (game) =>
  game.tableBoard.rolesInPlay.map(({ role, count }) => `${count} ${role.id}`).join(', ');
const texts = (lines) => lines.map(({ text }) => text);
const taps = (game) => game.secrets.filter((note) => note.startsWith('Tap'));

test.each([
  ['before the first call', (game) => game.upTo('werewolf'), '1 hunter, 1 seer, 5 villager, 1 werewolf'],
  ['after it', (game) => game.upTo('seer'), '1 seer, 6 villager, 1 werewolf'],
  ['by day', (game) => game.night(), '1 seer, 6 villager, 1 werewolf'],
  ['at the second nightfall', (game) => game.night().day(), '1 seer, 6 villager, 1 werewolf'],
  ['in the grave', (game) => game.night({ werewolf: 'Cy' }), '1 seer, 5 villager, 1 werewolf'],
])('the cards that the table knows of, when a Villager turns out a Hunter %s', (_, play, listed) => {
  const game = play(gameOf('werewolf seer'));
  game.send({ ...changeRole(2, 'hunter'), quietly: true });
  expect(inPlay(game)).toBe(listed);
  game.send(swap(0, 3));
  expect(inPlay(game)).toBe(listed);
});

test('a wrong card is still called only if the table has heard its call', () => {
  const isCalled = (game) => {
    game.send(changeRole(1, 'villager'));
    return game.upTo('werewolf').pick().prompt.title === 'Seer';
  };
  expect([gameOf('werewolf seer'), gameOf('werewolf seer').night()].map(isCalled)).toEqual([false, true]);
});

test.each([
  ['apprentice-seer', { werewolf: 'Cy' }, 'the Seer'],
  ['frankensteins-monster', { werewolf: 'Cy' }, 'able to act as the Seer'],
  ['sasquatch', {}, 'a wolf'],
  ['flipper', { flipper: 'werewolf' }, 'on the side of the werewolves'],
])('the true holder of a changed %s is tapped at the next nightfall alone', (roleId, night, now) => {
  const game = gameOf(`werewolf ${roleId} seer`).night(night).day().night();
  game.send(swap(1, 3));
  expect(taps(game.day())).toEqual([`Tap Di’s shoulder, and show that they are now ${now}.`]);
  expect(taps(game.night().day())).toEqual([]);
});

test('a revival gives back the vote that killed, and reopens only a trial that the death cut short', () => {
  const [voted, removed] = [gameOf('werewolf').night(), gameOf('werewolf').night()];
  for (const game of [voted, removed]) game.answer('accuse', 'Bo');
  voted.answer('eliminate');
  removed.send({ type: 'eliminate', player: 1, quietly: false });
  expect([voted, removed].map((game) => game.forecast(revive(1)).voteGivenBack)).toEqual([true, false]);
  for (const game of [voted, removed]) game.send(revive(1));
  expect([voted.prompt.kind, removed.prompt.kind]).toEqual(['day', 'defense']);
  expect(voted.board.day).toMatchObject({ eliminations: 0, eliminationsLeft: 1, accusations: [1] });
});

test('a forecast tells of an attack while it waits, and otherwise of how it ended', () => {
  const leave = { type: 'eliminate', player: 3, quietly: false };
  const outcomeWith = (roleId) =>
    gameOf(`werewolf cupid ${roleId}`)
      .night({ cupid: ['Di', 'Ed'] })
      .forecast(leave)
      .lines.slice(1);
  const text = 'Ed could not live without Di.';
  expect(outcomeWith('villager')).toMatchObject([{ text, outcome: 'Ed dies.' }]);
  expect(outcomeWith('reanimator')).toMatchObject([
    { text, outcome: null },
    { text: 'Cy, the Reanimator, gets a choice.' },
  ]);
});

test('a spent power, a waiting attack and a banked win go to the card’s true holder', () => {
  const game = gameOf('werewolf huntress seer').upTo('huntress').pick('Hal');
  game.send(swap(1, 3));
  expect([game.tile('Bo').badges, game.tile('Di').badges]).toMatchObject([[], [{ label: 'Spent' }]]);
  expect(game.upTo('dawn').secrets).toContain('Di, the Huntress, shot Hal. Hal dies.');

  const won = gameOf('werewolf hoodlum').night({ hoodlum: 'Cy', werewolf: 'Cy' });
  won.send(swap(1, 3));
  won.send({ type: 'endEarly' });
  expect(won.board.ending.wins).toMatchObject([
    { players: [3], reason: 'Di outlasted every marked player.' },
  ]);
});

test.each([
  ['by day', (game) => game, 2],
  ['before the hunt', (game) => game.upTo('werewolf'), 2],
  ['after the hunt', (game) => game.upTo('seer'), 3],
  ['at dawn', (game) => game.upTo('dawn'), 3],
  ['a day late', (game) => game.upTo('dawn').pick(), 3],
])('a dead Wolf Cub who is found out %s is avenged at the next hunt, once', (_, play, round) => {
  const game = gameOf('werewolf werewolf seer').night();
  game.answer('eliminate', 'Bo');
  play(game).send(changeRole(1, 'wolf-cub'));
  expect([game.upTo('werewolf').board.round, game.prompt.pick.count]).toEqual([round, 2]);
  expect(game.pick().upTo('werewolf').prompt.pick.count).toBe(1);
});

test.each([
  ['role', 'seer', ['I had the wrong card for Bo.', 'Bo was the Seer.']],
  ['team', 'seer', []],
  ['team', 'minion', ['I had the wrong card for Bo.', 'Bo sided with the werewolves.']],
  ['none', 'minion', []],
])('with reveal: %s, a dead Villager who was the %s is put right aloud as %j', (reveal, roleId, words) => {
  const game = gameOf('werewolf', { rules: { reveal } }).night({ werewolf: 'Bo' });
  for (const id of ['lycan', roleId]) game.send(changeRole(1, id));
  expect(game.prompt.say.slice(0, -1)).toEqual(words);
});

test('a pick that kills only wolves is made afresh against a card that is corrected before dawn', () => {
  const game = gameOf('werewolf revealer').upTo('revealer').pick('Cy').upTo('dawn');
  const { withdrawn, revived } = game.forecast(changeRole(2, 'werewolf'));
  expect([texts(withdrawn), revived]).toEqual([['Bo, the Revealer, was wrong about Cy.'], [1]]);
  expect(game.forecast({ ...changeRole(2, 'werewolf'), quietly: true }).revived).toEqual([]);
  expect(game.forecast(changeRole(2, 'seer')).withdrawn).toEqual([]);
  expect(game.pick().forecast(changeRole(2, 'werewolf'))).toMatchObject({ withdrawn: [], lines: [] });
});

test('a draw stays a draw after a correction', () => {
  const game = gameOf('werewolf seer').night().day().night().day().night();
  game.answer('draw');
  const { reason } = game.board.ending;
  game.send(changeRole(0, 'villager'));
  expect(game.board.ending).toMatchObject({ winner: 'nobody', reason, say: [reason, 'Nobody wins.'] });
});

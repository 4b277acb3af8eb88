import { gameOf } from '../../../../test/games';
import { play, summarize } from '../..';

const told = (game) => game.log().map(({ text }) => text);

test('each heading of the log has the icon of its phase, and dusk has no heading', () => {
  const headings = gameOf('werewolf')
    .night()
    .day()
    .log()
    .filter(({ heading }) => heading);
  expect(headings.map(({ text, icon }) => [text, icon])).toEqual([
    ['Night 1', 'emblem:moon'],
    ['Dawn 1', 'emblem:sunrise'],
    ['Day 1', 'emblem:sun'],
    ['Night 2', 'emblem:moon'],
  ]);
});

test('a line of the log has its role’s color, or none', () => {
  const log = gameOf('werewolf').night({ werewolf: 'Bo' }).day({ accuse: 'Cy' }).log();
  const teamOf = (words) => log.find(({ text }) => text === words).team;
  expect([teamOf('The werewolves attacked Bo.'), teamOf('Cy was accused.')]).toEqual(['werewolf', null]);
});

test('the log has a pretend call, a clock that ran out and the count of a vote', () => {
  const game = gameOf('werewolf seer')
    .night({ werewolf: 'Bo' })
    .day({ clock: true, vote: { on: 'Cy', hands: ['Ann', 'Di'] } });
  expect(told(game)).not.toContain('Nobody died.');
  expect(told(game.night())).toEqual(
    expect.arrayContaining([
      'The day clock ran out.',
      'The vote on Cy was 2 to 5. Ann and Di voted to eliminate Cy.',
      'Nobody woke at the Seer call.',
    ]),
  );
});

test('the log of a roll call names no Villager', () => {
  const game = gameOf('werewolf', { mode: 'rollCall' }).upTo('rollCall').pick('Di');
  expect(told(game)).toEqual(['Night 1', 'Di is a Werewolf.']);
});

test('a forecast gives the ending apart from its lines', () => {
  const game = gameOf('werewolf').night();
  expect(game.forecast({ type: 'eliminate', player: 0, quietly: false })).toMatchObject({
    lines: [{ text: 'The moderator eliminated Ann.' }],
    ending: 'The village wins',
  });
});

test('a forecast by day does not end the day', () => {
  const game = gameOf('werewolf sasquatch', { players: 5 }).night();
  expect(game.forecast({ type: 'sendHome', player: 4, quietly: true }).ending).toBeNull();
});

test('a game ends at the time of its last command', () => {
  const later = '2027-01-01T21:30:00.000Z';
  const { game } = play(gameOf('werewolf').night().game, { type: 'endEarly' }, later);
  expect(summarize(game).endedAt).toBe(later);
});

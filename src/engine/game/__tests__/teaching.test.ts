import { botAnswer } from '../../../../scripts/playtest/bot';
import { gameOf } from '../../../../test/games';
import { isInPrintouts } from '../../../../test/printouts/printout';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../catalog';
import { seededRandom } from '../../random';
import { lessonOn } from '../narration/lessons';

const said = (game) => game.prompt.say.join(' ');

test.each([
  ['werewolf', /a werewolf\. Each night the wolves/],
  ['vampire', /a vampire\. Each night the vampires/],
  ['red-wolf vampire', /a werewolf, or a vampire\./],
])('the welcome sets the scene and the goal in four sentences: %s', (deck, threat) => {
  expect(said(gameOf(deck))).toMatch(threat);
  expect(said(gameOf(deck)).match(/\./g)).toHaveLength(4);
});

test('each role has a lesson, and a new one is explained by its description', () => {
  const known = ROLES.filter(({ id }) => isInPrintouts(id));
  expect(known.map((role) => lessonOn(role).key)).toEqual(known.map(({ id }) => `lesson.role.${id}`));
  expect(lessonOn({ ...BUNDLED_ROLES.get('seer'), id: 'lamplighter' }).key).toBe('lesson.described');
});

test('a custom role is explained in speech', () => {
  const owl = buildCustomRole('owl', {
    ...BLANK_ROLE_FORM,
    name: 'Owl',
    team: 'werewolf',
    hunts: false,
    power: 'protect',
  });
  const game = gameOf('werewolf owl', { customRoles: [owl] }).pick();
  game.answer('explain');
  expect(game.prompt.say.at(-1)).toBe(
    'The Owl is no wolf, but wins with the wolves. Each night, this player keeps someone safe.',
  );
});

test('signs are taught at the first call alone, to the dead as to the living', () => {
  const [alive, dead] = [gameOf('werewolf seer'), gameOf('werewolf seer')];
  dead.send({ type: 'eliminate', player: 1, quietly: false });
  expect(said(alive.upTo('seer'))).toMatch('Thumbs up from me means a wolf');
  expect(said(dead.upTo('seer'))).toBe(said(alive));
  expect(said(alive.night().day().upTo('seer'))).not.toMatch('Thumbs');
});

test('after a night without killing, an attacker is taught on the second', () => {
  const game = gameOf('werewolf huntress', { rules: { firstNightKill: false } });
  expect(said(game.upTo('huntress'))).not.toMatch('shake your head');
  expect(said(game.night().day().upTo('huntress'))).toMatch('shake your head');
});

test('a pack that only meets is shown its Minion, and learns of extra victims when it first hunts', () => {
  const game = gameOf('werewolf wolf-cub minion', { rules: { firstNightKill: false } });
  const signs = () => said(game.upTo('werewolf')).match(/helper|beckon/g);
  expect(signs()).toEqual(['helper']);
  game.night().day();
  expect(signs()).toEqual(['beckon']);
});

test('a role that comes in by a correction is taught once', () => {
  const game = gameOf('werewolf').night();
  game.send({ type: 'changeRole', player: 1, roleId: 'seer' });
  expect(said(game.day().upTo('seer'))).toMatch('Thumbs');
  expect(said(game.night().day().upTo('seer'))).not.toMatch('Thumbs');
});

test('no role is given a thumb, or may pass, or is beckoned, without having been told the sign', () => {
  const untaught = ROLES.filter(({ id }) => isInPrintouts(id)).flatMap(({ id }) => {
    const game = gameOf(`${id} werewolf werewolf seer werewolf`, { players: 12 });
    const [random, heard, missing] = [seededRandom(1), {}, []];
    while (game.board.prompt && game.board.round < 4) {
      const { kind, title, gestures } = game.prompt;
      heard[title] += said(game);
      const shown = [...game.secrets, ...gestures.map(({ gesture }) => gesture)].join();
      const signs = [
        [/Thumbs/, /Thumbs/],
        [/may pass|if any/, /shake your head/],
        [/beckon/, /beckon/],
        [/Shake your head/, /shake my head|any victim/],
      ];
      if (kind === 'call')
        missing.push(
          ...signs
            .filter(([given, told]) => given.test(shown) && !told.test(heard[title]))
            .map(([given]) => `${id}: ${title} ${given}`),
        );
      game.send(botAnswer(game.game, random));
    }
    return missing;
  });
  expect(untaught).toEqual([]);
});

test('at a table of 68, a number of picks takes no fingers', () => {
  const game = gameOf(`cult-leader ${'werewolf '.repeat(14)}seer`, { players: 68 }).upTo('cult-leader');
  expect(game.secrets[0]).toMatch(/Up to 13 tonight: beckon for each further pick\.$/);
});

test('Nostradamus is offered only the sides that the deck has', () => {
  expect(gameOf('werewolf nostradamus').upTo('nostradamus').offerIds()).toEqual(['village', 'werewolf']);
});

test('a vote is owed for the Innocent until a wolf is out', () => {
  const game = gameOf('werewolf innocent werewolf').night({ werewolf: 'Bo' });
  game.answer('eliminate', 'Di');
  expect(game.tableBoard.day.voteOwed).toBe(true);
  game.answer('eliminate', 'Ann');
  expect(game.tableBoard.day.voteOwed).toBe(false);
});

test.each([
  ['nightfall', false],
  ['call', true],
  ['dawn', true],
  ['day', false],
])('a game that is ended at %s tells the table to open its eyes: %s', (step, asleep) => {
  const game = gameOf('werewolf').upTo(step);
  game.send({ type: 'endEarly' });
  const { say, story } = game.board.ending;
  expect([say, story].map((lines) => lines[0] === 'Everyone, open your eyes.')).toEqual([asleep, asleep]);
});

import { gameOf } from '../../../../test/games';
import { houseRulesFor } from '../..';
import { BUNDLED_ROLES } from '../../../data/catalog';

function withOwl(custom, changes = {}) {
  const rules = { wakes: 'every-night', words: 'Hoot at someone.', ...custom };
  const owl = {
    ...BUNDLED_ROLES.get('seer'),
    id: 'owl',
    name: 'Owl',
    nightOrder: 240,
    custom: rules,
    ...changes,
  };
  return gameOf('werewolf owl seer', { customRoles: [owl] });
}

test('a custom killer is called with its own words', () => {
  const game = withOwl({ power: 'kill' }).upTo('owl');
  expect(game.prompt.say).toEqual(['Owl, open your eyes.', 'Hoot at someone.', 'To pass, shake your head.']);
  expect(game.pick('Di').upTo('dawn').secrets).toEqual(['Bo, the Owl, attacked Di. Di dies.']);
  expect(houseRulesFor([game.tile('Bo').role])).not.toContain('guardSelf');
});

test('a custom protector guards, but not twice running', () => {
  const game = withOwl({ power: 'protect' })
    .upTo('owl')
    .pick('Di')
    .night({ werewolf: 'Di' })
    .day()
    .upTo('owl');
  expect([game.out, game.tile('Di').barred]).toEqual([[], 'Di was picked last night.']);
  expect(houseRulesFor([game.tile('Bo').role])).toContain('guardSelf');
});

test('a custom inspector finds a wolf', () => {
  const game = withOwl({ power: 'inspect' }).upTo('owl');
  game.tap('Ann');
  expect(game.prompt.signals).toMatchObject([{ signal: { yes: true } }]);
});

test('a first-night mark lasts, and its call does not come again', () => {
  const game = withOwl({ power: 'mark', wakes: 'first-night' })
    .upTo('owl')
    .pick('Di')
    .night()
    .day()
    .upTo('call');
  expect([game.prompt.title, game.tile('Di').badges]).toMatchObject([
    'Werewolves',
    [{ label: 'Marked', explanation: 'Di was marked by the Owl.' }],
  ]);
});

test('a custom avenger sleeps, and strikes on dying', () => {
  const game = withOwl({ power: 'revenge', wakes: 'never' }).upTo('call');
  expect([game.prompt.title, game.tile('Bo').awake]).toEqual(['Werewolves', false]);
  expect(game.pick('Bo').upTo('trigger').pick('Di').out).toEqual(['Bo', 'Di']);
});

test('a role with no power only wakes', () => {
  const game = withOwl({ power: 'none', words: '' }).upTo('owl');
  expect([game.prompt.say, game.prompt.pick, game.secrets]).toEqual([
    ['Owl, open your eyes.', 'Let me see who you are.'],
    null,
    ['Bo wakes. There is nothing to record.'],
  ]);
  expect(game.night().day({ eliminate: 'Ann' }).board.ending.wins).toHaveLength(1);
});

test('a custom role plays for its team', () => {
  const none = { power: 'none', wakes: 'never' };
  expect(withOwl(none, { team: 'werewolf', wolf: true }).upTo('werewolf').tile('Bo').awake).toBe(true);

  const vampire = withOwl(none, { team: 'vampire' }).upTo('seer');
  vampire.tap('Bo');
  expect(vampire.prompt.signals).toMatchObject([{ signal: { yes: true } }]);
  expect(vampire.night().day({ eliminate: 'Ann' }).board.phase).toBe('night');

  const { ending } = withOwl(none, { team: 'neutral' }).night().day({ eliminate: 'Ann' }).board;
  expect(ending.wins.map(({ title }) => title)).toEqual(['The village wins', 'The Owl wins']);
});

test('a custom avenger is told aloud what it may do', () => {
  const game = withOwl({ power: 'revenge', wakes: 'never' }).upTo('werewolf').pick('Bo').upTo('trigger');
  game.tap('Di');
  expect([game.prompt.say, game.secrets]).toEqual([
    ['Silence, please. Bo, you may take one player with you. Point to them now.'],
    ['Bo, the Owl, chooses now. Tap the player they point to.', 'Bo, the Owl, took revenge on Di.'],
  ]);
  game.tap('Di');
  expect(game.prompt.confirmLabel).toBe('No choice');
});

test('a plain custom villager seems no wolf, and dies without a last act', () => {
  const game = withOwl({ power: 'none', wakes: 'never' }).upTo('werewolf').pick('Bo');
  game.tap('Bo');
  expect(game.prompt.signals).toMatchObject([{ signal: { yes: false } }]);
  expect(game.upTo('dawn').pick().prompt.kind).toBe('day');
});

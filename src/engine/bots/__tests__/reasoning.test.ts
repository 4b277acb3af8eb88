import { BUNDLED_ROLES } from '../../../data/catalog';
import { cards } from '../../deck/__tests__/helpers';
import { claimPower, mayTake, newBot, ratingFor, rememberChoice, speakUp } from '../bot';
import { canJudge, choicesOf, feedsOnAccusations, hasPower, isBurden, isFoe, threatOf } from '../cards';
import { beliefsOf, CERTAIN, cluesIn, TRUSTED } from '../clues';

const role = (id) => BUNDLED_ROLES.get(id);
const holds = (player, id) => ({ kind: 'card', players: [player], role: role(id) });
const exactly = (wolves, ...players) => ({ kind: 'group', players, wolves, exact: true });
const atLeast = (wolves, ...players) => ({ kind: 'group', players, wolves, exact: false });
const pair = (sameSide, ...players) => ({ kind: 'pair', players, sameSide });
const near = (numbers) => numbers.map((number) => expect.closeTo(number, 6));

/** Two wolves among six. */
const tableWith = (changes = {}) => ({
  roles: BUNDLED_ROLES,
  deck: cards('werewolf wolf-cub seer villager*3').map(role),
  hunters: 2,
  living: [0, 1, 2, 3, 4, 5],
  said: [],
  graves: [],
  ...changes,
});

/** It is player 0. */
function botWith(roleId, secrets = [], gained = []) {
  const { team, wolf } = role(roleId);
  return { ...newBot({ id: 0, identity: { roleId, team, wolf, gained }, wakings: [], told: [] }), secrets };
}

describe('reading a card', () => {
  test.each([
    ['is a foe', isFoe, 'werewolf vampire chupacabra', 'huntress tanner reviler'],
    ['spoils the village’s win', isBurden, 'infected', 'spoiler diseased villager'],
    ['can be claimed', hasPower, 'apprentice-seer grave-robber mason', 'villager lycan infected'],
    ['needs accusations', feedsOnAccusations, 'vampire nosferatu', 'werewolf bodyguard villager'],
    ['can be judged', canJudge, 'exposer empath reviler hoodlum', 'wolverine evil-empath furry bogeyman'],
  ])('whether it %s', (_, fits, yes, no) => {
    expect(cards(`${yes} ${no}`).filter((id) => fits(role(id)))).toEqual(cards(yes));
  });

  test('its choices, by night, on dying and by day', () => {
    const ids = cards('seer hunter mason lycan').map((id) => choicesOf(role(id)).map((choice) => choice.id));
    expect(ids).toEqual([['check'], ['kill'], ['mention'], []]);
  });

  test('the wolves most want a nightly checker dead, and least a card that strikes back', () => {
    const ids = cards('seer witch soothsayer lycan outcast hunter mad-bomber diseased');
    expect(ids.map((id) => threatOf(role(id)))).toEqual([12, 4, 3, 1, 1, -3, -3, -3]);
  });
});

describe('a signal', () => {
  const answer = (topic, yes, ...about) => ({ kind: 'yesOrNo', topic, yes, about });
  const pointing = (topic, ...players) => ({ kind: 'players', topic, players });

  test.each([
    ['seer', answer('wolf', true, 1, 3), [atLeast(1, 1, 3)]],
    ['seer', answer('wolf', false, 1), [exactly(0, 1)]],
    ['mentalist', answer('sameTeam', true, 1, 3), [pair(true, 1, 3)]],
    ['aura-seer', answer('special', true, 1), [exactly(1 / 2, 1)]],
    ['aura-seer', answer('special', false, 1), [exactly(1 / 4, 1)]],
    ['insomniac', answer('neighborWoke', true), [atLeast(0.4, 3, 1)]],
    ['insomniac', answer('neighborWoke', false), [exactly(0, 3, 1)]],
    ['sorceress', answer('seer', true, 4), [holds(4, 'seer')]],
    ['sorceress', answer('seer', false, 4), []],
    ['cursed', answer('turned', true, 2), []],
    ['oracle', { kind: 'role', about: 1, roleId: 'witch' }, [holds(1, 'witch')]],
    ['drunk', { kind: 'role', about: 2, roleId: 'witch' }, []],
    ['savant', { kind: 'everyRole', cards: [{ player: 4, roleId: 'seer' }] }, [holds(4, 'seer')]],
    [
      'the-count',
      { kind: 'numbers', left: 2, right: 0, lastOnLeft: 5 },
      [exactly(2, 3, 4, 5), exactly(0, 0, 1)],
    ],
    ['minion', pointing('wolves', 0, 1), [exactly(2, 0, 1)]],
    ['devotee', pointing('oneWolf', 1), [exactly(1, 1)]],
    ['elusive-seer', pointing('villagers', 4), [exactly(0, 4)]],
    ['witch', pointing('attacked', 4), [exactly(0, 4)]],
    ['leprechaun', pointing('packVictims', 4), [exactly(0, 4)]],
    ['spy', pointing('checked', 4), []],
    ['beholder', pointing('seer', 4), [holds(4, 'seer')]],
    ['den-mother', { kind: 'noAnswer' }, []],
  ])('to the %s as player 2: %j', (roleId, signal, clues) => {
    expect(cluesIn(tableWith(), 2, { signal, roleId })).toEqual(clues);
  });

  test('about the Seer’s neighbors means something only while a known Seer lives', () => {
    const sensed = (yes, table) =>
      cluesIn(tableWith(table), 2, { signal: answer('wolfBesideSeer', yes), roleId: 'empath' });
    const said = [holds(4, 'seer'), holds(1, 'witch'), exactly(0, 0)];
    expect(sensed(true, { said })).toEqual([atLeast(1, 5, 3)]);
    expect(sensed(false, { said })).toEqual([exactly(0, 5, 3)]);
    expect(sensed(true, { said, living: [0, 1, 2, 3] })).toEqual([]);
    expect(sensed(true, {})).toEqual([]);
  });
});

test.each([
  ['nothing', [], Array(6).fill(1 / 3)],
  ['a wolf and a Seer', [holds(0, 'werewolf'), holds(1, 'seer')], [1, TRUSTED, 0.25, 0.25, 0.25, 0.25]],
  ['a Tanner and an Infected', [holds(0, 'tanner'), holds(1, 'infected')], [0, 2, 0.5, 0.5, 0.5, 0.5]],
  ['a cleared Seer', [holds(0, 'seer'), exactly(0, 0, 1)], [TRUSTED, 0, 0.5, 0.5, 0.5, 0.5]],
  ['both wolves', [exactly(2, 0, 1)], [1, 1, 0, 0, 0, 0]],
  ['all but two cleared', [exactly(0, 0, 1, 2, 3)], [0, 0, 0, 0, CERTAIN, CERTAIN]],
  ['one wolf in two', [exactly(1, 0, 1)], [0.5, 0.5, ...Array(4).fill(1 / 3)]],
  ['one wolf or more in two', [atLeast(1, 0, 1)], [2 / 3, 2 / 3, ...Array(4).fill(1 / 3)]],
  ['one wolf in three, found', [exactly(1, 0, 1, 2), exactly(1, 0)], [1, 0, 0, 0.2, 0.2, 0.2]],
  ['one wolf in two, one cleared', [exactly(1, 0, 1), exactly(0, 0)], [0, CERTAIN, 0.4, 0.4, 0.4, 0.4]],
  ['two pairs of strangers', [pair(true, 0, 1), pair(false, 2, 3)], [0.2, 0.2, 0.5, 0.5, 1 / 3, 1 / 3]],
  ['a chain', [pair(true, 0, 1), pair(false, 1, 2), exactly(1, 2)], [0, 0, 1, 1 / 3, 1 / 3, 1 / 3]],
  ['a wolf’s ally', [pair(true, 0, 1), exactly(1, 0)], [1, 1, 0, 0, 0, 0]],
])('the chance of a wolf in each seat, given %s', (_, said, suspicion) => {
  expect(beliefsOf(tableWith({ said })).suspicion).toEqual(near(suspicion));
});

describe('talk', () => {
  function saidBy(bot, changes = {}) {
    const table = tableWith(changes);
    speakUp(bot, table);
    return table.said;
  }

  test('a Seer comes out only with a wolf whom the table doesn’t know of', () => {
    expect(saidBy(botWith('seer', [exactly(1, 3)]))).toEqual([exactly(1, 3), holds(0, 'seer')]);
    expect(saidBy(botWith('seer', [exactly(0, 1, 2, 3)]))).toHaveLength(2);
    expect(saidBy(botWith('seer', [exactly(0, 3)]))).toEqual([]);
    expect(saidBy(botWith('seer', [exactly(1, 3)]), { said: [exactly(1, 3)] })).toHaveLength(1);
    expect(saidBy(botWith('seer', [exactly(1, 4)]), { said: [exactly(1, 3)] })).toHaveLength(3);
    expect(saidBy(botWith('minion', [exactly(1, 3)]))).toEqual([]);
  });

  test('one who will learn no more tells all, except another villager’s power', () => {
    const told = [holds(2, 'lycan'), holds(3, 'sorceress')];
    const bot = botWith('beholder', [holds(1, 'seer'), ...told]);
    expect(saidBy(bot)).toEqual([...told, holds(0, 'beholder')]);
    expect(bot).toMatchObject({ secrets: [holds(1, 'seer')], talksFreely: true });
    expect(saidBy(bot)).toEqual([]);
  });

  test('the Infected owns up once one wolf is left', () => {
    const buried = (id) => ({ living: [0, 1, 2, 3, 4], graves: [holds(5, id)] });
    expect(saidBy(botWith('infected'), buried('werewolf'))).toEqual([holds(0, 'infected')]);
    expect(saidBy(botWith('infected'), { ...buried('seer'), said: [exactly(1, 3)] })).toHaveLength(1);
    expect(saidBy(botWith('villager'), buried('werewolf'))).toEqual([]);
  });

  test('a suspect claims a village power, their own or gained, once', () => {
    const [table, seer] = [tableWith({ said: [holds(1, 'witch')] }), botWith('seer')];
    expect([claimPower(seer, table), claimPower(seer, table)]).toEqual([true, false]);
    expect(table.said).toEqual([holds(1, 'witch'), holds(0, 'seer')]);
    const others = [botWith('villager'), botWith('sorceress'), botWith('villager', [], ['seer'])];
    expect(others.map((bot) => claimPower(bot, tableWith()))).toEqual([false, false, true]);
  });
});

describe('picks', () => {
  /** Players 1 to 4, best first, and without those whom the bot would rather not pick. */
  function liking(bot, choice, place = 0) {
    const table = tableWith({ said: [holds(1, 'seer'), exactly(0, 2), exactly(1, 3)] });
    const rate = ratingFor(bot, table, choice, place);
    const rated = ['seer', 'cleared', 'wolf', 'stranger'].map((name, at) => [name, rate(at + 1)]);
    return [...new Set(rated.map(([, rating]) => rating))]
      .filter((rating) => rating !== 0)
      .sort((a, b) => b - a)
      .map((level) => rated.flatMap(([name, rating]) => (rating === level ? name : [])).join(' = '))
      .join(' > ');
  }

  const AS_WOLVES_WOULD = 'seer > cleared > stranger > wolf';
  const ANYONE = 'seer = cleared = wolf = stranger';

  test.each([
    ['werewolf', 'kill', 0, AS_WOLVES_WOULD],
    ['lone-wolf', 'kill', 1, AS_WOLVES_WOULD],
    ['vampire', 'bitten', 0, AS_WOLVES_WOULD],
    ['huntress', 'kill divert', 0, 'wolf > stranger'],
    ['chupacabra', 'kill', 0, 'wolf = stranger > seer = cleared'],
    ['auracabra', 'kill', 0, ANYONE],
    ['reviler', 'kill', 0, 'seer'],
    ['oracle', 'check exposed half-exposed', 0, 'stranger > seer = cleared = wolf'],
    ['oracle', 'check', 1, 'stranger > seer = cleared = wolf'],
    ['sorceress', 'check', 0, 'cleared = wolf = stranger > seer'],
    ['warlock', 'guard save shielded trade bound', 0, AS_WOLVES_WOULD],
    ['warlock', 'trade bound', 1, 'wolf > stranger'],
    ['necromancer', 'bound', 2, 'wolf > stranger'],
    ['cupid', 'lover companion', 0, ANYONE],
  ])('the %s, for %s at place %i: %s', (roleId, ids, place, order) => {
    for (const id of cards(ids)) expect(liking(botWith(roleId), { id }, place)).toBe(order);
  });

  test('a comparison sets a stranger beside a known player, and a single cure waits for a friend', () => {
    const compare = { id: 'check', targets: { exact: true } };
    expect(liking(botWith('mentalist'), compare, 0)).toBe('stranger > seer = cleared = wolf');
    expect(liking(botWith('mentalist'), compare, 1)).toBe('wolf > seer = cleared > stranger');
    expect(liking(botWith('witch'), { id: 'save', once: 'witch.cure' })).toBe('seer > cleared');
  });

  test('only the dying take a long shot', () => {
    const shot = (living) =>
      ratingFor(botWith('hunter'), tableWith({ hunters: 1, living }), { id: 'kill' }, 0)(1);
    expect([shot([0, 1, 2, 3, 4, 5]), shot([1, 2, 3, 4, 5])]).toEqual([0, 0.2]);
  });

  test('a bot spares its partner, prefers someone new, and talks once its power is spent', () => {
    const bot = botWith('dire-wolf');
    rememberChoice(bot, { id: 'companion' }, [1]);
    rememberChoice(bot, { id: 'marked' }, [2]);
    expect(liking(bot, { id: 'marked' })).toBe('wolf = stranger > cleared');
    expect(liking(bot, { id: 'kill' })).toBe('cleared > stranger > wolf');
    expect(bot.talksFreely).toBe(false);
    rememberChoice(bot, { id: 'check', once: 'oracle.vision' }, [3]);
    expect(bot.talksFreely).toBe(true);
  });

  test('no bot slips up, or goes against the vote', () => {
    expect(cards('mention forgot overturn volunteer kill').filter((id) => mayTake({ id }))).toEqual(['kill']);
  });
});

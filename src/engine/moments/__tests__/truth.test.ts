// A moment that is nearly true is not told.
import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { allMomentsOf } from '..';
import {
  accuser,
  ANN,
  BO,
  changeRole,
  CY,
  DI,
  ED,
  join,
  kill,
  out,
  played,
  playedBy,
  playedUnder,
  playOn,
  remove,
  revive,
  sendHome,
  swap,
} from '../../__tests__/helpers';

const moments = ({ game }, words) => inWords(allMomentsOf(game)).filter(({ title }) => words.test(title));
const found = (game, words) => moments(game, words).map(({ title, detail }) => `${title} | ${detail}`);
const WOLVES = 'werewolf werewolf';
const POINTING = { voting: 'plurality' };
const accused = (name, by, verdict = 'spare') => [['accuse', name], accuser(by), [verdict]];
const vote = (on, hands) => ({ vote: { on, hands: hands.split(' ') } });

describe('the last wolf', () => {
  const [quiet, THREE] = [[{}, {}], `${WOLVES} werewolf`];

  test('was alone since the last of the others died', () => {
    const game = playedBy(7, THREE, {}, out('Bo'), {}, out('Cy'), kill('Di'), out('Ed'), kill('Flo'));
    expect(moments(game, /last wolf/)).toMatchObject([{ detail: 'Alone since Day 2', about: [ANN] }]);
  });

  test('may sit after the dead', () => {
    const game = playedBy(5, WOLVES, {}, out('Ann'), kill('Cy'), {}, kill('Di'));
    expect(found(game, /last wolf|pack/)).toEqual(['Bo won it as the last wolf | Alone since Day 1']);
  });

  test.each([
    ['was alone for a single round', WOLVES, [...quiet, {}, out('Bo'), kill('Cy'), out('Di')]],
    ['was dealt no wolf', 'cursed werewolf', [kill('Ann'), out('Bo'), ...quiet, kill('Cy'), out('Di')]],
    ['only saw the other go home', WOLVES, [{}, sendHome(BO), {}, ...quiet, kill('Cy'), out('Di')]],
    ['never had a pack', 'werewolf', [...quiet, kill('Bo'), out('Cy'), kill('Di')]],
  ])('is nobody who %s', (_, roles, steps) => {
    const game = playedBy(5, roles, ...steps);
    expect([game.board.ending.winner, found(game, /last wolf|pack/)]).toEqual(['werewolf', []]);
  });
});

describe('a wolf who was never accused', () => {
  const twoVotes = [out('Flo'), {}, out('Gus')];

  test.each([
    ['was no wolf at first', 'werewolf cursed', [kill('Bo'), ...twoVotes]],
    ['came late', 'werewolf', [{}, join('werewolf'), ...twoVotes]],
    ['was robbed of the card', `${WOLVES} robber`, [{ robber: 'Bo' }, ...twoVotes]],
    ['is on trial as the game ends', WOLVES, [{}, ...twoVotes, {}, ['accuse', 'Bo']]],
  ])('is not one who %s', (_, roles, steps) => {
    expect(moments(played(roles, ...steps), /never accused/).map(({ about }) => about)).toEqual([[ANN]]);
  });

  test('is not one who was in a runoff', () => {
    const game = playedUnder(
      POINTING,
      WOLVES,
      {},
      ['point'],
      ['most', 'Bo', 'Flo'],
      ['most', 'Flo'],
      {},
      {},
      out('Gus'),
    );
    expect(found(game, /never accused/)).toEqual([expect.stringMatching(/^Ann/)]);
  });
});

test.each([
  // Rescues and killings
  [/saved/, 'werewolf priest huntress', [{ priest: 'Di', werewolf: 'Di', huntress: 'Di' }], []],
  [
    /saved|place/,
    'werewolf reanimator',
    [{ werewolf: 'Di', reanimator: true }],
    ['Bo saved Di’s life | Night 1'],
  ],
  [
    /saved|place/,
    'werewolf priest',
    [{ priest: 'Di' }, ['eliminate', 'Di'], remove(BO)],
    ['Bo saved Di’s life | Day 1'],
  ],
  [/walked/, 'werewolf cursed', [kill('Bo')], []],
  [
    /walked/,
    'werewolf vampire huntress seer apprentice-seer',
    [{ werewolf: 'Bo', huntress: 'Di' }, out('Bo')],
    ['Bo walked away from an attack | Night 1'],
  ],
  [
    /survived/,
    'werewolf doppelganger prince',
    [{ doppelganger: 'Cy', werewolf: 'Cy' }, out('Bo')],
    ['Bo survived being voted out | Day 1'],
  ],
  [/teammate/, WOLVES, [kill('Bo')], []],
  [/teammate/, 'werewolf auracabra spoiler', [{ auracabra: 'Cy' }], []],
  [/paid/, 'werewolf kamikaze-wolf seer', [{ seer: 'Bo' }], []],
  [/teammate|brought/, 'werewolf huntress', [{ huntress: 'Di' }, changeRole(BO, 'mayor')], []],
  [
    /first to die/,
    'werewolf cursed',
    [kill('Bo'), out('Bo')],
    ['Bo was the first to die | Day 1 · Bo was the Cursed, turned wolf'],
  ],
  [
    /voted out the/,
    'werewolf seer apprentice-seer',
    [kill('Bo'), out('Cy')],
    ['The village voted out the Seer | Day 1 · Sorry, Cy'],
  ],
  // Checks and love
  [/found|through/, 'werewolf seer', [{ seer: 'Ann' }, swap(BO, CY)], []],
  [/found|through/, 'werewolf aura-seer wolf-cub', [{ 'aura-seer': 'Cy' }], []],
  [/through/, `${WOLVES} seer one-eyed-seer`, [{ seer: 'Ann', 'one-eyed-seer': 'Bo' }], []],
  [/looked/, 'werewolf seer lycan', [{ seer: 'Cy' }, changeRole(CY, 'werewolf')], []],
  [/in love/, 'werewolf cupid', [{ cupid: ['Cy', 'Di'] }], []],
  [/in love/, 'werewolf cupid cursed', [{ cupid: ['Cy', 'Di'], werewolf: 'Cy' }], []],
  [/in love/, 'werewolf cupid cursed', [{ cupid: ['Ann', 'Cy'], werewolf: 'Cy' }], []],
  [/in love/, 'werewolf cupid flipper', [{ cupid: ['Ann', 'Cy'], flipper: 'village' }], []],
  // Votes and accusations
  [
    /voted out the/,
    'werewolf seer',
    [{}, { accuse: 'Bo' }, {}, { accuse: 'Cy', eliminate: 'Bo' }],
    ['The village voted out the Seer | Day 2 · Sorry, Bo'],
  ],
  [/tie/, 'werewolf', [{}, vote('Bo', 'Cy Di Ed Flo'), kill('Bo')], ['A tie kept Bo alive | Day 1 · 4 to 4']],
  [/single/, 'werewolf prince', [kill('Hal'), vote('Bo', 'Cy Di Ed Flo')], []],
  [/spared/, 'werewolf', [{}, { accuse: ['Bo', 'Cy'] }], []],
  [/spared/, 'werewolf prince', [{}, { accuse: 'Bo', eliminate: 'Bo' }], []],
  [/spared/, 'werewolf', [{}, { accuse: ['Bo', 'Bo'] }], ['Bo was spared twice | Day 1']],
  [/fellow/, WOLVES, [{}, vote('Bo', 'Bo Cy Di Ed Flo')], []],
  [/fellow/, WOLVES, [{}, { ...vote('Bo', 'Ann'), eliminate: 'Cy' }], []],
  [/fellow/, WOLVES, [{}, ['accuse', 'Bo'], accuser(ANN), accuser(null), ['eliminate']], []],
  [/rightly/, WOLVES, [{}, ...accused('Ann', CY), ...accused('Bo', DI)], []],
  [/rightly/, WOLVES, [{}, ...accused('Ann', CY), ...accused('Di', CY)], []],
  [/rightly/, `${WOLVES} werewolf`, [{}, ...accused('Ann', CY), ...accused('Bo', CY)], []],
  [
    /rightly/,
    WOLVES,
    [{}, ...accused('Ann', CY), ...accused('Bo', CY)],
    ['Cy rightly accused 2 wolves | Ann and Bo'],
  ],
])('%s with %s, after %j', (words, roles, steps, lines) => {
  expect(found(played(roles, ...steps), words)).toEqual(lines);
});

test('a vote is close, and a voice is lone, only among five or more', () => {
  const told = (players, day) => found(playedBy(players, 'werewolf', {}, day), /tie|single|Only/);
  expect([told(4, vote('Bo', 'Cy Di')), told(4, vote('Ann', 'Bo'))]).toEqual([[], []]);
  expect(told(5, vote('Bo', 'Cy Di Ed'))).toEqual(['Bo went out by a single vote | Day 1 · 3 to 2']);
  expect(told(5, vote('Ann', 'Bo'))).toEqual(['Only Bo voted against Ann | Day 1 · Ann was a wolf']);
});

test('a recount replaces a wolf’s finger, and a runoff does not', () => {
  const pointing = () => playedUnder(POINTING, WOLVES, {}, ['point']).pick('Bo', 'Ann');
  expect(found(pointing().pick('Bo', 'Cy').pick(), /fellow/)).toEqual([]);
  expect(moments(pointing().pick('Di', 'Cy').pick().pick('Bo', 'Cy').pick(), /fellow/)).toMatchObject([
    { title: 'Ann voted against a fellow wolf', about: [ANN, BO] },
  ]);
});

test('a player who was spared before turning was not spared as a wolf', () => {
  const game = playedBy(5, 'werewolf cursed', {}, { accuse: 'Bo' }, kill('Bo'), {
    accuse: 'Bo',
    eliminate: 'Cy',
  });
  expect(found(game, /spared/)).toEqual(['Bo was spared twice | Day 1 and Day 2']);
});

describe('winning by being voted out', () => {
  const wishes = (...game) => found(playedUnder({ tannerEndsGame: false }, ...game), /won by/);

  test('is told of that player alone, among other wins and votes', () => {
    expect(
      wishes(
        'werewolf tanner tanner troublemaker',
        { werewolf: 'Cy', troublemaker: true },
        out(['Bo', 'Ann']),
      ),
    ).toEqual(['Bo was voted out, and won by it | Day 1 · Bo was the Tanner']);
  });

  test('is not told of a player who had won already', () => {
    expect(wishes('werewolf hoodlum', { hoodlum: 'Di', werewolf: 'Di' }, out('Bo'))).toEqual([]);
  });

  test('is not told of a win that a later correction gave, or took back', () => {
    expect(wishes('werewolf', {}, out('Bo'), {}, changeRole(BO, 'tanner'))).toEqual([]);
    expect(found(played('werewolf tanner', {}, out('Bo'), swap(BO, CY)), /won by/)).toEqual([]);
  });
});

test('the deadliest day is the one with most deaths, unless another had as many', () => {
  const removing = (from, count) => Array.from({ length: count }, (_, at) => remove(from + at));
  const game = playedBy(12, 'werewolf', kill('Bo'), ...removing(CY, 4), {}, {}, ...removing(6, 3));
  expect(found(game, /lives/)).toEqual(['Day 1 took 4 lives | The deadliest of the game']);
  expect(found(playOn(game, remove(9)), /lives/)).toEqual([]);
  expect(found(playOn(game, revive(ED)), /lives/)).toEqual([
    'Day 2 took 4 lives | The deadliest of the game',
  ]);
});

test('a second rescue, and a turning that wins, make better stories', () => {
  const appeal = (game, words) => moments(game, words)[0].appeal;
  const guarded = { werewolf: 'Cy', bodyguard: 'Cy' };
  const game = played('werewolf bodyguard', guarded);
  expect(appeal(game, /saved/)).toBeLessThan(appeal(playOn(game, {}, {}, {}, guarded), /saved/));
  const turned = playedBy(5, 'werewolf cursed', kill('Bo'));
  expect(appeal(turned, /became/)).toBeLessThan(appeal(turned.day(out('Cy')), /became/));
});

describe('nothing is told that rests on a player whose cards can’t be followed:', () => {
  test.each([
    ['a wolf', 'werewolf cursed', [kill('Bo'), out('Cy')]],
    ['a role', 'werewolf robber villager mayor', [{ robber: 'Di' }, out('Cy')]],
    ['a side', 'werewolf flipper', [{ flipper: 'village' }, out('Cy')]],
  ])('%s that a swap handed on', (_, roles, steps) => {
    const game = played(roles, ...steps);
    expect(found(game, /first to die/)).toHaveLength(1);
    expect(found(playOn(game, swap(BO, CY)), /first to die/)).toEqual([]);
  });

  test('one of the village’s three victims', () => {
    const game = played(
      'werewolf robber villager mayor',
      { robber: 'Di' },
      out('Cy'),
      {},
      out('Ed'),
      {},
      out('Flo'),
    );
    expect(found(game, /only its own/)).toHaveLength(1);
    expect(found(playOn(game, swap(BO, CY)), /only its own/)).toEqual([]);
  });

  test('a card that a roll call never found', () => {
    const game = gameOf('werewolf cupid seer', { mode: 'rollCall' })
      .upTo('rollCall')
      .pick('Bo')
      .pick('Ann', 'Di');
    expect(found(game.upTo('rollCall').pick('Ann'), /in love/)).toEqual([]);
  });
});

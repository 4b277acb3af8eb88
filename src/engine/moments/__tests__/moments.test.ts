import { inWords } from '../../../../scripts/inWords';
import { botAnswer, botMeddling } from '../../../../scripts/playtest/bot';
import { randomSetup } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { allMomentsOf, momentsOf } from '..';
import { play, startGame } from '../..';
import { seededRandom } from '../../random';

const lines = (moments) => inWords(moments).map(({ title, detail }) => `${title} | ${detail}`);
const found = ({ game }) => lines(allMomentsOf(game));

/** Nights and days in turn. */
const played = (roles, ...phases) => playedBy(12, roles, ...phases);
const playedBy = (players, roles, ...phases) =>
  phases.reduce((game, plan, at) => (at % 2 ? game.day(plan) : game.night(plan)), gameOf(roles, { players }));

function accusing(game, accused, accusers, verdict) {
  game.answer('accuse', accused);
  for (const name of accusers) game.send({ type: 'nameAccuser', player: game.idOf(name) });
  game.answer(verdict);
  return game;
}

const WOLVES = 'werewolf werewolf';
const SIX = ['Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida'];
const [kill, out] = [(werewolf) => ({ werewolf }), (eliminate) => ({ eliminate })];

/** What is told, a game that makes it true or nearly true, what makes the difference, and what must not be told then. */
const KINDS = [
  [
    'Bo saved Cy’s life | Night 1',
    (huntress) =>
      played('werewolf bodyguard cupid huntress', {
        cupid: ['Cy', 'Ed'],
        werewolf: 'Cy',
        bodyguard: 'Cy',
        huntress,
      }),
    'Flo',
    'Ed',
    /saved/,
  ],
  [
    'Bo saved Cy twice | Night 1 and Night 3',
    (last) =>
      played(
        'werewolf bodyguard',
        { werewolf: 'Cy', bodyguard: 'Cy' },
        {},
        {},
        {},
        { werewolf: last, bodyguard: last },
      ),
    'Cy',
    'Di',
    /twice/,
  ],
  [
    'Bo died in Cy’s place | Day 1',
    (role) => played(`werewolf ${role}`, {}, { eliminate: 'Cy', [role]: true }),
    'martyr',
    'magistrate',
    /place/,
  ],
  [
    'Bo survived being voted out | Day 1',
    (role) => played(`werewolf ${role}`, {}, out('Bo')),
    'prince',
    'mayor',
    /stayed/,
  ],
  [
    'Bo walked away from an attack | Night 1',
    (role) => played(`werewolf ${role}`, kill('Bo'), {}, {}),
    'vampire',
    'tough-guy',
    /walked/,
  ],
  [
    'Bo paid for a wrong guess | Night 1 · Bo was the Revealer',
    (revealer) => played('werewolf revealer werewolf', { revealer }),
    'Di',
    'Cy',
    /paid/,
  ],
  [
    'Bo took Cy to the grave | Day 1 · Cy was the Seer',
    (hunter) => played('werewolf hunter seer', {}, { eliminate: 'Bo', hunter }),
    'Cy',
    [],
    /grave/,
  ],
  [
    'Cy killed a teammate | Night 1 · Di was a Villager',
    (name) => played('werewolf minion huntress', { huntress: name }),
    'Di',
    'Bo',
    /teammate|a wolf/,
  ],
  [
    'Cy brought down a wolf | Night 1 · Bo was a Werewolf',
    (huntress) => played(`${WOLVES} huntress`, { huntress }),
    'Bo',
    'Di',
    /down a wolf/,
  ],
  [
    'Di couldn’t live without Cy | Night 1',
    (werewolf) => played('werewolf cupid', { cupid: ['Cy', 'Di'], werewolf }),
    'Cy',
    'Di',
    /without Cy/,
  ],
  [
    'Night 1 took 4 lives | The deadliest of the game',
    (name) =>
      played('werewolf cupid witch huntress', {
        cupid: ['Cy', 'Ed'],
        werewolf: 'Cy',
        huntress: 'Flo',
        witch: { kill: name },
      }),
    'Gus',
    'Flo',
    /lives/,
  ],
  [
    'Cy was the first to die | Night 1 · Cy was a Villager',
    (huntress) => played('werewolf huntress', { werewolf: 'Cy', huntress }),
    [],
    'Di',
    /first/,
  ],
  [
    'Cy saw through 2 wolves | Ann and Bo',
    (seer) => played(`${WOLVES} seer lycan`, { seer: 'Ann' }, {}, { seer }),
    'Bo',
    'Di',
    /through/,
  ],
  [
    'Bo found a wolf, but didn’t live to tell | Night 1 · It was Ann',
    (werewolf) => played('werewolf seer', { seer: 'Ann', werewolf }),
    'Bo',
    'Cy',
    /tell/,
  ],
  [
    'Bo found a wolf at the first try | Night 2 · It was Ann',
    (seer) => played('werewolf seer', { seer }, {}, { seer: 'Ann' }),
    [],
    'Cy',
    /try/,
  ],
  [
    'Cy looked like a wolf to Bo | Night 1 · Cy was the Lycan',
    (role) => played(`werewolf seer ${role}`, { seer: 'Cy' }),
    'lycan',
    'werewolf',
    /looked/,
  ],
  [
    'Cy looked harmless to Bo | Night 1 · Cy was the Wolf Man',
    (role) => played(`werewolf seer ${role}`, { seer: 'Cy' }),
    'wolf-man',
    'villager',
    /looked/,
  ],
  [
    'Bo became a wolf | Night 1 · Bo was the Cursed',
    (victim) => played('werewolf cursed', kill(victim)),
    'Bo',
    'Cy',
    /became/,
  ],
  [
    'Di fell in love with a wolf | Di and Ann were lovers',
    (other) => played('werewolf cupid werewolf', { cupid: ['Ann', other] }),
    'Di',
    'Cy',
    /love/,
  ],
  [
    'Ann was never accused | A wolf all along, while 2 others took the blame',
    (accuse) => played('werewolf', {}, out('Bo'), {}, { accuse }),
    'Cy',
    'Ann',
    /never/,
  ],
  [
    'The pack didn’t lose a single wolf | Both lived to the end',
    (name) => playedBy(6, WOLVES, kill('Cy'), out(name)),
    'Di',
    'Bo',
    /pack/,
  ],
  [
    'Ann won it as the last wolf | Alone since Day 1',
    (rest) => playedBy(7, WOLVES, kill('Cy'), out('Bo'), kill('Di'), ...rest),
    [out('Ed'), kill('Flo')],
    [out('Ed'), {}, out('Ann')],
    /last wolf/,
  ],
  [
    'Bo was voted out, and won by it | Day 1 · Bo was the Tanner',
    (phases) => played('werewolf tanner', ...phases),
    [{}, out('Bo')],
    [kill('Bo')],
    /won by/,
  ],
  [
    'The village voted out the Seer | Day 1 · Sorry, Bo',
    (day) => played('werewolf seer magistrate', {}, day),
    out('Bo'),
    { accuse: 'Bo', magistrate: true },
    /voted out/,
  ],
  [
    'The village voted out only wolves | 2 out of 2',
    (name) => played(WOLVES, {}, out('Ann'), {}, out(name)),
    'Bo',
    'Cy',
    /only/,
  ],
  [
    'The village voted out only its own | 3 innocents in a row',
    (name) => played('werewolf minion', {}, out('Cy'), {}, out('Di'), {}, out(name)),
    'Ed',
    'Bo',
    /only/,
  ],
  [
    'Bo went out by a single vote | Day 1 · 6 to 5',
    (more) => played('werewolf', kill('Cy'), { vote: { on: 'Bo', hands: [...SIX, ...more] } }),
    [],
    ['Jo'],
    /single/,
  ],
  [
    'A tie kept Bo alive | Day 1 · 6 to 6',
    (from) => played('werewolf', {}, { vote: { on: 'Bo', hands: SIX.slice(from) } }),
    0,
    1,
    /tie/,
  ],
  [
    'Ann was spared, and won as a wolf | Day 1',
    (name) => playedBy(6, WOLVES, kill('Cy'), { accuse: 'Ann', eliminate: name }),
    'Di',
    'Bo',
    /spared/,
  ],
  [
    'Bo was spared twice | Day 1 and Day 2',
    (day) => played('werewolf', {}, { accuse: 'Bo' }, {}, { accuse: 'Bo', ...day }),
    {},
    out('Bo'),
    /spared/,
  ],
  [
    'Ann voted against a fellow wolf | Day 1 · Sorry, Bo',
    (name) => played(WOLVES, {}, { vote: { on: 'Bo', hands: [...SIX, name] } }),
    'Ann',
    'Cy',
    /fellow/,
  ],
  [
    'Ann turned on a fellow wolf | Day 1 · Sorry, Bo',
    (accusers) => accusing(played(WOLVES, {}), 'Bo', accusers, 'eliminate'),
    ['Cy', 'Ann'],
    ['Ann', 'Cy'],
    /fellow/,
  ],
  [
    'Cy rightly accused 2 wolves | Ann and Bo',
    (name) => accusing(accusing(played(WOLVES, {}), 'Ann', ['Cy'], 'spare'), name, ['Cy'], 'spare'),
    'Bo',
    'Ann',
    /rightly/,
  ],
  [
    'Only Cy voted against Ann | Day 1 · Ann was a wolf',
    (hands) => played('werewolf', {}, { vote: { on: 'Ann', hands } }),
    ['Cy'],
    ['Cy', 'Di'],
    /Only/,
  ],
];

test.each(KINDS)('%s', (line, gameWith, makesTrue, makesUntrue, untrue) => {
  expect(found(gameWith(makesTrue))).toContain(line);
  expect(found(gameWith(makesUntrue)).join('\n')).not.toMatch(untrue);
});

describe('what a correction took back is not told:', () => {
  test('a shot by a player who was revived', () => {
    const game = played('werewolf hunter seer', {}, { eliminate: 'Bo', hunter: 'Cy' });
    game.send({ type: 'revive', player: 1 });
    expect(found(game).join()).not.toMatch(/Bo/);
  });

  test('a rescue by a card that the player never held', () => {
    const game = played('werewolf bodyguard', { werewolf: 'Cy', bodyguard: 'Cy' });
    game.send({ type: 'changeRole', player: 1, roleId: 'villager' });
    expect(found(game)).toEqual([]);
  });

  test('a wolf who was found, and was none', () => {
    const game = played(`${WOLVES} seer`, { seer: 'Ann' });
    game.send({ type: 'swapRoles', player: 0, other: 3 });
    expect(found(game)).toEqual([]);
  });

  test('the wrong card of a dead player', () => {
    const game = played('werewolf seer', {}, out('Bo'));
    game.send({ type: 'swapRoles', player: 1, other: 2 });
    expect(found(game)).toEqual(['Bo was the first to die | Day 1 · Bo was a Villager']);
  });
});

test('going home is no death', () => {
  const game = played('werewolf', {});
  game.send({ type: 'sendHome', player: 1, quietly: false });
  expect(found(game)).toEqual([]);
});

test('the best three are told, of different kinds and about different players', () => {
  const guarded = { werewolf: 'Cy', bodyguard: 'Cy' };
  const game = played(
    `${WOLVES} seer bodyguard hunter lycan`,
    { ...guarded, seer: 'Ann' },
    out('Gus'),
    { seer: 'Bo' },
    { eliminate: 'Ed', hunter: 'Ann' },
    { ...guarded, seer: 'Flo' },
  );
  expect(found(game)).toContain('Cy saw through 2 wolves | Ann and Bo');
  expect(inWords(momentsOf(game.game)).map(({ title }) => title)).toEqual([
    'Di saved Cy twice',
    'Ed took Ann to the grave',
    'Bo was never accused',
  ]);
});

test('bot games with corrections have one to three moments, and they can be put into words', () => {
  for (let seed = 1; seed <= 8; seed++) {
    const random = seededRandom(seed);
    let game = startGame(randomSetup(seed, random));
    while (game.state.stage !== 'over')
      game = play(game, (random(40) === 0 ? botMeddling : botAnswer)(game, random), PLAYED_AT).game;
    expect(found({ game }).join()).not.toMatch(/undefined|NaN|Infinity/);
    expect(momentsOf(game).length).toBeLessThanOrEqual(3);
    if (game.state.round > 4) expect(momentsOf(game)).not.toEqual([]);
  }
}, 60_000);

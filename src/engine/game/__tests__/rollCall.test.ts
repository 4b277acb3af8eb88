import { dealt, randomRules } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { sized } from '../../../../test/sized';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { play, startGame, viewFor } from '../..';
import { startProblem } from '../../deck';
import { seededRandom, shuffled } from '../../random';
import { openContext } from '../context';
import { openPrompt, promptId } from '../flow';

const rollCallOf = (roles: string, players = 8) =>
  gameOf(roles, { mode: 'rollCall', players }).upTo('rollCall');

test('hands are asked of the cards that don’t wake, and the others are found at their calls', () => {
  const game = rollCallOf('werewolf werewolf wolf-cub seer lycan');
  expect(game.prompt).toMatchObject({
    say: ['Keep your eyes closed. If you hold the Lycan card, raise your hand.'],
    sayAfter: 'Thank you. Hands down.',
    progress: { step: 1, of: 2 },
  });
  expect(game.tile('Ann').role).toBeNull();
  expect(game.refusalOf({ type: 'sendHome', player: 0, quietly: true })).toBe('Finish the roll call first.');

  game.pick('Hal').pick('Gus');
  expect(game.prompt).toMatchObject({ say: ['Werewolves, open your eyes.'], sayAfter: null });
  expect(() => game.tap('Gus')).toThrow('Gus is already the Wolf Cub.');
  game.pick('Ann', 'Bo');
  expect(game.prompt.say.join()).not.toContain('open your eyes');
  expect(game.board.tiles.filter(({ awake }) => awake).map(({ name }) => name)).toEqual(['Ann', 'Bo', 'Gus']);

  game.pick('Cy').pick('Di').tap('Hal');
  expect(game.prompt.signals).toMatchObject([{ to: 3, signal: { yes: true } }]);
  expect(game.tile('Cy').role.id).toBe('villager');
});

test('a card that nobody owns up to is skipped, and its holder can be given it later', () => {
  const game = rollCallOf('werewolf werewolf seer hunter');
  game.pick().tap('Ann');
  expect(game.prompt.confirmLabel).toBe('Skip 1 card');
  game.pick().pick('Hal');
  game.send({ type: 'changeRole', player: 7, roleId: 'hunter' });
  game.pick('Cy').upTo('dawn').pick();
  expect(game.prompt).toMatchObject({ kind: 'trigger', role: { id: 'hunter' } });
  expect(game.tile('Bo').role.id).toBe('villager');
});

test('the last wolf card can’t be skipped while nobody is a wolf', () => {
  const game = rollCallOf('werewolf werewolf wolf-cub seer').pick();
  expect(game.prompt.decision.pass).toBeNull();
  expect(() => game.pick()).toThrow('There is no game without it');
  game.tap('Ann');
  expect(game.prompt.decision.pass).toBe('Skip 1 card');

  expect(rollCallOf('werewolf wolf-cub seer').pick('Hal').prompt.decision.pass).toBe('Skip card');
});

test('a Fruit Brute is not taken for the last wolf while a wolf outside the pack has yet to wake', () => {
  const game = rollCallOf('fruit-brute outsider-wolf');
  game.pick('Bo').pick('Ann').pick('Cy').upTo('day');
  expect(game.tile('Cy').life).toBe('dead');
});

test.each([
  ['werewolf seer bodyguard witch spellcaster sorceress mason mason cupid', ''],
  ['werewolf seer minion', 'werewolf'],
  ['werewolf seer beholder', 'seer'],
  ['werewolf alpha-wolf dire-wolf dreamwolf', 'alpha-wolf dreamwolf'],
  ['werewolf aura-seer seer spellcaster', 'spellcaster'],
  ['werewolf mentalist sorceress spellcaster', 'sorceress'],
  ['werewolf outsider-wolf', 'outsider-wolf'],
  ['werewolf wolverine outsider-wolf', 'outsider-wolf wolverine'],
  ['werewolf seer robber', 'seer werewolf'],
])('with %s, hands are asked of: %s', (roles, hands) => {
  const game = rollCallOf(roles, 12);
  const asked: string[] = [];
  for (const name of ['Ann', 'Bo', 'Cy']) {
    if (game.prompt.sayAfter !== 'Thank you. Hands down.') break;
    asked.push(game.prompt.role.id);
    game.pick(name);
  }
  expect(asked.join(' ')).toBe(hands);
});

function answered(game, answer) {
  const prompt = openPrompt(openContext(game));
  const played = play(game, { type: 'answer', promptId: promptId(game, prompt), ...answer }, PLAYED_AT);
  if (played.refusal) throw new Error(played.refusal.key);
  return played.game;
}

function anyAnswer({ offers }, chairs, random) {
  const [offer] = shuffled(offers, random).filter(({ barred }) => !barred);
  const players: number[] = [];
  for (const player of shuffled(chairs, random))
    if (players.length < offer?.pick?.count && !offer.pick.barred(player, players)) players.push(player);
  const short = offer?.pick?.exact && players.length < offer.pick.count;
  return short ? {} : { optionId: offer?.id, players };
}

/** Plays to the first dawn. A roll call is told the truth, and the seed decides every other answer. */
function firstNight(setup, mode) {
  const random = seededRandom(setup.seed);
  const seats = setup.seats.map((seat) => (mode === 'rollCall' ? { ...seat, roleId: null } : seat));
  const heard: unknown[] = [];
  let game = startGame({ ...setup, mode, seats });
  const { chairs } = game.state;
  while (game.state.stage === 'calls') {
    const prompt = openPrompt(openContext(game));
    const { say, sayAfter } = prompt.script();
    if (sayAfter?.key !== 'rollCall.handsDown') heard.push(...[...say, sayAfter].filter(Boolean));
    const holders = chairs.filter((seat) => setup.seats[seat].roleId === prompt.step.roleId);
    game = answered(
      game,
      prompt.step.kind === 'rollCall' ? { players: holders } : anyAnswer(prompt, chairs, random),
    );
  }
  return {
    deck: setup.roleIds.join(' '),
    heard,
    known: chairs.map((player) => viewFor(game, { player })),
    players: game.state.players.map(({ roleId, team, life }) => [roleId, team, life]),
    marks: game.state.marks.map(({ kind, bearer, until }) => [kind, bearer, until]),
  };
}

test('every player hears and learns in a roll call what they would in the same deal by Quick Play', () => {
  for (let seed = 0; seed < sized({ quick: 2, full: 4 }) * ROLES.length; seed++) {
    const random = seededRandom(seed);
    const specials = new Set([
      ROLES[seed % ROLES.length],
      ...shuffled(ROLES, random).slice(0, 2 + random(14)),
    ]);
    const cards = [...specials].flatMap(({ id, maxCopies }) => (maxCopies > 1 ? [id, id] : id));
    const deck = [
      ...cards,
      ...['werewolf', 'seer'].filter((id) => !cards.includes(id)),
      'villager',
      'villager',
      'villager',
    ];
    while (startProblem(deck, BUNDLED_ROLES) && deck.length < 30) deck.push('villager');
    const setup = dealt(deck, seed, random, { rules: randomRules(random) });
    expect(firstNight(setup, 'rollCall')).toEqual(firstNight(setup, 'quick'));
  }
}, 120_000);

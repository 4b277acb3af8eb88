// What the bots' moderator lets through, and what it shows to whom.
import { PLAYED_AT, tableSetup } from '../../../../scripts/tableSetup';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { DEFAULT_HOUSE_RULES, play, startGame, viewFor } from '../..';
import { cards, times } from '../../deck/__tests__/helpers';
import { openContext } from '../../game/context';
import { seededRandom } from '../../random';
import { simulateGames } from '..';
import { ratingFor, speakUp } from '../bot';
import { choicesOf } from '../cards';
import { group } from '../clues';
import { playStep, seatBots } from '../moderator';

/** Plays until `done`, and sends each answer through the board's own commands too. */
function playUntil(deck, seed, done) {
  let game = startGame(tableSetup(cards(deck)));
  const [played, random, answers] = [seatBots(openContext(game)), seededRandom(seed), []];
  while (game.state.stage !== 'over' && !done(answers.at(-1) ?? {}, game.state)) {
    const { optionId, players } = playStep(played, random);
    const { id, role } = viewFor(game, 'moderator').prompt;
    const result = play(game, { type: 'answer', promptId: id, optionId, players }, PLAYED_AT);
    if (result.refusal) throw new Error(result.refusal.key);
    game = result.game;
    answers.push({ roleId: role?.id, optionId, players });
  }
  return { ...played, answers, real: game };
}
const firstVote = ({ optionId }) => optionId === 'eliminate';

test('bots give only answers that the board takes, and each knows what its player would', () => {
  const deck =
    'big-bad-wolf werewolf seer bodyguard witch old-woman mentalist warlock troublemaker martyr mason*2 villager*2';
  times(3, (seed) => {
    const { bots, real, answers } = playUntil(deck, seed, (_, { round }) => round > 3);
    for (const { view } of bots) expect(view.told).toEqual(viewFor(real, { player: view.id }).told);
    expect(answers.filter(({ optionId }) => optionId === 'volunteer')).toEqual([]);
    expect(answers.filter(({ optionId, players }) => optionId === 'kill' && players.length === 0)).toEqual(
      [],
    );
  });
});

test('a Witch is shown the victim before she chooses, and saves them', () => {
  times(4, (seed) => {
    const [hunt, potion] = playUntil(
      'werewolf villager*6 witch',
      seed,
      ({ roleId }) => roleId === 'witch',
    ).answers.slice(-2);
    expect(potion).toMatchObject({ optionId: 'save', players: hunt.players });
  });
});

test('a wolf whom a living Seer has found is voted out', () => {
  const games = times(12, (seed) => playUntil('villager*4 seer werewolf*2', seed, firstVote).answers);
  const pickOf = (answers, id) => answers.find(({ optionId }) => optionId === id).players[0];
  const found = games.filter((answers) => pickOf(answers, 'check') > 4 && pickOf(answers, 'kill') !== 4);
  expect(found).not.toEqual([]);
  for (const answers of found) expect(pickOf(answers, 'eliminate')).toBe(pickOf(answers, 'check'));
});

test('a Bodyguard who may not guard the best player again guards another', () => {
  const played = playUntil('werewolf bodyguard seer villager*9', 1, () => true);
  played.table.said.push({ kind: 'card', players: [2], role: BUNDLED_ROLES.get('seer') });
  const [random, guarded] = [seededRandom(1), []];
  while (played.game.state.round < 3) {
    const { optionId, players } = playStep(played, random);
    if (optionId === 'guard') guarded.push(players[0] === 2);
  }
  expect(guarded).toEqual([true, false]);
});

test('an exposed card is heard once', () => {
  expect(
    playUntil('werewolf exposer villager*6', 1, (_, { stage }) => stage === 'talk').table.said,
  ).toHaveLength(1);
});

test('the same cards give the same games in any order, and as many as were asked for', () => {
  const games = (deck) =>
    simulateGames({ roleIds: cards(deck), index: BUNDLED_ROLES, rules: DEFAULT_HOUSE_RULES }, 6);
  expect(games('werewolf seer villager*5')).toEqual(games('villager*5 werewolf seer'));
  expect(games('werewolf villager*4')).toHaveLength(6);
});

describe('a bot', () => {
  const seated = (deck) => seatBots(openContext(startGame(tableSetup(cards(deck)))));
  const choiceOf = (id) => choicesOf(BUNDLED_ROLES.get(id))[0];

  test.each([
    ['seer', false, false],
    ['seer', true, true],
    ['soothsayer', false, true],
  ])(
    'with the %s’s card, who has claimed it (%s), tells whom it has cleared: %s',
    (id, talksFreely, tells) => {
      const { bots, table } = seated(`werewolf ${id} villager*6`);
      speakUp(Object.assign(bots[1], { talksFreely, secrets: [group([2], 0)] }), table);
      expect(table.said.length > 0).toBe(tells);
    },
  );

  test('guards itself only if it is on the village’s side, and never bites itself', () => {
    const { bots, table } = seated('vampire bodyguard villager*5');
    const wanted = (bot, id) => [0, 1].map((player) => ratingFor(bot, table, choiceOf(id), 0)(player) > 0);
    expect([wanted(bots[0], 'bodyguard'), wanted(bots[1], 'bodyguard'), wanted(bots[0], 'vampire')]).toEqual([
      [false, true],
      [true, true],
      [false, true],
    ]);
  });
});

test('the pack spares a player whom one of its wolves would never harm', () => {
  times(8, (seed) => {
    const [bond, hunt] = playUntil(
      'werewolf dire-wolf villager*4',
      seed,
      ({ optionId }) => optionId === 'kill',
    ).answers.slice(-2);
    expect(hunt.players).not.toEqual(bond.players);
  });
});

test('a suspect who is away is passed over, and a table that trusts everyone still votes', () => {
  const played = playUntil('werewolf old-woman villager*6', 2, (_, { stage }) => stage === 'talk');
  const [away] = played.answers.find(({ roleId }) => roleId === 'old-woman').players;
  const others = played.table.living.filter((player) => player !== away);
  played.table.said.push(
    { kind: 'card', players: others, role: BUNDLED_ROLES.get('mason') },
    group([away], 1),
  );
  const { optionId, players } = playStep(played, seededRandom(1));
  expect([optionId, others.includes(players[0])]).toEqual(['eliminate', true]);
});

// Corrections, held against games in which the record was right all along.
import { inWords } from '../../../../scripts/inWords';
import { botAnswer } from '../../../../scripts/playtest/bot';
import { dealt, randomRules } from '../../../../scripts/playtest/deal';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { sized } from '../../../../test/sized';
import { ROLES } from '../../../data/catalog';
import { play, startGame, viewFor } from '../..';
import { drawOne, seededRandom, shuffled } from '../../random';
import { openContext } from '../context';
import { openPrompt, promptId } from '../flow';

const seedsFor = (gamesARole) => [...Array(ROLES.length * gamesARole).keys()];
const SEEDS = seedsFor(sized({ quick: 1, full: 2 }));

function send(game, command) {
  const played = play(game, command, PLAYED_AT);
  if (played.refusal) throw new Error(`game ${game.setup.seed}: ${played.refusal.key}`);
  return played.game;
}

/** Each role in turn, among others drawn by chance. */
function tableOf(seed, random) {
  const featured = ROLES[seed % ROLES.length].id;
  const others = shuffled(ROLES, random)
    .map(({ id }) => id)
    .filter((id) => id !== featured)
    .slice(0, 6);
  const deck = [featured, ...others, 'werewolf', ...Array(5).fill('villager')];
  const setup = dealt(deck, seed, random, { rules: randomRules(random) });
  return { setup, player: setup.roleIds.indexOf(featured) };
}

function withCards(setup, cards) {
  const roleIds = setup.roleIds.map((id, seat) => cards[seat] ?? id);
  return { ...setup, roleIds, seats: setup.seats.map((seat, id) => ({ ...seat, roleId: roleIds[id] })) };
}

/** All that the moderator sees, but for the private notes, which tell of the correction itself. */
function shown(game) {
  const { prompt, canUndo, ...board } = viewFor(game, 'moderator');
  return { ...board, prompt: prompt && { ...prompt, id: null, notes: null } };
}

function expectSame(game, right) {
  const [got, wanted] = [shown(game), shown(right)];
  const asText = (board) => JSON.stringify(board, (_, value) => (value?.mechanisms ? value.id : value));
  const readable = (board) => ({ seed: game.setup.seed, ...JSON.parse(asText(inWords(board))) });
  if (asText(got) !== asText(wanted)) expect(readable(got)).toEqual(readable(wanted));
}

/** Both games take the same answers to the end, and are compared now and at every dawn. */
function expectSameGame(corrected, right, random) {
  expectSame(corrected, right);
  while (right.state.stage !== 'over') {
    const answer = botAnswer(right, random);
    corrected = send(corrected, { ...answer, promptId: promptId(corrected, promptOf(corrected)) });
    right = send(right, answer);
    if (right.state.stage === 'dawn' || right.state.stage === 'over') expectSame(corrected, right);
  }
}

const promptOf = (game) => openPrompt(openContext(game));

/** Whether the open prompt, or this answer to it, has to do with these players or their cards. */
function involves(game, answer, players) {
  const { step, awake = [] } = promptOf(game);
  const askedAbout = game.state.tasks.map(({ subject }) => subject);
  return players.some(
    (id) =>
      [...awake, ...askedAbout].includes(id) ||
      answer.players?.includes(id) ||
      step.roleId === game.state.players[id].roleId,
  );
}

const livesIn = ({ state }) => state.players.map(({ life }) => life).join();

test('a card corrected before the first call gives the same game as the right deal', () => {
  for (const seed of SEEDS) {
    const random = seededRandom(seed);
    const { setup, player } = tableOf(seed, random);
    const roleId = setup.roleIds[player];
    const other = setup.roleIds.findIndex((id) => id !== roleId);
    const [cards, correction] =
      random(2) === 0
        ? [
            {
              [player]: drawOne(
                ROLES.filter(({ id }) => id !== roleId),
                random,
              ).id,
            },
            { type: 'changeRole', player, roleId },
          ]
        : [
            { [player]: setup.roleIds[other], [other]: roleId },
            { type: 'swapRoles', player, other },
          ];
    let [wrong, right] = [startGame(withCards(setup, cards)), startGame(setup)];
    while (promptOf(right).step.kind === 'opening' && random(3) > 0) {
      const answer = botAnswer(right, random);
      [wrong, right] = [send(wrong, answer), send(right, answer)];
    }
    expectSameGame(send(wrong, correction), right, random);
  }
});

const changeTo = ({ roleIds }, player) => ({ type: 'changeRole', player, roleId: roleIds[player] });
const LATE_CORRECTIONS = {
  swapped: (_, player, other) => [{ type: 'swapRoles', player, other }],
  'swapped three times': (_, player, other) => Array(3).fill({ type: 'swapRoles', player, other }),
  'changed one by one': (setup, player, other) => [changeTo(setup, player), changeTo(setup, other)],
};

test.each(Object.keys(LATE_CORRECTIONS))(
  'so do two cards %s later, if nothing has involved either',
  (way) => {
    let afterNightOne = 0;
    for (const seed of SEEDS) {
      const random = seededRandom(seed);
      const { setup, player } = tableOf(seed, random);
      const roleId = setup.roleIds[player];
      const other = setup.roleIds.indexOf(roleId === 'villager' ? 'werewolf' : 'villager');
      const cards = { [player]: setup.roleIds[other], [other]: roleId };
      let [wrong, right] = [startGame(withCards(setup, cards)), startGame(setup)];
      // A death that the table has heard of stands, so it may hear of none that the mix-up caused.
      while (promptOf(right) && promptOf(wrong) && livesIn(wrong) === livesIn(right)) {
        const answer = botAnswer(right, random);
        if ([wrong, right].some((game) => involves(game, answer, [player, other]))) break;
        if (play(wrong, answer, PLAYED_AT).refusal) break;
        [wrong, right] = [send(wrong, answer), send(right, answer)];
      }
      afterNightOne += Number(right.state.round > 1);
      expectSameGame(LATE_CORRECTIONS[way](setup, player, other).reduce(send, wrong), right, random);
    }
    expect(afterNightOne).toBeGreaterThan(SEEDS.length / 20);
  },
);

test('a condemned player who is not the Grave Robber after all is asked no more, and dies', () => {
  const table = gameOf('werewolf grave-robber').night();
  table.answer('eliminate', 'Bo');
  table.send({ type: 'swapRoles', player: 1, other: 2 });
  expect([table.prompt.kind, table.tile('Bo').life]).toEqual(['day', 'dead']);
});

test('a death followed by Revive leaves the game as it was', () => {
  const seeds = seedsFor(2);
  let byVote = 0;
  for (const seed of seeds) {
    const random = seededRandom(seed);
    const { setup, player: featured } = tableOf(seed, random);
    let game = startGame(setup);
    for (let steps = random(30); steps > 0; steps--) {
      const next = send(game, botAnswer(game, random));
      if (next.state.stage !== 'over') game = next;
    }
    const living = game.state.players.filter(({ life }) => life === 'alive').map((one) => one.id);
    const player = living.includes(featured) ? featured : drawOne(living, random);
    const { id, kind } = viewFor(game, 'moderator').prompt;
    // A vote is an accusation too, and a bite that it sets off is not the death's doing.
    const mayVote =
      kind === 'day' &&
      game.state.unheard.length === 0 &&
      !game.state.marks.some((mark) => mark.kind === 'bitten');
    const voted = play(
      game,
      { type: 'answer', promptId: id, optionId: 'eliminate', players: [player] },
      PLAYED_AT,
    ).game;
    const diedByVote = mayVote && voted.state.players[player].life === 'dead';
    const dead = diedByVote
      ? voted
      : send(game, { type: random(3) ? 'eliminate' : 'sendHome', player, quietly: false });
    byVote += Number(diedByVote);
    expectSameGame(send(dead, { type: 'revive', player }), game, random);
  }
  expect(byVote).toBeGreaterThan(seeds.length / 20);
});

import { randomRules } from '../../../../scripts/playtest/deal';
import { PLAYED_AT, tableSetup } from '../../../../scripts/tableSetup';
import { ROLES } from '../../../data/catalog';
import { play, startGame, viewFor } from '../..';
import { cards, times } from '../../deck/__tests__/helpers';
import { openContext } from '../../game/context';
import { openPrompt, promptId } from '../../game/flow';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { seededRandom, shuffled } from '../../random';
import { playStep, seatBots } from '../moderator';

/** Each of the bots' answers, with the game as the app would have it after the same answers before. */
function movesOf(roleIds, seed, rules = {}) {
  let game = startGame(tableSetup(roleIds, { rules: { ...DEFAULT_HOUSE_RULES, ...rules } }));
  const played = seatBots(openContext(game));
  const moves = [];
  while (game.state.stage !== 'over') {
    const prompt = openPrompt(openContext(game));
    // Each step has dice of its own, so that one bot's draws don't shift another's.
    const { optionId, players } = playStep(played, seededRandom(seed * 1000 + moves.length));
    moves.push({ game, ...prompt.step, awake: prompt.awake, round: game.state.round, optionId, players });
    const command = { type: 'answer', promptId: promptId(game, prompt), optionId: optionId ?? undefined };
    const next = play(game, { ...command, players }, PLAYED_AT);
    expect(next.refusal).toBeNull();
    game = next.game;
  }
  expect(played.game.state.wins).toEqual(game.state.wins);
  return moves;
}

test('with every role and any house rules, the app takes each answer and names the same winners', () => {
  const random = seededRandom(1);
  const ids = shuffled(ROLES, random).map(({ id }) => id);
  for (let first = 0; first < ids.length; first += 4) {
    const deck = [...ids.slice(first, first + 8), ...cards('werewolf*2 villager*9')];
    movesOf(shuffled(deck, random), first, randomRules(random));
  }
});

test('a choice does not change with a secret that the bot was not told', () => {
  const deck = cards('werewolf wolf-cub seer bodyguard witch hunter huntress minion lycan villager*3');
  const compared = new Set();
  times(40, (seed) => {
    const random = seededRandom(seed);
    const seats = shuffled(deck, random);
    const [a, b] = shuffled([...seats.keys()], random);
    const [one, other] = [seats, seats.with(a, seats[b]).with(b, seats[a])].map((roleIds) =>
      movesOf(roleIds, seed, { reveal: 'none' }),
    );
    // Up to the first morning's talk, two tables that differ in two cards have heard the same.
    for (const [place, move] of one.entries()) {
      if (move.kind === 'day') break;
      const twin = other[place];
      const knowledge = ({ game, awake = [] }) =>
        JSON.stringify([awake.map((player) => viewFor(game, { player })), viewFor(game, 'table').tiles]);
      const shown = ({ game }) => JSON.stringify(viewFor(game, 'moderator').prompt.signals);
      if (move.kind !== 'call' || knowledge(move) !== knowledge(twin) || shown(move) !== shown(twin))
        continue;
      expect([twin.optionId, twin.players]).toEqual([move.optionId, move.players]);
      if (move.players.length > 0) compared.add(move.roleId);
    }
  });
  expect([...compared].sort()).toEqual(cards('bodyguard seer werewolf witch'));
});

test('the first day goes the same way when the Seer is told the same of a Lycan and of a wolf', () => {
  const rules = { reveal: 'none', firstNightKill: false };
  const upToNightTwo = (deck, seed) =>
    movesOf(cards(deck), seed, rules)
      .filter(({ round, roleId }) => round === 1 || (round === 2 && roleId === 'seer'))
      .map(({ optionId, players }) => [optionId, players]);
  times(30, (seed) =>
    expect(upToNightTwo('werewolf lycan seer werewolf villager*5', seed)).toEqual(
      upToNightTwo('lycan werewolf seer werewolf villager*5', seed),
    ),
  );
});

test('a Seer who finds a wolf is believed, guarded and hunted, and her cleared are spared', () => {
  const [WOLVES, SEER] = [[0, 1, 2], 3];
  const games = times(40, (seed) => movesOf(cards('werewolf*3 seer bodyguard villager*9'), seed));
  const finds = games.flatMap((moves) => {
    const pick = (who, round) =>
      moves.find((move) => move.round === round && [move.roleId, move.optionId].includes(who))?.players[0];
    const isAlive = (player) =>
      moves.find(({ round }) => round === 3).game.state.players[player].death === null;
    const isFind = !WOLVES.includes(pick('seer', 1)) && WOLVES.includes(pick('seer', 2));
    return isFind && isAlive(SEER) && isAlive(4) && pick('bodyguard', 2) !== SEER ? [pick] : [];
  });
  expect(finds.length).toBeGreaterThan(2);
  for (const pick of finds) {
    expect(pick('eliminate', 2)).toBe(pick('seer', 2));
    expect([pick('bodyguard', 3), pick('werewolf', 3)]).toEqual([SEER, SEER]);
    expect(pick('eliminate', 3)).not.toBe(pick('seer', 1));
  }
});

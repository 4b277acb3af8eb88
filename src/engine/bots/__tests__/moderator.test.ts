import { tableSetup } from '../../../../scripts/tableSetup';
import { startGame } from '../..';
import { cards, times } from '../../deck/__tests__/helpers';
import { openContext } from '../../game/context';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { seededRandom } from '../../random';
import { expectedDays, winShares } from '..';
import { playStep, seatBots } from '../moderator';

function playedOut(deck, seed, rules = {}) {
  const game = startGame(tableSetup(cards(deck), { rules: { ...DEFAULT_HOUSE_RULES, ...rules } }));
  const [played, random, answers] = [seatBots(openContext(game)), seededRandom(seed), []];
  while (played.game.state.stage !== 'over' && answers.length < 300) answers.push(playStep(played, random));
  return { ...played, answers };
}

test('the table learns from a grave what the house rule shows', () => {
  const deck = 'werewolf*2 vampire tanner villager*8';
  times(4, (seed) => {
    for (const reveal of ['role', 'team', 'none']) {
      const { graves, living, hunters } = playedOut(deck, seed, { reveal, tannerEndsGame: false }).table;
      expect(hunters).toBe(3);
      expect(graves).toHaveLength(reveal === 'none' ? 0 : 12 - living.length);
      for (const {
        players: [player],
        role,
        wolves,
      } of graves)
        expect(role?.id ?? wolves).toBe(reveal === 'role' ? cards(deck)[player] : Number(player < 3));
    }
  });
});

test('the table hears of an exposed card, and of no other notice', () => {
  const deck = 'werewolf exposer spellcaster villager*5';
  const { table, answers } = playedOut(deck, 1, { firstNightKill: false });
  const { players } = answers.find(({ optionId }) => optionId === 'exposed');
  expect(table.said[0]).toMatchObject({ kind: 'card', players, role: { id: cards(deck)[players[0]] } });
});

test('a suspect is accused twice where a bite may be waiting, and otherwise not at all', () => {
  const votes = (deck) =>
    playedOut(deck, 1, { firstNightKill: false }).answers.filter(({ optionId }) =>
      ['accuse', 'spare', 'eliminate', 'end-day'].includes(optionId),
    );
  const [bitten, plain] = [votes('vampire villager*8'), votes('werewolf*2 villager*8')];
  expect(bitten.slice(0, 4).map(({ optionId }) => optionId)).toEqual(cards('accuse spare accuse eliminate'));
  expect(bitten[2].players).toEqual(bitten[0].players);
  expect(plain.slice(0, 2).map(({ optionId }) => optionId)).toEqual(['eliminate', 'end-day']);
});

test('those who wake together are friends, and a pick of two takes two', () => {
  const { bots, answers } = playedOut('werewolf*2 mason*2 cupid villager*5', 1);
  const friends = bots.slice(0, 5).map((bot) => [...bot.friends].sort());
  expect(friends.slice(0, 4)).toEqual([1, 0, 3, 2].map((mate) => expect.arrayContaining([mate])));
  expect(new Set(answers.find(({ optionId }) => optionId === 'lover').players).size).toBe(2);
});

test('a side is a toss-up, and a day power gets used', () => {
  const taken = times(12, (seed) => playedOut('werewolf*3 cutthroat flipper villager*5', seed).answers);
  expect(taken.flat().map(({ optionId }) => optionId)).toEqual(
    expect.arrayContaining(['village', 'werewolf', 'cutthroat@3']),
  );
});

test('games add up to shares, and to a whole number of days', () => {
  const game = (winner, phases) => ({ winner, phases: cards(phases).map((phase) => ({ phase })) });
  const games = [game('village', 'night*3 day*2'), game('solo', 'night*5 day*4')];
  expect(winShares(games)).toEqual({ village: 0.5, werewolf: 0, solo: 0.5 });
  expect(winShares([])).toEqual({ village: 0, werewolf: 0 });
  expect([expectedDays(games), expectedDays([game('werewolf', 'night')])]).toEqual([3, 1]);
});

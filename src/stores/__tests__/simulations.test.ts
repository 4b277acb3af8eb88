import { BUNDLED_ROLES, indexRoles } from '../../data/catalog';
import { simulateGames } from '../../engine/bots';
import { cards } from '../../engine/deck/__tests__/helpers';
import { DEFAULT_HOUSE_RULES } from '../../engine/game/record';
import { simulationOf } from '../simulations';

const deckOf = (text, rules = {}, index = BUNDLED_ROLES) => ({
  roleIds: cards(text),
  index,
  rules: { ...DEFAULT_HOUSE_RULES, ...rules },
});

let clockReadings;

beforeEach(() => {
  jest.useFakeTimers();
  clockReadings = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => clockReadings++ / 10);
});
afterEach(() => jest.useRealTimers());

test('games come in slices, stop when told, and go on to the same figures as one run', () => {
  const deck = deckOf('werewolf seer villager*4');
  const store = simulationOf(deck);
  const stop = store.getState().playUpTo(250);
  while (store.getState().games.length === 0) jest.runOnlyPendingTimers();
  stop();
  expect([store.getState().games.length, jest.getTimerCount()]).toEqual([100, 0]);
  store.getState().playUpTo(250);
  jest.runAllTimers();
  expect(store.getState().games).toEqual(simulateGames(deck, 250));
});

test('a slice ends on time in the middle of a game of 68', () => {
  const store = simulationOf(deckOf('werewolf*13 seer villager*54'));
  const stop = store.getState().playUpTo(1);
  jest.runOnlyPendingTimers();
  expect([store.getState().games, clockReadings > 40]).toEqual([[], true]);
  stop();
});

test('games are kept for the same cards, rules and roles, and for the latest decks alone', () => {
  const first = simulationOf(deckOf('werewolf seer villager*5'));
  expect(simulationOf(deckOf('villager*5 seer werewolf'))).toBe(first);
  expect(simulationOf(deckOf('werewolf seer villager*5', { reveal: 'none' }))).not.toBe(first);
  expect(simulationOf(deckOf('werewolf seer villager*5', {}, indexRoles([])))).not.toBe(first);
  for (let villagers = 6; villagers < 40; villagers++) simulationOf(deckOf(`werewolf villager*${villagers}`));
  expect(simulationOf(deckOf('werewolf seer villager*5'))).not.toBe(first);
});

import { runScenario } from '../../scripts/scenario/run';
import { ROLES } from '../../src/data/catalog';
import { RULEBOOK } from '../../src/engine/rulebook';
import { SCENARIOS } from '../scenarioGames';

test.each(SCENARIOS)('$name', (scenario) => {
  expect(runScenario(scenario)).toBeNull();
});

// A special wolf is left its place in the pack, so that its scenario has to show what is special about it.
function withoutPower(stripped) {
  const plainWolf = RULEBOOK.powersOf(ROLES.find(({ id }) => id === 'werewolf'));
  const left =
    stripped.id === 'werewolf'
      ? []
      : plainWolf.filter((power) => RULEBOOK.powersOf(stripped).includes(power));
  return { ...RULEBOOK, powersOf: (role) => (role === stripped ? left : RULEBOOK.powersOf(role)) };
}

test('each role that is more than a reminder has a scenario that fails without its power', () => {
  const unproven = ROLES.filter((role) => role.automation !== 'reminder').filter(
    (role) =>
      !SCENARIOS.some(
        (scenario) =>
          Object.values(scenario.seats).includes(role.id) &&
          runScenario(scenario, withoutPower(role)) !== null,
      ),
  );
  expect(unproven.map(({ id }) => id)).toEqual([]);
}, 60_000);

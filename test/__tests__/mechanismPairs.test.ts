import { BUNDLED_ROLES, ROLES } from '../../src/data/catalog';
import { mechanismsOf } from '../../src/engine/roleMechanisms';
import { SCENARIOS } from '../scenarioGames';

const CANNOT_MEET = {
  'learn + reveal': 'Both only report the table as it is, one in private and one aloud.',
  'reveal + solo-win': 'No way to win asks what the table has been told.',
  'reveal + win-rule': 'Nothing that holds up or hands over a win asks what the table has been told.',
  'disguise + silence': 'A disguise works only at night, and silence only by day.',
  'disguise + timer': 'No clock depends on a wolf check, and no disguise on a clock.',
};

const pairsOf = (mechanisms) =>
  [...new Set(mechanisms)].sort().flatMap((a, at, all) => all.slice(at + 1).map((b) => `${a} + ${b}`));

const tagged = SCENARIOS.filter(({ meets }) => meets);

test('no catalog entry restates a mechanism that the role’s powers show', () => {
  const restating = ROLES.filter((role) => new Set(mechanismsOf(role)).size < mechanismsOf(role).length);
  expect(restating.map(({ id }) => id)).toEqual([]);
});

test('a scenario’s seats hold the mechanisms that it says meet', () => {
  const mistagged = tagged.filter(({ meets, seats, spare = [] }) => {
    const held = Object.values(seats)
      .concat(spare)
      .flatMap((id) => mechanismsOf(BUNDLED_ROLES.get(id)));
    return meets.length < 2 || !meets.every((mechanism) => held.includes(mechanism));
  });
  expect(mistagged.map(({ name }) => name)).toEqual([]);
});

test('each pair of mechanisms has either a scenario or a reason that it cannot meet', () => {
  const shown = new Set(tagged.flatMap(({ meets }) => pairsOf(meets)));
  const unshown = pairsOf(ROLES.flatMap(mechanismsOf)).filter((pair) => !shown.has(pair));
  expect(unshown).toEqual(Object.keys(CANNOT_MEET).sort());
});

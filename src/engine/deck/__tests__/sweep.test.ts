import { BUNDLED_ROLES } from '../../../data/catalog';
import { DIFFICULTIES, GAME_LENGTHS } from '../../../data/types';
import { drawOne, seededRandom } from '../../random';
import { faultsOf, reachableBalances } from './exhaustive';
import { asking, generate, mean, owning, times } from './helpers';

const FULL = process.env.SWEEP === 'full';
const PLAYER_COUNTS = FULL ? times(64, (place) => 5 + place) : [5, 12, 19, 28, 37, 68];
const SETS = [['base'], ['extreme'], ['base', 'bonus'], ['base', 'pro'], ['crowdfunded']];
const STYLES = GAME_LENGTHS.flatMap((length) => DIFFICULTIES.map((difficulty) => ({ length, difficulty })));

test('every deck is legal, within ±2 whenever one can be, and exact 8 times in 10', () => {
  const shares = SETS.map((setIds) => {
    const collection = owning(setIds);
    const offs = PLAYER_COUNTS.flatMap((playerCount) => {
      const balances = reachableBalances(asking({ playerCount }), collection);
      const requests = STYLES.flatMap((style) =>
        times(21, (step) => asking({ ...style, playerCount, targetBalance: step - 10 })),
      );
      return requests.map((request, seed) => {
        const answer = generate(request, collection, seed);
        const faults = faultsOf(answer, request, collection, balances);
        if (faults.length > 0) throw new Error(JSON.stringify({ faults, setIds, request, seed, answer }));
        return Math.abs(answer.balance - request.targetBalance);
      });
    });
    return offs.filter((off) => off === 0).length / offs.filter((off) => off <= 2).length;
  });
  expect(mean(shares)).toBeGreaterThan(0.9);
  if (FULL) expect(Math.min(...shares)).toBeGreaterThan(0.8);
});

test('the same holds with required roles, My box, wild cards and custom roles', () => {
  const random = seededRandom(7);
  const outcomes = times(FULL ? 20_000 : 200, (seed) => {
    const customRoles = times(random(3), (place) => ({
      ...BUNDLED_ROLES.get(drawOne(['hunter', 'werewolf', 'tanner'], random)),
      id: `custom-${place}`,
      weight: random(21) - 10,
      maxCopies: 1,
    }));
    const setIds = drawOne([['base'], ...SETS], random);
    const ids = owning(setIds, {}, customRoles).offered.map((role) => role.id);
    const anyId = () => drawOne(random(3) === 0 ? ['villager', 'werewolf', 'seer', 'mason'] : ids, random);
    const limit = () =>
      random(2) === 0 ? { suggest: false, owned: null } : { suggest: true, owned: random(6) };
    const collection = owning(
      setIds,
      Object.fromEntries(times(random(5), () => [anyId(), limit()])),
      customRoles,
    );
    const request = asking({
      ...drawOne(STYLES, random),
      playerCount: 5 + random(random(8) === 0 ? 64 : 12),
      targetBalance: random(21) - 10,
      requiredRoleIds: times(random(5), anyId),
      wildCards: random(4) === 0,
    });
    const answer = generate(request, collection, seed);
    const faults = faultsOf(answer, request, collection, reachableBalances(request, collection));
    if (faults.length > 0)
      throw new Error(JSON.stringify({ faults, setIds, box: collection.box, request, answer }));
    return answer.error ? 'refused' : answer.warning ? 'warned' : 'met';
  });
  expect(new Set(outcomes)).toEqual(new Set(['refused', 'warned', 'met']));
});

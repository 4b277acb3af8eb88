import { ROLES } from '../../src/data/catalog';
import { roleScript } from '../../src/engine';
import { expectScript } from '../wording/expectScript';

test('the words of the role guide', () => {
  const scripts = ROLES.map((role) => ({ name: role.name, ...roleScript(role) }));
  const lines = scripts.flatMap(({ name, wakes, calls }) => [
    `${name}: ${wakes}`,
    ...calls.map(({ say, signal }) => `  “${say}” ${signal}`),
  ]);
  expectScript('guide.txt', lines);
});

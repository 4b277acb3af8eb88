import { inWords } from '../../scripts/inWords';
import { ROLES } from '../../src/data/catalog';
import { roleScript } from '../../src/engine';
import { expectPrintout, isInPrintouts } from '../printouts/printout';

test('the words of the role guide', () => {
  const scripts = ROLES.filter(({ id }) => isInPrintouts(id)).map((role) => ({
    name: role.name,
    ...inWords(roleScript(role)),
  }));
  const lines = scripts.flatMap(({ name, wakes, calls }) => [
    `${name}: ${wakes}`,
    ...calls.map(({ say, signal }) => (say === null ? `  ${signal}` : `  “${say}” ${signal}`)),
  ]);
  expectPrintout('guide.txt', new Set(lines));
});

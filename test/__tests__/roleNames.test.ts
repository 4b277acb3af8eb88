import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROLES } from '../../src/data/catalog';
import { TEAMS } from '../../src/data/types';

// Two roles share their id with a team, and their name with the game's own vocabulary.
const roles = ROLES.filter(({ id }) => !TEAMS.includes(id));

test.each(['engine/bots', 'engine/game', 'engine/view', 'screens', 'components', 'stores'])(
  'src/%s names no role',
  (part) => {
    const folder = join(__dirname, '../../src', part);
    const files = readdirSync(folder, { recursive: true }).filter(
      (file) => /\.tsx?$/.test(file) && !file.includes('__tests__'),
    );
    const named = files.flatMap((file) => {
      const code = readFileSync(join(folder, file), 'utf8').replace(/\/\*[^]*?\*\/|\/\/.*/g, '');
      return roles
        .filter(
          ({ id, name }) =>
            code.includes(`'${id}'`) || (id !== 'villager' && new RegExp(`\\b${name}\\b`).test(code)),
        )
        .map(({ id }) => `${file}: ${id}`);
    });
    expect(files.length).toBeGreaterThan(0);
    expect(named).toEqual([]);
  },
);

import { ROLES } from '../../../src/data/catalog';
import { GAME_MESSAGES } from '../../../src/data/messages/en';
import { RULEBOOK } from '../../../src/engine/rulebook';
import { STORED_KEYS } from '../../../src/services/storage/schemas/message';
import { expectPrintout, readPrintout } from '../../printouts/printout';

const NAMES = [
  ...[...STORED_KEYS].map(([key, names]) => `message ${key}(${names})`),
  ...Object.keys(GAME_MESSAGES)
    .filter((key) => /\.used$|^answer\..*\.yes$|^pointed\./.test(key))
    .map((key) => `name ${key}`),
  ...[...RULEBOOK.marks.keys()].map((kind) => `mark ${kind}`),
  ...ROLES.flatMap((role) =>
    RULEBOOK.powersOf(role).flatMap(({ call }) =>
      call?.name ? `call ${call.sharedAs ?? role.id} ${call.name}` : [],
    ),
  ),
];

// A new name passes. REWRITE=1 adds it to the list, and drops those that a migration has replaced.
test('each name that a saved game may hold still exists, with the same arguments', () => {
  if (process.env.REWRITE) expectPrintout('stored-names.txt', new Set(NAMES.sort()));
  expect(
    readPrintout('stored-names.txt')
      .trim()
      .split('\n')
      .filter((name) => !NAMES.includes(name)),
  ).toEqual([]);
});

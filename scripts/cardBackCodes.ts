// Writes the table of label codes. Run it after adding a role.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROLES } from '../src/data/catalog';
import { labelCodesFor } from '../src/engine/scan/labelCodes';

const rows = ROLES.flatMap(labelCodesFor).map(
  ({ code, roleId, setId }) => `  { "code": "${code}", "roleId": "${roleId}", "setId": "${setId}" }`,
);
writeFileSync(join(__dirname, '../src/data/cardBackCodes.json'), `[\n${rows.join(',\n')}\n]\n`);
console.log(`${rows.length} codes for ${ROLES.length} roles`);

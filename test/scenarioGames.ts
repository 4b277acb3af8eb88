import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { loadScenarios } from '../scripts/scenario/run';

const folder = join(__dirname, 'scenarios');

export const SCENARIOS = readdirSync(folder).flatMap((file) => loadScenarios(join(folder, file)));

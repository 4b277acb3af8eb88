import { mkdirSync, writeFileSync } from 'node:fs';
import { synthesizeSounds } from './sounds';

mkdirSync('src/assets/sounds', { recursive: true });
for (const [name, bytes] of Object.entries(synthesizeSounds()))
  writeFileSync(`src/assets/sounds/${name}`, bytes);

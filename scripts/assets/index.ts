// Remakes the generated files in src/assets: `npm run assets`, or `npm run assets -- licenses` for one kind.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../project';
import { listLicenses } from './licenses';
import { drawPictures } from './pictures';
import { drawSkyline } from './skyline';
import { synthesizeSounds } from './sounds';

type Files = Record<string, Buffer | string>;

const MAKERS: Record<string, () => Files | Promise<Files>> = {
  sounds: synthesizeSounds,
  scenery: drawSkyline,
  images: drawPictures,
  licenses: listLicenses,
};

async function make(kinds: string[]): Promise<void> {
  for (const kind of kinds) {
    const maker = MAKERS[kind];
    if (!maker) throw new Error(`"${kind}" is not one of: ${Object.keys(MAKERS).join(', ')}`);
    const folder = path.join(ROOT, 'src', 'assets', kind);
    mkdirSync(folder, { recursive: true });
    for (const [name, content] of Object.entries(await maker()))
      writeFileSync(path.join(folder, name), content);
  }
}

void make(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(MAKERS));

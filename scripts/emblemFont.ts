// Makes one font of the emblems that src/data names. Runs after each install, and before the app is started or tested.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { icons as gameIcons } from '@iconify-json/game-icons';
import svg2ttf from 'svg2ttf';
import { ROLES } from '../src/data/catalog';
import { CUSTOM_EMBLEMS, EMBLEM_PREFIX, EMBLEMS } from '../src/data/emblems';
import { ROOT } from './project';

const FOLDER = path.join(ROOT, 'src', 'assets', 'emblems');
const SIDE = 512;
/** As in the Material icons' font, so that both sit alike in a line. */
const DESCENT = 64;
const PRIVATE_USE = 0xe000;

function drawingOf(emblem: string): string {
  const drawing = gameIcons.icons[emblem.slice(EMBLEM_PREFIX.length)];
  if (!drawing) throw new Error(`"${emblem}" should be "${EMBLEM_PREFIX}" and a name from game-icons.net.`);
  return `<svg viewBox="0 0 ${SIDE} ${SIDE}">${drawing.body}</svg>`;
}

async function fontOf(glyphs: Record<string, number>): Promise<Uint8Array> {
  const { SVGIcons2SVGFontStream } = await import('svgicons2svgfont');
  const font = new SVGIcons2SVGFontStream({
    fontName: 'Emblems',
    // A font's points are whole numbers, and a card shows an emblem large.
    fontHeight: SIDE * 4,
    descent: DESCENT * 4,
  });
  for (const [name, code] of Object.entries(glyphs)) {
    const metadata = { name: `u${code.toString(16)}`, unicode: [String.fromCodePoint(code)] };
    font.write(Object.assign(Readable.from([drawingOf(name)]), { metadata }));
  }
  // With no date in it, the same emblems give the same file.
  return svg2ttf(await text(font.end()), { ts: 0, copyright: 'game-icons.net, CC BY 3.0' }).buffer;
}

async function writeFont(): Promise<void> {
  const named = [...[...ROLES, ...CUSTOM_EMBLEMS].map(({ icon }) => icon), ...Object.values(EMBLEMS)];
  const glyphs = Object.fromEntries([...new Set(named)].map((name, index) => [name, PRIVATE_USE + index]));
  writeFileSync(path.join(FOLDER, 'Emblems.ttf'), await fontOf(glyphs));
  writeFileSync(path.join(FOLDER, 'glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
}

void writeFont();

// The icons, the splash and the wordmark. Each is drawn 1,000 wide.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { CRATERS, sparkle } from '../../src/assets/scenery/sky';
import { CRAG, MOON, WOLF, WOLF_EYE } from '../../src/assets/scenery/wolf';
import { colors } from '../../src/theme/colors';
import { blend, MOONLIGHT, skies } from '../../src/theme/skies';
import { chromiumOptions } from '../web/chromium';
import { gabled, pine, STEEPLE, type Building } from './buildings';
import { box, pathOf, placed, type Outline, type Point } from './outlines';

const { zenith, air, glow = air, haze, ground, windows } = skies.dusk;
const FUR = blend(ground, haze, 0.1);

const STARS = [
  [110, 130, 22],
  [885, 115, 28],
  [945, 270, 12],
  [52, 300, 11],
  [262, 56, 10],
] as const;

const stops = (shades: readonly string[]): string =>
  shades
    .map((color, index) => `<stop offset="${index / (shades.length - 1)}" stop-color="${color}"/>`)
    .join('');

const scaled = (scale: number, art: string): string =>
  `<g transform="translate(500 500) scale(${scale}) translate(-500 -500)">${art}</g>`;

/** Placed so that his moon fills the square. */
const wolfIn = (fur: string, eye: string): string =>
  `<g transform="translate(500 500) scale(${500 / MOON.r}) translate(${-MOON.cx} ${-MOON.cy})" fill="${fur}">
    <path d="${CRAG}"/><path d="${WOLF}"/><path d="${WOLF_EYE}" fill="${eye}"/></g>`;

const FONT = readFileSync(
  require.resolve('@expo-google-fonts/fredoka/700Bold/Fredoka_700Bold.ttf'),
  'base64',
);

const DEFINITIONS = `
  <style>@font-face { font-family: Fredoka; src: url(data:font/ttf;base64,${FONT}) }</style>
  <linearGradient id="sky" x2="0" y2="1">${stops([blend(zenith, air, 0.4), air, haze, glow])}</linearGradient>
  <linearGradient id="moon" x2="0" y2="1">${stops([...MOONLIGHT, '#ffa53d'])}</linearGradient>
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x2="0" y1="40" y2="200">${stops([MOONLIGHT[0], colors.cream, colors.orange])}</linearGradient>
  <clipPath id="disc"><circle cx="500" cy="500" r="474"/></clipPath>
  <mask id="stencil"><circle cx="500" cy="500" r="498" fill="#fff"/><g clip-path="url(#disc)">${wolfIn('#000', '#fff')}</g></mask>
  <filter id="halo" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="50"/></filter>`;

const SKY = `<rect width="1000" height="1000" fill="url(#sky)"/><path d="${STARS.map(([x, y, r]) => sparkle(x, y, r)).join('')}" fill="${colors.cream}"/>`;
const HALO = `<circle cx="500" cy="500" r="510" fill="${colors.cream}" opacity="0.45" filter="url(#halo)"/>`;
const FULL_MOON = `<circle cx="500" cy="500" r="498" fill="url(#moon)"/>
  <path d="${CRATERS}" transform="translate(500 500) scale(5)" fill="${colors.orange}" opacity="0.13"/>`;

const HOUSES: [Building, Point][] = [
  [gabled(14, 26), [-34, 0]],
  [STEEPLE, [0, 0]],
];
const houses = (layer: keyof Building): Outline[] =>
  HOUSES.flatMap(([building, place]) => building[layer].map((shape) => placed(shape, place)));
/** At the foot of the crag. */
const HAMLET = `<g transform="translate(905 1085) scale(1.9)">
  <path d="${pathOf([...houses('roofs'), placed(pine(84, 6), [82, 4]), placed(pine(46, 4), [-72, 4]), box(-800, -2, 1200, 200)])}" fill="${FUR}"/>
  <path d="${pathOf(houses('windows'))}" fill="${windows}"/></g>`;

const EMBLEM = `${FULL_MOON}<g clip-path="url(#disc)">${wolfIn(FUR, MOONLIGHT[0])}</g>`;
const STENCIL = `<rect width="1000" height="1000" fill="#fff" mask="url(#stencil)"/>`;
const HOWL = HALO + FULL_MOON + wolfIn(FUR, MOONLIGHT[0]) + HAMLET;

const LETTERS = `<text x="500" y="172" text-anchor="middle" font-family="Fredoka" font-size="190">Duskcaller</text>`;
const WORDMARK = `
  <g stroke-linejoin="round" stroke-width="20" stroke="${ground}" opacity="0.55" transform="translate(0 14)">${LETTERS}</g>
  ${[12, 9, 6, 3].map((down) => `<g fill="#9c4508" transform="translate(0 ${down})">${LETTERS}</g>`).join('')}
  <g fill="url(#gold)">${LETTERS}</g>`;

/** Android's launchers may crop all but the middle 61% of an adaptive icon. */
const ADAPTIVE_SCALE = 0.54;

const PICTURES = [
  { name: 'icon', pixels: 1024, art: SKY + scaled(0.8, HOWL), opaque: true },
  { name: 'adaptive-background', pixels: 432, art: SKY, opaque: true },
  { name: 'adaptive-foreground', pixels: 1024, art: scaled(ADAPTIVE_SCALE, HOWL) },
  { name: 'adaptive-monochrome', pixels: 1024, art: scaled(ADAPTIVE_SCALE, STENCIL) },
  { name: 'emblem', pixels: 720, art: EMBLEM },
  { name: 'notification', pixels: 96, art: scaled(0.92, STENCIL) },
  { name: 'wordmark', pixels: 1200, art: WORDMARK, height: 250 },
];

export async function drawPictures(): Promise<Record<string, Buffer>> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const files: Record<string, Buffer> = {};
    const page = await browser.newPage();
    for (const { name, pixels, art, opaque, height = 1000 } of PICTURES) {
      await page.setViewportSize({ width: pixels, height: (pixels * height) / 1000 });
      await page.setContent(
        `<svg viewBox="0 0 1000 ${height}" style="position:fixed;inset:0"><defs>${DEFINITIONS}</defs>${art}</svg>`,
      );
      await page.evaluate('document.fonts.ready');
      files[`${name}.png`] = await page.screenshot({ omitBackground: !opaque });
    }
    return files;
  } finally {
    await browser.close();
  }
}

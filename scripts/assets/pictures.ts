// The emblem: a wolf calling, cut out of a rising moon. All of it is drawn on a square of 1,000.
import { chromium } from '@playwright/test';
import { colors, skies } from '../../src/theme/colors';
import { chromiumOptions } from '../web/chromium';

const WOLF = `M150 1000 C170 900 195 835 232 775 L186 782 C215 725 250 680 290 640 L252 640
  C275 610 298 586 322 566 C280 548 232 510 196 452 C250 440 300 442 345 452 C325 430 305 400 292 366
  C345 372 395 388 430 396 C455 362 490 340 528 326 C565 280 612 222 660 172 C676 156 700 160 712 180
  C720 194 722 208 716 224 L700 254 L706 282 L688 278 L640 384 C680 352 725 312 762 278
  C778 284 786 300 778 318 C752 372 720 425 700 478 C688 530 700 580 730 640 L696 630
  C716 680 738 730 746 790 L714 768 C730 840 734 920 720 1000Z
  M492 418 C500 392 520 378 548 378 C540 402 520 416 492 418Z`;

const STARS = [
  [110, 130, 20],
  [880, 110, 26],
  [935, 290, 12],
  [62, 330, 10],
  [300, 62, 10],
] as const;

const sparkle = ([x, y, r]: (typeof STARS)[number]): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}`;

const gradient = (id: string, stops: readonly string[]): string =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops.map((color, index) => `<stop offset="${index / (stops.length - 1)}" stop-color="${color}"/>`).join('')}</linearGradient>`;

const DEFINITIONS = `
  ${gradient('sky', skies.decks)}
  ${gradient('moon', ['#fff3cf', colors.cream, colors.orange])}
  ${gradient('fur', [colors.night, colors.surface])}
  <clipPath id="disc"><circle cx="500" cy="500" r="470"/></clipPath>
  <mask id="cutout"><circle cx="500" cy="500" r="496" fill="#fff"/>
    <path d="${WOLF}" fill-rule="evenodd" clip-path="url(#disc)"/></mask>
  <filter id="glow" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="50"/></filter>`;

const SKY = `<rect width="1000" height="1000" fill="url(#sky)"/><path d="${STARS.map(sparkle).join('')}" fill="${colors.cream}"/>`;
const GLOW = `<circle cx="500" cy="500" r="510" fill="${colors.orange}" opacity="0.45" filter="url(#glow)"/>`;
const EMBLEM = `<circle cx="500" cy="500" r="485" fill="url(#fur)"/><rect width="1000" height="1000" fill="url(#moon)" mask="url(#cutout)"/>`;
const STENCIL = `<rect width="1000" height="1000" fill="#fff" mask="url(#cutout)"/>`;

const scaled = (scale: number, art: string): string =>
  `<g transform="translate(500 500) scale(${scale}) translate(-500 -500)">${art}</g>`;

/** Android's launchers may crop all but the middle 61% of an adaptive icon. */
const ADAPTIVE_SCALE = 0.54;

const PICTURES = [
  { name: 'icon', pixels: 1024, art: SKY + scaled(0.78, GLOW + EMBLEM), opaque: true },
  { name: 'adaptive-background', pixels: 432, art: SKY, opaque: true },
  { name: 'adaptive-foreground', pixels: 1024, art: scaled(ADAPTIVE_SCALE, EMBLEM) },
  { name: 'adaptive-monochrome', pixels: 1024, art: scaled(ADAPTIVE_SCALE, STENCIL) },
  { name: 'emblem', pixels: 720, art: EMBLEM },
  { name: 'notification', pixels: 96, art: scaled(0.92, STENCIL) },
];

export async function drawPictures(): Promise<Record<string, Buffer>> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const files: Record<string, Buffer> = {};
    for (const { name, pixels, art, opaque } of PICTURES) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(
        `<svg viewBox="0 0 1000 1000" style="position:fixed;inset:0"><defs>${DEFINITIONS}</defs>${art}</svg>`,
      );
      files[`${name}.png`] = await page.screenshot({ omitBackground: !opaque });
    }
    return files;
  } finally {
    await browser.close();
  }
}

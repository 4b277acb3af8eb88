// The village as one path for each layer, from the farthest to the nearest. A phone sees about 200 to each side of x = 0.
import { cottage, gabled, pine, STEEPLE, WINDMILL, type Building } from './buildings';
import { box, mirrored, outline, pathOf, placed, scatter, steps, type Outline, type Point } from './outlines';

const EDGE = 700;
const HEIGHT = 220;

type Slope = (x: number) => number;

const hill: Slope = (x) => 140 + 13 * Math.cos((x - 20) / 52) + 5 * Math.sin(x / 131);
const meadow: Slope = (x) => 203 + 5 * Math.cos(x / 70) + 2 * Math.sin(x / 31);

function landUnder(crest: Outline): Outline {
  return [...crest, [EDGE, HEIGHT], [-EDGE, HEIGHT]];
}

function rolling(slope: Slope): Outline {
  return landUnder(steps(-EDGE, EDGE, 10).map((x) => [x, slope(x)]));
}

// prettier-ignore
const PEAKS = outline(
  -700, 110, -640, 76, -600, 98, -540, 60, -500, 88, -470, 80, -410, 116, -350, 84, -320, 96, -262, 58, -232, 82,
  -214, 76, -186, 98, -160, 88, -132, 104, -96, 74, -84, 66, -66, 82, -54, 80, -20, 110, 14, 100, 44, 86, 66, 102,
  104, 116, 140, 108, 176, 84, 192, 90, 236, 56, 270, 86, 292, 80, 350, 114, 410, 78, 440, 94, 500, 62, 560, 104,
  620, 82, 700, 112,
);

/** Each with where it stands, and how far it leans. */
const STREET: [Building, Point, number][] = [
  [cottage(30, 17), [-470, 194], 0],
  [gabled(13, 22), [-330, 192], -2],
  [cottage(34, 18), [-286, 190], 1],
  [cottage(28, 17), [-148, 191], -1.5],
  [gabled(14, 32), [-94, 191], -2],
  [gabled(12, 20), [-60, 196], 1.5],
  [STEEPLE, [-26, 194], 0],
  [gabled(15, 34), [48, 194], 1.5],
  [cottage(32, 18), [84, 194], 0],
  [gabled(12, 24), [140, 191], 2.5],
  [gabled(14, 26), [268, 189], -1.5],
  [cottage(30, 17), [304, 192], 1],
  [gabled(12, 20), [452, 198], 2],
];

function streetLayer(layer: keyof Building): Outline[] {
  return STREET.flatMap(([building, place, lean]) =>
    building[layer].map((shape) => placed(shape, place, lean)),
  );
}

const MILL_X = -128;

const WOODS = steps(-EDGE, EDGE, 8)
  .filter((x) => Math.abs(x - MILL_X) > 26 && Math.sin(x / 37 + 3.6) + scatter(x) > 0.3)
  .map((x) => placed(mirrored(0, -11 - scatter(x + 1) * 11, 5.5, 4), [x, hill(x)]));

// prettier-ignore
const PINES = outline(
  -680, 90, -640, 116, -604, 74, -560, 100, -524, 66, -402, 96, -372, 68, -228, 84, -196, 118, -170, 72,
  172, 66, 198, 108, 228, 78, 372, 104, 402, 70, 506, 80, 540, 114, 584, 76, 630, 102, 672, 84,
).map(([x, height]) => placed(pine(height, height > 90 ? 7 : 5), [x, meadow(x) + 3]));

const FENCE = steps(66, 130, 8).flatMap((x) => [
  placed(mirrored(0, -11, 1.2, -9, 1.2, 3), [x, meadow(x)], scatter(x) * 12 - 6),
  placed(box(-5, -7, 10, 1.5), [x, meadow(x)], -7),
]);

const GRAVES = [-112, -98, -86].map((x) =>
  placed(mirrored(1.5, -10, 3.5, -8, 3.5, 4), [x, meadow(x) + scatter(x) * 3], scatter(x + 2) * 24 - 12),
);

function cloud([x, y]: Point): string {
  const size = 0.7 + scatter(x) * 0.5;
  const puff = (radius: number, across: number, down: number): string =>
    `a${[radius * size, radius * size, 0, 0, 1, across * size, down * size].map((value) => +value.toFixed(1)).join(' ')}`;
  return `M${x} ${y}${puff(7, 9, -10)}${puff(13, 24, -6)}${puff(10, 17, 5)}${puff(8, 12, 11)}Z`;
}

/** Round dots over a phone's screen, thinning towards the horizon. */
function stars(first: number, count: number): string {
  return steps(first, first + count - 1, 1)
    .map((seed) => `M${Math.round(scatter(seed) * 390)} ${Math.round(scatter(seed + 0.5) ** 1.4 * 480)}h.1`)
    .join('');
}

export function drawSkyline(): Record<string, string> {
  const skyline = {
    width: EDGE * 2,
    height: HEIGHT,
    faintStars: stars(1, 56),
    brightStars: stars(101, 12),
    clouds: outline(-560, 44, -380, 58, -176, 48, 10, 34, 138, 66, 330, 40, 540, 50).map(cloud).join(''),
    peaks: pathOf([landUnder(PEAKS)]),
    hills: pathOf([rolling(hill), ...WOODS, ...WINDMILL.map((part) => placed(part, [MILL_X, hill(MILL_X)]))]),
    roofs: pathOf([rolling((x) => meadow(x) - 12), ...streetLayer('roofs')]),
    walls: pathOf(streetLayer('walls')),
    windows: pathOf(streetLayer('windows'), 0.25),
    ground: pathOf([rolling(meadow), ...PINES, ...FENCE, ...GRAVES]),
  };
  return { 'skyline.json': `${JSON.stringify(skyline, null, 2)}\n` };
}

import { buttonFaces, colors, teamColors, tints } from '../colors';
import { skies } from '../skies';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function tooFaint(inks: string[], grounds: string[]) {
  return inks
    .flatMap((ink) => grounds.map((ground) => [ink, ground]))
    .filter((pair) => {
      const levels = pair.map((color) => luminance(color) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
}

// axe can't judge text over a gradient, and every screen has one.
test('every text color meets WCAG AA on every surface', () => {
  const { text, soft, muted, cream, orange, green, pink, well, sheet, surface, raised } = colors;
  expect(
    tooFaint(
      [text, soft, muted, cream, orange, green, pink, ...Object.values(teamColors)],
      [well, sheet, surface, raised],
    ),
  ).toEqual([]);
  expect(tooFaint([text], [colors.disc])).toEqual([]);
});

test.each(Object.entries(skies))(
  'words meet WCAG AA on the %s sky',
  (_, { zenith, air, haze, ground, windows, glow, horizon }) => {
    const { text, soft, muted, cream } = colors;
    // Between the header and a lit horizon, dawn and day are bright, and take white alone.
    const open = glow && horizon !== null ? [] : [air];
    const skyline = glow ? [] : [haze, windows];
    expect(tooFaint([text, soft, muted, cream], [zenith, ground, ...open, ...skyline])).toEqual([]);
    expect(tooFaint([text], [air])).toEqual([]);
  },
);

test('every button’s label meets WCAG AA', () => {
  expect(Object.values(buttonFaces).flatMap(({ ink, stops }) => tooFaint([ink], stops.slice(1)))).toEqual([]);
});

test('a name, and a tint’s own ink, meet WCAG AA all over a card or a tile', () => {
  expect(
    Object.values(tints).flatMap(({ top, bottom, ink }) =>
      tooFaint([ink, colors.text, colors.soft, colors.cream], [top, bottom]),
    ),
  ).toEqual([]);
  expect(
    tooFaint(
      Object.values(tints).map(({ ink }) => ink),
      [tints.dead.top, tints.plain.top],
    ),
  ).toEqual([]);
});

import { ROLES } from '../../../data/catalog';
import { textWidth } from '../../../theme/textFit';
import { CARD_GAP, cardShape, layOutFace, spreadIn } from '../measures';

test.each([80, 83, 96, 119, 120, 200, 320])(
  'every role’s name is whole, legible and inside a card %i wide',
  (width) => {
    const misfits = ROLES.filter(({ name }) => {
      const { emblem, title } = layOutFace(width, name);
      const lines = Math.ceil((textWidth(name) * title.fontSize) / title.width);
      const foot = emblem.top + emblem.size + lines * title.lineHeight;
      const broken = name.split(/[ -]/).some((word) => textWidth(word) * title.fontSize > title.width);
      return broken || title.fontSize < 10 || foot > cardShape(width).height - 8;
    });
    expect(misfits.map(({ name }) => name)).toEqual([]);
  },
);

test.each([
  [292, 3],
  [362, 4],
  [612, 6],
])('a spread %i wide has %i columns, and fills its row', (room, expected) => {
  const { columns, width } = spreadIn(room);
  const spare = room - columns * (width + CARD_GAP) + CARD_GAP;
  expect(columns).toBe(expected);
  expect(spare).toBeGreaterThanOrEqual(0);
  expect(spare).toBeLessThan(columns);
});

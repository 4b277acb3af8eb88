import { seededRandom } from '../../../engine/random';
import { textWidth } from '../../../theme';
import { shortNames } from '../table/shortNames';

test('a name is cut only if it must be, and keeps what tells it from another', () => {
  expect(
    shortNames(['Bo', 'Maximiliana', 'Christopher A', 'Christopher B', 'Contestant 12', 'Contestant 1'], 4.3),
  ).toEqual(['Bo', 'Maximi…', 'Chris…A', 'Chris…B', 'Cont…12', 'Conte…1']);
});

test('no two names ever shorten to the same text', () => {
  const random = seededRandom(7);
  const parts = ['Alex', 'and', 'ra', 'er', ' ', 'W', 'i', '1', '2', '李', '👩‍👩‍👧', 'ليلى'];
  for (let table = 0; table < 60; table++) {
    const drawn = Array.from({ length: 68 }, () =>
      Array.from({ length: 1 + random(5) }, () => parts[random(parts.length)]).join(''),
    );
    const names = [...new Set(drawn.map((ending) => `Alex${ending}`.trim()))];
    const ems = 4 + random(4);
    const shown = shortNames(names, ems);
    expect(new Set(shown).size).toBe(names.length);
    expect(shown.filter((text) => textWidth(text) > ems)).toEqual([]);
  }
});

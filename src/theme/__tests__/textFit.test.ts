import { fitText, lineCount, textWidth } from '../textFit';

const room = { width: 72, lines: 2, largest: 14, smallest: 7 };

test('a short name keeps the largest size, on one line', () => {
  expect(fitText('Seer', room)).toEqual({ fontSize: 14, lines: 1 });
});

test('a long word shrinks until it is whole', () => {
  expect(fitText('Frankenstein’s Monster', room)).toEqual({ fontSize: 10, lines: 2 });
});

test('a line may end after a hyphen, or after any Chinese character', () => {
  expect(fitText('Loup-Garou', room)).toEqual({ fontSize: 14, lines: 2 });
  expect(fitText('弗兰肯斯坦的怪物', room)).toEqual({ fontSize: 14, lines: 2 });
});

test('a mark stays on the line of its word, in Chinese and in French', () => {
  expect(['天黑了请闭眼', '天黑了，闭眼'].map((text) => lineCount(text, 3))).toEqual([2, 3]);
  expect(['mm ?', 'mm\u00a0?'].map((text) => lineCount(text, 2, Infinity))).toEqual([2, Infinity]);
});

test('an accent takes no room, however it was typed', () => {
  expect(['Élise', 'E\u0301lise'].map(textWidth)).toEqual([textWidth('Elise'), textWidth('Elise')]);
});

test('what can’t fit gets the smallest size', () => {
  expect(fitText('W'.repeat(24), room)).toEqual({ fontSize: 7, lines: 2 });
});

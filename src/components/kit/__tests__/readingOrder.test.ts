import { hasRightToLeft, inReadingOrder } from '../readingOrder';

const bracketed = (children) =>
  inReadingOrder(children).replace('\u200e', '>').replaceAll('\u2067', '[').replaceAll('\u2069', ']');

test.each([
  ['ليلى, דוד לוי and Cy wake.', '>[ليلى], [דוד לוי] and Cy wake.'],
  ["The pack attacked ليلى. ג'ו dies.", ">The pack attacked [ليلى]. [ג'ו] dies."],
  ['Ann: שלום, עולם!', '>Ann: [שלום, עולם!]'],
  ['Ann (tall): ليلى!', '>Ann (tall): [ليلى!]'],
  ['(Attack: ليلى)', '>(Attack: [ليلى])'],
  ['Bo was told, “Attacked tonight: ليلى.”', '>Bo was told, “Attacked tonight: [ليلى].”'],
  ['שלום, עולם!', 'שלום, עולם!'],
  [['דוד', false, ' has ', 3, ' votes'], '>[דוד] has 3 votes'],
])('%s is fenced as %s', (children, fenced) => {
  expect(hasRightToLeft(children)).toBe(true);
  expect(bracketed(children)).toBe(fenced);
});

test('other scripts and emoji are left alone', () => {
  expect(hasRightToLeft(['Zoë, 李, Ярослав and 🐺', 3, null])).toBe(false);
});

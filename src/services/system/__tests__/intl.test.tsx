import { renderer } from '../../../engine/messages/render';
import { loadLocaleData } from '../intl';

const CATALOG = { sample: '{count, plural, one {one} other {other}}: {names}' };
const sample = (locale, count) =>
  renderer({ locale, messages: CATALOG })({ key: 'sample', args: { count, names: ['A', 'B', 'C'] } });

test.each([
  ['en-GB', 1, 'one: A, B and C'],
  ['es', 1, 'one: A, B y C'],
  ['de', 0, 'other: A, B und C'],
  ['fr', 0, 'one: A, B et C'],
  ['pt', 0, 'one: A, B e C'],
  ['zh', 1, 'other: A、B和C'],
])('%s has plurals and lists with only the Intl that Hermes has', (locale, count, said) => {
  expect(Intl.Locale).toBeUndefined();
  loadLocaleData(locale);
  expect(sample(locale, count)).toBe(said);
});

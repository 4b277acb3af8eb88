import { renderer } from '../../../engine/messages/render';
import { loadLocaleData } from '../intl';

const CATALOG = { sample: '{count, plural, one {one} other {other}}: {names}' };
const sample = (locale, count) =>
  renderer({ locale, messages: CATALOG })({ key: 'sample', args: { count, names: ['A', 'B', 'C'] } });

test.each([
  ['en', 'en-GB', 1, 'one: A, B and C'],
  ['es', 'es', 1, 'one: A, B y C'],
  ['de', 'de', 0, 'other: A, B und C'],
  ['fr', 'fr', 0, 'one: A, B et C'],
  ['pt', 'pt', 0, 'one: A, B e C'],
  ['zh', 'zh', 1, 'other: A、B和C'],
])('%s has plurals and lists with only the Intl that Hermes has', (language, locale, count, said) => {
  expect(Intl.Locale).toBeUndefined();
  loadLocaleData(language);
  expect(sample(locale, count)).toBe(said);
});

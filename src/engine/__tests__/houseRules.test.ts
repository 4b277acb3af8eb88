import { inWords } from '../../../scripts/inWords';
import { DEFAULT_HOUSE_RULES } from '../game/record';
import { HOUSE_RULES, nextValueOf, optionsOf, summaryOf } from '../houseRules';

test.each([
  ['reveal', 'role', 'team'],
  ['reveal', 'team', 'none'],
  ['reveal', 'none', 'role'],
  ['doubleUntil', null, 8],
  ['doubleUntil', 10, 12],
  ['doubleUntil', 24, null],
  ['guardSelf', false, true],
  ['guardSelf', true, false],
])('a tap takes %s from %j to %j', (key, value, next) => {
  expect(nextValueOf({ ...DEFAULT_HOUSE_RULES, [key]: value }, key)).toBe(next);
});

test('a house rule is summed up by the option in force', () => {
  for (const [key, { options }] of Object.entries(HOUSE_RULES))
    for (const { value, summary } of options)
      expect(summaryOf({ ...DEFAULT_HOUSE_RULES, [key]: value }, key)).toEqual({ key: summary });
});

test('the pace is offered by number, with the one in force in its place', () => {
  const options = inWords(optionsOf('doubleUntil', 10));
  expect(options.map(({ label }) => label)).toEqual(['Off', '8', '10', '12', '16', '24']);
  expect(options[2].summary).toBe('Quick pace until 10 are left');
});

import { DEFAULT_HOUSE_RULES } from '../game/record';
import { HOUSE_RULES, nextValueOf, summaryOf } from '../houseRules';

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

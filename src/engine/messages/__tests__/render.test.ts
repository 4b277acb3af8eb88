import { ENGLISH } from '../../../data/messages/en';
import { phrase } from '../phrase';
import { inEnglish, renderer } from '../render';

test('a count takes its plural', () => {
  expect([1, 2].map((count) => inEnglish(phrase('common.players', { count })))).toEqual([
    '1 player',
    '2 players',
  ]);
});

test('names in a list stay as typed', () => {
  const render = renderer('en-GB', { ...ENGLISH, 'common.done': 'Here: {names}.' });
  const names = ['{count}', "O'Neil", '<b>#</b>'];
  expect(render({ key: 'common.done', args: { names } })).toBe("Here: {count}, O'Neil and <b>#</b>.");
});

import { BUNDLED_ROLES } from '../../../data/catalog';
import { EMPTY_SEAT } from '../../seating/types';
import { redealtDeck } from '../redealtDeck';
import { afterStep, CARDS_ONLY, nextTurn, scannedCount, seatNameProblem, withoutUnwanted } from '../turn';

const ALL = { readNames: true, takeFaces: true };
const done = { ...EMPTY_SEAT, roleId: 'seer' };

it.each([
  ['a new player', { seats: [done, EMPTY_SEAT] }, ALL, ['card', 'name', 'face']],
  ['a player already named', { seats: [done, { ...EMPTY_SEAT, name: 'Ada' }] }, ALL, ['card', 'face']],
  ['a face already taken', { seats: [done, { ...EMPTY_SEAT, photoId: 'a' }] }, ALL, ['card', 'name']],
  ['faces switched off', { seats: [done, EMPTY_SEAT] }, { ...ALL, takeFaces: false }, ['card', 'name']],
  ['Play again', { seats: [done, EMPTY_SEAT], rematch: true }, ALL, ['card']],
])('chooses the steps for %s', (_, seating, choice, steps) => {
  expect(nextTurn(seating, choice)).toMatchObject({ seat: 1, step: 'card', steps });
});

it('moves on from a step that is switched off midway', () => {
  const naming = { ...nextTurn({ seats: [EMPTY_SEAT] }, ALL), step: 'name' };
  expect(withoutUnwanted(naming, { ...ALL, readNames: false }).step).toBe('face');
  expect(withoutUnwanted(naming, { readNames: false, takeFaces: false })).toBeNull();
});

it('updates a saved deck only when the table was playing it as saved', () => {
  const deck = { roleIds: ['werewolf', 'seer'], requiredRoleIds: ['werewolf', 'seer'], balance: 1 };
  const after = ['werewolf', 'villager'];
  expect(redealtDeck(deck, ['seer', 'werewolf'], after, BUNDLED_ROLES)).toEqual({
    roleIds: after,
    requiredRoleIds: ['werewolf'],
    balance: -5,
  });
  expect(redealtDeck(deck, ['seer', 'werewolf', 'witch'], after, BUNDLED_ROLES)).toBeNull();
});

it('leaves a saved deck alone when the table had swapped a card', () => {
  const deck = { roleIds: ['werewolf', 'seer'], requiredRoleIds: [], balance: 1 };
  expect(redealtDeck(deck, ['werewolf', 'witch'], ['werewolf', 'hunter'], BUNDLED_ROLES)).toBeNull();
});

it('walks a turn from card to name to face, and then ends it', () => {
  const naming = afterStep(nextTurn({ seats: [done, EMPTY_SEAT] }, ALL));
  expect([naming, afterStep(naming), afterStep(afterStep(naming))]).toMatchObject([
    { seat: 1, step: 'name' },
    { seat: 1, step: 'face' },
    null,
  ]);
});

it('keeps the card step when all others are switched off', () => {
  expect(withoutUnwanted(nextTurn({ seats: [EMPTY_SEAT] }, ALL), CARDS_ONLY)).toMatchObject({
    step: 'card',
    steps: ['card'],
  });
});

it('counts the cards scanned, and has no turn left once all are', () => {
  expect(scannedCount({ seats: [done, EMPTY_SEAT, done] })).toBe(2);
  expect(nextTurn({ seats: [done, done] }, ALL)).toBeNull();
});

it('checks a new name against the other seats only', () => {
  const seats = ['Ada', 'Ben'].map((name) => ({ ...done, name }));
  expect(['ben', 'ADA', 'Cy'].map((name) => seatNameProblem(name, 0, seats))).toEqual([
    'Ben is already at the table.',
    null,
    null,
  ]);
});

import { BUNDLED_ROLES } from '../../../data/catalog';
import { EMPTY_SEAT } from '../../seating/types';
import { redealtDeck } from '../redealtDeck';
import { nextTurn, withoutUnwanted } from '../turn';

const ALL = { readNames: true, takeFaces: true };
const done = { ...EMPTY_SEAT, roleId: 'seer' };

it.each([
  ['a new player', { seats: [done, EMPTY_SEAT] }, ALL, ['card', 'name', 'face']],
  ['a player already named', { seats: [done, { ...EMPTY_SEAT, name: 'Ada' }] }, ALL, ['card', 'face']],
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

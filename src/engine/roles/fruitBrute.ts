import { WEREWOLF_ID } from '../../data/catalog';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';

export const fruitBrute = role(
  'fruit-brute',
  hunts,
  innate({
    thwart: (turn, hunter) =>
      hunter.role.id === WEREWOLF_ID && isLastWolf(turn)
        ? { why: 'The Fruit Brute does not kill alone.', known: false }
        : null,
  }),
);

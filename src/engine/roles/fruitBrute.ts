import { WEREWOLF_ID } from '../../data/catalog';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';
import { privately } from '../messages/message';

export const fruitBrute = role(
  'fruit-brute',
  hunts,
  innate({
    thwart: (actor, hunter) =>
      hunter.role.id === WEREWOLF_ID && isLastWolf(actor)
        ? { why: privately('log.fruitBrute.alone'), known: false }
        : null,
  }),
);

import { named } from '../game/context';
import { voters } from '../game/players';
import { role } from '../mechanisms/calls';
import { privately } from '../messages/message';

export const mayor = role('mayor', {
  ballot: ({ self }) => ({ kind: 'doubles', voter: self }),
  reminder: (actor, occasion) =>
    occasion === 'vote' && voters(actor.game).includes(actor.self)
      ? privately('mayor.reminder', named(actor))
      : null,
});

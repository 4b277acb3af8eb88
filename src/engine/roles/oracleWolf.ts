import { everyNight, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { checksRole } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';
import { privately } from '../messages/message';

export const oracleWolf = role(
  'oracle-wolf',
  hunts,
  everyNight({
    say: 'oracleWolf.call',
    signs: ['signs.card'],
    hint: 'hint.role',
    idle: (actor) => (wolfDied(actor, 2) ? null : privately('oracleWolf.idle')),
    choice: checksRole,
  }),
);

import { everyNight, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { checksForSeer } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';
import { privately } from '../messages/message';

export const sorcererWolf = role(
  'sorcerer-wolf',
  hunts,
  everyNight({
    say: 'sorcererWolf.call',
    signs: ['signs.guess'],
    hint: 'hint.seer',
    idle: (actor) => (wolfDied(actor) ? privately('sorcererWolf.idle') : null),
    choice: checksForSeer,
  }),
);

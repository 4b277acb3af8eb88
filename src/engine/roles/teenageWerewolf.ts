import { ask } from '../game/attacks';
import { actor } from '../game/phrases';
import type { Turn } from '../game/powers';
import { absentees } from '../game/seats';
import { silenced } from '../marks/day';
import { attack } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { bearers } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

function canSpeak({ table, self }: Turn): boolean {
  return ![...bearers(table, silenced), ...absentees(table)].includes(self);
}

export const teenageWerewolf = role(
  'teenage-werewolf',
  hunts,
  innate(reminds('day', 'must say “wolf” or “werewolf” today. Listen for it.', canSpeak)),
  innate({
    dusk(turn) {
      if (canSpeak(turn)) ask(turn, turn.self);
    },
    question: {
      say: () => null,
      hint: 'had to say “wolf” or “werewolf” today. Did they?',
      passLabel: 'They said it',
      choices: [
        {
          id: 'forgot',
          label: 'They forgot',
          icon: 'comment-off',
          act: (turn) => attack(turn, turn.self, `${actor(turn)} never said the word.`, 'fate', null),
        },
      ],
    },
  }),
);

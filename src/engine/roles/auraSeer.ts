import { who } from '../game/phrases';
import { seatAt } from '../game/seats';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isSpecial } from '../mechanisms/cards';
import { checks } from '../mechanisms/inspect';
import { tellYesOrNo } from '../mechanisms/learn';

export const auraSeer = role(
  'aura-seer',
  everyNight({
    say: 'Whose aura will you read? Point to them.',
    hint: 'Tap their pick. Thumbs up means a special role.',
    choice: checks(
      each((turn, seat) => {
        const special = isSpecial(seatAt(turn.table, seat));
        tellYesOrNo(turn, special, `${who(seat)} has ${special ? 'a' : 'no'} special role.`, seat);
      }),
    ),
  }),
);

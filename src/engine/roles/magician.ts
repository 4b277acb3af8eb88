import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { silences } from '../mechanisms/day';
import { checksForWolf } from '../mechanisms/inspect';
import { guards, saves } from '../mechanisms/protect';

export const magician = role(
  'magician',
  everyNight({
    say: 'Show me your trick: one finger to check, two to guard, three to save, four to kill, five to silence. Then point.',
    hint: 'Tap the trick, then the player. Each works once. For a save, point out who was attacked.',
    choice: [checksForWolf, guards, saves, kills('vanished'), silences].map((trick) => ({
      ...trick,
      once: `${trick.id} trick`,
    })),
  }),
);

import { firstNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { checksForSeer } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const mountainWolf = role(
  'mountain-wolf',
  hunts,
  firstNight({
    say: 'Point to a group, and learn whether the Seer is in it.',
    hint: 'Tap each pick, then give one answer for all.',
    choice: { ...checksForSeer, targets: { count: wolvesLess(1) } },
  }),
);

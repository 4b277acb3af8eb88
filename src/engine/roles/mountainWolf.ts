import { firstNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { checksForSeer } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const mountainWolf = role(
  'mountain-wolf',
  hunts,
  firstNight({
    say: 'mountainWolf.call',
    signs: ['signs.more', 'signs.yesOrNo'],
    hint: 'mountainWolf.hint',
    choice: { ...checksForSeer, targets: { count: wolvesLess(1) } },
  }),
);

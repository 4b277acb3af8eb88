import { holderOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { haunts, onlyCulprits } from '../mechanisms/death';
import { tellYesOrNo } from '../mechanisms/learn';
import { winsAlongside } from '../mechanisms/win';

export const bloodyMary = role(
  'bloody-mary',
  turnsOnKillers,
  haunts('bloodyMary.call', kills('log.haunted', { bar: onlyCulprits }), {
    signs: ['bloodyMary.signs'],
    show: (actor) => tellYesOrNo(actor, 'wolvesToBlame', holderOf(actor).death?.blame === 'werewolf'),
  }),
  winsAlongside('log.bloodyMary.won', (_, { winner }) => winner === 'village'),
);

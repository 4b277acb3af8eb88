import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { haunts, onlyCulprits } from '../mechanisms/death';
import { winsAlongside } from '../mechanisms/win';

export const bloodyMary = role(
  'bloody-mary',
  turnsOnKillers,
  haunts('bloodyMary.call', kills('log.haunted', { bar: onlyCulprits })),
  winsAlongside('log.bloodyMary.won', (_, { winner }) => winner === 'village'),
);

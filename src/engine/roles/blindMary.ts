import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { haunts } from '../mechanisms/death';

export const blindMary = role('blind-mary', turnsOnKillers, haunts('blindMary.call', kills('log.haunted')));

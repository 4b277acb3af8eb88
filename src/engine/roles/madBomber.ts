import { role } from '../mechanisms/calls';
import { explodes } from '../mechanisms/death';

export const madBomber = role('mad-bomber', explodes);

import { role } from '../mechanisms/calls';
import { explodes } from '../mechanisms/death';
import { hunts } from '../mechanisms/pack';

export const explodingWolf = role('exploding-wolf', hunts, explodes);

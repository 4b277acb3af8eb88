import { role } from '../mechanisms/calls';
import { hunts } from '../mechanisms/pack';
import { hunter } from './hunter';

export const hunterWolf = role('hunter-wolf', hunts, ...hunter.powers);

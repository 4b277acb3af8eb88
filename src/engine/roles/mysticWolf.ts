import { role } from '../mechanisms/calls';
import { hunts } from '../mechanisms/pack';
import { mysticSeer } from './mysticSeer';

export const mysticWolf = role('mystic-wolf', hunts, ...mysticSeer.powers);

import { role } from '../mechanisms/calls';
import { sickensWolves } from '../mechanisms/death';

export const diseased = role('diseased', sickensWolves);

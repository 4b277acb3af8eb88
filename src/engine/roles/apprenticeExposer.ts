import { halfExposed } from '../marks/day';
import { role } from '../mechanisms/calls';
import { exposes } from '../mechanisms/day';

export const apprenticeExposer = role('apprentice-exposer', exposes(halfExposed));

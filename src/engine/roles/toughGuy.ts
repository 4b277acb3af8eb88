import { role } from '../mechanisms/calls';
import { diesANightLate } from '../mechanisms/protect';

export const toughGuy = role('tough-guy', diesANightLate);

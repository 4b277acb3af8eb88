import { role } from '../mechanisms/calls';
import { meets } from '../mechanisms/learn';

export const gemini = role('gemini', meets('gemini.hint'));

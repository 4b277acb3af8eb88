import { role } from '../mechanisms/calls';
import { meets } from '../mechanisms/learn';

export const gemini = role('gemini', meets('Gemini', 'Give them a moment to find each other.'));

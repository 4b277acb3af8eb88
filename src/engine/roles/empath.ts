import { role } from '../mechanisms/calls';
import { sensesWolfBesideSeer } from '../mechanisms/inspect';

export const empath = role('empath', sensesWolfBesideSeer);

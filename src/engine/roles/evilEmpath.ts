import { role } from '../mechanisms/calls';
import { sensesWolfBesideSeer } from '../mechanisms/inspect';

export const evilEmpath = role('evil-empath', sensesWolfBesideSeer);

// A fact as the Story style's recap has it: in the past tense, and without the bookkeeping.
import { privately, type Message } from '../../messages/message';
import type { Fact, FactOf } from '../facts';
import type { Line } from './lines';
import type { Teller } from './teller';

function changeOf({ player, conversion }: FactOf<'converted'>): Message {
  switch (conversion.kind) {
    case 'card':
      return privately('recap.became.card', { player, role: conversion.to.roleId });
    case 'wolf':
      return privately('recap.became.wolf', { player });
    case 'team':
      return privately('recap.became.team', { player, team: conversion.to.team });
    case 'abilities':
      return privately('recap.became.abilities', { player, roles: conversion.to.gained });
  }
}

/** Null where the recap says the same in another line: who was attacked, or who has turned. */
function findingOf({ player, roleId, signal, misleading }: FactOf<'told'>, line: Line): Line | null {
  if ('topic' in signal && ['attacked', 'packVictims', 'turned', 'wolvesToBlame'].includes(signal.topic))
    return null;
  if (roleId === null || signal.kind !== 'yesOrNo' || signal.topic !== 'wolf') return line;
  const look = { actor: player, role: roleId, players: signal.about };
  const saw = privately(signal.yes ? 'recap.sawWolf' : 'recap.sawNoWolf', look);
  return { ...line, text: misleading ? [saw, privately('recap.deceived')] : [saw] };
}

/** `line` is the fact as the log has it. */
export function retold(fact: Fact, line: Line, tell: Teller): Line | null {
  switch (fact.kind) {
    case 'told':
      return fact.literal ? line : findingOf(fact, line);
    case 'converted':
      return { ...line, text: [changeOf(fact)] };
    case 'died':
      return line.outcome ? { ...line, outcome: tell('recap.died', fact.player) } : line;
    case 'stopped':
      return line.outcome ? { ...line, outcome: tell('recap.lived', fact.attack.target) } : line;
    case 'nobodyDied':
      return { ...line, text: [tell('recap.quiet')] };
    case 'verdict':
      return fact.verdict === 'spared' ? { ...line, text: [tell('recap.spared', fact.player)] } : line;
    case 'ballot':
      return { ...line, text: line.text.slice(0, 1) };
    case 'accused':
    case 'changedChairs':
    case 'dealt':
    case 'paced':
    case 'pointedAt':
    case 'renamed':
      return null;
    default:
      return line;
  }
}

// A fact as the Story style's recap has it: in the past tense, and without the bookkeeping.
import { story } from '../../../data/messages/en/story';
import { privately, type GameKey, type KeyWith, type Message, type NamedBy } from '../../messages/message';
import type { Fact, FactOf } from '../facts';
import type { AnswerTopic } from '../signals';
import type { Line } from './lines';
import type { Teller } from './teller';

type CheckKey = KeyWith<'actor' | 'role' | 'players'>;

const CHECKS: Partial<Record<AnswerTopic, { yes: CheckKey; no: CheckKey }>> = {
  wolf: { yes: 'recap.sawWolf', no: 'recap.sawNoWolf' },
  seer: { yes: 'recap.sawSeer', no: 'recap.sawNoSeer' },
};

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

/** Null where the log's words will do. */
function findingOf({ player: actor, signal, misleading }: FactOf<'told'>, role: string): Message[] | null {
  const finder = { actor, role };
  if (signal.kind === 'everyRole') return [privately('recap.sawEveryRole', finder)];
  if (signal.kind === 'role')
    return [privately('recap.sawRole', { ...finder, player: signal.about, otherRole: signal.roleId })];
  if (signal.kind === 'numbers')
    return [privately('recap.counted', { ...finder, left: signal.left, right: signal.right })];
  if (signal.kind !== 'yesOrNo') return null;
  const answers = CHECKS[signal.topic];
  if (!answers) return null;
  const saw = privately(signal.yes ? answers.yes : answers.no, { ...finder, players: signal.about });
  return misleading ? [saw, privately('recap.deceived')] : [saw];
}

/** Null where the recap says the same in another line: who was attacked, or who has turned. */
function toldLine(fact: FactOf<'told'>, line: Line): Line | null {
  const { roleId, signal } = fact;
  if ('topic' in signal && ['attacked', 'packVictims', 'turned', 'wolvesToBlame'].includes(signal.topic))
    return null;
  return roleId === null ? line : { ...line, text: findingOf(fact, roleId) ?? line.text };
}

function hasPastTense(key: GameKey): key is Extract<GameKey, NamedBy<'recap.', ''>> {
  return `recap.${key}` in story;
}

/** A few of the log's lines are in the present, since the board also shows them while they hold. */
function inPastTense(sentence: Message): Message {
  const { key } = sentence;
  return hasPastTense(key) ? { ...sentence, key: `recap.${key}` } : sentence;
}

/** `line` is the fact as the log has it. */
export function retold(fact: Fact, line: Line, tell: Teller): Line | null {
  switch (fact.kind) {
    case 'told':
      return fact.literal ? line : toldLine(fact, line);
    case 'explained':
      return { ...line, text: line.text.map(inPastTense) };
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

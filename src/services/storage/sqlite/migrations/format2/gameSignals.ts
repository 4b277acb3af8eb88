import type { AnswerTopic, FactOf, Identity, PointingTopic, Signal } from '../../../../../engine/savedFormat';
import { playersIn, required, type OldFactOf } from './format1Facts';

/** The first that fits. Anything else was a check for a wolf. */
const ANSWER_TOPICS: [words: string, topic: AnswerTopic][] = [
  ['beside the Seer', 'wolfBesideSeer'],
  ['The Seer found', 'seerFoundWolf'],
  ['Seer', 'seer'],
  ['special role', 'special'],
  ['team', 'sameTeam'],
  ['turned', 'turned'],
  ['neighbor woke', 'neighborWoke'],
];

const POINTING_TOPICS: Record<string, PointingTopic> = {
  'Attacked tonight': 'attacked',
  'The pack’s victim': 'packVictims',
  'The wolves': 'wolves',
  'Tonight’s wolf': 'oneWolf',
  'The Seer': 'seer',
  'The Seer checked': 'checked',
  'Plain Villagers': 'villagers',
  'Special villagers': 'specialVillagers',
};

/** Names were fenced numbers, so the words that are searched here were never a user's. */
function signalOf({ signal, about }: OldFactOf<'told'>, held: readonly Identity[]): Signal {
  const { value, icon, gesture, meaning } = signal;
  const mentioned = playersIn(meaning);
  if (typeof value === 'boolean') {
    if (icon.startsWith('volume')) return { kind: 'noise', made: value, victim: required(mentioned[1]) };
    const topic = ANSWER_TOPICS.find(([words]) => meaning.includes(words))?.[1] ?? 'wolf';
    return { kind: 'yesOrNo', topic, about: mentioned, yes: value };
  }
  if (typeof value === 'string') {
    if (about !== null) return { kind: 'role', about, roleId: value };
    if (value === 'dead') return { kind: 'noAnswer' };
    if (value === 'left' || value === 'right') return { kind: 'side', side: value };
    const [left, right] = required(value.match(/\d+/g)).map(Number);
    return {
      kind: 'numbers',
      left: required(left),
      right: required(right),
      lastOnLeft: required(mentioned[0]),
    };
  }
  if (gesture === 'Show every role') {
    return {
      kind: 'everyRole',
      cards: value.map((player) => ({ player, roleId: required(held[player]).roleId })),
    };
  }
  if (icon !== 'gesture-tap') {
    return {
      kind: 'players',
      topic: required(POINTING_TOPICS[required(meaning.split(':')[0])]),
      players: value,
    };
  }
  const [leader] = mentioned;
  return leader === undefined
    ? { kind: 'youAre', identity: required(held[required(value[0])]) }
    : { kind: 'follow', leader };
}

export function convertTold(old: OldFactOf<'told'>, held: readonly Identity[]): FactOf<'told'> {
  const { gesture, meaning } = old.signal;
  return {
    kind: 'told',
    player: gesture.startsWith('Tap ') ? required(playersIn(gesture)[0]) : old.seat,
    roleId: old.roleId,
    signal: signalOf(old, held),
    misleading: typeof old.signal.value === 'boolean' && /seems? to be a wolf\.$/.test(meaning),
  };
}

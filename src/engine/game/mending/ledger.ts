// A game's past as earlier corrections have left it, with how each fact came about.
import type { CardMove, Fact, StepId } from '../facts';
import type { GameEvent, PlayerId } from '../record';
import { causeIn, handedTo, moveOf, subjectOf } from './effects';

/** What a holder did at their own prompt. */
export interface Decision {
  step: StepId;
  /** Everyone on whom it fell. */
  subjects: PlayerId[];
  /** The ids of the attacks that it made, in the order of the picks. */
  attacks: number[];
}

export interface Entry {
  seq: number;
  fact: Fact;
  /** Absent for whatever happened by itself. */
  decision?: Decision;
  /** The attack whose landing or stopping this is a part of. */
  outcomeOf?: number;
  /** The event that this one only tidies up for. */
  follows?: number;
  /** The hooks that ran just before this fact. */
  opens?: 'nightEnd' | { death: PlayerId };
  /** The role on its card, while a correction has that card out of the game. */
  cardOut?: string;
}

const MADE_BY_HOOKS = new Set<Fact['kind']>([
  'announced',
  'asked',
  'attacked',
  'converted',
  'explained',
  'marked',
  'unmarked',
]);

/** The facts that no rule reads again. They are most of a game. */
const SPENT_AT_ONCE = new Set<Fact['kind']>(['answered', 'ended', 'mended', 'reopened', 'told']);

function linkDecision(action: readonly Entry[]): void {
  const first = action[0]?.fact;
  if (first?.kind !== 'answered') return;
  const decision: Decision = { step: first.step, subjects: [], attacks: [] };
  for (const entry of action) {
    const { fact } = entry;
    if (fact.kind === 'died' || fact.kind === 'stage') return;
    if (fact.kind === 'asked' || causeIn(fact)?.roleId !== first.step.roleId) continue;
    entry.decision = decision;
    const subject = subjectOf(fact);
    if (subject !== null) decision.subjects.push(subject);
    if (fact.kind === 'attacked') decision.attacks.push(fact.attack.id);
  }
}

/** The entry at `end`, after the unbroken run before it that hooks made and that fits. */
function runUpTo(action: readonly Entry[], end: number, fits: (fact: Fact) => boolean): Entry[] {
  const belongs = ({ fact, decision }: Entry): boolean =>
    !decision && MADE_BY_HOOKS.has(fact.kind) && (fact.kind === 'unmarked' || fits(fact));
  return action.slice(action.findLastIndex((entry, index) => index < end && !belongs(entry)) + 1, end + 1);
}

function linkToNeighbors(entry: Entry, index: number, action: readonly Entry[]): void {
  const { fact } = entry;
  const [previous, next] = [action[index - 1], action[index + 1]];
  const open = (opens: Entry['opens'], fits: (made: Fact) => boolean): void => {
    const [first = entry] = runUpTo(action, index, fits);
    first.opens = opens;
  };
  switch (fact.kind) {
    case 'settled':
      if (next?.fact.kind === 'died') entry.outcomeOf = next.outcomeOf = fact.id;
      else if (action[0]?.fact.kind === 'died') entry.follows = action[0].seq;
      break;
    case 'stopped':
      for (const part of runUpTo(action, index, (made) => causeIn(made)?.roleId === fact.cause.roleId))
        part.outcomeOf = fact.attack.id;
      break;
    case 'wasted':
      entry.outcomeOf = fact.attack.id;
      break;
    case 'unmarked':
      if (previous?.fact.kind === 'converted') entry.follows = previous.seq;
      break;
    case 'verdict':
      if (fact.verdict === 'eliminated') entry.follows = next?.seq;
      break;
    case 'deathResolved':
      open({ death: fact.player }, (made) => causeIn(made)?.death === fact.player);
      break;
    case 'stage':
      if (fact.stage === 'dawn') open('nightEnd', () => true);
      break;
    default:
  }
}

function actionsOf(events: readonly GameEvent[]): Entry[][] {
  const actions: Entry[][] = [];
  for (const { seq, actionId, fact } of events) {
    if (seq === actionId) actions.push([]);
    actions.at(-1)?.push({ seq, fact });
  }
  return actions;
}

/** A card that comes back into the game brings back what it had made. */
export function afterMoves(entry: Entry, moves: readonly CardMove[]): Entry {
  const move = entry.cardOut
    ? moves.find(({ from, roleId }) => from === null && roleId === entry.cardOut)
    : moveOf(entry.fact, moves);
  if (!move) return entry;
  return {
    ...entry,
    fact: handedTo(entry.fact, move.to),
    cardOut: move.to === null ? move.roleId : undefined,
  };
}

/** Hooks ran at their moment even if all that they made is withdrawn, so the next entry opens them. */
function without(ledger: readonly Entry[], withdrawn: readonly number[]): Entry[] {
  const kept: Entry[] = [];
  let opens: Entry['opens'];
  for (const entry of ledger) {
    if (withdrawn.includes(entry.seq)) {
      opens ??= entry.opens;
    } else {
      kept.push(opens ? { ...entry, opens } : entry);
      opens = undefined;
    }
  }
  return kept;
}

export function ledgerOf(events: readonly GameEvent[]): Entry[] {
  let ledger: Entry[] = [];
  for (const action of actionsOf(events)) {
    linkDecision(action);
    action.forEach(linkToNeighbors);
    // What comes before `mended` in its action only tells of the correction.
    const start = action.findIndex(({ fact }) => fact.kind === 'mended');
    const mended = action[start]?.fact;
    if (mended?.kind === 'mended')
      ledger = without(ledger, mended.withdrawn).map((entry) => afterMoves(entry, mended.moves));
    ledger.push(...action.slice(start + 1).filter(({ fact }) => !SPENT_AT_ONCE.has(fact.kind)));
  }
  return ledger;
}

// Walks the game as it was recorded beside the game as it should have been, and notes where the two part.
import { roleOf } from '../../../data/catalog';
import { contextOf, openContext, type GameContext, type GameSnapshot } from '../context';
import type { CardCause, Fact } from '../facts';
import { listeners, runMoment, runPlayerMoment } from '../listeners';
import { pendingRoleNotice } from '../marking';
import { callNamed } from '../night';
import { isAlive, playerOf } from '../players';
import { bequest, settleSuccessions } from '../succession';
import { now } from '../time';
import { causeIn, handedTo, moveOf, signatureOf } from './effects';
import { afterMoves, type Decision, type Entry } from './ledger';
import type { Mistake } from './mistakes';
import {
  choosyKill,
  extend,
  holdsRole,
  isClaimed,
  isSetAside,
  ownDefense,
  picksAllowed,
  rehearse,
  startTimeline,
  wouldAsk,
  type Timeline,
} from './timeline';

export interface Differences {
  /** The replay of the game as it was recorded. */
  recorded: Timeline;
  withdrawn: Set<number>;
  /** What should have happened and did not, oldest first. */
  overdue: Fact[];
}

interface Walk extends Mistake, Differences {
  today: number;
  mended: Timeline;
  /** The signatures of effects that only the mistake set off. */
  lapsed: Set<string>;
  /** By attack: whether its outcome is withdrawn. */
  outcomes: Map<number, boolean>;
  /** By attack: the event of the death that it caused. */
  deaths: Map<number, number>;
}

type Hooks = (game: GameContext) => void;

function hooksBefore({ opens }: Entry): Hooks | null {
  if (!opens) return null;
  if (opens === 'nightEnd') return (game) => runMoment(game, opens);
  return (game) => {
    if (!isAlive(game, opens.death)) runPlayerMoment(game, 'death', opens.death);
    settleSuccessions(game);
  };
}

function hooksAfter({ fact }: Entry): Hooks | null {
  if (fact.kind === 'stage' && fact.stage === 'dusk') return (game) => runMoment(game, 'dusk');
  if (fact.kind !== 'marked' || fact.mark.kind !== 'checked') return null;
  return (game) => {
    const check = game.state.marks.find(({ id }) => id === fact.mark.id);
    if (!check) return;
    for (const { hook, actor } of listeners(game, 'checked')) hook(actor, check.bearer, check.cause.by);
  };
}

function owe(walk: Walk, fact: Fact): void {
  const signature = signatureOf(fact);
  if (walk.overdue.some((other) => signatureOf(other) === signature)) return;
  walk.overdue.push(fact);
  if (fact.kind === 'converted' || fact.kind === 'marked') extend(walk.mended, fact);
}

function canHappenLate(walk: Walk, fact: Fact): boolean {
  if (fact.kind === 'marked') return fact.mark.kind !== pendingRoleNotice.kind;
  // A revival is the moderator's last word, so it kills nobody.
  if (fact.kind === 'attacked') return walk.moves.length > 0;
  if (fact.kind === 'asked')
    return walk.mended.state.pendingDeaths.length > 0 || now(walk.mended) === walk.today;
  return true;
}

/** An heir whom the same death attacks is owed only a place in line; any other, the change itself. */
function asOwed(fact: Fact, due: readonly Fact[]): Fact[] {
  const isAttacked = (heir: number): boolean =>
    due.some((other) => other.kind === 'attacked' && other.attack.target === heir);
  const heirIn = (other: Fact): number | null =>
    other.kind === 'marked' && other.mark.kind === bequest.kind ? other.mark.cause.by : null;
  const heir = heirIn(fact);
  if (heir !== null) return isAttacked(heir) ? [fact] : [];
  return fact.kind === 'converted' && isAttacked(fact.player)
    ? due.filter((other) => heirIn(other) === fact.player)
    : [fact];
}

function compare(walk: Walk, hooks: Hooks | null): void {
  if (!hooks) return;
  const made = rehearse(walk.recorded, hooks)
    .filter(causeIn)
    .map((fact) => signatureOf(handedTo(fact, moveOf(fact, walk.moves)?.to)));
  for (const signature of made) walk.lapsed.add(signature);
  const due = rehearse(walk.mended, hooks).filter(causeIn);
  for (const fact of due) {
    const signature = signatureOf(fact);
    if (made.includes(signature)) walk.lapsed.delete(signature);
    else if (!walk.quietly && canHappenLate(walk, fact))
      for (const owed of asOwed(fact, due)) owe(walk, owed);
  }
}

/** Until the table hears how an attack ended, it is resolved afresh against its target's true card. */
function outcomeFalls(walk: Walk, { seq, fact, decision, cardOut }: Entry, attackId: number): boolean {
  const { recorded, mended, outcomes } = walk;
  if (!outcomes.has(attackId)) {
    const isOpen = seq > walk.heardUpTo && walk.moves.length > 0 && !walk.quietly && !decision;
    // A side that the card turned to goes with the card.
    const isTurn = fact.kind === 'converted' && !cardOut;
    const differs = (): boolean =>
      fact.kind === 'wasted'
        ? isAlive(mended, fact.attack.target) && !isAlive(recorded, fact.attack.target)
        : ownDefense(recorded, attackId) !== ownDefense(mended, attackId);
    outcomes.set(attackId, isOpen && !isTurn && differs());
  }
  return outcomes.get(attackId) === true;
}

/** What a decision comes to instead, when it fell on its own holder or took another player's card. */
function replacementOf(
  walk: Walk,
  { seq, fact: old }: Entry,
  fact: Fact,
  { subjects }: Decision,
): Fact | null {
  if (old.kind === 'attacked' && fact.kind === 'attacked') {
    const holder = fact.attack.cause.by;
    const misplaced = old.attack.target === old.attack.cause.by && holder !== old.attack.target;
    return misplaced && holder !== null && seq > walk.heardUpTo && !walk.quietly
      ? { ...fact, attack: { ...fact.attack, target: holder } }
      : null;
  }
  if (fact.kind !== 'converted' || fact.conversion.kind !== 'card' || fact.player !== fact.cause.by)
    return null;
  const taken = fact.conversion.to.roleId;
  const source = subjects.find((id) => id !== fact.player && playerOf(walk.recorded, id).roleId === taken);
  if (source === undefined) return null;
  const { roleId, team, wolf } = playerOf(walk.mended, source);
  return roleId === taken ? null : { ...fact, conversion: { kind: 'card', to: { roleId, team, wolf } } };
}

/** A decision was really made at the table, so it stands unless the right to make it came from the mistake. */
function decisionFalls(walk: Walk, old: Entry, entry: Entry, decision: Decision, cause: CardCause): boolean {
  const { recorded, mended } = walk;
  const { fact, cardOut } = entry;
  const oldCause = causeIn(old.fact) ?? cause;
  if (oldCause.death !== null && entry !== old) return true;
  if (cardOut || old.cardOut) return false;

  const { kind, name } = decision.step;
  const call = kind === 'call' && callNamed(mended.rulebook, roleOf(mended.roles, cause.roleId), name);
  const pick = fact.kind === 'attacked' ? decision.attacks.indexOf(fact.attack.id) : 0;
  if (call && pick > 0 && pick >= picksAllowed(mended, call, cause))
    return pick < picksAllowed(recorded, call, oldCause);
  if (call && call.together) return false;
  if (holdsRole(recorded, oldCause) && !holdsRole(mended, cause)) return true;

  const replacement = replacementOf(walk, old, fact, decision);
  if (replacement) owe(walk, replacement);
  return replacement !== null;
}

/** Until the table hears of it, a pick that kills only some cards is made afresh against the true one. */
function pickFalls(walk: Walk, old: Entry, { seq, fact, cardOut }: Entry, cause: CardCause): boolean {
  if (seq <= walk.heardUpTo || walk.moves.length === 0 || walk.quietly || cardOut) return false;
  const deed = fact.kind === 'attacked' ? fact.attack.deed : fact.kind === 'explained' ? fact.text[0] : null;
  const target = deed?.args.target;
  const choice = choosyKill(walk.mended, cause.roleId);
  if (!choice || target === undefined) return false;
  const harms = (line: Timeline, card: CardCause): boolean | undefined =>
    choice.harms?.(contextOf(openContext(line), card), target);
  if (harms(walk.recorded, causeIn(old.fact) ?? cause) === harms(walk.mended, cause)) return false;
  for (const due of rehearse(walk.mended, (game) => choice.act(contextOf(game, cause), [target])))
    owe(walk, due);
  return true;
}

function restsOnMistake(walk: Walk, old: Entry, entry: Entry): boolean {
  const { recorded, mended } = walk;
  const { seq, fact, follows, outcomeOf, decision } = entry;
  const unheard = seq > walk.heardUpTo;
  if (outcomeOf !== undefined) return outcomeFalls(walk, entry, outcomeOf) || isMisspoken(walk, old, entry);
  // An attack that was called off is back on only within its own night.
  if (follows !== undefined) return walk.withdrawn.has(follows) && (unheard || fact.kind !== 'settled');
  const cause = causeIn(fact);
  if (!cause) return false;
  if (fact.kind === 'banked' && old.fact.kind === 'banked')
    return isClaimed(recorded, old.fact.win) && !isClaimed(mended, fact.win);
  if (fact.kind === 'asked' && old.fact.kind === 'asked' && wouldAsk(recorded, old.fact.task))
    return !wouldAsk(mended, fact.task);
  if (cause.death !== null && isAlive(mended, cause.death) && !isAlive(recorded, cause.death)) return true;
  if (pickFalls(walk, old, entry, cause)) return true;
  return decision ? decisionFalls(walk, old, entry, decision, cause) : walk.lapsed.delete(signatureOf(fact));
}

/** Unread words about a card that their player does not hold. */
function isMisspoken({ heardUpTo }: Walk, old: Entry, entry: Entry): boolean {
  return entry.fact.kind === 'announced' && entry !== old && entry.seq > heardUpTo;
}

function judge(walk: Walk, old: Entry, entry: Entry): void {
  const { seq, fact } = entry;
  const death = fact.kind === 'attacked' ? walk.deaths.get(fact.attack.id) : undefined;
  const deathStands = death !== undefined && death < walk.revivesAfter;
  if (restsOnMistake(walk, old, entry) && !deathStands) walk.withdrawn.add(seq);
  if (fact.kind === 'attacked' && walk.withdrawn.has(seq)) walk.outcomes.set(fact.attack.id, true);
}

export function retrace(game: GameSnapshot, ledger: readonly Entry[], mistake: Mistake): Differences {
  const recordedDeal = game.state.players.map(({ dealtRoleId }) => dealtRoleId);
  const walk: Walk = {
    ...mistake,
    today: now(game),
    recorded: startTimeline(game, recordedDeal),
    mended: startTimeline(game, mistake.trueDeal),
    withdrawn: new Set(mistake.undone),
    overdue: [],
    lapsed: new Set(),
    outcomes: new Map(),
    deaths: new Map(),
  };
  for (const { seq, fact, outcomeOf } of ledger) {
    if (fact.kind === 'died' && outcomeOf !== undefined) walk.deaths.set(outcomeOf, seq);
  }
  // With the deal unchanged, the two games are one until the first event that is undone.
  const partsAt = mistake.moves.length > 0 ? 0 : Math.min(...mistake.undone);
  for (const old of ledger) {
    if (old.seq < partsAt) {
      if (!isSetAside(game, old)) extend(walk.recorded, old.fact);
      walk.mended.state = walk.recorded.state;
      continue;
    }
    const entry = afterMoves(old, mistake.moves);
    compare(walk, hooksBefore(old));
    judge(walk, old, entry);
    if (!isSetAside(game, old)) extend(walk.recorded, old.fact);
    if (!isSetAside(game, entry) && !walk.withdrawn.has(entry.seq)) extend(walk.mended, entry.fact);
    compare(walk, hooksAfter(old));
  }
  return walk;
}

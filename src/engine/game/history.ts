import type { RoleIndex } from '../../data/catalog';
import { rolesAsDealt } from './deal';
import { evolve } from './evolve';
import type { Fact } from './facts';
import type { Rulebook } from './powers';
import { isPublicStep } from './publicKnowledge';
import { EMPTY_DRAFT, type Draft, type GameEvent, type GameRecord } from './record';
import { initialState, type GameState } from './state';

/** A stored game with all that follows from it. */
export interface Game extends GameRecord {
  roles: RoleIndex;
  rulebook: Rulebook;
  state: GameState;
  /** An earlier state to replay from, so that an undo costs one phase and not the whole game. */
  checkpoint: GameState;
}

function replay(from: GameState, events: readonly GameEvent[], count: number): GameState {
  return events.slice(from.count, count).reduce((state, event) => evolve(state, event.fact), from);
}

/** A night and its unconfirmed dawn are one phase. */
export function beginsPhase({ fact }: GameEvent): boolean {
  return fact.kind === 'stage' && (fact.stage === 'calls' || fact.stage === 'morning');
}

export function restore({ setup, events, draft }: GameRecord, rulebook: Rulebook): Game {
  const roles = rolesAsDealt(setup);
  if (events.some((event, index) => event.seq !== index)) throw new Error('The game has lost an event');
  const checkpoint = replay(initialState(setup, roles), events, events.findLast(beginsPhase)?.actionId ?? 0);
  return {
    setup,
    events,
    draft,
    roles,
    rulebook,
    checkpoint,
    state: replay(checkpoint, events, events.length),
  };
}

/** The game as it stood before this action. */
export function before(game: Game, actionId: number): Game {
  const { setup, checkpoint } = game;
  const events = game.events.slice(0, actionId);
  if (checkpoint.count > actionId) return restore({ setup, events, draft: EMPTY_DRAFT }, game.rulebook);
  return { ...game, events, draft: EMPTY_DRAFT, state: replay(checkpoint, events, actionId) };
}

/** Whether the moderator moved past a card here that told the table of all that came before. */
export function isHearing({ fact }: GameEvent): boolean {
  return fact.kind === 'answered' && fact.heard;
}

/** The events that still count: all but those that a correction has withdrawn. */
export function standingEvents(events: readonly GameEvent[]): readonly GameEvent[] {
  const mendings = events.flatMap(({ fact }) => (fact.kind === 'mended' ? fact : []));
  const latest = mendings.at(-1);
  if (!latest) return events;
  const withdrawn = new Set([...mendings.flatMap((fact) => fact.withdrawn), ...latest.setAside]);
  return events.filter(
    ({ seq, fact }) => !withdrawn.has(seq) && (fact.kind !== 'ended' || seq === events.length - 1),
  );
}

export function isClockEvent({ fact }: GameEvent): boolean {
  return fact.kind === 'clock';
}

function opensAction({ seq, actionId }: GameEvent): boolean {
  return seq === actionId;
}

/** The first event of the moderator's last action that fits, unless this phase began with it or after it. */
function lastActionOfPhase({ events }: Game, fits: (fact: Fact) => boolean): GameEvent | null {
  const first = events.findLast((event) => opensAction(event) && !isClockEvent(event) && fits(event.fact));
  return first && !events.slice(first.seq).some(beginsPhase) ? first : null;
}

/** The first event of the action that Undo would take back: what ended the game, or else the last. */
export function undoableAction(game: Game): GameEvent | null {
  return game.state.stage === 'over'
    ? (game.events.findLast(opensAction) ?? null)
    : lastActionOfPhase(game, () => true);
}

const PUBLIC_ACTIONS = new Set<Fact['kind']>(['accuserNamed', 'changedChairs', 'paced', 'renamed']);

/** Whether an action that opens with this fact can be made with secrets hidden. */
export function isPublicAction(first: Fact): boolean {
  if (first.kind === 'answered') return isPublicStep(first.step) && first.step.roleId === null;
  return PUBLIC_ACTIONS.has(first.kind);
}

export function hasPublicAction(game: Game): boolean {
  return lastActionOfPhase(game, isPublicAction) !== null;
}

export function hasTaps(draft: Draft): boolean {
  return draft.optionId !== null || draft.players.length > 0;
}

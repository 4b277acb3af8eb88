import { BUNDLED_ROLES, indexRoles, type RoleIndex } from '../../data/catalog';
import { evolve } from './evolve';
import type { Rulebook } from './powers';
import { EMPTY_DRAFT, type GameEvent, type GameRecord } from './record';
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
  const roles = setup.customRoles.length > 0 ? indexRoles(setup.customRoles) : BUNDLED_ROLES;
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

export function isClockEvent({ fact }: GameEvent): boolean {
  return fact.kind === 'clock';
}

/** The action that Undo would take back: what ended the game, or else the moderator's last in this phase. */
export function undoableAction({ events, state }: Game): number | null {
  if (state.stage === 'over') return events.at(-1)?.actionId ?? null;
  const actionId = events.findLast((event) => event.seq === event.actionId && !isClockEvent(event))?.actionId;
  return actionId === undefined || events.slice(actionId).some(beginsPhase) ? null : actionId;
}

export function hasDraft({ draft }: GameRecord): boolean {
  return draft.optionId !== null || draft.seats.length > 0;
}

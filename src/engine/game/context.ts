// What the rules are handed: a game to read, a game to record facts on, and one player using one role.
import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { Arguments } from '../messages/message';
import { evolve } from './evolve';
import type { CardCause, Cause, Fact, Mark } from './facts';
import type { Rulebook } from './powers';
import type { GameSetup, PlayerId } from './record';
import { playerIn, type GameState } from './state';

export interface GameSnapshot {
  readonly setup: GameSetup;
  readonly roles: RoleIndex;
  readonly rulebook: Rulebook;
  readonly state: GameState;
}

/** The game while one command is worked out: each fact that is recorded moves `state` on. */
export interface GameContext extends GameSnapshot {
  record(fact: Fact): void;
  /** Each fact recorded here, with the state that it led to. */
  readonly recorded: readonly { fact: Fact; state: GameState }[];
}

/** One player using one role. */
export interface RoleContext {
  game: GameContext;
  self: PlayerId;
  role: Role;
  /** The player whose death has set the role off. */
  setOffBy: PlayerId | null;
}

/** A mark at work: `self` and `role` made it. */
export interface MarkContext extends RoleContext {
  mark: Mark;
}

/** A game to work on. The one that it was opened from stays as it is. */
export function openContext({ setup, roles, rulebook, state }: GameSnapshot): GameContext {
  const recorded: { fact: Fact; state: GameState }[] = [];
  const game = {
    setup,
    roles,
    rulebook,
    state,
    recorded,
    record(fact: Fact): void {
      game.state = evolve(game.state, fact);
      recorded.push({ fact, state: game.state });
    },
  };
  return game;
}

/** Whatever a player does from the grave, their own death has set off. */
export function roleContext(game: GameContext, self: PlayerId, role: Role): RoleContext {
  return { game, self, role, setOffBy: playerIn(game.state, self).life === 'alive' ? null : self };
}

/** Every effect gets its cause here. */
export function causeOf({ self, role, setOffBy }: RoleContext): CardCause {
  return { by: self, roleId: role.id, death: setOffBy };
}

/** Takes up the work of whoever made an effect, so that what it leads to has the same cause. */
export function contextOf(game: GameContext, { by, roleId, death }: CardCause): RoleContext {
  // An open question outlasts a Revive, but the death that was taken back is no longer its cause.
  const setOffBy = death !== null && playerIn(game.state, death).life === 'alive' ? null : death;
  return { game, self: by, role: roleOf(game.roles, roleId), setOffBy };
}

export function markContext(game: GameContext, mark: Mark): MarkContext {
  const { self, role, setOffBy } = contextOf(game, mark.cause);
  return { game, self, role, setOffBy, mark };
}

export function isOwn({ self, role }: RoleContext, cause: Cause): boolean {
  return cause.by === self && cause.roleId === role.id;
}

/** The arguments of a message that begins "Ann, the Seer,". */
export function named({ self, role }: RoleContext): Pick<Arguments, 'actor' | 'role'> {
  return { actor: self, role: role.id };
}

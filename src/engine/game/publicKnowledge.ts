// What the table can work out for itself. Whether a step is taken may depend on this, and on nothing else.
import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { GameSnapshot } from './context';
import type { StepId } from './facts';
import { isKnownOut, playerOf } from './players';
import type { MarkRule, Power } from './powers';
import type { PlayerId } from './record';

/** The prompts that can be shown and answered with secrets hidden. */
export function isPublicStep({ kind }: StepId): boolean {
  return kind === 'day' || kind === 'defense' || kind === 'nightfall' || kind === 'opening';
}

export function castHas({ state, roles }: GameSnapshot, test: (role: Role) => boolean): boolean {
  return state.cast.some((id) => test(roleOf(roles, id)));
}

function castHasPower(game: GameSnapshot, test: (power: Power) => boolean): boolean {
  return castHas(game, (role) => game.rulebook.powersOf(role).some(test));
}

/** Whether the table has seen, on players who are out, every card that the deck had of the roles with such a power. */
export function hasSeenAll(game: GameSnapshot, test: (power: Power, role: Role) => boolean): boolean {
  const { state, setup, roles, rulebook } = game;
  const ids = state.cast.filter((id) => {
    const role = roleOf(roles, id);
    return rulebook.powersOf(role).some((power) => test(power, role));
  });
  if (ids.length === 0) return true;
  const dealt = [...state.deck, setup.spareRoleId].filter((id) => id !== null && ids.includes(id));
  const seen = state.players.filter((player) => ids.includes(player.roleId) && isKnownOut(game, player));
  return setup.rules.reveal === 'role' && seen.length >= Math.max(dealt.length, ids.length);
}

export function mayHaveHeirs(game: GameSnapshot): boolean {
  return !hasSeenAll(game, (power) => power.inherits === true);
}

function mayLeaveMarkWith(game: GameSnapshot, hook: keyof MarkRule): boolean {
  return castHasPower(game, ({ call }) => call?.choices?.some(({ leaves }) => leaves?.[hook]) === true);
}

/** Whether a count of hands can differ from the count of votes. */
export function mayWeighVotes(game: GameSnapshot): boolean {
  return castHasPower(game, ({ ballot }) => ballot !== undefined) || mayLeaveMarkWith(game, 'ballot');
}

/** Whether an accusation can set something off. */
export function mayBeBitten(game: GameSnapshot): boolean {
  return mayLeaveMarkWith(game, 'accusation');
}

/** Whether the table knows that the role that this player held has left the game with them. */
export function isKnownGone(game: GameSnapshot, id: PlayerId): boolean {
  return game.setup.rules.reveal === 'role' && isKnownOut(game, playerOf(game, id)) && !mayHaveHeirs(game);
}

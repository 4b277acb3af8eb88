// What the table can work out for itself. Whether a step is taken may depend on this, and on nothing else.
import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { GameSnapshot } from './context';
import type { StepId } from './facts';
import { isKnownOut, playerOf } from './players';
import type { Choice, Power } from './powers';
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

export function mayHaveHeirs(game: GameSnapshot): boolean {
  return castHasPower(game, (power) => power.inherits === true);
}

/** Whether a count of hands can differ from the count of votes. */
export function mayWeighVotes(game: GameSnapshot): boolean {
  const weighs = ({ leaves }: Choice): boolean => leaves?.ballot !== undefined;
  return castHasPower(
    game,
    ({ ballot, call }) => ballot !== undefined || call?.choices?.some(weighs) === true,
  );
}

/** Whether the table knows that the role that this player held has left the game with them. */
export function isKnownGone(game: GameSnapshot, id: PlayerId): boolean {
  return game.setup.rules.reveal === 'role' && isKnownOut(game, playerOf(game, id)) && !mayHaveHeirs(game);
}

// Who is at the table. Every list of players is in seat order.
import { privately, type Message } from '../messages/message';
import type { GameSnapshot, RoleContext } from './context';
import type { MarkRule } from './powers';
import type { PlayerId } from './record';
import { playerIn, type Player } from './state';
import { isNight, now } from './time';

/** Seats are numbered clockwise, so the next seat is on a player's left. */
export const LEFT = 1;
export const RIGHT = -1;

export function playerOf(game: GameSnapshot, id: PlayerId): Player {
  return playerIn(game.state, id);
}

export function holderOf({ game, self }: RoleContext): Player {
  return playerOf(game, self);
}

export function isAlive(game: GameSnapshot, id: PlayerId): boolean {
  return playerOf(game, id).life === 'alive';
}

/** Died tonight, and the table has not been told yet. */
export function diedTonight(game: GameSnapshot, { life, death }: Player): boolean {
  return life === 'dead' && isNight(game) && death?.tick === now(game);
}

export function isKnownOut(game: GameSnapshot, player: Player): boolean {
  return player.life !== 'alive' && !diedTonight(game, player);
}

type PlayerTest = (player: Player) => boolean;

export function playersWhere({ state: { chairs, players } }: GameSnapshot, test: PlayerTest): PlayerId[] {
  return chairs.filter((id) => test(players[id]!));
}

export function inSeatOrder({ state }: GameSnapshot, ids: readonly PlayerId[]): PlayerId[] {
  return state.chairs.filter((id) => ids.includes(id));
}

export function living(game: GameSnapshot, test?: PlayerTest): PlayerId[] {
  return playersWhere(game, (player) => player.life === 'alive' && (!test || test(player)));
}

export function livingWolves(game: GameSnapshot): PlayerId[] {
  return living(game, (player) => player.wolf);
}

/** Those whom a roll call has yet to find a card for. */
export function undealt(game: GameSnapshot): PlayerId[] {
  return playersWhere(game, (player) => player.dealtRoleId === null);
}

/** Solo players share a team only with holders of the same role. */
export function shareTeam(players: readonly Player[]): boolean {
  return (
    new Set(players.map(({ team, roleId }) => (team === 'neutral' ? `solo ${roleId}` : team))).size === 1
  );
}

/** Every other living player, nearest first, going one way round. */
export function livingAround(game: GameSnapshot, from: PlayerId, direction: number): PlayerId[] {
  const { chairs } = game.state;
  const seat = chairs.indexOf(from);
  const clockwise = [...chairs.slice(seat + 1), ...chairs.slice(0, seat)].filter((id) => isAlive(game, id));
  return direction === LEFT ? clockwise : clockwise.reverse();
}

function nearestLiving(game: GameSnapshot, from: PlayerId, direction: number): PlayerId | undefined {
  const { chairs } = game.state;
  const seat = chairs.indexOf(from);
  for (let steps = 1; steps < chairs.length; steps++) {
    const id = chairs.at((seat + direction * steps) % chairs.length)!;
    if (isAlive(game, id)) return id;
  }
  return undefined;
}

/** The nearest living player on each side, the right one first. */
export function neighbors(game: GameSnapshot, id: PlayerId): PlayerId[] {
  const [right, left] = [nearestLiving(game, id, RIGHT), nearestLiving(game, id, LEFT)];
  if (right === undefined || left === undefined) return [];
  return right === left ? [right] : [right, left];
}

function bearersOf({ state, rulebook }: GameSnapshot, trait: keyof MarkRule): PlayerId[] {
  return state.marks.filter((mark) => rulebook.marks.get(mark.kind)?.[trait]).map((mark) => mark.bearer);
}

export function isAway(game: GameSnapshot, id: PlayerId): boolean {
  return !isNight(game) && bearersOf(game, 'absent').includes(id);
}

export function whyAway(game: GameSnapshot, player: PlayerId): Message | null {
  return isAway(game, player) ? privately('barred.away', { player }) : null;
}

export function voters(game: GameSnapshot): PlayerId[] {
  const voteless = bearersOf(game, 'voteless');
  return living(game, ({ id }) => !voteless.includes(id));
}

import type { Team } from '../../data/types';
import { privately, publicly, type LogMessage } from '../messages/message';
import type { GameContext, GameSnapshot } from './context';
import { NO_CARD, type Win } from './facts';
import { listeners } from './listeners';
import { living, playersWhere } from './players';
import type { Claim } from './powers';
import type { PlayerId } from './record';
import type { Player } from './state';
import { dayTick, now } from './time';

/** When endings coincide, the lowest rank stands. A banked win ends nothing. */
export const WIN_RANK = {
  deathWish: 0,
  usurper: 1,
  lovers: 2,
  solo: 3,
  lastStand: 4,
  team: 5,
  banked: 6,
} as const;

export const AMEND_ORDER = { replace: 0, lovers: 1, join: 2, leave: 3, usurp: 4 } as const;

export function teamClaim(game: GameSnapshot, team: Exclude<Team, 'neutral'>, reason: LogMessage): Claim {
  const players = playersWhere(game, (player) => player.team === team);
  return { winner: team, cause: NO_CARD, reason, players, rank: WIN_RANK.team };
}

export function leftOut(claim: Claim, player: PlayerId): Claim {
  return { ...claim, players: claim.players.filter((other) => other !== player) };
}

/** Whether these players are at least as many as all the others alive. */
export function atParity(game: GameSnapshot, member: (player: Player) => boolean): boolean {
  return living(game, member).length * 2 >= living(game).length;
}

/** The village can't win while one of these lives. */
export function isThreat({ wolf, team }: Pick<Player, 'wolf' | 'team'>): boolean {
  return wolf || team === 'vampire';
}

const isWolf = (player: Player): boolean => player.wolf;
const isVampire = (player: Player): boolean => player.team === 'vampire';

function leadingTeam(game: GameSnapshot): Claim | null {
  const alive = game.state.players.filter(({ life }) => life === 'alive');
  if (alive.length === 0) return null;
  const wolves = alive.some(isWolf);
  if (alive.some(isVampire)) {
    return !wolves && atParity(game, isVampire)
      ? teamClaim(game, 'vampire', privately('log.vampiresWon'))
      : null;
  }
  if (!wolves) return teamClaim(game, 'village', privately('log.villageWon'));
  return atParity(game, isWolf) ? teamClaim(game, 'werewolf', privately('log.werewolvesWon')) : null;
}

/** The role that a win goes by; a team's and the lovers' go by none. */
export function soloRoleOf(win: Win | undefined): string | null {
  return win?.winner === 'solo' ? win.cause.roleId : null;
}

function winOf({ winner, cause, reason, players }: Claim): Win {
  return { winner, cause, reason, players };
}

function isSameWin(a: Win, b: Win): boolean {
  return (
    a.winner === b.winner && soloRoleOf(a) === soloRoleOf(b) && a.players.some((id) => b.players.includes(id))
  );
}

/** Wins are checked once deaths are done with, so a win is laid to this phase's last, or to the winner's own. */
function decisiveDeath(game: GameContext, winner: PlayerId): PlayerId | undefined {
  // The night's deaths are judged in the morning.
  const since = now(game) - Number(game.state.stage === 'morning');
  const justOut = game.state.players.filter(({ death }) => death !== null && death.tick >= since);
  if (justOut.some(({ id }) => id === winner)) return winner;
  return justOut.sort((a, b) => Number(b.death?.id) - Number(a.death?.id))[0]?.id;
}

function bank(game: GameContext, claim: Claim): void {
  if (game.state.banked.some((win) => isSameWin(win, claim))) return;
  const { cause } = claim;
  const win = winOf(claim);
  if (cause.by !== null) win.cause = { ...cause, death: decisiveDeath(game, cause.by) ?? cause.death };
  game.record({ kind: 'banked', win });
}

/** When no win ends the game, it goes to those who have banked one. */
function endUnclaimed(game: GameContext, reason: LogMessage): void {
  game.record({ kind: 'ended', wins: [...game.state.banked], reason });
}

const STALLED_TICKS = 4;

/** Whether two whole nights and days have gone by with no death. */
export function isStalled(game: GameSnapshot): boolean {
  const since = now(game) - STALLED_TICKS;
  return (
    since > dayTick(0) &&
    game.state.players.every(({ life, death }) => life !== 'dead' || Number(death?.tick) < since)
  );
}

export function endInDraw(game: GameContext): void {
  endUnclaimed(game, publicly('log.drawn'));
}

function hasWinners({ players }: Claim): boolean {
  return players.length > 0;
}

function amended(game: GameContext, claims: Claim[], order: number): Claim[] {
  return listeners(game, 'amend')
    .filter(({ hook }) => hook.order === order)
    .reduce((soFar, { hook, actor }) => hook.ending(actor, soFar), claims);
}

/** Claim, veto, amend: banks the wins that let play go on, and ends the game on any other. */
export function checkWins(game: GameContext): void {
  const vetoes = listeners(game, 'veto');
  const claims = [...listeners(game, 'claim').map(({ hook, actor }) => hook(actor)), leadingTeam(game)]
    .filter((claim) => claim !== null)
    .filter((claim) => claim.rank !== WIN_RANK.team || !vetoes.some(({ hook, actor }) => hook(actor, claim)));
  for (const claim of claims) if (claim.rank === WIN_RANK.banked) bank(game, claim);

  const best = Math.min(...claims.map((claim) => claim.rank));
  if (best >= WIN_RANK.banked && living(game).length > 0) return;
  const ending = claims
    .filter((claim) => claim.rank === best && best !== WIN_RANK.banked)
    .filter((claim, index, all) => !all.slice(0, index).some((earlier) => isSameWin(earlier, claim)));
  const claimed = amended(game, ending, AMEND_ORDER.replace);
  const shared = amended(game, claimed, AMEND_ORDER.lovers);
  // A team of nothing but mixed lovers has no win to end the game with.
  if (claimed.some(hasWinners) && !shared.some(hasWinners)) return;
  const { join, leave, usurp } = AMEND_ORDER;
  const wins = [join, leave, usurp]
    .reduce((soFar, order) => amended(game, soFar, order), shared)
    .filter(hasWinners);
  if (wins.length > 0) game.record({ kind: 'ended', wins: wins.map(winOf) });
  else endUnclaimed(game, publicly(living(game).length === 0 ? 'log.allOut' : 'log.noWinnerLeft'));
}

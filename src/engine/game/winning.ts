import type { Team } from '../../data/types';
import type { Win } from './facts';
import { listeners } from './listeners';
import type { Claim, Table } from './powers';
import { living, seatsWhere } from './seats';
import type { Seat } from './state';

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

export const AMEND_ORDER = { replace: 0, join: 1, leave: 2, usurp: 3 } as const;

type Side = Exclude<Team, 'neutral'>;

const TITLES: Record<Side, string> = {
  village: 'The village wins',
  werewolf: 'The werewolves win',
  vampire: 'The vampires win',
};

export function teamClaim(table: Table, team: Side, reason: string): Claim {
  const seats = seatsWhere(table, (player) => player.team === team);
  return { winner: team, roleId: null, title: TITLES[team], reason, seats, rank: WIN_RANK.team };
}

export function leftOut(claim: Claim, seat: number): Claim {
  return { ...claim, seats: claim.seats.filter((other) => other !== seat) };
}

/** Whether these players are at least as many as all the others alive. */
export function atParity(table: Table, member: (player: Seat) => boolean): boolean {
  return living(table, member).length * 2 >= living(table).length;
}

const isWolf = (player: Seat): boolean => player.wolf;
const isVampire = (player: Seat): boolean => player.team === 'vampire';

function leadingTeam(table: Table): Claim | null {
  if (living(table).length === 0) return null;
  const wolves = living(table, isWolf).length > 0;
  if (living(table, isVampire).length > 0) {
    return !wolves && atParity(table, isVampire)
      ? teamClaim(table, 'vampire', 'They can no longer be outvoted.')
      : null;
  }
  if (!wolves) return teamClaim(table, 'village', 'Nothing is left to hunt them at night.');
  return atParity(table, isWolf) ? teamClaim(table, 'werewolf', 'The pack can no longer be outvoted.') : null;
}

function winOf({ winner, roleId, title, reason, seats }: Claim): Win {
  return { winner, roleId, title, reason, seats };
}

function isSameWin(a: Win, b: Win): boolean {
  return a.title === b.title && a.seats.some((seat) => b.seats.includes(seat));
}

function bank(table: Table, claim: Claim): void {
  const { banked } = table.state;
  if (banked.some((win) => isSameWin(win, claim))) return;
  const { roleId, reason, title } = claim;
  table.record({
    kind: 'banked',
    wins: [...banked, winOf(claim)],
    roleId,
    text: reason,
    outcome: `${title}.`,
    aside: true,
  });
}

/** Claim, veto, amend: banks the wins that let play go on, and ends the game on any other. */
export function checkWins(table: Table): void {
  const vetoes = listeners(table, 'veto');
  const claims = [...listeners(table, 'claim').map(({ hook, turn }) => hook(turn)), leadingTeam(table)]
    .filter((claim) => claim !== null)
    .filter((claim) => claim.rank !== WIN_RANK.team || !vetoes.some(({ hook, turn }) => hook(turn, claim)));
  for (const claim of claims) if (claim.rank === WIN_RANK.banked) bank(table, claim);

  const best = Math.min(...claims.map((claim) => claim.rank));
  if (best >= WIN_RANK.banked && living(table).length > 0) return;
  const ending = claims
    .filter((claim) => claim.rank === best && best !== WIN_RANK.banked)
    .filter((claim, index, all) => !all.slice(0, index).some((earlier) => isSameWin(earlier, claim)));
  const amended = listeners(table, 'amend')
    .sort((a, b) => a.hook.order - b.hook.order)
    .reduce((soFar, { hook, turn }) => hook.ending(turn, soFar), ending);
  endGame(table, amended.filter((claim) => claim.seats.length > 0).map(winOf));
}

export function headlineOf(wins: readonly Win[] | null): string {
  return wins === null ? 'The game was ended early' : (wins[0]?.title ?? 'Nobody wins');
}

export function endGame(table: Table, wins: Win[] | null): void {
  table.record({ kind: 'ended', wins, text: `${headlineOf(wins)}.` });
}

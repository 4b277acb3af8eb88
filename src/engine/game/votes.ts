import { queueAttack } from './attacks';
import { amountOf, listeners, signalSeat } from './listeners';
import { who } from './phrases';
import type { Table, VoteCount } from './powers';
import { voters } from './seats';

export function votesNeeded(table: Table): number {
  return Math.floor(voters(table).length / 2) + 1;
}

export function eliminationsLeft(table: Table): number {
  return Math.max(0, amountOf(table, 'eliminations', 1) - table.state.today.eliminations);
}

/** The voters whose own hand changes the count. */
export function watchedVoters(table: Table): number[] {
  const watched = listeners(table, 'ballot').flatMap(({ hook, turn }) => hook.watch(turn));
  return voters(table).filter((seat) => watched.includes(seat));
}

/** Turns the hands that the moderator saw into votes. `raised` holds the watched voters among them. */
export function countVotes(
  table: Table,
  hands: number,
  raised: readonly number[],
): VoteCount & { eliminates: boolean } {
  const voting = voters(table);
  let votesFor = hands;
  let votesAgainst = voting.length - hands;
  for (const { hook, turn } of listeners(table, 'ballot')) {
    if (!hook.watch(turn).every((seat) => voting.includes(seat))) continue;
    const change = hook.recount(turn, raised);
    votesFor += change.votesFor;
    votesAgainst += change.votesAgainst;
  }
  return { votesFor, votesAgainst, eliminates: votesFor > votesAgainst };
}

export function accuse(table: Table, seat: number): void {
  table.record({ kind: 'accused', seat, text: `${who(seat)} was accused.`, open: true });
  signalSeat(table, 'accusation', seat);
}

export function spare(table: Table, seat: number): void {
  table.record({
    kind: 'verdict',
    seat,
    eliminations: 0,
    text: `${who(seat)} was spared.`,
    say: `${who(seat)} is spared.`,
    open: true,
  });
  signalSeat(table, 'spared', seat);
}

export function voteOut(table: Table, seat: number): void {
  table.record({ kind: 'verdict', seat, eliminations: 1 });
  const text = `The village voted ${who(seat)} out.`;
  queueAttack(table, {
    target: seat,
    kind: 'vote',
    by: null,
    roleId: null,
    blame: 'village',
    night: false,
    text,
  });
}

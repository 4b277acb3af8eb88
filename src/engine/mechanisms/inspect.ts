import { who, whoAll } from '../game/phrases';
import type { Choice, Power, Turn } from '../game/powers';
import { neighbors, seatAt } from '../game/seats';
import type { Seat } from '../game/state';
import { each } from './attack';
import { everyNight } from './calls';
import { isSeer, livingSeers } from './cards';
import { looksLikeWolf } from './disguise';
import { tellRole, tellYesOrNo } from './learn';

export const WOLF_SIGNAL = 'Tap their pick. Thumbs up means wolf.';
export const SEER_SIGNAL = 'Tap their pick. Thumbs up means the Seer.';
export const ROLE_SIGNAL = 'Tap their pick, then show them that role.';
export const TEAM_SIGNAL = 'Tap both picks. Thumbs up means the same team.';

export function checks(act: Choice['act'], targets: Choice['targets'] = {}): Choice {
  return { id: 'check', label: 'Check', icon: 'eye', targets, act };
}

export function tellIfWolf(turn: Turn, seat: number, lastLayer?: number): boolean {
  const seems = looksLikeWolf(turn.table, seat, lastLayer);
  const truthful = seems === seatAt(turn.table, seat).wolf;
  const verdict = truthful
    ? `is ${seems ? '' : 'not '}a wolf`
    : `${seems ? 'seems' : 'does not seem'} to be a wolf`;
  tellYesOrNo(turn, seems, `${who(seat)} ${verdict}.`, seat);
  return seems;
}

export function tellIfWolfAmong(turn: Turn, seats: readonly number[]): boolean {
  const found = seats.some((seat) => looksLikeWolf(turn.table, seat));
  tellYesOrNo(turn, found, `There seems to be ${found ? 'a' : 'no'} wolf among ${whoAll(seats)}.`, seats[0]);
  return found;
}

export const checksForWolf = checks(each(tellIfWolf));

export const checksRole = checks(each(tellRole));

export const checksForSeer = checks((turn, seats) => {
  const found = seats.some((seat) => isSeer(seatAt(turn.table, seat)));
  const is = found ? 'is' : 'is not';
  tellYesOrNo(
    turn,
    found,
    seats.length > 1 ? `The Seer ${is} among ${whoAll(seats)}.` : `${whoAll(seats)} ${is} the Seer.`,
    seats[0],
  );
});

/** Solo players share a team only with holders of the same role. */
export function shareTeam(players: readonly Seat[]): boolean {
  return (
    new Set(players.map(({ team, roleId }) => (team === 'neutral' ? `solo ${roleId}` : team))).size === 1
  );
}

export const comparesTeams = checks(
  (turn, seats) => {
    const same = shareTeam(seats.map((seat) => seatAt(turn.table, seat)));
    tellYesOrNo(
      turn,
      same,
      `${whoAll(seats)} are on ${same ? 'the same team' : 'different teams'}.`,
      seats[0],
    );
  },
  { count: () => 2, exact: true },
);

export const sensesWolfBesideSeer: Power = everyNight({
  say: 'I will show you whether a wolf sits beside the Seer.',
  hint: 'Thumbs up means that one does.',
  show(turn) {
    const { table } = turn;
    const near = livingSeers(table).some((seer) =>
      neighbors(table, seer).some((seat) => seatAt(table, seat).wolf),
    );
    tellYesOrNo(turn, near, `${near ? 'A' : 'No'} wolf sits beside the Seer.`);
  },
});

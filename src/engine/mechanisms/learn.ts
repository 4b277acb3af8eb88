import type { Signal } from '../game/facts';
import { actor, theRole, who, whoAll } from '../game/phrases';
import type { Power, Turn } from '../game/powers';
import { living, roleAt } from '../game/seats';
import type { Seat } from '../game/state';
import { underAttack } from './attack';
import { firstNight } from './calls';
import { isVillager } from './cards';

export function tell(turn: Turn, signal: Signal, about: number | null = null): void {
  const text = `${actor(turn)} was told, “${signal.meaning}”`;
  turn.table.record({ kind: 'told', seat: turn.self, about, signal, roleId: turn.role.id, text });
}

/** Something for the moderator to do at this call, which teaches the waker nothing. */
export function instruct({ table, self, role }: Turn, signal: Signal): void {
  table.record({ kind: 'told', seat: self, about: null, signal, roleId: role.id });
}

export function tapAwake(turn: Turn, seat: number, meaning: string): void {
  instruct(turn, { value: [seat], icon: 'gesture-tap', gesture: `Tap ${who(seat)}’s shoulder`, meaning });
}

export function tellNewRole(turn: Turn, seat: number): void {
  tapAwake(turn, seat, `Show them that they are now ${theRole(roleAt(turn.table, seat))}.`);
}

export function tellYesOrNo(turn: Turn, yes: boolean, meaning: string, about?: number): void {
  tell(
    turn,
    {
      value: yes,
      icon: yes ? 'thumb-up' : 'thumb-down',
      gesture: yes ? 'Thumbs up' : 'Thumbs down',
      meaning,
    },
    about,
  );
}

export function tellRole(turn: Turn, seat: number): void {
  const held = roleAt(turn.table, seat);
  tell(
    turn,
    {
      value: held.id,
      icon: held.icon,
      gesture: `Show: ${held.name}`,
      meaning: `${who(seat)} is ${theRole(held)}.`,
    },
    seat,
  );
}

export function pointOut(turn: Turn, seats: number[], what: string): void {
  const any = seats.length > 0;
  tell(turn, {
    value: seats,
    icon: any ? 'hand-pointing-right' : 'cancel',
    gesture: any ? `Point to ${seats.length > 2 ? 'each' : whoAll(seats)}` : 'Shake your head',
    meaning: `${what}: ${any ? whoAll(seats) : 'nobody'}.`,
  });
}

/** Points out the other living players who fit. */
export function shows(what: string, fits: (player: Seat) => boolean): (turn: Turn) => void {
  return (turn) =>
    pointOut(
      turn,
      living(turn.table, (player, seat) => seat !== turn.self && fits(player)),
      what,
    );
}

export function showVictims(turn: Turn): void {
  pointOut(turn, underAttack(turn.table), 'Attacked tonight');
}

export function meets(title: string, hint: string): Power {
  return firstNight({ title, together: true, say: 'Look around, and remember one another.', hint });
}

export const seesEveryRole: Power = firstNight({
  say: 'Watch closely. I will show you who everyone is.',
  hint: 'Point to each player, and show their role.',
  show(turn) {
    const seats = living(turn.table, (player, seat) => seat !== turn.self && !isVillager(player));
    const roles = seats.map((seat) => `${who(seat)} is ${theRole(roleAt(turn.table, seat))}.`);
    const meaning = [...roles, 'The rest are Villagers.'].join(' ');
    tell(turn, { value: seats, icon: 'cards', gesture: 'Show every role', meaning });
  },
});

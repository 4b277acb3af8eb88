import { roleOf, TEAM_NAMES } from '../../data/catalog';
import type { Team } from '../../data/types';
import { DEFENSE_RANK } from '../game/attacks';
import type { Identity } from '../game/facts';
import { addMark, ownMarks, removeMarks, untold } from '../game/marking';
import { actor, theRole, who } from '../game/phrases';
import type { Choice, Power, Table, Turn } from '../game/powers';
import { ownSeat, seatAt } from '../game/seats';
import { cardOf, type Card } from '../game/state';
import { nextNight } from '../game/time';
import { chosen } from '../marks/links';
import { innate } from './calls';
import { onOwnDeath, opposedTo } from './death';

/** A player who changes during their own call is told there; any other, at the next nightfall. */
export function change(turn: Turn, seat: number, to: Partial<Identity>, description: string): void {
  const { table, role } = turn;
  const text = `${seat === turn.self ? actor(turn) : who(seat)} is now ${description}.`;
  table.record({ kind: 'changed', seat, to, roleId: to.roleId ?? role.id, text, aside: true });
  const { stage, steps, fallen } = table.state;
  if (stage === 'calls' && steps.length > 0 && fallen.length === 0) return;
  removeMarks(table, (mark) => mark.kind === untold.kind && mark.seat === seat);
  addMark(turn, untold, seat, { value: description, until: nextNight(table) });
}

export function freshCard(table: Table, roleId: string): Card {
  return cardOf(roleOf(table.roles, roleId));
}

/** The role and side that a player holds, or held at the moment of death. */
export function cardAt(table: Table, seat: number): Card {
  const { roleId, team, wolf, death } = seatAt(table, seat);
  return { roleId, team: death?.team ?? team, wolf };
}

export function become(turn: Turn, card: Card, seat = turn.self): void {
  const role = roleOf(turn.table.roles, card.roleId);
  change(turn, seat, card, theRole(role) + (card.wolf && !role.wolf ? ', turned wolf' : ''));
}

export function turnWolf(turn: Turn): void {
  if (!ownSeat(turn).wolf) change(turn, turn.self, { team: 'werewolf', wolf: true }, 'a wolf');
}

export function joinTeam(turn: Turn, team: Team): void {
  change(turn, turn.self, { team }, `on the side of the ${TEAM_NAMES[team].toLowerCase()}`);
}

export const turnsWhenAttacked: Power = {
  innate: true,
  defense: {
    rank: DEFENSE_RANK.transform,
    applies: (turn, { target, kind }) => target === turn.self && kind === 'pack' && !ownSeat(turn).wolf,
    stop(turn) {
      turnWolf(turn);
      return `The bite does not kill ${theRole(turn.role)}.`;
    },
  },
};

export const turnsOnKillers = innate(
  onOwnDeath((turn, { blame }) => {
    const team = opposedTo(blame);
    if (team && team !== ownSeat(turn).team) joinTeam(turn, team);
  }),
);

/** Acts on the death of the player whom the holder named. */
export function whenChosenDies(effect: (turn: Turn, seat: number) => void): Power {
  return {
    innate: true,
    death(turn, seat) {
      if (ownMarks(turn, chosen).some((mark) => mark.seat === seat)) effect(turn, seat);
    },
  };
}

export function namesTeam(teams: readonly Team[], act: (turn: Turn, team: Team) => void): Choice[] {
  return teams.map((team) => ({ id: team, label: TEAM_NAMES[team], act: (turn) => act(turn, team) }));
}

import { inEnglish } from '../messages/render';
import { characterCount, cleanText, nameProblem, seatName } from '../names';
import { takeOut } from './attacks';
import type { Correction } from './commands';
import type { Role } from '../../data/types';
import type { Cause } from './facts';
import { removeMarks } from './marking';
import { theRole, who } from './phrases';
import type { Table } from './powers';
import { isAlive, roleAt, seatAt, undealt } from './seats';
import { cardOf } from './state';
import { isNight, now } from './time';
import { endGame } from './winning';

const MAX_NOTE_LENGTH = 280;

const BY_MODERATOR: Cause = { kind: 'fate', by: null, roleId: null, blame: null };

function rename(table: Table, seat: number, raw: string): string | null {
  const name = seatName(raw, seat);
  const others = table.state.seats.filter((_, other) => other !== seat).map((player) => player.name);
  const problem = nameProblem(name, others);
  const old = seatAt(table, seat).name;
  if (!problem && name !== old) {
    table.record({
      kind: 'changed',
      seat,
      to: { name },
      text: `${old} is now called ${who(seat)}.`,
      icon: 'pencil',
      open: true,
    });
  }
  return problem && inEnglish(problem);
}

function note(table: Table, seat: number | null, raw: string): string | null {
  const text = cleanText(raw);
  if (text === '') return 'Write the note first.';
  if (characterCount(text) > MAX_NOTE_LENGTH) return `Keep a note to ${MAX_NOTE_LENGTH} characters.`;
  table.record({ kind: 'note', seat, text: seat === null ? text : `${who(seat)}: ${text}` });
  return null;
}

/** Withdraws the questions and banked wins that rested on a mistake. A win that still holds is claimed again. */
function withdraw(table: Table, seat: number): void {
  const { tasks, banked } = table.state;
  for (const task of tasks) if (task.seat === seat) table.record({ kind: 'dismissed', id: task.id });
  table.record({ kind: 'banked', wins: banked.filter((win) => !win.seats.includes(seat)) });
}

function recast(table: Table, seat: number, role: Role): void {
  withdraw(table, seat);
  const text = `Corrected: ${who(seat)} is ${theRole(role)}, not ${theRole(roleAt(table, seat))}.`;
  table.record({
    kind: 'changed',
    seat,
    to: { ...cardOf(role), dealtRoleId: role.id, gained: [] },
    text,
    roleId: role.id,
  });
}

function revive(table: Table, seat: number): void {
  const { life, death } = seatAt(table, seat);
  const announced = life === 'left' || !isNight(table) || death?.tick !== now(table);
  const text = `${who(seat)} is back in the game.`;
  withdraw(table, seat);
  removeMarks(table, (mark) => mark.by === seat && mark.posthumous);
  table.record({ kind: 'revived', seat, text, ...(announced ? { say: text, open: true } : { aside: true }) });
}

function alterPlayer(
  table: Table,
  correction: Exclude<Correction, { type: 'rename' | 'note' | 'endEarly' }>,
): string | null {
  const { seat } = correction;
  const held = roleAt(table, seat);
  switch (correction.type) {
    case 'changeRole': {
      const role = table.roles.get(correction.roleId);
      if (!role) return 'That role is not part of this game.';
      if (role === held) return `${who(seat)} is already ${theRole(role)}.`;
      recast(table, seat, role);
      return null;
    }
    case 'swapRoles': {
      const other = roleAt(table, correction.other);
      if (other === held) return 'They hold the same role.';
      recast(table, seat, other);
      recast(table, correction.other, held);
      return null;
    }
    case 'revive':
      if (isAlive(table, seat)) return `${who(seat)} is still in the game.`;
      revive(table, seat);
      return null;
    default: {
      if (!isAlive(table, seat)) return `${who(seat)} is already out of the game.`;
      const { quietly } = correction;
      takeOut(
        table,
        seat,
        BY_MODERATOR,
        correction.type === 'sendHome'
          ? { life: 'left', quietly, text: `${who(seat)} went home.`, icon: 'exit-run', open: true }
          : {
              life: 'dead',
              quietly,
              text: `The moderator eliminated ${who(seat)}.`,
              aside: isNight(table),
              open: !isNight(table),
            },
      );
      return null;
    }
  }
}

/** Makes the correction, or says why not. */
export function correct(table: Table, correction: Correction): string | null {
  switch (correction.type) {
    case 'rename':
      return rename(table, correction.seat, correction.name);
    case 'note':
      return note(table, correction.seat, correction.text);
    case 'endEarly':
      endGame(table, null);
      return null;
    default:
      return undealt(table).length > 0 ? 'Finish the roll call first.' : alterPlayer(table, correction);
  }
}

import type { Stage } from './facts';
import { signalMoment } from './listeners';
import { removeMarks } from './marking';
import type { Table } from './powers';
import { now } from './time';

export function enter(table: Table, stage: Stage, round = table.state.round): void {
  table.record({ kind: 'stage', stage, round });
}

function expireMarks(table: Table): void {
  removeMarks(table, ({ until }) => until !== null && until <= now(table));
}

export function beginDawn(table: Table): void {
  signalMoment(table, 'nightEnd');
  enter(table, 'dawn');
}

export function beginDay(table: Table): void {
  expireMarks(table);
  enter(table, 'morning');
}

export function beginDusk(table: Table): void {
  enter(table, 'dusk');
  signalMoment(table, 'dusk');
}

export function beginNight(table: Table): void {
  expireMarks(table);
  enter(table, 'calls', table.state.round + 1);
}

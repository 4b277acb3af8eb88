// Time runs in ticks: night N with its dawn is tick 2N, and day N is tick 2N + 1.
import type { Table } from './powers';

export function isNight({ state }: Table): boolean {
  return state.stage === 'calls' || state.stage === 'dawn';
}

export function dayTick(round: number): number {
  return round * 2 + 1;
}

export function now(table: Table): number {
  return dayTick(table.state.round) - Number(isNight(table));
}

export function nextNight({ state }: Table): number {
  return dayTick(state.round) + 1;
}

/** The first day whose discussion has not opened yet. */
export function comingDay({ state }: Table): number {
  return dayTick(state.round + Number(state.stage === 'talk' || state.stage === 'dusk'));
}

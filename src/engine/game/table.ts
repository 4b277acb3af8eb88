import { evolve } from './evolve';
import type { Fact } from './facts';
import type { Table } from './powers';
import type { GameState } from './state';

export interface OpenTable extends Table {
  /** Each fact recorded here, with the state that it led to. */
  readonly recorded: readonly { fact: Fact; state: GameState }[];
}

/** A table to work on. The game that it was opened from stays as it is. */
export function openTable({ setup, roles, rulebook, state }: Omit<Table, 'record'>): OpenTable {
  const recorded: { fact: Fact; state: GameState }[] = [];
  const table = {
    setup,
    roles,
    rulebook,
    state,
    recorded,
    record(fact: Fact): void {
      table.state = evolve(table.state, fact);
      recorded.push({ fact, state: table.state });
    },
  };
  return table;
}

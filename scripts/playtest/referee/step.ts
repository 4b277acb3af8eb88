// The referee knows the rules from docs/rules.md. It imports only types from the engine, so that it can disagree.
import type { Command } from '../../../src/engine/game/commands';
import type { Fact, FactOf, Mark, StepId } from '../../../src/engine/game/facts';
import type { HouseRules, PlayerId } from '../../../src/engine/game/record';
import type { GameState, Player } from '../../../src/engine/game/state';

export type { Fact, FactOf, GameState, Mark, Player, PlayerId };

export interface Entry<Kind extends Fact['kind'] = Fact['kind']> {
  fact: FactOf<Kind>;
  /** What the facts before this one add up to. */
  state: GameState;
  /** The command that recorded it. */
  command: Command;
}

/** What the moderator has on the screen. */
export interface Card {
  step: StepId;
  /** The words to read aloud, in English. */
  spoken: string;
  /** The options that can be chosen and that do something, with how many players each picks. */
  options: { id: string; picks: number }[];
}

/** One command that was taken. */
export interface Step {
  rules: HouseRules;
  command: Command;
  before: GameState;
  after: GameState;
  cardBefore: Card | null;
  cardAfter: Card | null;
  /** What the command recorded. */
  entries: readonly Entry[];
  /** The whole game, up to and with `entries`. */
  history: readonly Entry[];
}

export function insist(holds: boolean, violation: string): asserts holds {
  if (!holds) throw new Error(violation);
}

export function ofKind<Kind extends Fact['kind']>(entries: readonly Entry[], kind: Kind): Entry<Kind>[] {
  return entries.filter((entry): entry is Entry & Entry<Kind> => entry.fact.kind === kind);
}

/** The entries from the last one that fits. */
export function since(entries: readonly Entry[], fits: (entry: Entry) => boolean): Entry[] {
  return entries.slice(Math.max(0, entries.findLastIndex(fits)));
}

/** Whether it says that the record was wrong, so that earlier facts may no longer hold. */
export function rewritesRecord({ command }: Pick<Entry, 'command'>): boolean {
  return ['changeRole', 'swapRoles', 'revive'].includes(command.type);
}

export function who({ players }: GameState, id: PlayerId): Player {
  const player = players[id];
  insist(player !== undefined, 'a fact names a player who is not in the game');
  return player;
}

export function survivors({ players }: GameState): Player[] {
  return players.filter(({ life }) => life === 'alive');
}

export function marked({ marks }: GameState, kind: string, bearer?: PlayerId): boolean {
  return marks.some((mark) => mark.kind === kind && (bearer === undefined || mark.bearer === bearer));
}

export function isDark({ stage }: GameState): boolean {
  return stage === 'calls' || stage === 'dawn';
}

/** Facts date night N as 2N, and day N as 2N + 1. */
export function tickOf(state: GameState): number {
  return state.round * 2 + (isDark(state) ? 0 : 1);
}

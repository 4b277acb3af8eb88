import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { Speech } from '../messages/message';
import { markContext, roleContext, type GameContext, type GameSnapshot, type RoleContext } from './context';
import type { Line } from './narration/lines';
import { playerOf } from './players';
import type { Amount, Hooks, Moment, Occasion, PlayerMoment, Power, Thwart } from './powers';
import type { PlayerId } from './record';
import type { GameState, Player } from './state';

export interface Holding {
  self: PlayerId;
  role: Role;
  power: Power;
  /** The holder is alive, or the power works from the grave. */
  active: boolean;
}

interface HoldingIndex {
  chairs: GameState['chairs'];
  byPart: Map<string, Holding[]>;
}

const indexes = new WeakMap<GameState['players'], HoldingIndex>();
const NONE: readonly Holding[] = [];

function indexHoldings(game: GameSnapshot): HoldingIndex {
  const { players, chairs } = game.state;
  const index: HoldingIndex = { chairs, byPart: new Map() };

  function addPowers({ id: self, roleId, life }: Player, role: Role): void {
    for (const power of game.rulebook.powersOf(role)) {
      if (power.innate && role.id !== roleId) continue;
      const holding = { self, role, power, active: life === 'alive' || power.posthumous === true };
      for (const part in power) {
        const others = index.byPart.get(part);
        if (others) others.push(holding);
        else index.byPart.set(part, [holding]);
      }
    }
  }

  for (const id of chairs) {
    const player = playerOf(game, id);
    const { roleId, gained } = player;
    addPowers(player, roleOf(game.roles, roleId));
    for (const other of gained) if (other !== roleId) addPowers(player, roleOf(game.roles, other));
  }
  indexes.set(players, index);
  return index;
}

/** Every power at the table that has this part, in seat order. */
export function holdings(game: GameSnapshot, part: keyof Power): readonly Holding[] {
  const known = indexes.get(game.state.players);
  return (known?.chairs === game.state.chairs ? known : indexHoldings(game)).byPart.get(part) ?? NONE;
}

export interface Listener<K extends keyof Hooks<RoleContext>> {
  hook: NonNullable<Hooks<RoleContext>[K]>;
  actor: RoleContext;
  /** Absent for a mark. */
  power?: Power;
}

/** The powers, then the marks, that have this hook. */
export function listeners<K extends keyof Hooks<RoleContext>>(game: GameContext, name: K): Listener<K>[] {
  const found: { hook: unknown; actor: RoleContext; power?: Power }[] = [];
  for (const { self, role, power, active } of holdings(game, name)) {
    if (active) found.push({ hook: power[name], actor: roleContext(game, self, role), power });
  }
  for (const mark of game.state.marks) {
    const hook = game.rulebook.marks.get(mark.kind)?.[name];
    if (hook) found.push({ hook, actor: markContext(game, mark) });
  }
  // Each hook is paired with the kind of context that it was written for.
  return found as Listener<K>[];
}

export function runMoment(game: GameContext, moment: Moment): void {
  for (const { hook, actor } of listeners(game, moment)) hook(actor);
}

export function runPlayerMoment(game: GameContext, moment: PlayerMoment, player: PlayerId): void {
  for (const { hook, actor } of listeners(game, moment)) {
    hook(moment === 'death' ? { ...actor, setOffBy: player } : actor, player);
  }
}

export function amountOf(game: GameContext, amount: Amount, usual: number): number {
  return listeners(game, amount).reduce((soFar, { hook, actor }) => hook(actor, soFar), usual);
}

/** Whatever keeps this player's power from working tonight. */
export function thwartsOf(thwarted: RoleContext): Thwart[] {
  return listeners(thwarted.game, 'thwart').flatMap(({ hook, actor }) => hook(actor, thwarted) ?? []);
}

export function reminders(game: GameContext, occasion: Occasion, holders?: readonly PlayerId[]): Line[] {
  return listeners(game, 'reminder').flatMap(({ hook, actor }) => {
    const reminder = holders?.includes(actor.self) !== false && hook(actor, occasion);
    return reminder ? { text: [reminder], roleId: actor.role.id } : [];
  });
}

/** What the moderator should know before a verdict on these players. */
export function warningsAbout(game: GameContext, players: readonly PlayerId[]): Line[] {
  return reminders(game, 'verdict', players);
}

/** Each once, and by the seat that it is about: the order in which they were made would tell who made them. */
export function notices(game: GameContext): Speech[] {
  const seatOf = ({ args }: Speech): number =>
    args.player === undefined ? -1 : game.state.chairs.indexOf(args.player);
  const compare = (a: Speech, b: Speech): number =>
    seatOf(a) - seatOf(b) || Number(a.key > b.key) - Number(a.key < b.key);
  return listeners(game, 'notice')
    .flatMap(({ hook, actor }) => hook(actor) ?? [])
    .filter((notice, index, all) => all.findIndex((other) => compare(notice, other) === 0) === index)
    .sort(compare);
}

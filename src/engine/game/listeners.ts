import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import { memoized } from '../memo';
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

const holdingsByPlayer = new WeakMap<Player, Holding[]>();

function holdingsOf({ roles, rulebook }: GameSnapshot, player: Player): Holding[] {
  return memoized(holdingsByPlayer, player, () =>
    [...new Set([player.roleId, ...player.gained])].flatMap((id) => {
      const role = roleOf(roles, id);
      return rulebook
        .powersOf(role)
        .filter((power) => id === player.roleId || !power.innate)
        .map((power) => ({
          self: player.id,
          role,
          power,
          active: player.life === 'alive' || power.posthumous === true,
        }));
    }),
  );
}

interface HoldingIndex {
  chairs: GameState['chairs'];
  byPart: Partial<Record<string, Holding[]>>;
}

const indexes = new WeakMap<GameState['players'], HoldingIndex>();
const NONE: readonly Holding[] = [];

function indexHoldings(game: GameSnapshot): HoldingIndex {
  const { players, chairs } = game.state;
  const index: HoldingIndex = { chairs, byPart: {} };
  for (const id of chairs) {
    for (const holding of holdingsOf(game, playerOf(game, id))) {
      for (const part in holding.power) (index.byPart[part] ??= []).push(holding);
    }
  }
  indexes.set(players, index);
  return index;
}

/** Every power at the table that has this part, in seat order. */
export function holdings(game: GameSnapshot, part: keyof Power): readonly Holding[] {
  const known = indexes.get(game.state.players);
  return (known?.chairs === game.state.chairs ? known : indexHoldings(game)).byPart[part] ?? NONE;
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

export function reminders(game: GameContext, occasion: Occasion): Line[] {
  return listeners(game, 'reminder').flatMap(({ hook, actor }) => {
    const reminder = hook(actor, occasion);
    return reminder ? { text: [reminder], roleId: actor.role.id } : [];
  });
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

import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { memoized } from '../memo';
import { aloud, publicly, type Message, type Speech } from '../messages/message';
import { openContext, roleContext, type GameContext, type GameSnapshot } from './context';
import type { StepId } from './facts';
import { holdings, type Holding } from './listeners';
import { playerOf } from './players';
import type { Call, Rulebook } from './powers';
import { hasSeenAll, isKnownGone } from './publicKnowledge';
import type { HouseRules, PlayerId } from './record';
import { now } from './time';

/** One call in the wake order. */
export interface RoleCall {
  role: Role;
  call: Call;
}

/** The calls that these roles bring, in wake order. */
export function wakeOrder(
  cast: readonly Role[],
  roles: RoleIndex,
  rulebook: Rulebook,
  rules: HouseRules,
): RoleCall[] {
  const calls: RoleCall[] = [];
  // Ties go by id: the order of the cast can follow the seats, which the table must not hear.
  for (const holder of [...cast].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    for (const { call } of rulebook.powersOf(holder)) {
      if (!call || call.under?.(rules) === false) continue;
      const role = call.sharedAs ? roleOf(roles, call.sharedAs) : holder;
      if (!calls.some((other) => other.call === call && other.role === role)) calls.push({ role, call });
    }
  }
  return calls.sort((a, b) => Number(a.role.nightOrder) - Number(b.role.nightOrder));
}

export function callNamed(rulebook: Rulebook, role: Role, name: string | null): Call | undefined {
  return rulebook.powersOf(role).find(({ call }) => call && (call.name ?? null) === name)?.call;
}

export function onlyKills({ choices }: Call): boolean {
  return choices?.every((choice) => choice.lethal) === true;
}

/** "Seer", "Werewolves", "Lovers" */
export function callTitle({ role, call }: RoleCall): Message {
  if (call.title) return publicly(call.title);
  return publicly(call.together ? 'grammar.roles' : 'grammar.bareRole', { role: role.id });
}

/** The words that open or close the eyes of whoever is called. */
export function eyesLine(called: RoleCall, eyes: 'open' | 'close'): Speech {
  return called.call.together
    ? aloud(`call.${eyes}.group`, { label: callTitle(called) })
    : aloud(`call.${eyes}.one`, { role: called.role.id });
}

export function isStepOf({ role, call }: RoleCall, step: StepId): boolean {
  return step.roleId === role.id && step.kind === 'call' && step.name === (call.name ?? null);
}

function isOwnCall(called: RoleCall, role: Role, call: Call | undefined): boolean {
  return call === called.call && (call.sharedAs !== undefined || role === called.role);
}

export function holdersOf(game: GameSnapshot, called: RoleCall): Holding[] {
  return holdings(game, 'call').filter(({ role, power }) => isOwnCall(called, role, power.call));
}

/** Whether the call was over when a correction came, so that a new holder has missed it. */
function isClosed(game: GameSnapshot, called: RoleCall): boolean {
  const { heldCall, answered } = game.state;
  if (!heldCall || !wasCalled(game, called)) return false;
  return !answered.some(
    ({ step }) => step.kind === 'call' && step.roleId === heldCall.roleId && step.name === heldCall.name,
  );
}

/** The holders who answer this call tonight. */
export function wakersOf(game: GameContext, called: RoleCall): PlayerId[] {
  if (isClosed(game, called)) return [];
  return holdersOf(game, called)
    .filter(
      ({ active, power, self, role }) => active && power.wakes?.(roleContext(game, self, role)) !== false,
    )
    .map(({ self }) => self);
}

function isKnownDead(game: GameContext, called: RoleCall): boolean {
  const holders = holdersOf(game, called);
  const shown = ({ self }: Holding): boolean =>
    isKnownGone(game, self) && playerOf(game, self).death?.tick !== now(game);
  return (
    holders.length > 0 &&
    holders.every(shown) &&
    wakersOf(game, called).length === 0 &&
    hasSeenAll(game, ({ call, heirTo }, role) => heirTo === called.role.id || isOwnCall(called, role, call))
  );
}

const wakeOrders = new WeakMap<readonly string[], RoleCall[]>();

/** Tonight's calls. They depend only on what the table knows. */
export function tonightsCalls(game: GameContext): RoleCall[] {
  const { state, roles, rulebook, setup } = game;
  const all = memoized(wakeOrders, state.cast, () =>
    wakeOrder(
      state.cast.map((id) => roleOf(roles, id)),
      roles,
      rulebook,
      setup.rules,
    ),
  );
  const { heldCall } = state;
  const held = heldCall ? all.findIndex((called) => isStepOf(called, heldCall)) : -1;
  return all.filter((called, index) =>
    index <= held
      ? index === held || wasCalled(game, called)
      : called.call.nights?.includes(state.round) !== false &&
        (setup.rules.callDeadRoles || !isKnownDead(game, called)),
  );
}

export function countTonightsCalls(game: GameSnapshot): number {
  return tonightsCalls(openContext(game)).length;
}

export function wasCalled({ state }: GameSnapshot, called: RoleCall): boolean {
  return state.answered.some(({ step }) => isStepOf(called, step));
}

/** Whether this player has been woken tonight, or is still to be. */
export function wakesTonight(game: GameContext, player: PlayerId): boolean {
  return (
    game.state.answered.some(({ awake }) => awake.includes(player)) ||
    tonightsCalls(game).some((called) => !wasCalled(game, called) && wakersOf(game, called).includes(player))
  );
}

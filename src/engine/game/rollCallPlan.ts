// Which cards a roll call can find as their holders wake. It rehearses the powers, and so knows no role.
import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import type { Role } from '../../data/types';
import { memoized } from '../memo';
import { openContext, roleContext, type GameSnapshot } from './context';
import { thwartsOf } from './listeners';
import { tonightsCalls, wakersOf, type RoleCall } from './night';
import { offerOf } from './prompts/offers';
import { rolesWithCounts } from './prompts/opening';
import { EMPTY_DRAFT } from './record';
import { initialState } from './state';

const CALLER = 0;
const HOLDER = 1;

/**
 * Holders of one card sit wherever a power could notice them: first among the picks, paired with a Villager, beside
 * the caller and the Seer, and in numbers enough to change any count.
 */
function rehearsalTable(game: GameSnapshot, cardId: string): GameSnapshot {
  const roleIds = [VILLAGER_ID, VILLAGER_ID, SEER_ID, WEREWOLF_ID].flatMap((id) => [id, cardId]);
  const seats = roleIds.map((roleId) => ({ name: '', roleId, photoId: null, cardCode: null }));
  const setup = { ...game.setup, roleIds, seats };
  return { ...game, setup, state: initialState(setup, game.roles) };
}

/** All that a call would allow, show and do at this table, as text to compare. */
function outcomeOf(table: GameSnapshot, { role, call }: RoleCall): string {
  const actor = roleContext(openContext(table), CALLER, role);
  const others = table.state.chairs.slice(HOLDER);
  const limits: unknown[] = [call.idle?.(actor), thwartsOf(actor)];
  call.show?.(actor);
  for (const { barred, pick, act } of (call.choices ?? []).map((choice) => offerOf(actor, choice))) {
    if (barred?.key === 'barred.truce') continue;
    limits.push(barred, pick?.count, ...others.map((player) => pick?.barred(player, [])));
    act({ ...EMPTY_DRAFT, players: others.slice(0, pick?.count ?? 0) });
  }
  return JSON.stringify([limits, actor.game.recorded.map(({ fact }) => fact)]);
}

/**
 * The cards that can wait for their own first call, since every call before it comes out the same while their
 * holders are taken for Villagers. Only the deck and the house rules decide it, and the table knows both.
 */
export function cardsFoundAwake(game: GameSnapshot): string[] {
  const calls = tonightsCalls(openContext(game));
  const tables = new WeakMap<Role, GameSnapshot>();
  const tableOf = (role: Role): GameSnapshot => memoized(tables, role, () => rehearsalTable(game, role.id));
  const plainOutcomes = calls.map((called) => outcomeOf(tableOf(roleOf(game.roles, VILLAGER_ID)), called));

  const found: string[] = [];
  let waiting = rolesWithCounts(game, game.setup.roleIds)
    .filter(({ role }) => role.nightOrder !== null)
    .map(({ role }) => role);
  for (const [at, called] of calls.entries()) {
    const waking = waiting.filter((role) => wakersOf(openContext(tableOf(role)), called).includes(HOLDER));
    // Those who wake together can't be told apart, so all but one of their cards are asked for beforehand.
    const own = waking.includes(called.role) ? called.role : waking[0];
    if (own && !called.call.wakers) found.push(own.id);
    waiting = waiting
      // The hunt can turn on who else is a wolf, as for a last wolf, which no table of one card shows.
      .filter((role) => !waking.includes(role) && !(role.wolf && called.call.sharedAs))
      .filter((role) => outcomeOf(tableOf(role), called) === plainOutcomes[at]);
  }
  return found;
}

// Heirs wait until a death has claimed all that it will, so one who dies of it inherits nothing.
import { roleOf } from '../../data/catalog';
import { markContext, type GameContext, type GameSnapshot, type MarkContext } from './context';
import { dropMark, marksOf } from './marking';
import { holderOf } from './players';
import type { MarkRule, Power } from './powers';

/** Its maker is next in line after its bearer. */
export const bequest: MarkRule = { kind: 'bequest' };

function heirPower({ roles, rulebook }: GameSnapshot, roleId: string): Power | undefined {
  return rulebook.powersOf(roleOf(roles, roleId)).find((power) => power.succeed);
}

function takesCard(power: Power | undefined): boolean {
  return Boolean(power?.inherits ?? power?.heirTo);
}

function succeed(heir: MarkContext): void {
  const { game, mark } = heir;
  dropMark(heir);
  if (holderOf(heir).life !== 'alive' || holderOf(heir).roleId !== heir.role.id) return;
  heirPower(game, heir.role.id)?.succeed?.(heir, mark.bearer);
  // The new card may be an heir's too, with its vacancy already open.
  const role = roleOf(game.roles, holderOf(heir).roleId);
  if (role !== heir.role) heirPower(game, role.id)?.death?.({ ...heir, role }, mark.bearer);
}

/** Cards pass first, as they may fill another heir's vacancy. */
export function settleSuccessions(game: GameContext): void {
  const waiting = marksOf(game, bequest);
  const mark = waiting.find(({ cause }) => takesCard(heirPower(game, cause.roleId))) ?? waiting[0];
  if (!mark) return;
  succeed(markContext(game, mark));
  settleSuccessions(game);
}

import type { Command, PlayerId } from '../../src/engine';
import type { WrittenCorrection } from './format';
import type { Moderator } from './moderator';

/** What the correction's sheet sends when its defaults are left alone. */
export function commandsOf(moderator: Moderator, correction: WrittenCorrection): Command[] {
  const { role = {}, swap, home, revive, join, chairs } = correction;
  const id = (name: string): PlayerId => moderator.idOf(name);
  if (swap) return [{ type: 'swapRoles', player: id(swap[0]), other: id(swap[1]) }];
  if (chairs) return [{ type: 'changeChairs', player: id(chairs[0]), other: id(chairs[1]) }];
  if (home) return home.map((name) => ({ type: 'sendHome', player: id(name), quietly: false }));
  if (revive) return revive.map((name) => ({ type: 'revive', player: id(name) }));
  if (join) {
    const seat = { name: join.name, roleId: join.role, photoId: null, cardCode: null };
    return [{ type: 'join', seat, after: id(join.after) }];
  }
  return Object.entries(role).map(([name, roleId]) => ({ type: 'changeRole', player: id(name), roleId }));
}

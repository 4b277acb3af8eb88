import { named, type MarkContext } from '../game/context';
import { privately, type KeyWith, type Message } from '../messages/message';

/** An explanation that names who made the mark, in which role, and who bears it. */
export function makerAndBearer(key: KeyWith<'actor' | 'role' | 'player'>): (maker: MarkContext) => Message {
  return (maker) => privately(key, { ...named(maker), player: maker.mark.bearer });
}

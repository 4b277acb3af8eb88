import { causeOf, type RoleContext } from '../game/context';
import type { LogKey, LogMessage, Speech } from '../messages/message';

/** Tells the moderator, on the next card and in the log, of something that changes no tile. */
export function explain(actor: RoleContext, text: LogMessage): void {
  actor.game.record({ kind: 'explained', cause: causeOf(actor), text: [text] });
}

/** News for the table, read at the next card at which eyes are open. `deed` is for the log. */
export function announce(actor: RoleContext, speech: Speech<LogKey>, deed: LogMessage | null = null): void {
  actor.game.record({ kind: 'announced', cause: causeOf(actor), speech, deed });
}

// Facts as the effects of cards: whose they are, and how they change hands.
import type { LogMessage } from '../../messages/message';
import type { CardCause, CardMove, Cause, Fact } from '../facts';
import type { Rulebook } from '../powers';
import type { PlayerId } from '../record';

/** The kinds of mark that lie on a card, and not on whoever holds it. */
const CARD_MARKS = ['spent', 'pending-role-notice'];

function anyCauseIn(fact: Fact): Cause | null {
  if ('cause' in fact) return fact.cause;
  if ('mark' in fact) return fact.mark.cause;
  if ('attack' in fact) return fact.attack.cause;
  if ('task' in fact) return fact.task.cause;
  if ('death' in fact) return fact.death.cause;
  return 'win' in fact ? fact.win.cause : null;
}

/** Null for a fact that no card made. */
export function causeIn(fact: Fact): CardCause | null {
  const cause = anyCauseIn(fact);
  return cause && cause.by !== null ? cause : null;
}

/** The player on whom an effect falls. */
export function subjectOf(fact: Fact): PlayerId | null {
  if (fact.kind === 'marked') return fact.mark.bearer;
  if (fact.kind === 'attacked') return fact.attack.target;
  return fact.kind === 'converted' ? fact.player : null;
}

/** Equal for the same effect of the same cause, whenever it was made. */
export function signatureOf(fact: Fact): string {
  const cause = causeIn(fact);
  const what = fact.kind === 'marked' ? fact.mark.kind : fact.kind === 'converted' && fact.conversion.to;
  return JSON.stringify([fact.kind, cause?.by, cause?.roleId, cause?.death, subjectOf(fact), what]);
}

/** Whether the effect means nothing once the card that made it has left the game. */
export function needsCard({ marks }: Rulebook, fact: Fact): boolean {
  if (fact.kind === 'converted') return fact.player === fact.cause.by;
  if (fact.kind === 'marked') return marks.get(fact.mark.kind)?.needsCard === true;
  return fact.kind === 'asked';
}

export function moveOf(fact: Fact, moves: readonly CardMove[]): CardMove | undefined {
  const by = causeIn(fact)?.by;
  return moves.find(({ from }) => from === by);
}

/** The effect as it stands if its card was in this player's hands. */
export function handedTo(fact: Fact, holder: PlayerId | null | undefined): Fact {
  const old = causeIn(fact);
  if (!old || holder === null || holder === undefined) return fact;
  const cause = { ...old, by: holder };
  const own = (id: PlayerId): PlayerId => (id === old.by ? holder : id);
  const retold = (line: LogMessage): LogMessage =>
    line.args.actor === old.by ? { ...line, args: { ...line.args, actor: holder } } : line;
  switch (fact.kind) {
    case 'marked': {
      const { mark, deed } = fact;
      const bearer = CARD_MARKS.includes(mark.kind) ? own(mark.bearer) : mark.bearer;
      return { ...fact, mark: { ...mark, cause, bearer }, deed: deed && retold(deed) };
    }
    case 'converted':
      return { ...fact, cause, player: own(fact.player) };
    case 'explained':
      return { ...fact, cause, text: fact.text.map(retold) };
    case 'asked':
      return { ...fact, task: { ...fact.task, cause } };
    case 'attacked':
    case 'wasted':
      return { ...fact, attack: { ...fact.attack, cause, deed: retold(fact.attack.deed) } };
    case 'stopped':
      return { ...fact, cause, reason: retold(fact.reason) };
    case 'died':
      return { ...fact, death: { ...fact.death, cause }, deed: fact.deed && retold(fact.deed) };
    case 'banked': {
      const { win } = fact;
      return { ...fact, win: { ...win, cause, reason: retold(win.reason), players: win.players.map(own) } };
    }
    default:
      return fact;
  }
}

import type { Game } from '../game/history';
import { viewFor } from './viewFor';

/** A turn of the game that a sound may mark. The table is about to hear of it, or has just seen it. */
export interface Cue {
  kind: 'nightfall' | 'sunrise' | 'verdict';
  /** The same when an undo leads back to this turn. */
  id: string;
}

/** Either way, and before any role has had its say on it. */
function hasJustVoted({ events }: Game): boolean {
  const [first, ...rest] = events.slice(events.at(-1)?.actionId).map(({ fact }) => fact);
  return (
    first?.kind === 'answered' && first.step.roleId === null && rest.some(({ kind }) => kind === 'verdict')
  );
}

function kindOf(game: Game): Cue['kind'] | null {
  const { prompt } = viewFor(game, 'moderator');
  if (hasJustVoted(game)) return 'verdict';
  if (prompt?.kind === 'nightfall') return 'nightfall';
  return prompt?.say.some(({ key }) => key === 'dawn.sunrise') ? 'sunrise' : null;
}

export function cueOf(game: Game): Cue | null {
  const { round, today } = game.state;
  const kind = kindOf(game);
  return kind && { kind, id: [game.setup.id, kind, round, today.verdicts].join() };
}

// The one filter between what the game has to say and what a viewer is shown.
import { roleOf } from '../../data/catalog';
import type { GameSnapshot } from '../game/context';
import { phraseOf } from '../game/naming';
import type { Line } from '../game/narration/lines';
import type { PlayerId } from '../game/record';
import type { Message } from '../messages/message';
import { paragraph, type Phrase } from '../messages/phrase';
import type { LineView } from './types';

export type Viewer = 'moderator' | 'table' | { player: PlayerId };

export function mayKnow(viewer: Viewer, { audience }: Message): boolean {
  if (viewer === 'moderator' || audience === 'table' || audience === 'aloud') return true;
  return viewer !== 'table' && audience !== 'moderator' && audience.includes(viewer.player);
}

export function phrasesFor(game: GameSnapshot, viewer: Viewer, messages: readonly Message[]): Phrase[] {
  return messages.filter((message) => mayKnow(viewer, message)).map((message) => phraseOf(game, message));
}

/** Null when none of the line is for this viewer. */
function lineFor(game: GameSnapshot, viewer: Viewer, { text, outcome, roleId, icon }: Line): LineView | null {
  const sentences = phrasesFor(game, viewer, text);
  if (sentences.length === 0) return null;
  const role = roleId && viewer === 'moderator' ? roleOf(game.roles, roleId) : null;
  return {
    icon: icon ?? role?.icon ?? 'note-text',
    team: role?.team ?? null,
    text: paragraph(sentences),
    outcome: outcome && mayKnow(viewer, outcome) ? phraseOf(game, outcome) : null,
  };
}

export function linesFor(game: GameSnapshot, viewer: Viewer, lines: readonly (Line | null)[]): LineView[] {
  return lines.flatMap((line) => (line && lineFor(game, viewer, line)) ?? []);
}

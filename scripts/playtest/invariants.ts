// What must hold of any record, whatever the rules. Those are the referee's.
import { isDeepStrictEqual } from 'node:util';
import { logFor, play, recapOf, resumeGame, viewFor, type Command, type Game } from '../../src/engine';
import { evolve } from '../../src/engine/game/evolve';
import { beginsPhase } from '../../src/engine/game/history';
import { parseGame } from '../../src/services/storage/schemas/game';
import { inWords } from '../inWords';
import { PLAYED_AT } from '../tableSetup';
import { insist, type Entry } from './referee';

/** Adds a command's facts to `history`. As `before` passed this check, replaying from it stands for replaying from the start. */
export function checkReplay(before: Game, command: Command, after: Game, history: Entry[]): void {
  history.length = Math.min(history.length, after.events.length);
  if (after.events.length <= before.events.length) return;
  const replayed = after.events.slice(before.events.length).reduce((state, { fact }) => {
    history.push({ fact, state, command });
    return evolve(state, fact);
  }, before.state);
  insist(isDeepStrictEqual(replayed, after.state), 'replaying the events gave another state');
}

export function checkUndo(before: Game, after: Game): void {
  const events = after.events.slice(before.events.length);
  // Undo passes over the clock, which is not the moderator's doing.
  if (events.length === 0 || events[0]?.fact.kind === 'clock') return;
  const undone = play(after, { type: 'undo' }, PLAYED_AT);
  if (undone.refusal) insist(events.some(beginsPhase), 'undo was refused within a phase');
  else insist(isDeepStrictEqual(undone.game.state, before.state), 'undo did not restore the state');
}

/** Checks that the game reopens from its stored text, and that all of it can be told. */
export function checkStored(game: Game): void {
  const { setup, events, draft } = game;
  const reopened = resumeGame(parseGame(JSON.parse(JSON.stringify({ setup, events, draft }))));
  insist(
    isDeepStrictEqual(structuredClone(reopened.state), structuredClone(game.state)),
    'the stored game reopened in another state',
  );
  const told = JSON.stringify(
    inWords([
      viewFor(reopened, 'moderator').ending,
      logFor(reopened, 'moderator'),
      recapOf(reopened),
      recapOf(reopened, 'story'),
    ]),
  );
  insist(!/undefined|NaN/.test(told), 'the story has a gap in its words');
}

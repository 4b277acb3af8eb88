// What a correction would do, told to the moderator before it is made.
import type { Command } from '../game/commands';
import { openContext } from '../game/context';
import type { Fact, Task } from '../game/facts';
import { standingEvents, type Game } from '../game/history';
import { causeIn } from '../game/mending/effects';
import { phraseOf } from '../game/naming';
import { titleOf } from '../game/narration/endings';
import { lineOf, type Line } from '../game/narration/lines';
import { play } from '../game/play';
import { undealt } from '../game/players';
import type { GameEvent } from '../game/record';
import { resolveDeath } from '../game/resolver';
import { beginDay } from '../game/stages';
import { settleSuccessions } from '../game/succession';
import { isNight } from '../game/time';
import { eliminationsLeft } from '../game/votes';
import { checkWins } from '../game/winning';
import { privately } from '../messages/message';
import type { Phrase } from '../messages/phrase';
import { linesFor } from './audience';
import type { Forecast } from './types';

function questionLine({ cause: { by, roleId } }: Task): Line {
  return { text: [privately('event.getsChoice', { actor: by, role: roleId })], roleId };
}

/** An attack or a question is told only while it waits. After that, its result tells it. */
function lineIn(game: Game, fact: Fact): Line | null {
  const { attacks, tasks } = game.state;
  if (fact.kind === 'asked')
    return tasks.some(({ id }) => id === fact.task.id) ? questionLine(fact.task) : null;
  if (fact.kind === 'attacked' && !attacks.some(({ id }) => id === fact.attack.id)) return null;
  return fact.kind === 'ended' ? null : lineOf(game, fact);
}

/** What a departure will set off once the open question has been answered. */
function linesAhead(game: Game, fact: Fact): (Line | null)[] {
  if (fact.kind !== 'died' || !game.state.pendingDeaths.includes(fact.player)) return [];
  const scratch = openContext(game);
  resolveDeath(scratch, fact.player);
  settleSuccessions(scratch);
  return scratch.recorded
    .filter((due) => causeIn(due.fact)?.death === fact.player)
    .map((due) => lineIn({ ...game, state: scratch.state }, due.fact));
}

function withdrawnBy(before: Game, after: Game): GameEvent[] {
  const standing = new Set(standingEvents(after.events));
  return standingEvents(before.events).filter((event) => !standing.has(event));
}

function isVoteGivenBack(before: Game, after: Game): boolean {
  return (
    after.state.stage === 'talk' &&
    eliminationsLeft(openContext(after)) > eliminationsLeft(openContext(before))
  );
}

/** A win at night waits for the morning, so it is judged as if that had come. */
function endingAhead(game: Game): Phrase | null {
  const scratch = openContext(game);
  if (isNight(game) && game.state.tasks.length === 0 && undealt(game).length === 0) {
    beginDay(scratch);
    checkWins(scratch);
  }
  const { stage, wins } = scratch.state;
  return stage === 'over' ? phraseOf(game, titleOf(game, wins)) : null;
}

export function forecast(game: Game, command: Command): Forecast {
  const { game: after, refusal } = play(game, command, game.setup.startedAt);
  const facts = after.events.slice(game.events.length).map(({ fact }) => fact);
  const follow = facts.slice(facts.findIndex(({ kind }) => kind === 'mended') + 1);
  return {
    refusal,
    withdrawn: linesFor(
      game,
      'moderator',
      withdrawnBy(game, after).map(({ fact }) => lineIn(game, fact)),
    ),
    lines: linesFor(
      after,
      'moderator',
      follow.flatMap((fact) => [lineIn(after, fact), ...linesAhead(after, fact)]),
    ),
    revived: facts.flatMap((fact) => (fact.kind === 'revived' ? fact.player : [])),
    voteGivenBack: isVoteGivenBack(game, after),
    ending: refusal ? null : endingAhead(after),
  };
}

// The events, told: as a log, as one player's story, as a recap, and ahead of time.
import { roleOf } from '../../data/catalog';
import type { Command } from '../game/commands';
import type { Fact, Line } from '../game/facts';
import { openPrompt, promptId } from '../game/flow';
import type { Game } from '../game/history';
import { actor, mentions } from '../game/phrases';
import { play } from '../game/play';
import type { GameEvent, Phase } from '../game/record';
import { openTable } from '../game/table';
import { headlineOf } from '../game/winning';
import { capitalized } from '../wording';
import { hasWords, isResult, lineView } from './lines';
import type { Forecast, LogEntry, RecapChapter } from './types';

const PHASE_ICONS: Partial<Record<Phase, string>> = { night: 'weather-night', dawn: 'weather-sunset-up' };

type Place = Pick<LogEntry, 'seq' | 'actionId' | 'round' | 'phase'>;

function titleOf(phase: Phase, round: number): string {
  return `${capitalized(phase)} ${round}`;
}

function heading({ seq, actionId, round, phase }: Place): LogEntry {
  const icon = PHASE_ICONS[phase] ?? 'white-balance-sunny';
  return {
    seq,
    actionId,
    round,
    phase,
    icon,
    team: null,
    text: titleOf(phase, round),
    outcome: null,
    heading: true,
    secret: false,
  };
}

function entry(game: Game, { seq, actionId, round, phase }: GameEvent, fact: Fact & Line): LogEntry {
  return { seq, actionId, round, phase, heading: false, secret: !fact.open, ...lineView(game, fact) };
}

/** Oldest first. Rewinding to a heading returns to the end of the phase before it. */
export function logOf(game: Game): LogEntry[] {
  const log = [heading({ seq: -1, actionId: game.events[0]?.actionId ?? null, round: 1, phase: 'night' })];
  for (const event of game.events) {
    const { fact } = event;
    if (fact.kind === 'stage' && fact.stage !== 'talk' && fact.stage !== 'dusk') log.push(heading(event));
    else if (hasWords(fact) && (fact.kind !== 'attacked' || fact.attack.night))
      log.push(entry(game, event, fact));
  }
  return log;
}

export function storyOf(game: Game, seat: number): LogEntry[] {
  return game.events.flatMap((event) =>
    isResult(event.fact) && mentions(event.fact.text, seat) ? entry(game, event, event.fact) : [],
  );
}

/** What happened, night by night, without the moderator's own notes. */
export function recapOf(game: Game): RecapChapter[] {
  const chapters: RecapChapter[] = [];
  for (const { fact, round, phase: part } of game.events) {
    if (!isResult(fact) || fact.kind === 'note' || fact.kind === 'ended') continue;
    const phase = part === 'day' ? 'day' : 'night';
    const title = titleOf(phase, round);
    if (chapters.at(-1)?.title !== title) chapters.push({ title, phase, lines: [] });
    chapters.at(-1)?.lines.push(lineView(game, fact));
  }
  return chapters;
}

function foretold(game: Game, fact: Fact): Line[] {
  if (fact.kind !== 'asked') return isResult(fact) && fact.kind !== 'ended' ? [fact] : [];
  const { seat, roleId } = fact.task;
  return [{ text: `${actor({ self: seat, role: roleOf(game.roles, roleId) })} gets a choice.`, roleId }];
}

export function forecast(game: Game, command: Command): Forecast {
  const { game: after, refusal } = play(game, command, game.setup.startedAt);
  const facts = after.events.slice(game.events.length).map(({ fact }) => fact);
  return {
    refusal,
    lines: facts.flatMap((fact) => foretold(after, fact)).map((line) => lineView(after, line)),
    ending: endingAhead(after),
  };
}

/** At dawn the win check waits for Confirm, so a correction made then is judged one step on. */
function endingAhead(game: Game): string | null {
  const table = openTable(game);
  const prompt = openPrompt(table);
  const confirm = prompt?.kind === 'dawn' && { type: 'answer' as const, promptId: promptId(table, prompt) };
  const { state } = confirm ? play(game, confirm, game.setup.startedAt).game : game;
  return state.stage === 'over' ? headlineOf(state.wins) : null;
}

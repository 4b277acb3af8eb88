// The events, told: as a log, and as one player's story.
import { EMBLEMS } from '../../data/emblems';
import type { Fact } from '../game/facts';
import { isHearing, standingEvents, type Game } from '../game/history';
import { lineOf, type Line } from '../game/narration/lines';
import { inSeatOrder } from '../game/players';
import type { GameEvent, Phase, PlayerId } from '../game/record';
import { mentions, publicly } from '../messages/message';
import { phrase, type Phrase } from '../messages/phrase';
import { linesFor, type Viewer } from './audience';
import type { LogEntry } from './types';

const PHASE_ICONS = { night: EMBLEMS.moon, dawn: EMBLEMS.dawn, day: EMBLEMS.sun };

type Entry = Omit<LogEntry, 'index'>;

function timeOfDay(phase: Phase): keyof typeof PHASE_ICONS {
  return phase === 'day' || phase === 'dawn' ? phase : 'night';
}

/** "Night 2" */
export function phaseTitle(phase: Phase, round: number): Phrase {
  return phrase(`phase.${timeOfDay(phase)}`, { count: round });
}

function heading({ actionId, round, phase }: Pick<Entry, 'actionId' | 'round' | 'phase'>): Entry {
  const icon = PHASE_ICONS[timeOfDay(phase)];
  return {
    actionId,
    round,
    phase,
    icon,
    team: null,
    text: phaseTitle(phase, round),
    outcome: null,
    heading: true,
  };
}

function entry(
  game: Game,
  viewer: Viewer,
  { actionId, round, phase }: GameEvent,
  line: Line | null,
): Entry[] {
  return linesFor(game, viewer, [line]).map((shown) => ({
    actionId,
    round,
    phase,
    heading: false,
    ...shown,
  }));
}

/** An event's number counts the secret ones before it, so only the moderator gets it. */
function numbered(viewer: Viewer, entries: Entry[]): LogEntry[] {
  return entries.map((shown, index) => ({
    ...shown,
    index,
    actionId: viewer === 'moderator' ? shown.actionId : null,
  }));
}

/** An attack is told again with its result, so a story needs only that. */
export function resultLine(game: Game, fact: Fact): Line | null {
  return fact.kind === 'attacked' || fact.kind === 'answered' ? null : lineOf(game, fact);
}

/** Whether a later fact of the same accusation or vote says this one again, better. */
function isRetold(fact: Fact, later: Fact): boolean {
  if (fact.kind !== 'pointedAt') return later.kind === 'accuserNamed';
  return later.kind === 'pointedAt' && later.count.accused === fact.count.accused;
}

/** Whether a player came back, unknown to the table, only to go out again in the same action. */
function isPassingRevival(events: readonly GameEvent[], { fact, seq, actionId }: GameEvent): boolean {
  if (fact.kind !== 'revived' || fact.announced) return false;
  return events
    .slice(seq)
    .some(
      (later) =>
        later.actionId === actionId && later.fact.kind === 'died' && later.fact.player === fact.player,
    );
}

/** The events, less each accusation and count that was amended afterwards, and each passing revival. */
export function finalEvents({ events }: Game, among = standingEvents(events)): GameEvent[] {
  return among.filter((event) => {
    const { fact, seq } = event;
    if (isPassingRevival(events, event)) return false;
    if (fact.kind !== 'accused' && fact.kind !== 'accuserNamed' && fact.kind !== 'pointedAt') return true;
    const opener = fact.kind === 'pointedAt' ? 'pointing' : 'accused';
    for (let at = seq + 1; at < events.length; at++) {
      const later = events[at]!.fact;
      if (later.kind === opener) break;
      if (isRetold(fact, later)) return false;
    }
    return true;
  });
}

/** The deaths whose own lines are secret, as the table heard of them: a night's together, by seat. */
function heardDeaths(game: Game, viewer: Viewer, { fact, seq, round, phase }: GameEvent): Line | null {
  if (viewer === 'moderator') return null;
  if (fact.kind === 'died' && phase === 'day' && fact.deed?.audience === 'moderator')
    return { text: [publicly('news.out', { player: fact.player })], icon: EMBLEMS.grave };
  if (fact.kind !== 'answered' || fact.step.kind !== 'dawn') return null;
  const dead = new Set<PlayerId>();
  for (const { fact: earlier } of game.events.slice(0, seq).filter((event) => event.round === round)) {
    if (earlier.kind === 'died' && earlier.life === 'dead') dead.add(earlier.player);
    if (earlier.kind === 'revived') dead.delete(earlier.player);
  }
  const players = inSeatOrder(game, [...dead]);
  return players.length > 0 ? { text: [publicly('dawn.deaths', { players })], icon: EMBLEMS.grave } : null;
}

/** Whether the table was told of a withdrawn event before it was taken back. */
function wasHeard({ events }: Game, { seq }: GameEvent): boolean {
  const withdrawal = events.find(({ fact }) => fact.kind === 'mended' && fact.withdrawn.includes(seq));
  return events.slice(seq, withdrawal?.seq).some(isHearing);
}

/** Oldest first. Rewinding to a heading returns to the end of the phase before it. */
export function logFor(game: Game, viewer: Viewer): LogEntry[] {
  const standing = new Set(standingEvents(game.events));
  const entries = finalEvents(game, game.events).flatMap((event) => {
    const { fact } = event;
    if (fact.kind === 'stage') return fact.stage === 'talk' || fact.stage === 'dusk' ? [] : heading(event);
    if (fact.kind === 'attacked' && !fact.attack.night) return [];
    const told = entry(game, viewer, event, heardDeaths(game, viewer, event) ?? lineOf(game, fact));
    if (standing.has(event)) return told;
    if (viewer === 'moderator') return told.map((line) => ({ ...line, withdrawn: true }));
    return wasHeard(game, event) ? told : [];
  });
  return numbered(viewer, [
    heading({ actionId: game.events[0]?.actionId ?? null, round: 1, phase: 'night' }),
    ...entries,
  ]);
}

/** The results that name this player. */
export function storyFor(game: Game, viewer: Viewer, player: PlayerId): LogEntry[] {
  const entries = finalEvents(game).flatMap((event) => {
    const { fact } = event;
    const line = heardDeaths(game, viewer, event) ?? resultLine(game, fact);
    const isTheirs =
      fact.kind === 'renamed' ? fact.player === player : line?.text.some((said) => mentions(said, player));
    return isTheirs ? entry(game, viewer, event, line) : [];
  });
  return numbered(viewer, entries);
}

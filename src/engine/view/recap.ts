// What happened, night by night, with every secret, but without the moderator's own notes.
import { roleOf } from '../../data/catalog';
import { EMBLEMS } from '../../data/emblems';
import type { Role } from '../../data/types';
import type { Fact } from '../game/facts';
import type { Game } from '../game/history';
import { resultOf } from '../game/narration/endings';
import type { Line } from '../game/narration/lines';
import { retold } from '../game/narration/retelling';
import { tellerFor, type ScriptStyle } from '../game/narration/teller';
import { playersWhere } from '../game/players';
import { privately } from '../messages/message';
import { phrase } from '../messages/phrase';
import { linesFor } from './audience';
import { finalEvents, phaseTitle, resultLine } from './story';
import type { RecapChapter } from './types';

type Chapter = Omit<RecapChapter, 'lines'> & { lines: Line[] };

const NARRATOR = 'feather';

function chaptersOf(game: Game, worded: (fact: Fact, line: Line) => Line | null): Chapter[] {
  const chapters: Chapter[] = [];
  for (const { fact, round, phase: part } of finalEvents(game)) {
    const logged = fact.kind === 'note' || fact.kind === 'ended' ? null : resultLine(game, fact);
    const line = logged && worded(fact, logged);
    if (!line) continue;
    const phase = part === 'day' ? 'day' : 'night';
    const last = chapters.at(-1);
    if (last?.round === round && last.phase === phase) last.lines.push(line);
    else chapters.push({ title: phaseTitle(phase, round), round, phase, lines: [line] });
  }
  return chapters;
}

function prologue(game: Game): Chapter {
  function hidden(
    key: 'recap.wolves' | 'recap.vampires',
    icon: string,
    fits: (card: Role) => boolean,
  ): Line[] {
    const players = playersWhere(game, ({ dealtRoleId: id }) => id !== null && fits(roleOf(game.roles, id)));
    return players.length > 0 ? [{ text: [privately(key, { players })], icon }] : [];
  }
  const lines = [
    { text: [privately('recap.village', { count: game.setup.seats.length })], icon: EMBLEMS.village },
    ...hidden('recap.wolves', EMBLEMS.werewolves, ({ wolf }) => wolf),
    ...hidden('recap.vampires', EMBLEMS.vampires, ({ team }) => team === 'vampire'),
  ];
  return { title: phrase('recap.prologue'), round: 0, phase: 'day', lines };
}

function epilogue(game: Game): Chapter {
  const { round, wins } = game.state;
  const text = [privately('recap.ended', { count: round })];
  const lines = [{ text, outcome: resultOf(game, wins), icon: EMBLEMS.trophy }];
  return { title: phrase('recap.epilogue'), round: round + 1, phase: 'night', lines };
}

function asStory(game: Game): Chapter[] {
  const tell = tellerFor(game.setup.seed);
  const chapters = chaptersOf(game, (fact, line) => retold(fact, line, tell)).map((chapter) => ({
    ...chapter,
    lines: [{ text: [tell(`recap.${chapter.phase}`)], icon: NARRATOR }, ...chapter.lines],
  }));
  return chapters.length > 0 ? [prologue(game), ...chapters, epilogue(game)] : [];
}

export function recapOf(game: Game, style: ScriptStyle = 'plain'): RecapChapter[] {
  const chapters = style === 'story' ? asStory(game) : chaptersOf(game, (_, line) => line);
  return chapters.map((chapter) => ({ ...chapter, lines: linesFor(game, 'moderator', chapter.lines) }));
}

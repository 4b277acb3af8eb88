// What a step card says, in the order in which the moderator needs it.
import type { GestureView, LineView, PromptView, ScriptStyle } from '../../../engine';
import { paragraph, type Phrase } from '../../../engine/messages';
import { t, useLanguages, words } from '../../../services/words';
import { textWidth } from '../../../theme';
import { chosenOption, isDaytime, isUnderWay, type StepProps } from './options';

export interface Note {
  text: string;
  /** In bold, after the text. */
  outcome: string | null;
}

export interface Gesture {
  icon: string;
  title: string;
  text: string;
}

export type Passage =
  /** To read aloud: now, later in the step, or to close it. `gap` parts it from the speech before. */
  | { kind: 'speech'; text: string; gap: string }
  | { kind: 'later' | 'closing' | 'hint'; text: string }
  | ({ kind: 'gesture' } & Gesture)
  /** One that can be `seen` on the tiles, or was earlier in this step, is left out where room is short. */
  | ({ kind: 'note'; seen: boolean } & Note);

const MOST_IN_A_PARAGRAPH = 6;
/** In ems. A longer meaning lists players whose tiles are lit. */
const LONGEST_MEANING = 45;

function noteOf({ text, outcome }: LineView, seen: boolean): Passage {
  return { kind: 'note', text: words(text), outcome: outcome && words(outcome), seen };
}

function gesturePassages({ icon, gesture, meaning }: GestureView): Passage[] {
  const [title, text] = [words(gesture), words(meaning)];
  if (textWidth(text) <= LONGEST_MEANING) return [{ kind: 'gesture', icon, title, text }];
  return [
    { kind: 'gesture', icon, title, text: '' },
    { kind: 'note', text, outcome: null, seen: true },
  ];
}

function lastWords(speech: Phrase, due: boolean): Passage {
  return due
    ? { kind: 'closing', text: words(speech) }
    : { kind: 'later', text: t('board.then', { speech }) };
}

/** A story's beats, and what the table is to do between them, each begin a line. */
function gapIn({ kind, say, story }: PromptView, style: ScriptStyle): string {
  if (kind === 'opening') return say.length > MOST_IN_A_PARAGRAPH ? '\n\n' : '\n';
  if (style === 'plain' || kind === 'call' || kind === 'rollCall')
    return useLanguages.getState().table.sentenceGap;
  const deaths = story.filter(({ key }) => key === 'grammar.paragraph').length;
  return kind === 'dawn' && deaths > 1 ? '\n\n' : '\n';
}

function hintsOf({ board, prompt }: StepProps): string[] {
  const chosen = chosenOption(prompt);
  if (prompt.tally) return [];
  if (isDaytime(prompt) && chosen) {
    const names = board.tiles.filter(({ picked }) => picked).map(({ name }) => name);
    if (chosen.id === 'accuse' || chosen.id === 'most') return [t(`board.hint.${chosen.id}`)];
    if (names.length > 0) return [t('board.youPicked', { names })];
    if (chosen.id === 'eliminate') return [t('board.hint.eliminate')];
    return [prompt.pick ? t('board.tapPlayers', prompt.pick) : t('board.confirmBelow')];
  }
  if (prompt.kind === 'day' && board.day?.pointing) return [t('board.hint.pointing')];
  const notices = isDaytime(prompt) && board.day ? words(paragraph(board.day.notices)) : '';
  return [notices, board.viewer === 'table' && !prompt.covered ? t('board.peek') : ''].filter(Boolean);
}

/** `briefed` adds what to watch for in a day that will be played with secrets hidden. */
export function scriptOf({ board, prompt }: StepProps, style: ScriptStyle, briefed: boolean): Passage[] {
  const { kind, sayAfter, tally } = prompt;
  const say = style === 'story' ? prompt.story : prompt.say;
  const begun = isUnderWay(prompt) || (prompt.records !== null && !prompt.decision);
  // Once the choice is made, the opening words have been read.
  const read = begun && (isDaytime(prompt) || sayAfter !== null || prompt.gestures.length > 0);
  const answering = prompt.lastPicked !== null && prompt.gestures.length > 0;
  const gap = gapIn(prompt, style);
  // A call's first note says whom to tap. At a pretend call, it also says how long to wait.
  const notes = prompt.notes.slice(Number(begun && kind === 'call' && !prompt.decoy));
  const closes = sayAfter && (tally || !isUnderWay(prompt));
  return [
    ...(read || answering ? [] : say).map((line): Passage => ({ kind: 'speech', text: words(line), gap })),
    ...prompt.gestures.flatMap(gesturePassages),
    ...[...notes, ...(briefed ? prompt.dayAhead : [])].map((line) => noteOf(line, begun && kind !== 'day')),
    ...(tally?.why ? [{ kind: 'note', text: words(tally.why), outcome: null, seen: false } as const] : []),
    ...hintsOf({ board, prompt }).map((text): Passage => ({ kind: 'hint', text })),
    ...(closes ? [lastWords(sayAfter, read)] : []),
  ];
}

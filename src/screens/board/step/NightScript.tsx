import type { ReactElement } from 'react';
import { paragraph } from '../../../engine/messages/phrase';
import { words } from '../../../services/words';
import type { StepProps } from './options';
import { LaterSpeech, PrivateNotes, Signals, Speech } from './parts';

interface Props extends StepProps {
  /** The choice has been made, so the opening words have been read. */
  decided: boolean;
  compact: boolean;
}

const MOST_IN_A_PARAGRAPH = 4;

/** Whatever the moderator needs next comes first and largest. */
export function NightScript({ board, prompt, decided, compact }: Props): ReactElement {
  const { kind, say, sayAfter, gestures, notes } = prompt;
  const speech =
    kind === 'opening' && say.length > MOST_IN_A_PARAGRAPH
      ? say.map(words).join('\n\n')
      : words(paragraph(say));
  const closing = decided && (sayAfter !== null || gestures.length > 0);
  return (
    <>
      {!closing && <Speech words={speech} compact={compact || gestures.length > 0} />}
      <Signals signals={gestures} />
      {closing && <Speech words={sayAfter ? words(sayAfter) : ''} compact={compact} />}
      <PrivateNotes lines={notes} viewer={board.viewer} />
      {!closing && <LaterSpeech line={sayAfter} />}
    </>
  );
}

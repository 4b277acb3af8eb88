import type { ReactElement } from 'react';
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
  const { kind, say, sayAfter, signals, secrets } = prompt;
  const words = say.join(kind === 'opening' && say.length > MOST_IN_A_PARAGRAPH ? '\n\n' : ' ');
  const closing = decided && (sayAfter !== null || signals.length > 0);
  return (
    <>
      {!closing && <Speech words={words} compact={compact || signals.length > 0} />}
      <Signals signals={signals} />
      {closing && <Speech words={sayAfter ?? ''} compact={compact} />}
      <PrivateNotes lines={secrets} withheld={board.withheld} />
      {!closing && <LaterSpeech words={sayAfter} />}
    </>
  );
}

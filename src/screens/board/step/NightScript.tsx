import type { ReactElement } from 'react';
import { Text } from '../../../components/kit';
import type { StepProps } from './options';
import { LaterSpeech, PrivateNotes, Signals, Speech } from './parts';

interface Props extends StepProps {
  /** The choice has been made, so the opening words have been read. */
  decided: boolean;
  compact: boolean;
}

/** Whatever the moderator needs next comes first and largest. */
export function NightScript({ board, prompt, decided, compact }: Props): ReactElement {
  const { kind, say, sayAfter, signals, secrets } = prompt;
  const words = say.join(kind === 'opening' ? '\n' : ' ');
  const closing = decided && (sayAfter !== null || signals.length > 0);
  return (
    <>
      {!closing && <Speech words={words} compact={compact} />}
      {closing && !compact && words !== '' && (
        <Text variant="caption" numberOfLines={1}>
          “{words}”
        </Text>
      )}
      <Signals signals={signals} />
      {closing && <Speech words={sayAfter ?? ''} compact={compact} />}
      <PrivateNotes lines={secrets} withheld={board.withheld} />
      {!closing && <LaterSpeech words={sayAfter} />}
    </>
  );
}

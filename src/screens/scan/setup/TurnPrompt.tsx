import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import type { Turn } from '../../../engine/scan/turn';
import { useScan } from '../../../stores/scan';
import type { Lens } from '../camera/LiveCamera';
import { ObjectionAlert } from './ObjectionAlert';
import { Prompt } from './Prompt';
import { SeatNameField } from './SeatNameField';
import { useNameStep } from './useNameStep';
import { useNameReading, type ReadingStatus } from './useNameReading';

interface Props {
  turn: Turn;
  lens: RefObject<Lens | null>;
}

const CARD_ADVICE_MS = 8000;

const NAME_ADVICE: Record<ReadingStatus, string> = {
  reading: 'Show a name card, or type it.',
  read: 'Is this right? Tap to change it.',
  unreadable: 'Could not read a name. Hold steady, or type it.',
  broken: 'The name reader did not start. Type the name.',
  typing: 'Type the name.',
};

export function TurnPrompt({ turn, lens }: Props): ReactElement {
  const objection = useScan((store) => store.objection);
  if (objection) {
    return (
      <Prompt turn={turn}>
        <ObjectionAlert objection={objection} />
      </Prompt>
    );
  }
  if (turn.step === 'card') return <CardPrompt turn={turn} />;
  if (turn.step === 'name') return <NamePrompt turn={turn} lens={lens} />;
  return <Prompt turn={turn} advice="Fill the circle with their face." />;
}

function CardPrompt({ turn }: { turn: Turn }): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), CARD_ADVICE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Prompt
      turn={turn}
      advice={slow ? 'No code yet. If it is blurred, move back.' : 'Point at the back of the card.'}
    />
  );
}

function NamePrompt({ turn, lens }: Props): ReactElement {
  const { status, stop } = useNameReading(lens);
  const { readName, adoptReadName, confirm, finishWith } = useNameStep(turn);
  return (
    <Prompt turn={turn} advice={NAME_ADVICE[status]}>
      <SeatNameField
        seat={turn.seat}
        offer={readName}
        onEdit={() => {
          stop();
          adoptReadName();
        }}
        onSubmit={confirm}
        onPickPastName={finishWith}
      />
    </Prompt>
  );
}

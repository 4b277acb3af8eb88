import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import type { ScanTurn } from '../../../engine/scan';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import type { Lens } from '../camera/LiveCamera';
import { ObjectionAlert } from './ObjectionAlert';
import { Prompt } from './Prompt';
import { SeatNameField } from './SeatNameField';
import { useNameReading } from './useNameReading';
import { useNameStep } from './useNameStep';

interface Props {
  turn: ScanTurn;
  lens: RefObject<Lens | null>;
}

const CARD_ADVICE_MS = 8000;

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
  return <Prompt turn={turn} advice={t('scan.advice.face')} />;
}

function CardPrompt({ turn }: { turn: ScanTurn }): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), CARD_ADVICE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Prompt turn={turn} advice={slow ? t('scan.advice.noCode') : t('scan.advice.card')} />;
}

function NamePrompt({ turn, lens }: Props): ReactElement {
  const { status, stop } = useNameReading(lens);
  const { readName, adoptReadName, confirm, keepListedName, finishWith } = useNameStep(turn);
  return (
    <Prompt turn={turn} advice={t(`scan.nameAdvice.${status}`)}>
      <SeatNameField
        seat={turn.seat}
        offer={readName}
        onEdit={() => {
          stop();
          adoptReadName();
        }}
        onSubmit={confirm}
        onListSeated={keepListedName}
        onPickPastName={finishWith}
      />
    </Prompt>
  );
}

import { useState, type ReactElement, type RefObject } from 'react';
import { Button, Row, toast } from '../../../components/kit';
import type { Turn } from '../../../engine/scan/turn';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import type { Lens } from '../camera/LiveCamera';
import { OneTap } from '../OneTap';
import { useNameStep } from './useNameStep';

interface Props {
  turn: Turn;
  lens: RefObject<Lens | null>;
  hasCamera: boolean;
  /** With the code to remember the role by, if there is one. */
  onPickRole: (cardCode: string | null) => void;
}

export function TurnButtons(props: Props): ReactElement {
  const { step } = props.turn;
  // The camera can change these buttons under a thumb that is already on its way.
  const objection = useScan((store) => store.objection?.kind);
  return (
    <OneTap key={objection ?? step}>
      {step === 'card' && <CardButtons {...props} />}
      {step === 'name' && <NameButtons {...props} />}
      {step === 'face' && <FaceButtons {...props} />}
    </OneTap>
  );
}

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function Pair({ aside, main }: { aside: Action; main: Action }): ReactElement {
  return (
    <Row>
      <Button tone="quiet" flex={2} {...aside} />
      <Button flex={3} {...main} />
    </Row>
  );
}

function CardButtons({ turn, hasCamera, onPickRole }: Props): ReactElement {
  const { objection, accept, dismiss } = useScan();
  const retry = { label: hasCamera ? 'Retry' : 'Cancel', onPress: dismiss };
  const pickRole = (code: string | null): Action => ({ label: 'Pick role', onPress: () => onPickRole(code) });

  if (objection?.kind === 'unknown') return <Pair aside={retry} main={pickRole(objection.code)} />;
  if (objection?.kind === 'tooMany') return <Pair aside={retry} main={pickRole(objection.card.cardCode)} />;
  if (objection?.kind === 'outside') {
    const acceptCard = (): void => {
      accept(turn, objection.card);
      toast.info('Deck updated');
    };
    return <Pair aside={retry} main={{ label: 'Accept card', onPress: acceptCard }} />;
  }
  if (objection?.kind === 'duplicate' && objection.copiesLeft) {
    return <Button label="This is another card" onPress={() => accept(turn, objection.card)} />;
  }
  return (
    <Row>
      {hasCamera && <Button tone="quiet" flex={1} {...pickRole(null)} />}
      <Button label="Begin" flex={1} disabled onPress={() => undefined} />
    </Row>
  );
}

function NameButtons({ turn }: Props): ReactElement {
  const { usable, confirm, skip } = useNameStep(turn);
  return (
    <Pair
      aside={{ label: 'Skip', onPress: skip }}
      main={{ label: 'Use name', onPress: confirm, disabled: !usable }}
    />
  );
}

function FaceButtons({ turn, lens }: Props): ReactElement {
  const finishStep = useScan((store) => store.finishStep);
  const [busy, setBusy] = useState(false);

  async function takePhoto(): Promise<void> {
    setBusy(true);
    const photo = await lens.current?.capture(async ({ base64 }) => base64);
    setBusy(false);
    // The step may have been skipped, or the seats moved, while the camera worked.
    if (useScan.getState().openTurn !== turn) return;
    if (!photo) return toast.error('Could not take the photo', 'Try again. If the phone is full, skip it.');
    useSeating.getState().setFace(turn.seat, photo);
    finishStep(turn);
  }

  return (
    <Pair
      aside={{ label: 'Skip', onPress: () => finishStep(turn) }}
      main={{ label: 'Take photo', onPress: () => void takePhoto(), disabled: busy }}
    />
  );
}

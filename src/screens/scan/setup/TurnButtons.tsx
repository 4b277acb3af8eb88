import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, toast, useGuardOnChange, type PressHandlers } from '../../../components/kit';
import type { ScanTurn } from '../../../engine/scan';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import { BeginBar } from '../../seating';
import type { Lens } from '../camera/LiveCamera';
import { useNameStep } from './useNameStep';

interface Props {
  turn: ScanTurn;
  lens: RefObject<Lens | null>;
  hasCamera: boolean;
  /** With the code to remember the role by, if there is one. */
  pickingRole: (turn: ScanTurn, cardCode: string | null) => PressHandlers;
}

/** The buttons for the step under way, or Begin when none is left. */
export function TurnButtons({
  turn,
  ...props
}: Omit<Props, 'turn'> & { turn: ScanTurn | null }): ReactElement {
  const objection = useScan((store) => store.objection?.kind);
  // The camera can change these buttons under a thumb that is already on its way.
  const guarded = useGuardOnChange(objection ?? turn?.step ?? 'done');
  return (
    <View ref={guarded} style={styles.buttons}>
      {turn?.step === 'card' && <CardButtons turn={turn} {...props} />}
      {turn?.step === 'name' && <NameButtons turn={turn} {...props} />}
      {turn?.step === 'face' && <FaceButtons turn={turn} {...props} />}
      {!turn && <BeginBar />}
    </View>
  );
}

interface Action extends PressHandlers {
  label: string;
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

function CardButtons({ turn, lens, hasCamera, pickingRole }: Props): ReactElement {
  const { objection, accept, finishStep, clear } = useScan();
  const rescanning = useSeating(({ seating }) => Boolean(seating?.seats[turn.seat]?.roleId));
  const retry: Action = {
    label: t(hasCamera ? 'common.retry' : 'common.cancel'),
    onPress() {
      clear();
      lens.current?.lookAgain();
    },
  };
  const pickRole = (code: string | null): Action => ({
    label: t('scan.pickRole'),
    ...pickingRole(turn, code),
  });

  if (objection?.kind === 'unknown') return <Pair aside={retry} main={pickRole(objection.code)} />;
  if (objection?.kind === 'tooMany') return <Pair aside={retry} main={pickRole(objection.card.cardCode)} />;
  if (objection?.kind === 'outside') {
    const acceptCard = (): void => {
      accept(turn, objection.card);
      toast.info(t('scan.deckUpdated'));
    };
    return <Pair aside={retry} main={{ label: t('scan.acceptCard'), onPress: acceptCard }} />;
  }
  if (objection?.kind === 'duplicate' && objection.mayBeCopy) {
    return <Button label={t('scan.anotherCard')} onPress={() => accept(turn, objection.card)} />;
  }
  return (
    <Row>
      {hasCamera && <Button tone="quiet" flex={1} {...pickRole(null)} />}
      {rescanning ? (
        <Button label={t('scan.keepCard')} flex={1} onPress={() => finishStep(turn)} />
      ) : (
        <Button label={t('scan.begin')} flex={1} disabled onPress={() => undefined} />
      )}
    </Row>
  );
}

function NameButtons({ turn }: Props): ReactElement {
  const { usable, confirm, skip } = useNameStep(turn);
  return (
    <Pair
      aside={{ label: t('scan.skip'), onPress: skip }}
      main={{ label: t('scan.useName'), onPress: confirm, disabled: !usable }}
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
    if (useSeating.getState().seating?.scan.turns[0] !== turn) return;
    if (!photo) return toast.error(t('scan.photoFailed'), t('scan.photoFailed.detail'));
    useSeating.getState().setFace(turn.seat, photo);
    finishStep(turn);
  }

  return (
    <Pair
      aside={{ label: t('scan.skip'), onPress: () => finishStep(turn) }}
      main={{ label: t('scan.takePhoto'), onPress: () => void takePhoto(), disabled: busy }}
    />
  );
}

const styles = StyleSheet.create({ buttons: { gap: 10 } });

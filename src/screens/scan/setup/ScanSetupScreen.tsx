import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { IconButton, LikelySheet, Screen, useIsCovered, useSheetSwitch } from '../../../components/kit';
import { seatName } from '../../../engine/names';
import {
  currentTurn,
  needsAnswer,
  scannedCount,
  type ScannedCode,
  type ScanTurn,
} from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import { useSettings } from '../../../stores/settings';
import { DeckNotices } from '../../seating';
import type { Lens } from '../camera/LiveCamera';
import { NoCamera } from '../camera/NoCamera';
import { useCameraAccess } from '../camera/useCameraAccess';
import { Viewfinder } from '../camera/Viewfinder';
import { BeforeScanning } from './BeforeScanning';
import { ManualPick } from './ManualPick';
import { OptionsSheet } from './OptionsSheet';
import { PlayerList } from './PlayerList';
import { Secrets } from './Secrets';
import { SetupSheets, type OpenSheet } from './SetupSheets';
import { TurnButtons } from './TurnButtons';
import { TurnPrompt } from './TurnPrompt';

export function ScanSetupScreen(): ReactElement {
  const seating = useSeating((store) => store.seating);
  // The set-up is gone a moment before the screen is.
  if (!seating) return <Screen title={t('scan.title')} back />;
  return <ScanSetup key={seating.seed} seating={seating} />;
}

function scanFrame(turn: ScanTurn, codes: ScannedCode[]): boolean {
  useScan.getState().scan(turn, codes);
  return useScan.getState().objection?.kind !== 'crowded';
}

function ScanSetup({ seating }: { seating: Seating }): ReactElement {
  const access = useCameraAccess();
  const hasCamera = access.state !== 'unavailable';
  const turn = currentTurn(seating, useSettings(), hasCamera);
  const { objection, lastSeat, show, clear } = useScan();
  const sheets = useSheetSwitch<OpenSheet>();
  const options = useSheetSwitch();
  const inSheet = useIsCovered();
  const lens = useRef<Lens>(null);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const openingSeat = useCallback((seat: number) => sheets.opening({ kind: 'seat', seat }), [sheets]);

  useEffect(() => clear, [clear]);
  // At a large table, the list may have scrolled the viewfinder out of sight.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [turn?.seat, turn?.step, objection?.kind]);
  useFocusEffect(useCallback(() => () => show(null), [show]));

  const scanned = scannedCount(seating);
  const wantsCard = turn?.step === 'card' && !inSheet && !needsAnswer(objection);
  return (
    <Screen
      title={t('scan.title')}
      subtitle={t('scan.progress', { scanned, count: seating.seats.length })}
      back
      scrollRef={scroller}
      actions={<IconButton icon="tune-variant" label={t('scan.options')} {...options.opening()} />}
      footer={
        <TurnButtons
          turn={turn}
          lens={lens}
          hasCamera={hasCamera}
          pickingRole={(picking, cardCode) => sheets.opening({ kind: 'pick', turn: picking, cardCode })}
        />
      }
    >
      {scanned === 0 && <DeckNotices />}
      {turn && hasCamera && (
        <>
          <Viewfinder
            ref={lens}
            access={access}
            subject={turn.step}
            onCodes={wantsCard ? (codes) => scanFrame(turn, codes) : null}
            confirmation={
              lastSeat === null
                ? null
                : t('scan.cardScanned', { player: seatName(seating.seats[lastSeat]?.name ?? '', lastSeat) })
            }
          />
          <TurnPrompt key={`${turn.seat} ${turn.step}`} turn={turn} lens={lens} />
        </>
      )}
      {!hasCamera && scanned === 0 && <NoCamera />}
      {turn && !hasCamera && <ManualPick turn={turn} seating={seating} />}
      {(hasCamera || scanned > 0) && <Secrets seating={seating} />}
      {scanned === 0 && <BeforeScanning explainCodes={hasCamera && !seating.rematch} />}
      <PlayerList seating={seating} currentSeat={turn?.seat ?? null} tapping={openingSeat} />
      {!hasCamera && scanned > 0 && turn && <NoCamera />}
      <LikelySheet of={options}>
        <OptionsSheet onOpen={(kind) => sheets.open({ kind })} onClose={options.close} />
      </LikelySheet>
      <SetupSheets of={sheets} seating={seating} hasCamera={hasCamera} />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScreenAwake } from '../../components/display';
import { IconButton, LikelySheet, Notice, Pill, Screen, Sheet, useSheetSwitch } from '../../components/kit';
import {
  ClockControls,
  ClockLengths,
  FittedClockRing,
  PresetPicker,
  TableClock,
} from '../../components/timer';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { useTimer } from '../../stores/timer';
import { TownSquare } from '../board/square/TownSquare';

/** The town square during a game, and the clock alone without one. */
function FullScreenButton(): ReactElement {
  const running = useTimer((timer) => timer.moment !== null);
  const game = useLiveGame((live) => (running ? live.inPlay : null));
  const fullScreen = useSheetSwitch();
  return (
    <>
      <IconButton
        icon="fullscreen"
        label={t(game ? 'square.title' : 'timer.fullScreen')}
        {...fullScreen.opening()}
      />
      <LikelySheet of={fullScreen}>
        {game ? (
          <TownSquare game={game} onClose={fullScreen.close} />
        ) : (
          <TableClock onClose={fullScreen.close} />
        )}
      </LikelySheet>
    </>
  );
}

export function TimerScreen(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const running = useTimer((timer) => timer.clocks[preset].status === 'running');
  const planned = useTimer((timer) => timer.moment?.lengths !== undefined);
  const watched = useIsFocused() && running;
  const lengths = useSheetSwitch();

  useScreenAwake(watched);

  return (
    <Screen
      title={t('timer.title')}
      actions={
        <>
          <Pill
            icon="pencil"
            label={t('timer.edit')}
            aria-label={t('timer.editSpoken')}
            {...lengths.opening()}
          />
          <FullScreenButton />
        </>
      }
      footer={<ClockControls preset={preset} />}
    >
      <PresetPicker />
      <FittedClockRing preset={preset} maxSize={480} />
      <LikelySheet of={lengths}>
        <Sheet title={t('timer.lengths')} subtitle={t('timer.lengthsHint')} onClose={lengths.close}>
          {planned && <Notice tone="info" text={t('pacing.ownClocks')} />}
          <ClockLengths />
        </Sheet>
      </LikelySheet>
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useScreenAwake } from '../../components/display';
import { IconButton, Notice, Pill, Preload, Screen, Sheet } from '../../components/kit';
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
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="fullscreen"
        label={t(game ? 'square.title' : 'timer.fullScreen')}
        onPress={() => setOpen(true)}
      />
      <Preload open={open}>
        {game ? <TownSquare game={game} onClose={close} /> : <TableClock onClose={close} />}
      </Preload>
    </>
  );
}

export function TimerScreen(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const running = useTimer((timer) => timer.clocks[preset].status === 'running');
  const planned = useTimer((timer) => timer.moment?.lengths !== undefined);
  const watched = useIsFocused() && running;
  const [editing, setEditing] = useState(false);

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
            onPress={() => setEditing(true)}
          />
          <FullScreenButton />
        </>
      }
      footer={<ClockControls preset={preset} />}
    >
      <PresetPicker />
      <FittedClockRing preset={preset} maxSize={480} />
      <Preload open={editing}>
        <Sheet title={t('timer.lengths')} subtitle={t('timer.lengthsHint')} onClose={() => setEditing(false)}>
          {planned && <Notice tone="info" text={t('pacing.ownClocks')} />}
          <ClockLengths />
        </Sheet>
      </Preload>
    </Screen>
  );
}

import { useMemo, useState, type ReactElement } from 'react';
import { Notice, SwitchRow, Text } from '../../../components/kit';
import { forecast, playerOf } from '../../../engine';
import { t, words } from '../../../services/words';
import type { GameCorrection } from '../../../stores/board';
import { ConfirmSheet } from './ConfirmSheet';
import { ForecastCard, MendingSheet } from './MendingSheet';
import type { GameProps } from './types';

type Departure = Extract<GameCorrection, { type: 'eliminate' | 'sendHome' }>;

/** Shows what a correction would do, before it is made. */
export function CorrectionSheet({
  correction,
  ...shown
}: GameProps & { correction: GameCorrection }): ReactElement {
  switch (correction.type) {
    case 'endEarly':
      return (
        <ConfirmSheet
          danger
          title={t('board.endEarlyQuestion')}
          confirmLabel={t('board.endGame')}
          command={correction}
        >
          <Text>{t('board.endEarlyDetail')}</Text>
        </ConfirmSheet>
      );
    case 'eliminate':
    case 'sendHome':
      return <DepartureSheet {...shown} departure={correction} />;
    default:
      return <MendingSheet {...shown} mending={correction} />;
  }
}

function DepartureSheet({ game, board, departure }: GameProps & { departure: Departure }): ReactElement {
  const [quietly, setQuietly] = useState(false);
  const command = useMemo(() => ({ ...departure, quietly }), [departure, quietly]);
  const { refusal, lines, ending } = useMemo(() => forecast(game, command), [game, command]);
  const { name } = playerOf(game, departure.player);
  const dies = departure.type === 'eliminate';
  return (
    <ConfirmSheet
      danger
      title={t(dies ? 'corrections.markDeadQuestion' : 'board.goneHomeQuestion', { name })}
      confirmLabel={t(dies ? 'corrections.markDead' : 'board.goneHome')}
      command={command}
      disabled={refusal !== null}
    >
      <Notice text={refusal && words(refusal)} />
      {dies && board.phase === 'day' && <Notice tone="info" text={t('board.notAVote')} />}
      <Notice tone="warning" text={ending && t('board.wouldEnd', { ending })} />
      <ForecastCard title={t('board.whatFollows')} lines={lines} />
      <SwitchRow
        label={t('board.nothingFollows')}
        hint={t('board.nothingFollowsHint')}
        value={quietly}
        onChange={setQuietly}
      />
    </ConfirmSheet>
  );
}

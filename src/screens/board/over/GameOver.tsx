import { useState, type ReactElement } from 'react';
import { Button, IconButton, Row, Screen } from '../../../components/kit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { services } from '../../../services';
import { useSaving } from '../../../services/storage/saveQueue';
import { t } from '../../../services/words';
import { hideSecrets, useBoard } from '../../../stores/board';
import { chime } from '../../../stores/chime';
import { isLookingBack, useLiveGame } from '../../../stores/liveGame';
import { askToDeleteGame } from '../../games/askToDeleteGame';
import { useStartDeal } from '../../seating';
import { LogButton } from '../Banner';
import { SecretsButton } from '../SecretsButton';
import type { GameProps } from '../sheets/types';
import { UndoButton } from '../UndoButton';
import { Aftermath } from './Aftermath';
import { Confetti } from './Confetti';
import { Verdict } from './Verdict';

/** It opens in silence, since a wrong tap may have caused it. */
export function GameOver({ game, board }: GameProps): ReactElement {
  const navigation = useAppNavigation();
  const { playAgain } = useStartDeal();
  const announced = useBoard((state) => state.announced);
  const unsaved = useSaving((saving) => saving.unsaved);
  const hidden = useBoard((state) => state.hidden);
  const past = useLiveGame(isLookingBack);
  const [celebrating, setCelebrating] = useState(false);
  const awaitsFanfare = !announced && board.ending?.winner !== null;

  function announce(): void {
    useBoard.setState({ announced: true });
    hideSecrets(false);
    setCelebrating(true);
    chime('fanfare');
    services().haptics.buzz('success');
  }

  const again = { label: t('board.playAgain'), onPress: () => playAgain() };
  return (
    <>
      <Screen
        title={t('board.gameOver')}
        subtitle={
          unsaved
            ? t('board.unsaved')
            : t('board.gameLength', { players: board.tiles.length, nights: board.round })
        }
        scroll={false}
        onBack={() => navigation.popTo('GameHome')}
        actions={
          <>
            {past && !hidden ? (
              <IconButton
                icon="trash-can-outline"
                label={t('games.delete')}
                onPress={() => askToDeleteGame(game.setup.id, 'finished')}
              />
            ) : (
              <SecretsButton />
            )}
            <LogButton />
          </>
        }
        footer={
          <Row role="group" aria-label={t('board.nextStep')}>
            <UndoButton enabled={board.canUndo} />
            <Button
              oneLine
              flex={1}
              {...(awaitsFanfare ? { label: t('board.announce'), onPress: announce } : again)}
            />
          </Row>
        }
      >
        <Aftermath game={game} board={board}>
          <Verdict ending={board.ending} />
          {awaitsFanfare && <Button oneLine small tone="quiet" icon="refresh" {...again} />}
        </Aftermath>
      </Screen>
      {celebrating && <Confetti />}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Row, Screen, useSize } from '../../../components/kit';
import type { BoardView, Game } from '../../../engine';
import { MINUTE_MS } from '../../../engine/timer';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSaving } from '../../../services/storage/saveQueue';
import { t } from '../../../services/words';
import { announceResult, useBoard } from '../../../stores/board';
import { isLookingBack, useLiveGame } from '../../../stores/liveGame';
import { gradient, GUTTER, MAX_CONTENT_WIDTH, skies, space } from '../../../theme';
import { askToDeleteGame } from '../../games/savedGames';
import { ChangeDeckButton } from '../../people/ChangeDeckButton';
import { useStartDeal } from '../../seating';
import { opening } from '../handlers';
import { SecretsButton } from '../SecretsButton';
import type { GameProps } from '../sheets/types';
import { UndoButton } from '../UndoButton';
import { Aftermath } from './Aftermath';
import { Confetti } from './Confetti';
import { Finale, type Mood } from './Finale';
import { Verdict } from './Verdict';

/** A game that took longer was put aside and taken up again. */
const LONGEST_SITTING_MINUTES = 300;
const SHORT_SCREEN = 700;

function lengthOf({ setup, events }: Game, { tiles, round: nights }: BoardView): string {
  const end = events.findLast(({ fact }) => fact.kind === 'ended')?.createdAt ?? setup.startedAt;
  const minutes = Math.round((Date.parse(end) - Date.parse(setup.startedAt)) / MINUTE_MS);
  return minutes >= 1 && minutes <= LONGEST_SITTING_MINUTES
    ? t('over.lengthInMinutes', { nights, minutes })
    : t('over.length', { players: tiles.length, nights });
}

function HeaderActions({ gameId }: { gameId: string }): ReactElement {
  const hidden = useBoard((state) => state.hidden);
  const past = useLiveGame(isLookingBack);
  return (
    <>
      {past && !hidden ? (
        <IconButton
          icon="trash-can-outline"
          label={t('games.delete')}
          onPress={() => askToDeleteGame(gameId, 'finished')}
        />
      ) : (
        <SecretsButton />
      )}
      <IconButton icon="script-text" label={t('board.log')} {...opening({ kind: 'log' })} />
    </>
  );
}

/** It opens in silence, and under no winner's sky, since a wrong tap may have caused it. */
export function GameOver({ game, board }: GameProps): ReactElement {
  const navigation = useAppNavigation();
  const { playAgain } = useStartDeal();
  const announced = useBoard((state) => state.announced);
  const unsaved = useSaving((saving) => saving.unsaved);
  const [screen, measured] = useSize();
  const [fresh, setFresh] = useState(false);
  const { ending } = board;
  const awaitsFanfare = !announced && ending?.winner !== null;
  const told = ending !== null && !awaitsFanfare;
  const mood: Mood = told ? (fresh && ending.winner ? 'fresh' : 'past') : 'silent';
  const sky = (told && ending.winner) || 'dusk';

  function announce(): void {
    announceResult();
    setFresh(true);
  }

  const width = screen ? Math.min(screen.width, MAX_CONTENT_WIDTH) - 2 * GUTTER : 0;
  const { zenith } = skies[sky];
  return (
    <View {...measured} style={styles.fill}>
      <Screen
        aboveHomeBar
        sky={sky}
        title={t('over.title')}
        subtitle={unsaved ? t('board.unsaved') : lengthOf(game, board)}
        scroll={false}
        onBack={() => navigation.popTo('GameHome')}
        actions={<HeaderActions gameId={game.setup.id} />}
        footer={
          <Row role="group" aria-label={t('board.nextStep')}>
            <UndoButton enabled={board.canUndo} />
            {!awaitsFanfare && <ChangeDeckButton />}
            {awaitsFanfare ? (
              <Button oneLine flex={1} label={t('over.announce')} onPress={announce} />
            ) : (
              <Button flex={1} label={t('over.playAgain')} onPress={() => playAgain()} />
            )}
          </Row>
        }
      >
        {screen && (
          // As wide as the screen, so that the village reaches its sides.
          <View style={[styles.fill, styles.centered, { width: screen.width }]}>
            <Aftermath game={game} board={board} told={told}>
              <Finale board={board} mood={mood} sky={sky} width={width} low={screen.height < SHORT_SCREEN} />
              <Verdict board={board} mood={mood} width={width} />
            </Aftermath>
            <View style={[styles.fade, gradient(zenith, `${zenith}00`)]} />
          </View>
        )}
      </Screen>
      {mood === 'fresh' && ending?.winner !== 'nobody' && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignSelf: 'center' },
  // Softens the edge where the moon's halo, or the list, meets the header.
  fade: { position: 'absolute', top: 0, width: '100%', height: space.xl, pointerEvents: 'none' },
});

import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useDeferredValue, useEffect, type ReactElement } from 'react';
import { Preloaded, Screen } from '../../components/kit';
import type { Game } from '../../engine';
import { isOver } from '../../engine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { closeSheets } from '../../stores/board';
import { useLiveGame } from '../../stores/liveGame';
import { GameBoard } from './GameBoard';
import { GameOver } from './over/GameOver';
import { lookOf } from './phases';
import { BoardSheets } from './sheets/BoardSheets';
import { useInGameDeviceEffects } from './useInGameDeviceEffects';
import { useShownBoard } from './useShownBoard';

export function BoardScreen(): ReactElement {
  const game = useLiveGame((live) => live.game);
  // Only a game that can be resumed is worth preloading.
  const unlikely = use(Preloaded) && game !== null && isOver(game);
  return game && !unlikely ? <OpenGame key={game.setup.id} game={game} /> : <NoGame />;
}

function OpenGame({ game }: { game: Game }): ReactElement {
  const board = useShownBoard();
  const sky = useDeferredValue(lookOf(board.phase).sky);
  useInGameDeviceEffects(board.phase);
  useEffect(() => closeSheets, []);
  return (
    <>
      {board.prompt ? (
        <GameBoard sky={sky} seats={board.tiles.length} />
      ) : (
        <GameOver game={game} board={board} />
      )}
      <BoardSheets game={game} board={board} />
    </>
  );
}

/** The game was deleted from another tab. */
function NoGame(): ReactElement {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('GameHome'), [navigation]));
  return <Screen />;
}

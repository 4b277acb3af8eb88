import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { Screen } from '../../components/kit';
import type { Game } from '../../engine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { closeSheets, useBoard } from '../../stores/board';
import { useLiveGame } from '../../stores/liveGame';
import { GameBoard } from './GameBoard';
import { GameOver } from './over/GameOver';
import { BoardSheets } from './sheets/BoardSheets';
import { useTableManners } from './useTableManners';
import { shownBoard } from './veil';

export function BoardScreen(): ReactElement {
  const game = useLiveGame((live) => live.game);
  return game ? <OpenGame key={game.setup.id} game={game} /> : <NoGame />;
}

function OpenGame({ game }: { game: Game }): ReactElement {
  const veiled = useBoard(({ hidden, peeking }) => hidden && !peeking);
  const board = useMemo(() => shownBoard(game, veiled), [game, veiled]);
  useTableManners(board.phase);
  useEffect(() => closeSheets, []);
  return (
    <>
      {board.prompt ? (
        <GameBoard board={board} prompt={board.prompt} />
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

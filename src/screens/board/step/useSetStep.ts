import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { showingsFor, viewFor, type BoardView, type Game, type ScriptStyle } from '../../../engine';
import { memoized } from '../../../engine/memo';
import { useBoard, useComingGame, viewerOf } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { useSettings } from '../../../stores/settings';
import { useShownBoard } from '../useShownBoard';
import { layOutCard, type CardContents, type CardRoom } from './cardLayout';
import { typeset } from './pages';
import { scriptOf } from './script';

interface SetStep extends ReturnType<typeof typeset> {
  step: CardContents;
  maxHeight: number;
}

interface Setting {
  room: CardRoom;
  scale: number;
  style: ScriptStyle;
  briefed: boolean;
}

function setStep(game: Game, board: BoardView, { room, scale, style, briefed }: Setting): SetStep | null {
  const { prompt } = board;
  if (!prompt) return null;
  const step = { board, prompt, showings: showingsFor(game, board.viewer) };
  const { maxHeight, words } = layOutCard(step, room, scale);
  const script = scriptOf(step, style, briefed);
  const whole = typeset(script, words);
  // The closing words come back once the choice is made, so they are not worth a page before it.
  const brief = whole.pages.length > 1 && prompt.decision && script.filter(({ kind }) => kind !== 'later');
  return { step, maxHeight, ...(brief ? typeset(brief, words) : whole) };
}

function settingEachOnce(setting: Setting): (game: Game, board: BoardView) => SetStep | null {
  const steps = new WeakMap<BoardView, SetStep | null>();
  return (game, board) => memoized(steps, board, () => setStep(game, board, setting));
}

/** The open step, with its words set in type. The next one is set while the thumb is down. */
export function useSetStep(room: CardRoom, style: ScriptStyle): SetStep | null {
  const game = useLiveGame((live) => live.game);
  const board = useShownBoard();
  const briefed = useSettings(({ hideAtDaybreak }) => hideAtDaybreak);
  const scale = useWindowDimensions().fontScale;
  const set = useMemo(() => settingEachOnce({ room, scale, style, briefed }), [room, scale, style, briefed]);
  useEffect(
    () => useComingGame.subscribe((next) => next && set(next, viewFor(next, viewerOf(useBoard.getState())))),
    [set],
  );
  return game && set(game, board);
}

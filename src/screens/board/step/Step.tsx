import { useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { showingsFor } from '../../../engine';
import { t } from '../../../services/words';
import { useLiveGame } from '../../../stores/liveGame';
import { useSettings } from '../../../stores/settings';
import { useTimer } from '../../../stores/timer';
import { useShownBoard } from '../useShownBoard';
import { ActionBar } from './ActionBar';
import { mainAction, sideAction } from './actions';
import { layOutCard, type CardRoom } from './cardLayout';
import { chosenOption } from './options';
import { typeset } from './pages';
import { PageText } from './PageText';
import { scriptOf } from './script';
import { StepCard } from './StepCard';

/** The card to read from, and the buttons under it. The big button turns every page before it moves on. */
export function Step({ room, narrow }: { room: CardRoom; narrow: boolean }): ReactElement | null {
  const board = useShownBoard();
  const game = useLiveGame((live) => live.game);
  const dayClock = useTimer(({ clocks }) => clocks.day.status);
  const briefed = useSettings(({ hideAtDaybreak }) => hideAtDaybreak);
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  const [turned, setTurned] = useState({ reading: '', to: 0 });
  const { prompt } = board;
  if (!prompt || !game) return null;

  const step = { board, prompt, showings: showingsFor(game, board.viewer) };
  const { maxHeight, words } = layOutCard(step, room, PixelRatio.getFontScale());
  const script = scriptOf(step, style, briefed);
  const whole = typeset(script, words);
  // The closing words come back once the choice is made, so they are not worth a page before it.
  const brief = whole.pages.length > 1 && prompt.decision && script.filter(({ kind }) => kind !== 'later');
  const { size, pages } = brief ? typeset(brief, words) : whole;
  const main = mainAction(step, dayClock);
  const reading = [prompt.id, style, chosenOption(prompt)?.id, prompt.decision === null].join();
  const at = turned.reading === reading ? Math.min(turned.to, pages.length - 1) : 0;
  const turnBy = (by: number) => () => setTurned({ reading, to: at + by });
  const readOn = {
    label: t('board.readOn'),
    detail: t('board.page', { page: at + 1, pages: pages.length }),
    wide: main.wide,
    onPress: turnBy(1),
  };
  return (
    <>
      <StepCard {...step} turn={`${reading} ${at}`} maxHeight={maxHeight} narrow={narrow}>
        <PageText page={pages[at] ?? pages[0]} size={size} live={prompt.kind === 'dawn'} />
      </StepCard>
      <ActionBar
        main={at < pages.length - 1 ? readOn : main}
        side={sideAction(step)}
        canUndo={board.canUndo}
        onPageBack={at > 0 ? turnBy(-1) : null}
        narrow={narrow}
      />
    </>
  );
}

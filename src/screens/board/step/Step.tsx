import { useState, type ReactElement } from 'react';
import { t } from '../../../services/words';
import { useSettings } from '../../../stores/settings';
import { useTimer } from '../../../stores/timer';
import { ActionBar } from './ActionBar';
import { mainAction, sideAction } from './actions';
import type { CardRoom } from './cardLayout';
import { chosenOption } from './options';
import { PageText } from './PageText';
import { StepCard } from './StepCard';
import { useSetStep } from './useSetStep';

/** The card to read from, and the buttons under it. The big button turns every page before it moves on. */
export function Step({ room, narrow }: { room: CardRoom; narrow: boolean }): ReactElement | null {
  const dayClock = useTimer(({ clocks }) => clocks.day.status);
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  const set = useSetStep(room, style);
  const [turned, setTurned] = useState({ reading: '', to: 0 });
  if (!set) return null;

  const { step, maxHeight, size, pages } = set;
  const { board, prompt } = step;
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

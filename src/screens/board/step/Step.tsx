import { useState, type ReactElement } from 'react';
import { t } from '../../../services/words';
import { useSettings } from '../../../stores/settings';
import { useTimer } from '../../../stores/timer';
import { useInOrder, type Part } from '../drawingOrder';
import { ActionBar } from './ActionBar';
import { mainAction, sideAction } from './actions';
import type { CardContents, CardRoom } from './cardLayout';
import { chosenOption } from './options';
import { PageText } from './PageText';
import { StepCard } from './StepCard';
import { useSetStep } from './useSetStep';

interface ButtonsProps {
  step: CardContents;
  page: number;
  pages: number;
  narrow: boolean;
  onTurn: (page: number) => void;
}

/** The big one turns every page before it moves on. */
function StepButtons({ step, page, pages, narrow, onTurn }: ButtonsProps): ReactElement {
  const dayClock = useTimer(({ clocks }) => clocks.day.status);
  const main = mainAction(step, dayClock);
  const readOn = {
    label: t('board.readOn'),
    detail: t('board.page', { page: page + 1, pages }),
    wide: main.wide,
    onPress: () => onTurn(page + 1),
  };
  return (
    <ActionBar
      main={page < pages - 1 ? readOn : main}
      side={sideAction(step)}
      canUndo={step.board.canUndo}
      onPageBack={page > 0 ? () => onTurn(page - 1) : null}
      narrow={narrow}
    />
  );
}

function InOrder(props: Pick<CardContents, 'board'> & { part: Part; children: ReactElement }): ReactElement {
  return useInOrder(props.part, props.children, props.board).drawn;
}

/** The card to read from, and the buttons under it. */
export function Step({ room, narrow }: { room: CardRoom; narrow: boolean }): ReactElement | null {
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  const set = useSetStep(room, style);
  const [turned, setTurned] = useState({ reading: '', to: 0 });
  if (!set) return null;

  const { step, maxHeight, size, pages } = set;
  const { board, prompt } = step;
  const reading = [prompt.id, style, chosenOption(prompt)?.id, prompt.decision === null].join();
  const page = turned.reading === reading ? Math.min(turned.to, pages.length - 1) : 0;
  return (
    <>
      <InOrder part="card" board={board}>
        <StepCard {...step} turn={`${reading} ${page}`} maxHeight={maxHeight} narrow={narrow}>
          <PageText page={pages[page] ?? pages[0]} size={size} live={prompt.kind === 'dawn'} />
        </StepCard>
      </InOrder>
      <InOrder part="buttons" board={board}>
        <StepButtons
          {...{ step, page, narrow }}
          pages={pages.length}
          onTurn={(to) => setTurned({ reading, to })}
        />
      </InOrder>
    </>
  );
}

import type { ReactElement } from 'react';
import type { Size } from '../../../data/types';
import type { TableLayout } from '../table/geometry';
import { cardRoom } from '../table/layout';
import { useShownBoard } from '../useShownBoard';
import { DawnCards } from './DawnCards';
import { StepCard } from './StepCard';

interface Props {
  layout: TableLayout;
  stage: Size;
  narrow: boolean;
}

export function Step({ layout, stage, narrow }: Props): ReactElement | null {
  const board = useShownBoard();
  const { prompt } = board;
  if (!prompt) return null;
  const shared = { prompt, narrow, room: cardRoom(prompt, layout, stage) };
  return prompt.kind === 'dawn' ? <DawnCards {...shared} /> : <StepCard board={board} {...shared} />;
}

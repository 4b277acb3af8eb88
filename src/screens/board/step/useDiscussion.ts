import type { BoardView } from '../../../engine/view/types';
import { useTimer } from '../../../stores/timer';

const LABELS = { idle: 'Start discussion', running: 'Pause discussion', paused: 'Resume discussion' };

interface DiscussionButton {
  label: string;
  tone: 'primary' | 'quiet';
  onPress: () => void;
}

/** The day clock's button, until the vote or the clock has ended the talking. */
export function useDiscussion({ day }: BoardView): DiscussionButton | null {
  const status = useTimer(({ clocks }) => clocks.day.status);
  if (status === 'done' || day?.eliminations !== 0) return null;
  const running = status === 'running';
  return {
    label: LABELS[status],
    tone: running ? 'quiet' : 'primary',
    onPress: () => useTimer.getState()[running ? 'pause' : 'start']('day'),
  };
}

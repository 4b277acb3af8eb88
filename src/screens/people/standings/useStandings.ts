import { useCallback } from 'react';
import { standingsOf, type Directory, type Standing } from '../../../engine/people';
import { eveningOf, isTonight } from '../../../services/dates';
import type { Circle, Figures } from '../../../services/storage/types';
import { useFigures } from '../useFigures';

export type Period = 'evening' | 'allTime';

interface Standings {
  period: Period;
  /** Whether the circle's latest evening is this one. */
  tonight: boolean;
  games: number;
  places: Standing[];
}

/** With no period asked for, it gives tonight's when there are any. */
export function useStandings(directory: Directory, circle: Circle, asked: Period | null): Standings | null {
  const read = useCallback(
    async (figures: Figures) => {
      const [latest] = await figures.latestResults(circle, 1);
      const tonight = !latest || isTonight(latest.startedAt);
      const period = asked ?? (tonight ? 'evening' : 'allTime');
      const since = latest && period === 'evening' ? eveningOf(latest.startedAt) : '';
      const { games, tallies } = await figures.tallies(circle, since);
      return { period, tonight, games, places: standingsOf(tallies, directory) };
    },
    [directory, circle, asked],
  );
  return useFigures(read);
}

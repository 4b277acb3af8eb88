import { useCallback } from 'react';
import { standingsOf, type Directory, type PersonTally, type Standing } from '../../../engine/people';
import { eveningOf, isTonight } from '../../../services/dates';
import type { Circle, Figures } from '../../../services/storage/types';
import { readFigures, usePeople } from '../../../stores/people';
import { firstCircle } from '../GroupChips';
import { useFigures } from '../useFigures';

export type Period = 'evening' | 'allTime';

interface Standings {
  period: Period;
  /** Whether the circle's latest evening is this one. */
  tonight: boolean;
  games: number;
  places: Standing[];
}

type Counts = Omit<Standings, 'places'> & { tallies: readonly PersonTally[] };

async function readCounts(figures: Figures, circle: Circle, asked: Period | null): Promise<Counts> {
  const [latest] = await figures.latestResults(circle, 1);
  const tonight = !latest || isTonight(latest.startedAt);
  const period = asked ?? (tonight ? 'evening' : 'allTime');
  const since = latest && period === 'evening' ? eveningOf(latest.startedAt) : '';
  return { period, tonight, ...(await figures.tallies(circle, since)) };
}

/** Asks what `useStandings` is about to, since the database remembers its answers. */
export function prepareStandingsOf(circle: Circle, asked: Period | null): void {
  void readFigures((figures) => readCounts(figures, circle, asked));
}

export function prepareStandings(): void {
  const { lastTable } = usePeople.getState();
  if (lastTable) prepareStandingsOf(firstCircle(lastTable), null);
}

/** With no period asked for, it gives tonight's when there are any. */
export function useStandings(directory: Directory, circle: Circle, asked: Period | null): Standings | null {
  const read = useCallback(
    async (figures: Figures) => {
      const { tallies, ...counts } = await readCounts(figures, circle, asked);
      return { ...counts, places: standingsOf(tallies, directory) };
    },
    [directory, circle, asked],
  );
  return useFigures(read);
}

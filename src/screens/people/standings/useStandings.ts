import { useCallback, useMemo } from 'react';
import { useWhenIdle } from '../../../components/kit';
import { standingsOf, type Directory, type PersonTally, type Standing } from '../../../engine/people';
import { eveningOf, isTonight } from '../../../services/dates';
import type { Circle, Figures } from '../../../services/storage/types';
import { readFigures } from '../../../stores/people';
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

/** With no period asked for, it gives tonight's when there are any. */
export function useStandings(directory: Directory, circle: Circle, asked: Period | null): Standings | null {
  const counts = useFigures(
    useCallback((figures: Figures) => readCounts(figures, circle, asked), [circle, asked]),
  );
  const tallies = counts?.tallies;
  const places = useMemo(() => standingsOf(tallies ?? [], directory), [tallies, directory]);
  // The slowest counts, which the database then remembers.
  useWhenIdle(() => {
    for (const whose of [circle, null]) void readFigures((figures) => readCounts(figures, whose, 'allTime'));
  });
  return counts && { ...counts, places };
}

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { use, useCallback, useEffect, useState } from 'react';
import { Preloaded } from '../../components/kit';
import type { Directory } from '../../engine/people';
import type { Figures } from '../../services/storage/types';
import { readFigures, refreshPeople, usePeople } from '../../stores/people';

/**
 * Read as the screen is preloaded, whenever it comes back into view, and when `read` changes.
 * The last answer stands until the next has come.
 */
export function useFigures<T>(read: (figures: Figures) => Promise<T>): T | null {
  const [answer, setAnswer] = useState<T | null>(null);
  const [failed, setFailed] = useState(false);
  const preloaded = use(Preloaded);
  const due = useIsFocused() || (preloaded && !failed);
  useEffect(() => {
    if (!due) return undefined;
    let wanted = true;
    void readFigures(async (figures) => ({ value: await read(figures) })).then((latest) => {
      if (!wanted) return;
      setAnswer(latest && latest.value);
      setFailed(!latest);
    });
    return () => void (wanted = false);
  }, [read, due]);
  return answer;
}

const readLastTable = (figures: Figures): Promise<string[]> => figures.lastTable(null);

/** Read afresh, as the store's copy can be from before the latest game. */
export function useLastTable(): string[] | null {
  return useFigures(readLastTable);
}

/** Null until people have first been read. */
export function useDirectory(): Directory | null {
  useFocusEffect(useCallback(() => void refreshPeople(), []));
  return usePeople(({ loaded, directory }) => (loaded ? directory : null));
}

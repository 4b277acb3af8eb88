import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { Preloaded } from '../../components/kit';
import type { Directory } from '../../engine/people';
import type { Figures } from '../../services/storage/types';
import { readFigures, refreshPeople, usePeople } from '../../stores/people';

function useIsShownOrPreloaded(): boolean {
  const preloaded = use(Preloaded);
  return useIsFocused() || preloaded;
}

/** Read whenever the screen comes into view or `read` changes. The last answer stands until the next has come. */
export function useFigures<T>(read: (figures: Figures) => Promise<T>): T | null {
  const [answer, setAnswer] = useState<T | null>(null);
  const due = useIsShownOrPreloaded();
  useEffect(() => {
    let wanted = true;
    if (due) void readFigures(read).then((latest) => wanted && setAnswer(latest));
    return () => void (wanted = false);
  }, [read, due]);
  return answer;
}

/** Null until people and their last table have first been read. */
export function useDirectory(): Directory | null {
  const due = useIsShownOrPreloaded();
  useEffect(() => void (due && refreshPeople()), [due]);
  return usePeople(({ loaded, lastTable, directory }) => (loaded && lastTable ? directory : null));
}

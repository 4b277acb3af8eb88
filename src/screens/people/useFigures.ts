import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Directory } from '../../engine/people';
import type { Figures } from '../../services/storage/types';
import { readFigures, refreshPeople, usePeople } from '../../stores/people';

/** Read whenever the screen comes into view or `read` changes. The last answer stands until the next has come. */
export function useFigures<T>(read: (figures: Figures) => Promise<T>): T | null {
  const [answer, setAnswer] = useState<T | null>(null);
  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      void readFigures(read).then((latest) => wanted && setAnswer(latest));
      return () => void (wanted = false);
    }, [read]),
  );
  return answer;
}

/** Null until people and their last table have first been read. */
export function useDirectory(): Directory | null {
  useFocusEffect(useCallback(() => void refreshPeople(), []));
  return usePeople(({ loaded, lastTable, directory }) => (loaded && lastTable ? directory : null));
}

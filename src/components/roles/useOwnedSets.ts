import { useState } from 'react';
import { setsProblem } from '../../engine/deck';
import { words } from '../../services/words';
import { useSettings } from '../../stores/settings';

interface OwnedSets {
  ownedSetIds: readonly string[];
  /** Why the last change was refused. */
  refusal: string | null;
  setOwned: (setId: string, owned: boolean) => void;
}

export function useOwnedSets(): OwnedSets {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const [refusal, setRefusal] = useState<string | null>(null);

  function setOwned(setId: string, owned: boolean): void {
    const chosen = owned ? [...ownedSetIds, setId] : ownedSetIds.filter((id) => id !== setId);
    const problem = setsProblem(chosen);
    setRefusal(problem && words(problem));
    if (!problem) useSettings.getState().update({ ownedSetIds: chosen });
  }

  return { ownedSetIds, refusal, setOwned };
}

import { useState } from 'react';
import { words } from '../../services/words';
import { setCardSetOwned, useSettings } from '../../stores/settings';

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
    const problem = setCardSetOwned(setId, owned);
    setRefusal(problem && words(problem));
  }

  return { ownedSetIds, refusal, setOwned };
}

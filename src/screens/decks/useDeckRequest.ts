import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Collection, DeckRequest } from '../../engine/deck';
import { requestOf, useBuilder } from '../../stores/builder';
import { useSettings } from '../../stores/settings';

/** The same object until the form changes. */
export function useDeckRequest(collection: Collection): DeckRequest {
  const form = useBuilder(useShallow(({ draft: { roleIds, ...fields } }) => fields));
  const wildCards = useSettings((settings) => settings.wildCards);
  return useMemo(() => requestOf(form, wildCards, collection), [form, wildCards, collection]);
}

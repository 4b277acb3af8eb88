import { useMemo } from 'react';
import type { Collection, DeckRequest } from '../../engine/deck';
import { useBuilder } from '../../stores/builder';
import { useSettings } from '../../stores/settings';

/** What the builder's form asks for. Required roles from sets that aren't owned are left out. */
export function useDeckRequest({ offered }: Collection): DeckRequest {
  const { playerCount, targetBalance, length, difficulty, requiredRoleIds } = useBuilder(
    (builder) => builder.draft,
  );
  const wildCards = useSettings((settings) => settings.wildCards);
  return useMemo(
    () => ({
      playerCount,
      targetBalance,
      length,
      difficulty,
      wildCards,
      requiredRoleIds: requiredRoleIds.filter((id) => offered.some((role) => role.id === id)),
    }),
    [playerCount, targetBalance, length, difficulty, wildCards, requiredRoleIds, offered],
  );
}

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Collection, DeckRequest } from '../../engine/deck';
import { useBuilder } from '../../stores/builder';
import { useSettings } from '../../stores/settings';

/** What the builder's form asks for. Required roles from sets that aren't owned are left out. */
export function useDeckRequest({ offered }: Collection): DeckRequest {
  const { playerCount, targetBalance, length, difficulty, requiredRoleIds } = useBuilder(
    useShallow(({ draft: { roleIds, ...form } }) => form),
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

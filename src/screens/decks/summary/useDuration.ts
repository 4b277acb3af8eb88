import { expectedDuration, rolesOf, startProblem } from '../../../engine/deck';
import { t } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';
import { useSettings } from '../../../stores/settings';

/** The line under a deck's title, and the days that it should last. A deck that can't start has no duration. */
export function useDuration({ roleIds, playerCount }: DeckDraft): { subtitle: string; days: number | null } {
  const index = useRoleIndex();
  const clocks = useSettings();
  if (startProblem(roleIds, index, playerCount))
    return { subtitle: t('common.players', { count: playerCount }), days: null };
  const { days, minutes } = expectedDuration(rolesOf(roleIds, index), clocks);
  return { subtitle: t('decks.playersAndMinutes', { players: playerCount, minutes }), days };
}

// The questions before a change to a custom role reaches the saved decks.
import { ask } from '../../components/kit';
import type { Role } from '../../data/types';
import type { DeckEffect } from '../../engine/catalog';
import { signed } from '../../engine/deck';
import { t } from '../../services/words';
import { decksWithRole, effectsOfSaving } from '../../stores/customRoleEdits';

const DECKS_NAMED = 6;

function linesOf<Item>(items: readonly Item[], lineOf: (item: Item) => string): string[] {
  const lines = items.slice(0, DECKS_NAMED).map(lineOf);
  const count = items.length - DECKS_NAMED;
  return count > 0 ? [...lines, t('roleScreens.moreDecks', { count })] : lines;
}

function effectLine(
  { deck: { name: deck }, balanceBefore, balanceAfter, keepsOldRole }: DeckEffect,
  role: Role,
): string {
  if (keepsOldRole) return t('roleScreens.deckKeepsOld', { deck, role });
  return balanceBefore === balanceAfter
    ? t('roleScreens.deckGetsNew', { deck, role })
    : t('roleScreens.deckShifts', { deck, before: signed(balanceBefore), after: signed(balanceAfter) });
}

export async function maySaveRole(role: Role): Promise<boolean> {
  const effects = await effectsOfSaving(role);
  if (effects.length === 0) return true;
  return ask({
    title: t('roleScreens.inDecksTitle', { role, count: effects.length }),
    message: linesOf(effects, (effect) => effectLine(effect, role)).join('\n'),
    confirmLabel: t('roleScreens.changeRole'),
  });
}

export async function mayDeleteRole(role: Role): Promise<boolean> {
  const holders = await decksWithRole(role.id);
  const lines = linesOf(holders, ({ name }) => t('roleScreens.deckKeepsCard', { deck: name }));
  return ask({
    title: t('roleScreens.deleteTitle', { role }),
    message: [t('roleScreens.deleteMessage'), ...lines].join('\n'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
}

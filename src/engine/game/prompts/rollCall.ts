import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import { aloud, privately, publicly } from '../../messages/message';
import type { GameContext } from '../context';
import { playerOf, undealt } from '../players';
import type { PlayerId } from '../record';
import { cardOf } from '../state';
import { livingPick } from './offers';
import { rolesWithCounts } from './opening';
import type { Answer, Prompt } from './prompt';

export function rollCallPrompt(game: GameContext): Prompt | null {
  const free = undealt(game);
  if (free.length === 0) return null;
  const cards = rolesWithCounts(game, game.setup.roleIds).filter(({ role }) => role.id !== VILLAGER_ID);
  const card = cards.find(
    ({ role }) =>
      !game.state.answered.some(({ step }) => step.kind === 'rollCall' && step.roleId === role.id),
  );
  if (!card) return null;
  const { role, count } = card;
  const pick = livingPick(game, count, true, (player) =>
    free.includes(player)
      ? null
      : privately('barred.hasRole', { player, role: playerOf(game, player).roleId }),
  );
  const deal = (players: readonly PlayerId[], held: Role): void => {
    for (const player of players) game.record({ kind: 'dealt', player, card: cardOf(held) });
  };
  const act = ({ players }: Answer): void => {
    deal(players, role);
    if (card === cards.at(-1)) deal(undealt(game), roleOf(game.roles, VILLAGER_ID));
  };
  const title = publicly('grammar.role', { role: role.id });
  const demand = privately('rollCall.hint', { count });
  return {
    step: { kind: 'rollCall', roleId: role.id, name: null, chooser: null },
    role,
    script: () => ({
      title,
      icon: role.icon,
      progress: { step: cards.indexOf(card) + 1, of: cards.length },
      say: [aloud('rollCall.handsUp', { role: role.id })],
      sayAfter: aloud('rollCall.handsDown'),
      notes: [{ text: [demand], roleId: role.id }],
      passLabel: publicly('button.next'),
    }),
    offers: [{ id: 'pick', label: title, pick, act }],
    demand,
  };
}

import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import { counted } from '../../wording';
import { bareName, theRole, who } from '../phrases';
import type { Table } from '../powers';
import { roleAt, undealt } from '../seats';
import { cardOf } from '../state';
import { livingPick } from './offers';
import { rolesWithCounts } from './opening';
import type { Prompt } from './prompt';

function deal(table: Table, seat: number, role: Role): void {
  const text = `${who(seat)} is ${theRole(role)}.`;
  const to = { ...cardOf(role), dealtRoleId: role.id };
  table.record({ kind: 'changed', seat, to, ...(role.id !== VILLAGER_ID && { text, roleId: role.id }) });
}

export function rollCallPrompt(table: Table): Prompt | null {
  if (undealt(table).length === 0) return null;
  const cards = rolesWithCounts(table, table.setup.roleIds).filter(({ role }) => role.id !== VILLAGER_ID);
  const index = cards.findIndex(({ role }) => !table.state.steps.includes(`roll:${role.id}`));
  const card = cards[index];
  if (!card) return null;
  const { role, count } = card;
  const free = undealt(table);
  const pick = livingPick(table, count, true, (seat) =>
    free.includes(seat) ? null : `${who(seat)} is already ${theRole(roleAt(table, seat))}.`,
  );
  const act = (seats: readonly number[]): void => {
    for (const seat of seats) deal(table, seat, role);
    if (card !== cards.at(-1)) return;
    for (const seat of undealt(table)) deal(table, seat, roleOf(table.roles, VILLAGER_ID));
  };
  const demand = `Tap the ${count > 1 ? counted(count, 'player') : 'player'} with this card.`;
  return {
    kind: 'rollCall',
    steps: [`roll:${role.id}`],
    role,
    title: role.name,
    icon: role.icon,
    progress: { step: index + 1, of: cards.length },
    say: [`Keep your eyes closed. If you hold the ${bareName(role)} card, raise your hand.`],
    sayAfter: 'Thank you. Hands down.',
    notes: [{ text: demand, roleId: role.id }],
    offers: [{ id: 'pick', label: role.name, pick, act }],
    demand,
    passLabel: 'Next',
  };
}

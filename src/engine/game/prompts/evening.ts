// The prompts that come before a night's first call.
import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import { TEAMS, type Role } from '../../../data/types';
import { counted, listOf } from '../../wording';
import { marksOf, untold } from '../marking';
import { bareName, theRole, who } from '../phrases';
import type { Table } from '../powers';
import { isAlive, roleAt, undealt } from '../seats';
import { cardOf } from '../state';
import { presentPick } from './offers';
import type { Prompt } from './prompt';

/** Beyond this many roles, the opening names them without saying what each does. */
const MOST_ROLES_EXPLAINED = 12;

/** In an order that owes nothing to the seats. */
function rolesWithCounts(table: Table, roleIds: readonly string[]): { role: Role; count: number }[] {
  return [...new Set(roleIds)]
    .sort()
    .map((id) => ({ role: roleOf(table.roles, id), count: roleIds.filter((other) => other === id).length }))
    .sort((a, b) => TEAMS.indexOf(a.role.team) - TEAMS.indexOf(b.role.team));
}

function welcome(table: Table): Prompt {
  const skip = (): void => table.record({ kind: 'answered', steps: ['cast'], awake: [], heard: false });
  return {
    kind: 'opening',
    steps: ['welcome'],
    title: 'Welcome',
    icon: 'book-open-variant',
    say: [
      'Look at your card, and show it to nobody.',
      'Killers hide among you and strike each night.',
      'Each day you may vote one player out.',
      'Find them all before they match you in number.',
    ],
    notes: [],
    offers: [{ id: 'skip', label: 'Skip opening', act: skip }],
    passLabel: 'Next',
  };
}

function cast(table: Table): Prompt {
  const { roleIds, spareRoleId } = table.setup;
  const cards = rolesWithCounts(table, spareRoleId ? [...roleIds, spareRoleId] : roleIds);
  const label = (role: Role, count: number): string =>
    count > 1 ? `${role.name} (${count} cards)` : role.name;
  const roles =
    cards.length > MOST_ROLES_EXPLAINED
      ? [`${listOf(cards.map(({ role, count }) => label(role, count)))}.`]
      : cards.map(({ role, count }) => `${label(role, count)}: ${role.description}`);
  return {
    kind: 'opening',
    steps: ['cast'],
    title: 'Roles in play',
    icon: 'cards',
    say: [
      'These are the roles in play.',
      ...roles,
      ...(spareRoleId ? ['One of these cards is set aside for now.'] : []),
    ],
    notes: [],
    offers: [],
    passLabel: 'Next',
  };
}

function nightfall(table: Table): Prompt {
  const { state, roles } = table;
  const mayChange =
    state.round > 1 && state.cast.some((id) => roleOf(roles, id).mechanisms.includes('convert'));
  const whispers = marksOf(table, untold)
    .filter((mark) => isAlive(table, mark.seat))
    .map(({ seat, value, roleId }) => ({
      text: `Tap ${who(seat)} and show that they are now ${String(value)}.`,
      roleId,
    }));
  return {
    kind: 'nightfall',
    steps: ['nightfall'],
    title: 'Nightfall',
    icon: 'weather-night',
    say: [
      ...state.news,
      'Night falls. Everyone, close your eyes.',
      ...(mayChange ? ['If I tap your shoulder, look at me for a moment.'] : []),
    ],
    notes: [...state.asides, ...whispers],
    carriesNews: true,
    offers: [],
    passLabel: 'Next',
  };
}

function deal(table: Table, seat: number, role: Role): void {
  const text = `${who(seat)} is ${theRole(role)}.`;
  const to = { ...cardOf(role), dealtRoleId: role.id };
  table.record({ kind: 'changed', seat, to, ...(role.id !== VILLAGER_ID && { text, roleId: role.id }) });
}

function rollCall(table: Table): Prompt | null {
  if (undealt(table).length === 0) return null;
  const cards = rolesWithCounts(table, table.setup.roleIds).filter(({ role }) => role.id !== VILLAGER_ID);
  const index = cards.findIndex(({ role }) => !table.state.steps.includes(`roll:${role.id}`));
  const card = cards[index];
  if (!card) return null;
  const { role, count } = card;
  const free = undealt(table);
  const pick = presentPick(table, count, true, (seat) =>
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

export function eveningPrompt(table: Table): Prompt | null {
  const { round, steps } = table.state;
  if (round === 1 && !steps.includes('welcome')) return welcome(table);
  if (round === 1 && !steps.includes('cast')) return cast(table);
  return steps.includes('nightfall') ? rollCall(table) : nightfall(table);
}

import { roleOf } from '../../../data/catalog';
import { TEAMS, type Role } from '../../../data/types';
import { listOf } from '../../wording';
import type { Table } from '../powers';
import type { Offer, Prompt } from './prompt';

/** In an order that owes nothing to the seats. */
export function rolesWithCounts(table: Table, roleIds: readonly string[]): { role: Role; count: number }[] {
  return [...new Set(roleIds)]
    .sort()
    .map((id) => ({ role: roleOf(table.roles, id), count: roleIds.filter((other) => other === id).length }))
    .sort((a, b) => TEAMS.indexOf(a.role.team) - TEAMS.indexOf(b.role.team));
}

const WELCOME = [
  'Look at your card, and show it to nobody.',
  'Killers hide among you and strike each night. Each day you may vote one player out.',
];

function card(step: string, title: string, icon: string, say: string[], offers: Offer[] = []): Prompt {
  return { kind: 'opening', steps: [step], title, icon, say, notes: [], offers, passLabel: 'Next' };
}

/** A welcome, the roles in play and, if the moderator asks, what each does. */
export function openingPrompt(table: Table): Prompt | null {
  const { round, steps } = table.state;
  if (round > 1 || steps.includes('lesson')) return null;
  const skip = (): void => table.record({ kind: 'answered', steps: ['lesson'], awake: [], heard: false });
  if (!steps.includes('welcome')) {
    return card('welcome', 'Welcome', 'book-open-variant', WELCOME, [
      { id: 'skip', label: 'Skip opening', act: skip },
    ]);
  }

  const { roleIds, spareRoleId } = table.setup;
  const cards = rolesWithCounts(table, spareRoleId ? [...roleIds, spareRoleId] : roleIds);
  if (steps.includes('cast')) {
    return card(
      'lesson',
      'What each does',
      'school',
      cards.map(({ role }) => `${role.name}: ${role.description}`),
    );
  }
  const names = cards.map(({ role, count }) => (count > 1 ? `${role.name} (${count} cards)` : role.name));
  const say = [
    `In play: ${listOf(names)}.`,
    ...(spareRoleId ? ['One of these cards is set aside for now.'] : []),
  ];
  const explain = { id: 'explain', label: 'Explain roles', act(): void {} };
  return { ...card('cast', 'Roles in play', 'cards', say, [explain]), pass: skip };
}

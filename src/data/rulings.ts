import rulings from './rulings.json';

/** What Duskcaller decides where the cards are silent. */
export const RULINGS: {
  general: { topic: string; text: string }[];
  roles: { roleIds: string[]; text: string }[];
} = rulings;

export function rulingsFor(roleId: string): string[] {
  return RULINGS.roles.filter(({ roleIds }) => roleIds.includes(roleId)).map(({ text }) => text);
}

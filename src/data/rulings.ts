import { rulings } from './messages/en/rulings';

type RulingKey = keyof typeof rulings;

/** What Duskcaller decides where the cards are silent. */
export const RULINGS = (Object.keys(rulings) as RulingKey[]).map((key) => ({
  key,
  roleIds: key.replace('ruling.', '').split('+'),
}));

export function rulingsFor(roleId: string): RulingKey[] {
  return RULINGS.filter(({ roleIds }) => roleIds.includes(roleId)).map(({ key }) => key);
}

import type { CardBackCode } from '../../data/cardBacks';
import type { Role } from '../../data/types';

const FNV_OFFSET = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;
/** With its prefix, a code of this length fits the smallest QR symbol, so all labels are the same size. */
const DIGITS = 8;
const LABEL_CODE = new RegExp(`^DC-[0-9A-Z]{${DIGITS}}$`);

export function isLabelCode(code: string): boolean {
  return LABEL_CODE.test(code);
}

/** A hash of the role and the copy, so that adding a role moves no other code. Printed labels depend on it. */
function labelCode(roleId: string, copy: number): string {
  let hash = FNV_OFFSET;
  for (const character of `${copy}:${roleId}`) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.charCodeAt(0))) * FNV_PRIME);
  }
  return `DC-${hash.toString(36).padStart(DIGITS, '0').slice(-DIGITS).toUpperCase()}`;
}

/** One code for each copy of the role that a deck can hold. */
export function labelCodesFor(role: Role): CardBackCode[] {
  return Array.from({ length: role.maxCopies }, (_, copy) => ({
    code: labelCode(role.id, copy),
    roleId: role.id,
    setId: role.setIds[0] ?? 'custom',
  }));
}

import codes from './cardBackCodes.json';

export interface CardBackCode {
  code: string;
  roleId: string;
  setId: string;
}

/** The codes on Duskcaller's own labels. scripts/roleTables.ts writes the table. */
export const CARD_BACK_CODES: readonly CardBackCode[] = codes;

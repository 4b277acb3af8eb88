export * from './customRole';
export { decksChangedBy, decksHolding, withoutPin, withRoleReplaced, type DeckEffect } from './edits';
export { offeredRoles, PRINTED_SETS } from './offered';
export { roleKey, searchRoles } from './search';

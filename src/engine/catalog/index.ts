export * from './customRole';
export { decksStoppedBy, withRoleReplaced } from './edits';
export { offeredRoles, PRINTED_SETS } from './offered';
export { searchRoles } from './search';

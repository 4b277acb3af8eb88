// The rulebook takes every export of this file for a kind of mark.
export { pendingRoleNotice, spent } from '../game/marking';
export { bequest } from '../game/succession';
export * from './claims';
export * from './day';
export * from './fates';
export * from './links';
export * from './pack';
export * from './protection';
export * from './sight';

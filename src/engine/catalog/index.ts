export { offeredRoles } from './offered';
export { searchRoles } from './search';

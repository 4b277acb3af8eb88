export { ChipFilter } from './ChipFilter';
export { RoleIcon, RoleMedal } from './RoleIcon';
export { RoleList } from './RoleList';
export { RolePicker } from './RolePicker';
export { RoleLine, RoleRow } from './RoleRow';
export { RoleSheetHost } from './RoleSheet';
export { showRole } from './shownRole';

export { ChipFilter } from './ChipFilter';
export { readableSpread } from './readableSpread';
export { RoleCardButton } from './RoleCardButton';
export { boxNote, cardLabel, cardList } from './roleLabels';
export { RoleList } from './RoleList';
export { RolePicker } from './RolePicker';
export { RoleLine, RoleRow } from './RoleRow';
export { RoleSearch } from './RoleSearch';
export { rolePage, RoleSheet, RoleSheetHost } from './RoleSheet';

export {
  directoryOf,
  freeName,
  groupOfTable,
  peopleOf,
  personNamed,
  searchPeople,
  toggled,
  unusableName,
  type Directory,
  type Group,
  type Person,
  type PersonRecord,
} from './directory';
export { withoutPerson } from './erasure';
export { playedBy } from './split';
export {
  careerOf,
  standingsOf,
  unluckiest,
  type Career,
  type PersonTally,
  type RoleTally,
  type Standing,
} from './standings';

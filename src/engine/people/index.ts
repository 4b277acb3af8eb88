export {
  directoryOf,
  freeName,
  peopleOf,
  personNamed,
  toggled,
  unusableName,
  type Directory,
  type Group,
  type Person,
  type PersonRecord,
} from './directory';
export { withoutPerson } from './erasure';
export { playedBy } from './split';
export { careerOf, standingsOf, unluckiest, type Career, type Standing } from './standings';

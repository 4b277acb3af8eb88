export { freeName, peopleOf, toggled, unusableName, type Directory, type Person } from './directory';
export { careerOf, standingsOf, unluckiest, type Career, type Standing } from './standings';
